import type { MediaKind } from "@shared/media";
import { invalid } from "../../http/errors";

/** The start of a file from which file-type can tell what it is. */
export const HEAD_BYTES = 4100;

export interface MediaType {
  kind: MediaKind;
  extension: string;
}

/** By file-type's names. Audio is limited to what iPhones, Android and browsers all play. */
const ACCEPTED: Record<MediaKind, string[]> = {
  picture: ["jpg", "png", "apng", "webp", "gif", "avif"],
  // Many recorders mark an M4A as MP4 or 3GP. One that holds video is refused once its tracks are read.
  audio: ["mp3", "m4a", "m4b", "mp4", "3gp", "aac", "wav", "flac"],
  pdf: ["pdf"],
};

const SAVED_AS: Record<string, string> = { m4b: "m4a", mp4: "m4a", "3gp": "m4a" };

export const UNPLAYABLE_AUDIO = "Some devices can't play this kind of audio. Save it as MP3 or M4A (AAC).";

function whyRefused(mime = ""): string {
  if (mime.startsWith("image/hei"))
    return "HEIC pictures can't be read. Export it as a JPEG, and upload that.";
  if (mime.startsWith("audio/")) return UNPLAYABLE_AUDIO;
  return "This is not a picture (JPEG, PNG, WebP, GIF, AVIF), audio (MP3, M4A, AAC, WAV, FLAC) or a PDF.";
}

/** The type of a file's first bytes, or of the whole file at a path. Throws if it is not one that we keep. */
export async function acceptedType(content: Buffer | string): Promise<MediaType> {
  const { fileTypeFromBuffer, fileTypeFromFile } = await import("file-type");
  const found = await (typeof content === "string" ? fileTypeFromFile(content) : fileTypeFromBuffer(content));
  for (const [kind, extensions] of Object.entries(ACCEPTED) as [MediaKind, string[]][]) {
    if (found && extensions.includes(found.ext)) return { kind, extension: SAVED_AS[found.ext] ?? found.ext };
  }
  throw invalid("file", whyRefused(found?.mime));
}
