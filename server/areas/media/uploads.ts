import { randomBytes } from "node:crypto";
import fs from "node:fs/promises";
import path from "node:path";
import type { Request } from "express";
import { MEDIA_LIMITS } from "@shared/media";
import { mediaRoutes } from "@shared/routes/media";
import { type Endpoint, endpoint } from "../../http/endpoint";
import { checkSize, type SizeLimit, streamUpload } from "../../http/upload";
import { acceptedType, HEAD_BYTES } from "./fileTypes";
import { keep, withWorkFolder } from "./mediaFolder";
import { PREPARE } from "./prepare";

/** Holds until the file's first bytes show which kind's limit applies. */
const ANY_FILE: SizeLimit = {
  bytes: MEDIA_LIMITS.audio.bytes,
  message: `This file is too large. No upload may be more than ${MEDIA_LIMITS.audio.bytes / 2 ** 20} MB.`,
};

/** Passes a file on, and refuses it as soon as its first bytes show a wrong type, or too much for its type. */
async function* withinItsLimit(request: Request, chunks: AsyncIterable<Buffer>): AsyncGenerator<Buffer> {
  const head: Buffer[] = [];
  let limit: SizeLimit | undefined;
  let received = 0;
  for await (const chunk of chunks) {
    received += chunk.length;
    if (!limit) head.push(chunk);
    if (received >= HEAD_BYTES) {
      limit ??= MEDIA_LIMITS[(await acceptedType(Buffer.concat(head))).kind];
      checkSize(request, received, limit);
    }
    yield chunk;
  }
}

export const uploadEndpoints: Endpoint[] = [
  endpoint(mediaRoutes.upload, {}, ({ config: { mediaDir }, request }) =>
    withWorkFolder(mediaDir, async (folder) => {
      const file = path.join(folder, "upload");
      await streamUpload(request, ANY_FILE, ({ chunks }) =>
        fs.writeFile(file, withinItsLimit(request, chunks)),
      );
      // Typed again when whole: a long ID3 tag hides what follows it from the first look.
      const { kind, extension } = await acceptedType(file);
      const name = randomBytes(16).toString("hex");
      const { files, ...stored } = await PREPARE[kind]({ file, name, extension });
      for (const [url, made] of Object.entries(files)) await keep(mediaDir, made, url);
      return { ...stored, kind };
    }),
  ),
];
