import type { RequestListener } from "node:http";
import cors from "cors";
import express from "express";
import { serveMedia } from "./areas/media/files";
import type { Config } from "./config";
import type { Database } from "./db/database";
import { endpoints } from "./endpoints";
import { createApiRouter } from "./http/apiRouter";
import { answerErrors, gone } from "./http/errors";
import { ReadCache, type Topic } from "./http/readCache";
import { securityHeaders } from "./http/securityHeaders";
import { serveWebApp } from "./http/webApp";
import { type Logger, logRequests } from "./log";
import { createViewCounter } from "./services/viewCounter";

export interface App {
  listener: RequestListener;
  close(): Promise<void>;
}

export function createApp(
  config: Config,
  { db, publicDb, peers }: Database,
  log: Logger,
  webDir?: string,
): App {
  const cache = new ReadCache();
  const announce = (topics: Topic[]): void => {
    cache.drop(topics);
    peers?.tell(topics);
  };
  peers?.onNews((topics) => cache.drop(topics));
  const views = createViewCounter(db, announce, log);

  const app = express().set("trust proxy", config.trustProxy).set("etag", false);
  if (log.isLevelEnabled("debug")) app.use(logRequests(log));
  app.use(securityHeaders());
  // Open to any origin: callers prove themselves with a bearer token, never with a cookie.
  app.use(
    "/api",
    cors({ maxAge: 7200 }),
    createApiRouter(endpoints, { services: { config, db, views }, publicDb, cache, announce }),
  );
  app.use("/media", cors(), serveMedia(config));
  if (webDir) app.use(serveWebApp(webDir));
  app.use(() => {
    throw gone();
  });
  app.use(answerErrors(log));

  return {
    listener: (request, response) => {
      if (!cache.tryAnswer(request, response)) app(request, response);
    },
    close: views.close,
  };
}
