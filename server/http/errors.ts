import type { ErrorRequestHandler } from "express";
import type { ZodError } from "zod/v3";
import type { Logger } from "../log";

export class HttpError extends Error {
  constructor(
    readonly status: 401 | 403 | 404 | 409 | 413 | 422 | 429 | 503,
    message: string,
    readonly fields?: Record<string, string>,
  ) {
    super(message);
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

/** Express and its body parser mark what the caller got wrong with a 4xx status. */
function asHttpError(error: unknown): HttpError | undefined {
  if (error instanceof HttpError) return error;
  const { status, limit } = error as { status?: number; limit?: number };
  if (status === 413) return new HttpError(413, `The request is larger than the limit of ${limit} bytes.`);
  if (status === 404) return gone();
  if (status && status >= 400 && status < 500)
    return new HttpError(422, "The request could not be read. Send well-formed JSON in UTF-8.");
  return undefined;
}

export function answerErrors(log: Logger): ErrorRequestHandler {
  return (error: unknown, request, response, _next) => {
    const known = asHttpError(error);
    if (!known)
      log.error({ err: error, method: request.method, route: request.route?.path }, "A request failed");
    if (response.headersSent) response.destroy();
    else if (known) response.status(known.status).json({ message: known.message, fields: known.fields });
    else response.status(500).json({ message: "Something went wrong on the server. Please try again." });
  };
}
