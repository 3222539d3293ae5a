import compression from "compression";
import express, { type Express } from "express";

import { answerErrors } from "./answer-errors";
import { notFound } from "./errors";
import type { Handlers, Services } from "./handler";
import { mountRoutes } from "./mount";
import { webApp } from "./web-app";

export interface AppOptions {
  /** The folder of the app's web build. Without it, only the API is served. */
  web_dir?: string;
}

export function createApp(handlers: Partial<Handlers>, services: Services, options: AppOptions): Express {
  const app = express();
  app.set("etag", false);
  app.use(compression());
  app.use(mountRoutes(handlers, services));
  if (options.web_dir) app.use(webApp(options.web_dir));
  app.use(({ method, path }) => {
    throw notFound(`There is no ${method} ${path}`);
  });
  app.use(answerErrors(services.log));
  return app;
}
