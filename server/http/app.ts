import compression from "compression";
import cors from "cors";
import express, { type Express, type RequestHandler } from "express";
import helmet from "helmet";
import type { Logger } from "pino";

import { answerErrors } from "./answer-errors";
import { notFound } from "./errors";
import type { Handlers, Services } from "./handler";
import { mountRoutes } from "./mount";
import { limitEachUser } from "./rate-limit";
import { webApp } from "./web-app";

export interface AppOptions {
  /** The folder of the app's web build. Without it, only the API is served. */
  web_dir?: string;
  /** How many proxies' `X-Forwarded-For` entries to believe. */
  proxy_hops?: number;
  /** Where Expo's development server serves the app from. */
  dev_origin?: string;
  requests_per_user_per_minute?: number;
}

const securityHeaders = helmet({
  // Upgrading requests would break the web app on plain HTTP, as on a laptop or a site network.
  contentSecurityPolicy: { directives: { upgradeInsecureRequests: null, fontSrc: ["'self'", "data:"] } },
  // The organiser's other subdomains are not ours to decide for.
  strictTransportSecurity: { includeSubDomains: false },
});

/** The path only, since a query can hold a guest's name. */
function logRequests(log: Logger): RequestHandler {
  return ({ method, path }, response, next) => {
    const started_ms = performance.now();
    response.on("finish", () => {
      const duration_ms = Math.round(performance.now() - started_ms);
      log.debug({ method, path, status: response.statusCode, duration_ms }, "Answered");
    });
    next();
  };
}

export function createApp(handlers: Handlers, services: Services, options: AppOptions): Express {
  const app = express();
  app.set("etag", false);
  app.set("trust proxy", options.proxy_hops ?? 0);
  if (services.log.isLevelEnabled("debug")) app.use(logRequests(services.log));
  app.use(securityHeaders);
  if (options.dev_origin) app.use(cors({ origin: [options.dev_origin], exposedHeaders: "*" }));
  app.use(compression());
  app.use(mountRoutes(handlers, services, limitEachUser(options.requests_per_user_per_minute)));
  if (options.web_dir) app.use(webApp(options.web_dir));
  app.use(({ method, path }) => {
    throw notFound(`There is no ${method} ${path}`);
  });
  app.use(answerErrors(services.log));
  return app;
}
