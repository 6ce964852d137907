import fc from "fast-check";
import { formatLength, formatPosition } from "./durations";

test("a position reads back as its whole seconds", () => {
  expect([0, 65.9, 3600, 3725].map(formatPosition)).toEqual(["0:00", "1:05", "1:00:00", "1:02:05"]);
  fc.assert(
    fc.property(fc.nat(7 * 24 * 3600), (seconds) => {
      const parts = formatPosition(seconds).split(":");
      expect(parts.reduce((total, part) => total * 60 + Number(part), 0)).toBe(seconds);
    }),
  );
});

test("a length is rounded to minutes, and is never none", () => {
  expect([5, 2520, 3590, 3900].map(formatLength)).toEqual(["1 min", "42 min", "1 h 0 min", "1 h 5 min"]);
});
