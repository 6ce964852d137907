import fc from "fast-check";
import { expect, test } from "vitest";
import { estimateContribution, readIncome } from "./contribution";
import { LIMITS } from "./limits";
import { PERIODS } from "./schemas/contribution";

const percentRate = (percent: number) => ({ percent, fixedAnnual: null });
const TIMES_A_YEAR = { weekly: 52, fortnightly: 26, monthly: 12, annual: 1 };
const cents = fc.integer({ min: 0, max: LIMITS.income * 100 });
const millionths = fc.integer({ min: 0, max: 100_000_000 });
const periods = fc.constantFrom(...PERIODS);

test.each([
  [1000, "weekly", 1, 520, 43.33],
  [1000, "fortnightly", 1, 260, 21.67],
  [1000, "monthly", 1, 120, 10],
  [1000, "annual", 1, 10, 0.83],
  // Floating point gives 1.00 for the first of these, and rounding the year first gives 0.01 a month for the second.
  [100.5, "annual", 1, 1.01, 0.08],
  [5.5, "annual", 1, 0.06, 0],
  [10_000_000, "weekly", 100, 520_000_000, 43_333_333.33],
] as const)(
  "%d %s at %d per cent is %d a year and %d a month",
  (income, period, percent, annual, monthly) => {
    expect(estimateContribution(income, period, percentRate(percent))).toEqual({ annual, monthly });
  },
);

test("each figure is whole cents, and is the nearest to the exact amount, halves going up", () => {
  fc.assert(
    fc.property(cents, periods, millionths, (income, period, percent) => {
      const { annual, monthly } = estimateContribution(income / 100, period, percentRate(percent / 1e6));
      const exact = BigInt(income) * BigInt(TIMES_A_YEAR[period]) * BigInt(percent);
      for (const [dollars, unit] of [
        [annual, 100_000_000n],
        [monthly, 1_200_000_000n],
      ] as const) {
        expect(Number(dollars.toFixed(2))).toBe(dollars);
        const excess = 2n * (BigInt(dollars.toFixed(2).replace(".", "")) * unit - exact);
        expect(excess > -unit && excess <= unit).toBe(true);
      }
    }),
  );
});

test("the same yearly income gives the same estimate, whatever its period", () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 19_000_000 }), periods, millionths, (income, period, percent) => {
      const rate = percentRate(percent / 1e6);
      expect(estimateContribution(income / 100, period, rate)).toEqual(
        estimateContribution((income * TIMES_A_YEAR[period]) / 100, "annual", rate),
      );
    }),
  );
});

test("a fixed amount holds for any income but 0, and gives way to a percentage, even 0", () => {
  fc.assert(
    fc.property(cents.filter(Boolean), periods, (income, period) => {
      expect(estimateContribution(income / 100, period, { percent: null, fixedAnnual: 50 })).toEqual({
        annual: 50,
        monthly: 4.17,
      });
      expect(estimateContribution(income / 100, period, { percent: 0, fixedAnnual: 50 }).annual).toBe(0);
    }),
  );
  expect(estimateContribution(0, "weekly", { percent: null, fixedAnnual: 50 })).toEqual({
    annual: 0,
    monthly: 0,
  });
});

test("an income runs from 0 to 10,000,000", () => {
  expect(["0", "10,000,000"].map((text) => readIncome(text).value)).toEqual([0, 10_000_000]);
  for (const text of ["-0.01", "10,000,000.01", "9".repeat(400)])
    expect(readIncome(text).problem).toBe("Income must be between 0 and 10,000,000");
});
