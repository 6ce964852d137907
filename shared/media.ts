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
