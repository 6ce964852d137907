import { createRequire } from "node:module";
import fc from "fast-check";
import { afterAll, afterEach, beforeAll, describe, expect, test, vi } from "vitest";
import { zoneOffsets } from "@server/services/zones";
import { prayerDay } from "@testing/factories";
import { PRAYERS } from "../prayers";
import type { PrayerDay, Timetable } from "../schemas/prayerDay";
import { type State, STATE_FACTS, STATES } from "../states";
import { countdownParts, formatAge, formatClock, formatDay, formatVenueTime, zoneLabel } from "./format";
import { nextPrayer, todayIn } from "./nextPrayer";
import { addDays, DAY, HOUR, isFriday, MINUTE, offsetAt, wallClock } from "./wallClock";

/** What the server would send for these days, asked from the day before the first until two after the last. */
function timetableOf(state: State, items: PrayerDay[]): Timetable {
  const [from, to] = [addDays(items[0]!.date, -1), addDays(items.at(-1)!.date, 2)];
  return {
    state,
    from,
    to,
    items,
    nextCursor: null,
    offsets: zoneOffsets(STATE_FACTS[state].zone, from, to),
  };
}

const days = (state: State, dates: string[], times = {}) =>
  timetableOf(
    state,
    dates.map((date) => prayerDay(state, date, times)),
  );

function read(timetable: Timetable, at: string | number) {
  const now = new Date(at).getTime();
  const next = nextPrayer(timetable, now);
  if (next.kind !== "next") return `${next.kind} ${next.date}`;
  return `${next.prayer} ${next.day.date} ${zoneLabel(next.offsetMinutes)} in ${countdownParts(next.at, now).join(":")}`;
}

afterEach(() => vi.restoreAllMocks());

