import path from "node:path";
import express, { type Router } from "express";
import staticGzip from "express-static-gzip";

/** A name that carries a content hash can be cached for good. */
const HASHED = /[-.][0-9a-f]{16,}\./;

/** The built web app, from Brotli and gzip files made at build time. Any path without an extension is a screen. */
export function serveWebApp(folder: string): Router {
  return express
    .Router()
    .use((request, _response, next) => {
      if (path.extname(request.path) === "") request.url = "/index.html";
      next();
    })
    .use(
      staticGzip(folder, {
        enableBrotli: true,
        orderPreference: ["br"],
        serveStatic: {
          setHeaders: (response, file) =>
            response.setHeader(
              "Cache-Control",
              HASHED.test(path.basename(file)) ? "public, max-age=31536000, immutable" : "no-cache",
            ),
        },
      }),
    );
}
