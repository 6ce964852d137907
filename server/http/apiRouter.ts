import express, { type Request, type RequestHandler, type Response, type Router } from "express";
import type { z } from "zod/v3";
import { LIMITS } from "@shared/limits";
import type { Route } from "@shared/routes/route";
import type { Db } from "../db/database";
import { findCaller } from "../services/sessions";
import type { Call, CsvFile, Endpoint, Services } from "./endpoint";
import { fromZod, gone, HttpError } from "./errors";
import type { ReadCache, Topic } from "./readCache";

export interface RouterParts {
  services: Services;
  publicDb: Db;
  cache: ReadCache;
  announce(topics: Topic[]): void;
}

function parse(schema: z.ZodTypeAny | undefined, value: unknown): unknown {
  const result = schema?.safeParse(value);
  if (result?.error) throw fromZod(result.error);
  return result?.data;
}

/** Runs before the body is read, so that a stranger cannot make the server take in a large one. */
function admit({ access }: Route, db: Db): RequestHandler {
  return async (request, response, next) => {
    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? "")?.[1];
    const caller = token && (await findCaller(db, token));
    if (!caller) throw new HttpError(401, "Please sign in.");
    if (access === "admin" && caller.role !== "admin") throw new HttpError(403, "Only admins can do this.");
    response.locals.caller = caller;
    next();
  };
}

function readCall(route: Route, services: Services, request: Request, response: Response): Call<Route> {
  const params = route.params?.safeParse(request.params);
  if (params?.error) throw gone();
  // A blank query value, as in ?state=, counts as left out.
  const query = Object.fromEntries(Object.entries(request.query).filter(([, value]) => value !== ""));
  return {
    ...services,
    params: params?.data,
    query: parse(route.query, query),
    body: parse(route.body, request.body ?? {}),
    caller: response.locals.caller,
    request,
  } as Call<Route>;
}

function answer({ route, handle, cache: policy, changes }: Endpoint, parts: RouterParts): RequestHandler {
  // Replies pass through the output schema, which drops every column that it does not name.
  const toJson = (result: unknown): string => JSON.stringify(route.output?.parse(result));

  return async (request, response) => {
    const call = readCall(route, parts.services, request, response);
    if (policy) {
      const read = (): Promise<string> => handle({ ...call, db: parts.publicDb }).then(toJson);
      return parts.cache.answer(request.originalUrl, policy, read, response);
    }
    // Even a call that fails may have written, if the database's answer was lost on the way.
    const result = await handle(call).finally(() => changes && parts.announce(changes));
    response.set("Cache-Control", "no-store");
    if (route.output)
      response
        .status(route.status ?? 200)
        .type("json")
        .send(toJson(result));
    else if (route.download) response.attachment((result as CsvFile).name).send((result as CsvFile).text);
    else response.status(204).end();
  };
}

export function createApiRouter(endpoints: Endpoint[], parts: RouterParts): Router {
  const router = express.Router();
  for (const each of endpoints) {
    const { route } = each;
    const limit = route.bulk ? LIMITS.bulkJsonBytes : LIMITS.jsonBytes;
    router[route.method.toLowerCase() as Lowercase<Route["method"]>](
      route.path,
      route.access === "anyone" ? [] : [admit(route, parts.services.db)],
      // Whatever the declared type: a body that was skipped would pass for one with every optional field blank.
      route.body ? [express.json({ limit, type: () => true })] : [],
      each.before?.(parts.services) ?? [],
      answer(each, parts),
    );
  }
  router.use(() => {
    throw new HttpError(404, "There is no such route.");
  });
  return router;
}
