import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { addDays, calendarDay } from "../time/wallClock";
import { clockText, readClockTime } from "./clockTime";
import { readDate, readDateParts } from "./date";

describe("clock times", () => {
  it("reads every minute of the day in each spelling", () => {
    for (let minutes = 0; minutes < 24 * 60; minutes++) {
      const time = clockText(minutes);
      for (const format of [
        "HH:mm",
        "H:mm",
        "H.mm",
        "HHmm",
        "HH:mm:59",
        "h:mm a",
        "h.mmA",
        "hh:mm:ss\u202fA",
      ])
        expect(readClockTime(calendarDay(`2027-01-01T${time}`).format(format))).toBe(time);
    }
  });

  it.each([
    ["5pm", undefined, "17:00"],
    ["5:07 p.m.", "morning", "17:07"],
    ["۰۵:۰۷", undefined, "05:07"],
    ["11:48", "midday", "11:48"],
    ["12:05", "midday", "12:05"],
    ["01:02", "midday", "13:02"],
    ["10:15", "evening", "22:15"],
    ["00:10", "evening", "00:10"],
    ["5:07 am", "evening", "05:07"],
  ] as const)("reads %s in the %s as %s", (text, partOfDay, time) => {
    expect(readClockTime(text, partOfDay)).toBe(time);
  });

  it.each(["", "5", "5.1", "24:00", "5:60", "13:15 am", "5:07-5:30", "1:15 and 2:15", "soon"])(
    "refuses %j",
    (text) => expect(readClockTime(text)).toBeNull(),
  );
});

describe("dates", () => {
  const FORMATS = [
    "YYYY-MM-DD",
    "YYYY/M/D",
    "YYYYMMDD",
    "YYYY-MM-DD 00:00:00",
    "D/M/YYYY",
    "DD.MM.YY",
    "D-MMM-YY",
    "DDMMMYYYY",
    "dddd, D MMMM YYYY",
    "ddd D[th of] MMMM YYYY",
    "MMMM D, YYYY",
  ];

  it("reads any day in each spelling", () => {
    fc.assert(
      fc.property(fc.nat(20_000), fc.constantFrom(...FORMATS), (days, format) => {
        const date = addDays("2020-01-01", days);
        expect(readDate(calendarDay(date).format(format))).toBe(date);
      }),
    );
  });

  it.each(["", "3 April", "29/2/2027", "4/13/2027", "3 Ramadan 1448", "1/2/3/4", "2027-04-02T13:00:00Z"])(
    "refuses %j",
    (text) => expect(readDate(text)).toBeNull(),
  );

  it("gives only what was written, in the order asked for", () => {
    expect(readDateParts("Sat 3")).toEqual({ weekday: 6, day: 3 });
    expect(readDateParts("3-Apr")).toEqual({ month: 4, day: 3 });
    expect(readDateParts("4/3", "mdy")).toEqual({ month: 4, day: 3 });
    expect(readDateParts("27-04-03", "ymd")).toEqual({ year: 2027, month: 4, day: 3 });
    expect(readDateParts("2027-04-03", "mdy")).toEqual({ year: 2027, month: 4, day: 3 });
  });
});
