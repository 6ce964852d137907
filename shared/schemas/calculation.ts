import { z } from "zod/v3";
import { STATES } from "../states";
import { choice, state, wholeNumber } from "./common";
import { year } from "./importPreview";

/** Named as the adhan library names them. */
export const METHODS = [
  "MuslimWorldLeague",
  "Karachi",
  "Egyptian",
  "NorthAmerica",
  "MoonsightingCommittee",
  "UmmAlQura",
  "Singapore",
  "Turkey",
] as const;
export type Method = (typeof METHODS)[number];

export const METHOD_NAMES: Record<Method, string> = {
  MuslimWorldLeague: "Muslim World League (Fajr 18°, Isha 17°)",
  Karachi: "Karachi (18°, 18°)",
  Egyptian: "Egypt (19.5°, 17.5°)",
  NorthAmerica: "North America (15°, 15°)",
  MoonsightingCommittee: "Moonsighting Committee (by season)",
  UmmAlQura: "Umm al-Qura (18.5°, 90 minutes)",
  Singapore: "Singapore (20°, 18°)",
  Turkey: "Turkey (18°, 17°)",
};

const MOST_ADJUSTMENT_MINUTES = 120;
export const adjustment = wholeNumber(-MOST_ADJUSTMENT_MINUTES, MOST_ADJUSTMENT_MINUTES);
const minutes = adjustment.optional();

export const calculation = z.object({
  method: choice(METHODS),
  asr: choice(["standard", "hanafi"]).optional(),
  adjustments: z
    .object({
      fajr: minutes,
      sunrise: minutes,
      dhuhr: minutes,
      asr: minutes,
      maghrib: minutes,
      isha: minutes,
    })
    .optional(),
});
export type Calculation = z.output<typeof calculation>;

export const draft = calculation.extend({ states: z.array(state).min(1).max(STATES.length), year });
export type Draft = z.output<typeof draft>;
