import { LIMITS } from "./limits";

/** An uploaded picture is kept at these widths in pixels. Its address names the largest. */
export const PICTURE_WIDTHS = { thumb: 320, card: 800, full: 1600 } as const;
export type PictureSize = keyof typeof PICTURE_WIDTHS;

export function picturePath(name: string, size: PictureSize = "full"): string {
  return `/media/pictures/${name}-${PICTURE_WIDTHS[size]}.webp`;
}

/** One of our own pictures at another size. An outside address comes back as it is. */
export function pictureAt(url: string, size: PictureSize): string {
  const name = /^\/media\/pictures\/(\w+)-\d+\.webp$/.exec(url)?.[1];
  return name ? picturePath(name, size) : url;
}

export const MEDIA_KINDS = ["picture", "audio", "pdf"] as const;
export type MediaKind = (typeof MEDIA_KINDS)[number];

function sizeLimit(what: string, bytes: number): { bytes: number; message: string } {
  return { bytes, message: `This file is too large. ${what} may be up to ${bytes / 2 ** 20} MB.` };
}

export const MEDIA_LIMITS: Record<MediaKind, ReturnType<typeof sizeLimit>> = {
  picture: sizeLimit("A picture", LIMITS.pictureBytes),
  audio: sizeLimit("Audio", LIMITS.audioBytes),
  pdf: sizeLimit("A PDF", LIMITS.pdfBytes),
};
