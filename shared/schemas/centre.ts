import { z } from "zod/v3";
import { LIMITS } from "../limits";
import { coordinates, inAustralia, choice, clockTime, optional, state, text, version } from "./common";

export const CENTRE_KINDS = ["mosque", "centre"] as const;
export type CentreKind = (typeof CENTRE_KINDS)[number];
export const CENTRE_KIND_NAMES: Record<CentreKind, string> = { mosque: "Mosque", centre: "Centre" };

export const centreInput = z
  .object({
    name: text(LIMITS.title),
    kind: choice(CENTRE_KINDS),
    state,
    suburb: text(LIMITS.name),
    addressText: text(LIMITS.line),
    ...coordinates,
    fridayTime: optional(clockTime),
    phone: optional(text(LIMITS.name)),
    version,
  })
  .superRefine(inAustralia);

export const centre = z.object({
  id: z.string(),
  name: z.string(),
  kind: choice(CENTRE_KINDS),
  state,
  suburb: z.string(),
  addressText: z.string(),
  lat: z.number(),
  lng: z.number(),
  fridayTime: z.string().nullable(),
  phone: z.string().nullable(),
  version: z.number(),
});
export type Centre = z.output<typeof centre>;
