import fc from "fast-check";
import { expect, test } from "vitest";
import { formatCount, formatDollars, formatNumber, parseAmount } from "./numbers";

test.each([
  ["1,000", 1000],
  ["$1000.50", 1000.5],
  ["1 000", 1000],
  ["1\u202f000\u00a0000", 1_000_000],
  ["  $ 1,234,567.8 ", 1_234_567.8],
  ["A$25", 25],
  ["aud 25", 25],
  ["25 AUD", 25],
  ["25$", 25],
  ["1,00,000", 100_000],
  [".5", 0.5],
  ["12.", 12],
  ["007", 7],
  ["0", 0],
  ["-0", 0],
  ["-$5", -5],
])("%j reads as %d", (text, value) => {
  expect(parseAmount(text)).toEqual({ value });
});

test.each([
  [["", " ", "$"], /Fill this in/],
  [["abc", "1e3", "0x10", "Infinity", "1k", "US$5", ".", "-", "5-", "--5"], /using digits/],
  [["1,5", "1,50", "0,500", "1,0000", "1.000,50", "1 000,50", "1,000 000", "1.2.3", "10 00"], /thousands/],
  [["1.000", "12.345"], /at most 2 decimal places/],
])("%j is refused with its cause", (texts, problem) => {
  for (const text of texts) expect(parseAmount(text).problem, text).toMatch(problem);
});

test("the caller chooses how many decimals are allowed", () => {
  expect(parseAmount("1.125", 6)).toEqual({ value: 1.125 });
  expect(parseAmount("1.000", 0)).toEqual({ problem: "Enter a whole number" });
});

test("every amount that is shown can be typed back, with commas, spaces or neither", () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 2e9 }), fc.constantFrom(",", " ", ""), (cents, separator) => {
      expect(parseAmount(formatDollars(cents / 100).replaceAll(",", separator))).toEqual({
        value: cents / 100,
      });
    }),
  );
});

test("any text gives a number or a problem, never NaN", () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(..."0159,. $-A") }), (text) => {
      const { value, problem } = parseAmount(text);
      expect(Number.isFinite(value)).toBe(problem === undefined);
    }),
  );
});

test("numbers are written with thousands set off", () => {
  expect([
    formatNumber(2886.14, 1),
    formatDollars(43.3),
    formatCount(1, "view"),
    formatCount(1204, "view"),
  ]).toEqual(["2,886.1", "$43.30", "1 view", "1,204 views"]);
});
