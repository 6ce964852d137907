import { z } from "zod/v3";
import { LIMITS } from "../limits";
import { choice, link, optional, text, timestamp, version, wholeNumber } from "./common";

export const organisationInput = z.object({
  name: optional(text(LIMITS.name)),
  streamUrl: optional(link),
  hijriOffsetDays: wholeNumber(-2, 2).default(0),
  version,
});
export const organisation = z.object({
  name: z.string().nullable(),
  streamUrl: z.string().nullable(),
  hijriOffsetDays: z.number(),
  version: z.number(),
});
export type Organisation = z.output<typeof organisation>;

export const PLEDGE_IDS = ["youth", "children"] as const;
export const pledgeId = choice(PLEDGE_IDS);

export const pledgeInput = z.object({
  originalText: text(LIMITS.longText),
  englishText: text(LIMITS.longText),
  version,
});
export const pledge = z.object({
  id: pledgeId,
  originalText: z.string(),
  englishText: z.string(),
  updatedAt: timestamp,
  version: z.number(),
});
export type Pledge = z.output<typeof pledge>;

export const officerInput = z.object({
  officeTitle: text(LIMITS.title),
  holderName: text(LIMITS.name),
  /** Left out, a new entry goes last and an edited one stays where it is. */
  order: wholeNumber(0, 100_000).optional(),
  version,
});
export const officer = z.object({
  id: z.string(),
  officeTitle: z.string(),
  holderName: z.string(),
  order: z.number(),
  version: z.number(),
});
export type Officer = z.output<typeof officer>;
