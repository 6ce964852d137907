import { LIMITS } from "./limits";
import { type AmountReading, formatNumber, parseAmount } from "./numbers";
import type { ContributionRate, Period } from "./schemas/contribution";

const PERIODS_A_YEAR: Record<Period, bigint> = { weekly: 52n, fortnightly: 26n, monthly: 12n, annual: 1n };

/** A percentage has up to six decimals, so cents times this many parts is always a whole number. */
const PARTS = 100_000_000n;

export interface Contribution {
  annual: number;
  monthly: number;
}

function scaled(value: number, by: number): bigint {
  return BigInt(Math.round(value * by));
}

function roundedDollars(cents: bigint, divisor: bigint): number {
  return Number((2n * cents + divisor) / (2n * divisor)) / 100;
}

/** Whole-number arithmetic, rounded once at the end: floating point puts some halves a cent low. */
export function estimateContribution(
  income: number,
  period: Period,
  rate: Pick<ContributionRate, "percent" | "fixedAnnual">,
): Contribution {
  if (income === 0) return { annual: 0, monthly: 0 };
  const annual =
    rate.percent === null
      ? scaled(rate.fixedAnnual ?? 0, 100) * PARTS
      : scaled(income, 100) * PERIODS_A_YEAR[period] * scaled(rate.percent, 1_000_000);
  return { annual: roundedDollars(annual, PARTS), monthly: roundedDollars(annual, PARTS * 12n) };
}

export function readIncome(text: string): AmountReading {
  const reading = parseAmount(text);
  return reading.value !== undefined && (reading.value < 0 || reading.value > LIMITS.income)
    ? { problem: `Income must be between 0 and ${formatNumber(LIMITS.income)}` }
    : reading;
}
