import { describe, expect, it } from "vitest";
import { PRAYERS } from "@shared/prayers";
import { importRoutes } from "@shared/routes/imports";
import { METHODS } from "@shared/schemas/calculation";
import { STATES } from "@shared/states";
import { clockMinutes, clockText } from "@shared/typed/clockTime";
import { csvOf, previewTimetable, timetableRows } from "@testing/imports";
import { serverForTests } from "@testing/serverInProcess";
import { calculatedTimetable, daytimeOffset } from "../../../services/calculatedTimetable";

const server = serverForTests();
const yearOf = (state, calculation?) => calculatedTimetable(state, "2027-01-01", "2027-12-31", calculation);
const read = (days, query = {}) => previewTimetable(server, csvOf(timetableRows(days)), query);

/** The same days on a clock that never changes. */
const atOffset = (days, offset) =>
  days.map((day) => ({
    ...day,
    ...Object.fromEntries(
      PRAYERS.map((each) => [
        each,
        clockText(clockMinutes(day[each]) + offset - daytimeOffset(day.state, day.date)),
      ]),
    ),
  }));

describe("daylight saving", () => {
  it("offers to convert a Sydney year kept in daylight time, and converts only when asked", async () => {
    const file = atOffset(yearOf("NSW"), 660);
    const preview = await read(file);
    expect(preview.conversion).toMatch(/daylight time all year.*1 Jul 2027 goes from 17:57 to 16:57/);
    expect(preview).toMatchObject({ items: file, warnings: [preview.conversion] });
    expect(await read(file, { convert: "true" })).toMatchObject({ items: yearOf("NSW"), warnings: [] });
  });

  it("converts each state by its own clock, and leaves one on the wall clock alone", async () => {
    const file = [...atOffset(yearOf("SA"), 570), ...yearOf("VIC"), ...atOffset(yearOf("TAS"), 660)];
    const preview = await read(file, { convert: "true" });
    expect(preview.items).toEqual(["SA", "VIC", "TAS"].flatMap((state) => yearOf(state)));
    expect(preview.conversion).toMatch(/SA times stay in standard.*TAS times stay in daylight/);
  });

  it("offers no conversion where the clocks never change", async () => {
    expect(await read(atOffset(yearOf("QLD"), 660))).toMatchObject({
      conversion: null,
      warnings: [expect.stringContaining("does not match this state's sun")],
    });
  });

  it("names the days of a file that changes its clocks a week late", async () => {
    const days = yearOf("NSW").map((day) =>
      /-04-(0[4-9]|10)/.test(day.date) ? atOffset([day], 660)[0] : day,
    );
    expect((await read(days)).warnings).toEqual([expect.stringMatching(/on 7 days.*Sun 4 Apr 2027/)]);
  });
});

describe("the sun", () => {
  it.each(METHODS)("has nothing against any state's year by %s", async (method) => {
    const days = STATES.flatMap((state) => yearOf(state, { method, asr: "hanafi" }));
    expect(await read(days)).toMatchObject({ problems: [], warnings: [], conversion: null });
  });

  it.each(STATES.filter((state) => state !== "NSW"))(
    "notices Sydney's year filed under %s",
    async (state) => {
      const preview = await read(yearOf("NSW").map((day) => ({ ...day, state })));
      expect(preview.warnings).toContainEqual(expect.stringContaining("does not match this state's sun"));
    },
  );

  it("quotes the time that is furthest out", async () => {
    const [day] = calculatedTimetable("WA", "2027-06-01", "2027-06-01");
    const later = (time: string, minutes: number) => clockText(clockMinutes(time) + minutes);
    const { warnings } = await read([
      { ...day, dhuhr: later(day.dhuhr, -12), maghrib: later(day.maghrib, 50) },
    ]);
    expect(warnings).toEqual([expect.stringContaining(`it has Maghrib at ${later(day.maghrib, 50)}`)]);
  });

  it("points to a mistyped hour and a missing day", async () => {
    const days = calculatedTimetable("WA", "2027-06-01", "2027-06-10");
    days[3].isha = clockText(clockMinutes(days[3].isha) + 60);
    days.splice(7, 1);
    expect((await read(days)).warnings).toEqual([
      expect.stringMatching(/jump.*Isha .* in row 5/),
      "WA is missing 1 day: Tue 8 Jun 2027.",
    ]);
  });
});

describe("publishing", () => {
  it("drafts without saving, then exports what is published in a form that reads back unchanged", async () => {
    const body = { states: [...STATES], year: 2030, method: "Karachi" as const };
    const exported = (query = {}) => server.admin(importRoutes.timetableCsv, { query });
    const draft = await server.admin(importRoutes.draftTimetable, { body });
    expect(draft.changes).toHaveLength(2920);
    expect(await exported()).toBe(await server.admin(importRoutes.timetableTemplate));

    // Times that would read differently as bare 12-hour ones.
    const odd = { ...draft.items[0], date: "2031-01-01", dhuhr: "09:00", asr: "10:00", maghrib: "11:00" };
    await server.publish.prayerDays([...draft.items, odd]);
    const again = await previewTimetable(server, await exported());
    expect(again).toMatchObject({ changes: [], problems: [] });
    expect(again.items).toHaveLength(2921);
    expect((await previewTimetable(server, await exported({ state: "NSW", year: 2031 }))).items).toEqual([
      odd,
    ]);

    const edited = await read([draft.items[0], { ...draft.items[1], isha: "22:00" }]);
    expect(edited.changes).toEqual([{ index: 1, before: draft.items[1] }]);
  });

  it("refuses a draft whose adjustments put the times out of order", async () => {
    const body = {
      states: ["NT" as const],
      year: 2027,
      method: "Karachi" as const,
      adjustments: { fajr: 120 },
    };
    await expect(server.admin(importRoutes.draftTimetable, { body })).rejects.toThrow(
      "must be later than Fajr",
    );
  });
});
