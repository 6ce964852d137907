import type { Request, RequestHandler } from "express";
import type { z } from "zod/v3";
import type { Parsed, Route } from "@shared/routes/route";
import type { Config } from "../config";
import type { Db } from "../db/database";
import type { Caller } from "../services/sessions";
import type { ViewCounter } from "../services/viewCounter";
import type { CachePolicy, Topic } from "./readCache";

/** What every handler may use. */
export interface Services {
  config: Config;
  db: Db;
  views: ViewCounter;
}

export interface Call<R extends Route> extends Services {
  params: Parsed<R, "params">;
  query: Parsed<R, "query">;
  body: Parsed<R, "body">;
  caller: R["access"] extends "anyone" ? undefined : Caller;
  request: Request;
}

export interface CsvFile {
  name: string;
  text: string;
}

type Result<R extends Route> = R["output"] extends z.ZodTypeAny
  ? z.input<R["output"]>
  : R["download"] extends true
    ? CsvFile
    : void;

interface EndpointOptions {
  /** Public reads only: keep the reply as ready bytes. */
  cache?: CachePolicy;
  /** What a successful call makes out of date in the read cache. */
  changes?: Topic[];
  /** Middleware to run once the caller is admitted and the JSON is read: an upload parser, a rate limit. */
  before?: (services: Services) => RequestHandler[];
}

export interface Endpoint extends EndpointOptions {
  route: Route;
  handle(call: Call<Route>): Promise<unknown>;
}

export function endpoint<R extends Route>(
  route: R,
  options: EndpointOptions,
  handle: (call: Call<R>) => Promise<Result<R>>,
): Endpoint {
  return { route, ...options, handle: handle as Endpoint["handle"] };
}
