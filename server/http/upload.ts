import type { Readable } from "node:stream";
import { buffer } from "node:stream/consumers";
import busboy from "busboy";
import type { Request } from "express";
import { HttpError, invalid } from "./errors";

/** Room for the form's boundaries and part headers around the file. */
const FORM_BYTES = 64 * 1024;

export interface SizeLimit {
  bytes: number;
  message: string;
}

export interface Upload {
  /** As the sender gave it: good for a message, and never for a path or a type. */
  name: string;
  /** Throws an HttpError if the file passes the limit or is cut off. */
  chunks: AsyncIterable<Buffer>;
}

function notAForm(): HttpError {
  return invalid("file", 'Choose a file, and send it as multipart form data in a part named "file".');
}

/** Refuses at once if the request's declared length, or the count of bytes so far, is past the limit. */
export function checkSize(request: Request, received: number, { bytes, message }: SizeLimit): void {
  if (received > bytes || Number(request.headers["content-length"]) > bytes + FORM_BYTES)
    throw new HttpError(413, message, { file: message });
}

function filePart(request: Request): Promise<{ name: string; stream: Readable }> {
  return new Promise((resolve, reject) => {
    const form = busboy({ headers: request.headers, defParamCharset: "utf8", limits: { fields: 0 } });
    let found = false;
    form.on("file", (field, stream, { filename }) => {
      // The reader meets the error itself; without a listener an early one would end the process.
      stream.on("error", () => undefined);
      if (found || field !== "file") return void stream.resume();
      found = true;
      resolve({ name: filename ?? "", stream });
    });
    form.on("error", reject).on("close", reject);
    if (request.destroyed) form.destroy();
    request.on("error", (error) => form.destroy(error)).pipe(form);
  });
}

async function* limited(request: Request, stream: Readable, limit: SizeLimit): AsyncGenerator<Buffer> {
  let received = 0;
  try {
    for await (const chunk of stream as AsyncIterable<Buffer>) {
      checkSize(request, (received += chunk.length), limit);
      yield chunk;
    }
  } catch (error) {
    throw error instanceof HttpError
      ? error
      : invalid("file", "The upload was cut off. Send the file again.");
  }
  if (received === 0) throw invalid("file", "This file is empty.");
}

/** Hands the form's `file` part to `read` as it arrives. A refusal is answered without waiting for the rest. */
export async function streamUpload<T>(
  request: Request,
  limit: SizeLimit,
  read: (upload: Upload) => Promise<T>,
): Promise<T> {
  try {
    checkSize(request, 0, limit);
    const { name, stream } = await filePart(request).catch(() => Promise.reject(notAForm()));
    return await read({ name, chunks: limited(request, stream, limit) });
  } finally {
    // Browsers read no reply until they have sent everything, so the rest is taken and dropped.
    request.unpipe().resume();
  }
}

/** The whole file in memory, for small limits. */
export function readUpload(request: Request, limit: SizeLimit): Promise<{ name: string; bytes: Buffer }> {
  return streamUpload(request, limit, async ({ name, chunks }) => ({ name, bytes: await buffer(chunks) }));
}
