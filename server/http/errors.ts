import type { ErrorRequestHandler } from "express";
import type { ZodError } from "zod/v3";
import { DatabaseDownError } from "../db/database";
import type { Logger } from "../log";

export class HttpError extends Error {
  constructor(
    readonly status: 401 | 403 | 404 | 409 | 412 | 413 | 416 | 422 | 429 | 503,
    message: string,
    readonly fields?: Record<string, string>,
  ) {
    super(message);
  }
}

export class TooManyError extends HttpError {
  constructor(
    message: string,
    readonly retryAfterSeconds: number,
  ) {
    super(429, message);
  }
}

export function invalid(field: string, message: string): HttpError {
  return new HttpError(422, message, { [field]: message });
}

export function gone(): HttpError {
  return new HttpError(404, "No longer available");
}

/** The first row, or a 404. */
export function found<T>([row]: T[]): T {
  if (row === undefined) throw gone();
  return row;
}

export function editConflict(): HttpError {
  return new HttpError(
    409,
    "Another admin saved this while you were editing. Your changes have not been saved.",
  );
}

const MOST_FIELDS = 50;

export function fromZod({ issues }: ZodError): HttpError {
  const fields: Record<string, string> = {};
  for (const issue of issues.slice(0, MOST_FIELDS)) fields[issue.path.join(".") || "body"] ??= issue.message;
  const [field, message] = Object.entries(fields)[0] ?? [];
  return new HttpError(422, `${field}: ${message}`, fields);
}

/** PostgreSQL's codes for a row that another call has just deleted, and for a deadlock. */
const CROSSED_WRITES = ["23503", "40P01"];

function asHttpError(error: unknown): HttpError | undefined {
  if (error instanceof HttpError) return error;
  if (error instanceof DatabaseDownError)
    return new HttpError(503, "The server cannot reach its database. Please try again in a moment.");
  if (!(error instanceof Error)) return undefined;

  // Express and its body parser mark what the caller got wrong with a 4xx status.
  const { status = 500, limit, code = "" } = error as { status?: number; limit?: number; code?: string };
  if (status === 413) return new HttpError(413, `The request is larger than the limit of ${limit} bytes.`);
  if (status === 403 || status === 404) return gone();
  if (status === 412 || status === 416) return new HttpError(status, "The file has no such part or version.");
  if (status < 500)
    return new HttpError(422, "The request could not be read. Send well-formed JSON in UTF-8.");
  if (CROSSED_WRITES.includes(code))
    return new HttpError(409, "Someone else changed this at the same moment. Please try again.");
  return asHttpError(error.cause);
}

export function answerErrors(log: Logger): ErrorRequestHandler {
  return (error: unknown, request, response, _next) => {
    const known = asHttpError(error);
    if (!known)
      log.error({ err: error, method: request.method, route: request.route?.path }, "A request failed");
    if (response.headersSent) return void response.destroy();
    // A file's headers may have been set before it turned out that it cannot be sent.
    for (const header of ["Content-Encoding", "ETag", "Last-Modified"]) response.removeHeader(header);
    if (known instanceof TooManyError) response.set("Retry-After", String(known.retryAfterSeconds));
    response
      .status(known?.status ?? 500)
      .set("Cache-Control", "no-store")
      .type("json")
      .json({
        message: known?.message ?? "Something went wrong on the server. Please try again.",
        fields: known?.fields,
      });
  };
}