describe.each([
  ["UTC", 0],
  ["Australia/Sydney", -660],
  ["Australia/Perth", -480],
  ["America/Los_Angeles", 480],
])("with the device in %s", (deviceZone, januaryOffset) => {
  beforeAll(() => {
    vi.stubEnv("TZ", deviceZone);
    expect(new Date("2027-01-08").getTimezoneOffset()).toBe(januaryOffset);
  });
  afterAll(() => void vi.unstubAllEnvs());

  const january = days("NSW", ["2027-01-07", "2027-01-08", "2027-01-09"]);

  test.each([
    ["just after midnight, today's Fajr is next", "08T00:05:00", "fajr 2027-01-08 AEDT in 04:07:00"],
    ["sunrise can be next", "08T04:30:00", "sunrise 2027-01-08 AEDT in 01:20:00"],
    ["a prayer is next until its last moment", "08T13:01:59.500", "dhuhr 2027-01-08 AEDT in 00:00:01"],
    ["at a prayer's time, the one after is next", "08T13:02:00", "asr 2027-01-08 AEDT in 03:45:00"],
    ["a prayer that passed unseen is skipped", "08T13:10:00", "asr 2027-01-08 AEDT in 03:37:00"],
    ["after Isha, tomorrow's Fajr is next", "08T22:00:00", "fajr 2027-01-09 AEDT in 06:12:00"],
    ["after the last Isha, tomorrow is unpublished", "09T22:00:00", "unpublished 2027-01-10"],
    ["a missing day does not borrow the next one's times", "06T23:00:00", "unpublished 2027-01-06"],
    ["a day beyond this copy is unknown, not unpublished", "12T09:00:00", "unknown 2027-01-12"],
  ])("%s", (_name, time, expected) => {
    expect(read(january, `2027-01-${time}+11:00`)).toBe(expected);
  });

  test("the night on which clocks go forward is an hour shorter", () => {
    const timetable = days("NSW", ["2027-10-02", "2027-10-03"], { fajr: "05:05" });
    expect(read(timetable, "2027-10-02T22:00+10:00")).toBe("fajr 2027-10-03 AEDT in 06:05:00");
  });

  test("the night on which clocks go back is an hour longer, but not in Queensland", () => {
    const night = (state: State) => days(state, ["2027-04-03", "2027-04-04"], { fajr: "05:05" });
    expect(read(night("SA"), "2027-04-03T22:00+10:30")).toBe("fajr 2027-04-04 ACST in 08:05:00");
    expect(read(night("QLD"), "2027-04-03T22:00+10:00")).toBe("fajr 2027-04-04 AEST in 07:05:00");
  });

  test("the wait runs from the time before, or from midnight when that is not published", () => {
    const since = (at: string) => nextPrayer(january, Date.parse(at));
    expect(since("2027-01-08T01:00+11:00")).toMatchObject({ since: Date.parse("2027-01-07T21:42+11:00") });
    expect(since("2027-01-07T01:00+11:00")).toMatchObject({ since: Date.parse("2027-01-07T00:00+11:00") });
  });

  test("Friday is the state's Friday", () => {
    const now = Date.parse("2027-01-07T14:00Z");
    expect(isFriday(todayIn(january, now))).toBe(true);
    expect(isFriday(todayIn(days("WA", ["2027-01-07"]), now))).toBe(false);
  });

  test("times need nothing that Hermes lacks", () => {
    const timetables = (["VIC", "SA", "QLD", "WA"] as const).map((state) => days(state, ["2027-01-08"]));
    const refuse = () => {
      throw new Error("Not on this engine");
    };
    vi.spyOn(Intl, "DateTimeFormat").mockImplementation(refuse);
    for (const method of ["toLocaleString", "toLocaleDateString", "toLocaleTimeString"] as const)
      vi.spyOn(Date.prototype, method).mockImplementation(refuse);
    const now = Date.parse("2027-01-08T03:00Z");
    const clocks = timetables.map(({ offsets }) => {
      const offset = offsetAt(offsets, now);
      return `${formatClock(wallClock(now, offset).format("HH:mm"))} ${zoneLabel(offset)}`;
    });
    expect(clocks).toEqual(["2:00 pm AEDT", "1:30 pm ACDT", "1:00 pm AEST", "11:00 am AWST"]);
    expect(read(timetables[0]!, now)).toBe("asr 2027-01-08 AEDT in 02:47:00");
    expect(formatVenueTime("2027-04-03T00:30:00+10:30")).toBe("12:30 am ACDT");
    expect(formatDay("2027-04-03T00:30:00+10:30")).toBe("Sat 3 Apr");
  });

  test("the next prayer and its countdown agree with Intl, in every state", () => {
    const around = (instant: string) =>
      fc.integer({ min: Date.parse(instant) - DAY, max: Date.parse(instant) + DAY / 2 });
    const instants = fc.oneof(
      fc.integer({ min: Date.parse("2026-01-01"), max: Date.parse("2032-01-01") }),
      around("2027-04-03T16:00Z"),
      around("2027-10-02T16:00Z"),
    );
    // From 3 am, since no Australian prayer falls in the hour that clocks skip or repeat.
    const sixTimes = fc.uniqueArray(fc.integer({ min: 180, max: 1439 }), { minLength: 6, maxLength: 6 });
    fc.assert(
      fc.property(
        fc.constantFrom(...STATES),
        instants,
        fc.array(sixTimes, { minLength: 4, maxLength: 4 }),
        (state, now, minutes) => {
          const items = minutes.map((day, index) => {
            const times = day
              .toSorted((a, b) => a - b)
              .map((minute) => new Date(minute * MINUTE).toISOString().slice(11, 16));
            const date = new Date(now + (index - 1) * DAY).toISOString().slice(0, 10);
            return prayerDay(
              state,
              date,
              Object.fromEntries(PRAYERS.map((prayer, at) => [prayer, times[at]])),
            );
          });
          const schedule = new Map(
            items.flatMap((day) => PRAYERS.map((prayer) => [`${day.date} ${day[prayer]}`, prayer])),
          );

          // Watches the state's clock, minute by minute, until it shows a time in the timetable.
          const timeZone = STATE_FACTS[state].zone;
          const clock = new Intl.DateTimeFormat("sv", { timeZone, dateStyle: "short", timeStyle: "short" });
          let due = (Math.floor(now / MINUTE) + 1) * MINUTE;
          while (!schedule.has(clock.format(due))) due += MINUTE;
          const label = new Intl.DateTimeFormat("en-AU", { timeZone, timeZoneName: "short" })
            .format(due)
            .split(" ")
            .at(-1);
          const wait = new Date(Math.ceil((due - now) / 1000) * 1000).toISOString().slice(11, 19);

          const shown = clock.format(due);
          expect(read(timetableOf(state, items), now)).toBe(
            `${schedule.get(shown)} ${shown.slice(0, 10)} ${label} in ${wait}`,
          );
        },
      ),
    );
  });

  test("the Hijri date agrees with Intl's Umm al-Qura calendar, and follows the offset", async () => {
    // The library builds its table in the device's zone as it loads.
    vi.resetModules();

    const require = createRequire(import.meta.url);
    delete require.cache[require.resolve("@umalqura/core")];
    vi.doMock("@umalqura/core", () => require("@umalqura/core"));
    const { formatHijri } = await import("./hijri");

    const calendar = new Intl.DateTimeFormat("en-u-ca-islamic-umalqura", {
      timeZone: "UTC",
      day: "numeric",
      year: "numeric",
    });
    for (let date = "2026-01-01"; date < "2029-01-01"; date = addDays(date, 1)) {
      const [day, year] = ["day", "year"].map(
        (type) => calendar.formatToParts(Date.parse(date)).find((part) => part.type === type)?.value,
      );
      expect(formatHijri(date), date).toMatch(new RegExp(`^${day} \\D+ ${year}$`));
    }
    expect([-1, 0, 1].map((offset) => formatHijri("2027-02-08", offset))).toEqual([
      "30 Sha'ban 1448",
      "1 Ramadan 1448",
      "2 Ramadan 1448",
    ]);
    expect(formatHijri("2090-01-01")).toBeNull();
  });
});

test("a countdown never goes below zero", () => {
  expect(countdownParts(0, HOUR).join(":")).toBe("00:00:00");
});

test("an age is given in its largest whole unit", () => {
  const ages = [-HOUR, 59_999, MINUTE, 3.9 * HOUR, DAY, 30 * DAY].map((age) => formatAge(0, age));
  expect(ages).toEqual(["just now", "just now", "1 min ago", "3 h ago", "1 day ago", "30 days ago"]);
});
