import express, { type ErrorRequestHandler, type Router } from "express";
import type { Config } from "../../config";
import type { Db } from "../../db/database";
import { withholdUnused } from "./unused";

/** Players and caches act on these statuses, so they must not become the API's 422. */
const answerUnmetCondition: ErrorRequestHandler = (error: { status?: number }, _request, response, next) => {
  if (error.status !== 412 && error.status !== 416) return next(error);
  response.status(error.status).set("Cache-Control", "no-store").end();
};

/** Uploaded files never change, and are sandboxed so that none can run as a page. */
export function serveMedia({ mediaDir }: Config, db: Db): Router {
  const files = express.static(mediaDir, {
    immutable: true,
    maxAge: "1y",
    index: false,
    redirect: false,
    fallthrough: false,
    setHeaders: (response) => {
      response.setHeader("Content-Security-Policy", "sandbox; default-src 'none'");
      response.setHeader("Cross-Origin-Resource-Policy", "cross-origin");
    },
  });
  return express.Router().use(withholdUnused(mediaDir, db), files, answerUnmetCondition);
}
