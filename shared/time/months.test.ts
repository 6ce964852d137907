import fc from "fast-check";
import { expect, test } from "vitest";
import { monthSpan, monthStart, monthWeeks } from "./months";
import { addDays } from "./wallClock";

test("stepping from a month's last day skips no month", () => {
  expect([monthStart("2027-01-31", 1), monthStart("2027-01-31", -1)]).toEqual(["2027-02-01", "2026-12-01"]);
  expect(monthSpan("2028-02-10")).toEqual({ from: "2028-02-01", to: "2028-02-29" });
});

test("a month's weeks hold each of its days once, under its weekday, with no empty row", () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 10_000 }), (days) => {
      const date = addDays("2020-01-01", days);
      const weeks = monthWeeks(date);
      const length = new Date(Date.UTC(Number(date.slice(0, 4)), Number(date.slice(5, 7)), 0)).getUTCDate();
      expect(weeks.flat().filter(Boolean)).toEqual(
        Array.from({ length }, (_, index) => date.slice(0, 8) + String(index + 1).padStart(2, "0")),
      );
      for (const week of weeks) {
        expect(week.some(Boolean)).toBe(true);
        week.forEach((day, column) => day && expect(new Date(day).getUTCDay()).toBe((column + 1) % 7));
      }
    }),
  );
});
