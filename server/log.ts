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
      .slice(1)
      .map((line) => line.trim()),
    cause: error.cause ? describeError(error.cause) : undefined,
  };
}

export function createLogger({ logLevel }: Config): Logger {
  // pino falls back to an error's message when a line has none of its own, so every call must give one.
  return pino({ level: logLevel, base: undefined, serializers: { err: describeError } });
}
