import { extname } from "node:path";

import express, { Router } from "express";

import { notFound } from "./errors";

/** Expo puts a hash of the content into the names of bundles and assets. */
const hashedName = /[.-][0-9a-f]{32}(@\dx)?\.\w+$/;

export function webApp(web_dir: string): Router {
  const router = Router();
  router.use(
    express.static(web_dir, {
      setHeaders: (response, path) =>
        response.set(
          "Cache-Control",
          hashedName.test(path) ? "public, max-age=31536000, immutable" : "no-cache",
        ),
    }),
  );
  // A browser that opens a deep link gets the app, which routes by itself.
  router.get("/{*screen}", (request, response, next) => {
    if (extname(request.path) || !request.get("accept")?.includes("text/html")) return next();
    response.sendFile("index.html", { root: web_dir, headers: { "Cache-Control": "no-cache" } }, (error) => {
      if (error) next(notFound("The web app is not built. Run npm run build:web"));
    });
  });
  return router;
}
