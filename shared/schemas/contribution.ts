import { z } from "zod/v3";
import { LIMITS } from "../limits";
import { amount, choice, optional, timestamp, version } from "./common";

export const AGE_GROUPS = ["youth", "child"] as const;
export type AgeGroup = (typeof AGE_GROUPS)[number];
export const ageGroup = choice(AGE_GROUPS);

export const PERIODS = ["weekly", "fortnightly", "monthly", "annual"] as const;
export type Period = (typeof PERIODS)[number];

function withDecimals(schema: z.ZodNumber, places: number): z.ZodType<number> {
  return schema.refine(
    (value) => Number(value.toFixed(places)) === value,
    `Use at most ${places} decimal places`,
  );
}

export const dollars = withDecimals(amount(0, LIMITS.income), 2);

export const rateInput = z
  .object({ percent: optional(withDecimals(amount(0, 100), 6)), fixedAnnual: optional(dollars), version })
  .refine((rate) => rate.percent !== null || rate.fixedAnnual !== null, {
    path: ["percent"],
    message: "Give a percentage or a fixed annual amount",
  });

export const contributionRate = z.object({
  ageGroup,
  percent: z.number().nullable(),
  fixedAnnual: z.number().nullable(),
  updatedAt: timestamp,
  version: z.number(),
});
export type ContributionRate = z.output<typeof contributionRate>;

export const estimateInput = z.object({ income: dollars, period: choice(PERIODS), ageGroup });
export const savedEstimate = z.object({
  id: z.string(),
  userId: z.string(),
  income: z.number(),
  period: choice(PERIODS),
  ageGroup,
  monthly: z.number(),
  annual: z.number(),
  createdAt: timestamp,
});
export type SavedEstimate = z.output<typeof savedEstimate>;
