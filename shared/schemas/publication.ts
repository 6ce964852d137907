import { z } from "zod/v3";
import { LIMITS } from "../limits";
import { anyText, instant, link, optional, text, timestamp, version, wholeNumber } from "./common";

const publishing = { publishedAt: optional(instant), version };
const published = { id: z.string(), publishedAt: timestamp, version: z.number() };

export const newsInput = z.object({
  title: text(LIMITS.title),
  body: text(LIMITS.longText),
  imageUrl: optional(link),
  featured: z.boolean().default(false),
  ...publishing,
});
export const newsItem = z.object({
  ...published,
  title: z.string(),
  body: z.string(),
  imageUrl: z.string().nullable(),
  featured: z.boolean(),
  views: z.number(),
});
export type NewsItem = z.output<typeof newsItem>;

export const podcastInput = z.object({
  title: text(LIMITS.title),
  description: anyText(LIMITS.longText).default(""),
  audioUrl: link,
  durationSec: wholeNumber(0, 7 * 24 * 3600),
  ...publishing,
});
export const podcast = z.object({
  ...published,
  title: z.string(),
  description: z.string(),
  audioUrl: z.string(),
  durationSec: z.number(),
});
export type Podcast = z.output<typeof podcast>;

export const magazineInput = z.object({
  issueTitle: text(LIMITS.title),
  coverUrl: link,
  pdfUrl: link,
  ...publishing,
});
export const magazine = z.object({
  ...published,
  issueTitle: z.string(),
  coverUrl: z.string(),
  pdfUrl: z.string(),
});
export type Magazine = z.output<typeof magazine>;
