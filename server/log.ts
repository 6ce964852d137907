import type { RequestHandler } from "express";
import { type Logger, pino } from "pino";
import type { Config } from "./config";

export type { Logger };

/** Only the kind, code and stack frames: a failed query's message repeats its values, which may be a letter. */
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.constructor.name,
    code: "code" in error ? error.code : undefined,
    frames: error.stack
      ?.replace(error.message, "")
      .split("\n")
      .filter((line) => line.startsWith("    at "))
      .map((line) => line.trim()),
    cause: error.cause ? describeError(error.cause) : undefined,
  };
}

export function createLogger({ logLevel }: Config): Logger {
  // pino falls back to an error's message when a line has none of its own, so every call must give one.
  return pino({ level: logLevel, base: undefined, serializers: { err: describeError } });
}

/** The route's pattern, never its address, which can hold a member's id or the words of a search. */
export function logRequests(log: Logger): RequestHandler {
  return (request, response, next) => {
    const start = performance.now();
    response.once("finish", () => {
      const ms = Math.round(performance.now() - start);
      log.debug(
        { method: request.method, route: request.route?.path, status: response.statusCode, ms },
        "Answered",
      );
    });
    next();
  };
}
