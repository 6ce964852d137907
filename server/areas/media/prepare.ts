import fs from "node:fs/promises";
import { type MediaKind, PICTURE_WIDTHS, picturePath, type PictureSize } from "@shared/media";
import { invalid } from "../../http/errors";
import { UNPLAYABLE_AUDIO } from "./fileTypes";

/** An upload that has arrived whole. Files made from it go beside it. */
export interface Arrived {
  file: string;
  name: string;
  extension: string;
}

export interface Prepared {
  url: string;
  durationSec: number | null;
  /** Each file to keep, by the address at which it will be served. */
  files: Record<string, string>;
}

/** Above the 200 megapixels of the largest phone cameras. */
const MOST_MEGAPIXELS = 250;
/** Keeps a long poster readable, and within what WebP can hold. */
const TALLEST_RATIO = 4;

function damaged(what: string): never {
  throw invalid("file", `This ${what} is damaged or incomplete. Export it again, and upload the new file.`);
}

async function preparePicture({ file, name }: Arrived): Promise<Prepared> {
  const { default: sharp } = await import("sharp");
  // Its cache would hold memory, and on Windows the file, after the upload is done.
  sharp.cache(false);
  // "error" lets pass the harmless warnings that many cameras' JPEGs raise, but not a file cut short.
  const source = sharp(file, { autoOrient: true, failOn: "error", limitInputPixels: false });
  const { width, height } = await source.metadata().catch(() => damaged("picture"));
  if (width * height > MOST_MEGAPIXELS * 1e6)
    throw invalid("file", `This picture is too large. It may have up to ${MOST_MEGAPIXELS} megapixels.`);

  const files: Prepared["files"] = {};
  for (const [size, pixels] of Object.entries(PICTURE_WIDTHS) as [PictureSize, number][]) {
    // sharp writes no metadata unless asked, so the place and the camera are left behind.
    const bytes = await source
      .clone()
      .resize(pixels, pixels * TALLEST_RATIO, { fit: "inside", withoutEnlargement: true })
      .webp({ quality: 82, smartSubsample: true })
      .toBuffer()
      .catch(() => damaged("picture"));
    await fs.writeFile((files[picturePath(name, size)] = `${file}-${size}`), bytes);
  }
  return { url: picturePath(name), durationSec: null, files };
}

async function prepareAudio({ file, name, extension }: Arrived): Promise<Prepared> {
  const { parseFile } = await import("music-metadata");
  // music-metadata chooses its reader by the extension.
  const typed = `${file}.${extension}`;
  await fs.rename(file, typed);
  const { format } = await parseFile(typed, { duration: true, skipCovers: true }).catch(() =>
    damaged("audio"),
  );
  if (format.hasVideo)
    throw invalid("file", "This is a video. Save its sound as MP3 or M4A, and upload that.");
  if (!format.duration) damaged("audio");
  // The same container may hold Apple Lossless or AMR, which most browsers cannot play.
  if (extension === "m4a" && !format.codec?.includes("AAC")) throw invalid("file", UNPLAYABLE_AUDIO);
  const url = `/media/audio/${name}.${extension}`;
  return { url, durationSec: Math.max(1, Math.round(format.duration)), files: { [url]: typed } };
}

/** A PDF ends with this mark, which some programs follow with padding. */
const PDF_END = { mark: "%%EOF", withinBytes: 4096 };

async function preparePdf({ file, name }: Arrived): Promise<Prepared> {
  const handle = await fs.open(file);
  try {
    const position = Math.max(0, (await handle.stat()).size - PDF_END.withinBytes);
    const { buffer } = await handle.read({ buffer: Buffer.alloc(PDF_END.withinBytes), position });
    if (!buffer.includes(PDF_END.mark)) damaged("PDF");
  } finally {
    await handle.close();
  }
  const url = `/media/pdfs/${name}.pdf`;
  return { url, durationSec: null, files: { [url]: file } };
}

export const PREPARE: Record<MediaKind, (upload: Arrived) => Promise<Prepared>> = {
  picture: preparePicture,
  audio: prepareAudio,
  pdf: preparePdf,
};
