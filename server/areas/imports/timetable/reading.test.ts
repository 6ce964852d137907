import fs from "node:fs";
import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { PRAYERS } from "@shared/prayers";
import { STATES } from "@shared/states";
import { addDays, calendarDay } from "@shared/time/wallClock";
import {
  csvOf,
  importFixture,
  previewTimetable,
  TIME_HEADINGS,
  timesOf,
  timetableRows,
  workbookOf,
} from "@testing/imports";
import { serverForTests } from "@testing/serverInProcess";
import { calculatedTimetable } from "../../../services/calculatedTimetable";

const server = serverForTests();
const NSW = { state: "NSW" };
/** The days in the fixtures: over a month's end and a clock change. */
const week = calculatedTimetable("NSW", "2027-03-30", "2027-04-05");
const read = (content, query = NSW) => previewTimetable(server, content, query);
const dated = (days, format, headings = TIME_HEADINGS) => [
  ["Date", ...headings],
  ...days.map((day) => [calendarDay(day.date).format(format), ...timesOf(day)]),
];

describe("shapes", () => {
  it.each(fs.readdirSync("server/areas/imports/fixtures").filter((name) => name.startsWith("week")))(
    "reads %s",
    async (name) => {
      expect(await read(importFixture(name), { ...NSW, year: 2027 })).toMatchObject({
        items: week,
        problems: [],
      });
    },
  );

  it("reads any mix of separator, line ending, date and time spelling, titles and blank rows", async () => {
    const file = fc.record({
      state: fc.constantFrom(...STATES),
      start: fc.nat(800),
      separator: fc.constantFrom(",", ";", "\t", "|"),
      ending: fc.constantFrom("\n", "\r\n", "\r"),
      date: fc.constantFrom("YYYY-MM-DD", "D/M/YYYY", "DD.MM.YY", "D-MMM-YY", "ddd D MMMM YYYY", "YYYYMMDD"),
      time: fc.constantFrom("HH:mm", "h:mm", "hh:mm", "h:mm A", "h.mma", "H:mm:ss", "h.mm", "HHmm"),
      titles: fc.nat(12),
      repeatAt: fc.integer({ min: 1, max: 14 }),
    });
    await fc.assert(
      fc.asyncProperty(file, async ({ state, start, separator, ending, date, time, titles, repeatAt }) => {
        const days = calculatedTimetable(state, addDays("2027-01-01", start), addDays("2027-01-15", start));
        const [header, ...rows] = dated(days, date).map((row, index) =>
          row.map((cell, column) =>
            index && column ? calendarDay(`2000-01-01T${cell}`).format(time) : cell,
          ),
        );
        rows.splice(repeatAt, 0, [], header);
        const text = csvOf(
          [...Array(titles).fill(["Prayer times; all, every day"]), header, ...rows],
          separator,
        );
        const preview = await read(text.replaceAll("\n", ending), { state });
        expect(preview).toMatchObject({ items: days, problems: [], warnings: [] });
      }),
      { numRuns: 60 },
    );
  });

  it.each([
    "FAJAR,Sun Rise,ZOHAR,ASAR,MAGRIB,ESHA",
    "Subuh,Syuruk,Zuhur,Ashar,Maghrib,Isyak",
    "Fadjr,Chourouk,Dohr,Asr,Maghreb,Icha",
    "Al-Fajr,Shurooq,Thuhr,Al-'Asr,Al Maghrib,Ishaa",
    "FajrStart,Fajr ends,Dhuhr/Jumu'ah,Asr (start),Sunset / Maghrib,Isha Adhan",
  ])("knows the headings %s", async (headings) => {
    expect((await read(csvOf(dated(week, "YYYY-MM-DD", headings.split(","))))).items).toEqual(week);
  });

  it("follows a repeated header that moves its columns", async () => {
    const rows = [
      ...dated(week.slice(0, 3), "D/M/YYYY"),
      ...dated(week.slice(3), "D/M/YYYY").map((row) => row.reverse()),
    ];
    expect((await read(csvOf(rows))).items).toEqual(week);
  });

  it("reads a sheet for each state, passes over a cover, and names a problem's sheet", async () => {
    const perth = calculatedTimetable("WA", "2027-03-30", "2027-04-05");
    const workbook = await workbookOf({
      Cover: [["About this timetable"]],
      NSW: dated(week, "YYYY-MM-DD"),
      "Western Australia": [[""], ...dated(perth, "YYYY-MM-DD"), ["2027-04-06", "soon"]],
    });
    expect(await read(workbook, {})).toMatchObject({
      items: [...week, ...perth],
      problems: [{ sheet: "Western Australia", row: 10 }],
    });
    expect((await read(workbook, { ...NSW, sheet: "NSW" })).items).toEqual(week);
  });
});

describe("columns", () => {
  it("shows its choice between two Asr columns, and takes another", async () => {
    const file = importFixture("week-congregation.csv");
    const preview = await read(file);
    expect(preview.layout?.mapping).toMatchObject({ fajr: "C", asr: "G" });
    expect(preview.warnings).toContainEqual(expect.stringMatching(/asr_mithl_1.*asr_mithl_2/));
    expect((await read(file, { ...NSW, columns: "asr:H" })).items[0].asr).toBe("17:11");
    expect((await read(file, { ...NSW, columns: "asr:I" })).warnings.join()).toContain(
      "a congregation column",
    );
  });

  it.each(["Isha Iqamah", "Isha Jama'ah", "isha_jamaat", "IshaIqama", "Isha (congregation)", "Ishraq"])(
    "never reads %s as a start",
    async (heading) => {
      const preview = await read(csvOf(dated(week, "D/M/YYYY", [...TIME_HEADINGS.slice(0, 5), heading])));
      expect(preview).toMatchObject({ items: [], needs: ["columns"], problems: [{ row: 1 }] });
    },
  );

  it("takes the earlier of two columns with one name, and says so", async () => {
    const preview = await read(
      csvOf(dated(week, "D/M/YYYY").map((row, index) => [index ? "9:00" : "Isha", ...row])),
    );
    expect(preview).toMatchObject({ items: week, warnings: [expect.stringContaining("column A")] });
  });

  it("tells two Asr columns apart by a second row of headings", async () => {
    const rows = dated(week, "D/M/YYYY").map((row) => row.toSpliced(4, 0, "17:30"));
    rows.splice(0, 1, "Date,Fajr,Sunrise,Dhuhr,Asr,,Maghrib,Isha".split(","), [",,,,Hanafi,Shafi'i,,"]);
    expect(await read(csvOf(rows))).toMatchObject({
      items: week,
      warnings: [expect.stringContaining("Asr Hanafi")],
    });
  });

  it("lets the admin name the columns of cells pasted without headings", async () => {
    const cells = csvOf(dated(week, "D/M/YYYY").slice(1), "\t");
    expect((await read(cells)).needs).toEqual(["columns"]);
    const columns = PRAYERS.map((prayer, index) => `${prayer}:${"BCDEFG"[index]}`).join();
    expect((await read(cells, { ...NSW, columns })).items).toEqual(week);
  });
});

describe("dates", () => {
  it("asks for what the file does not say", async () => {
    const file = csvOf(dated(week.slice(2), "D"));
    expect(await read(file, {})).toMatchObject({ items: [], needs: ["state", "month", "year"] });
    expect((await read(file, { ...NSW, month: 4 })).needs).toEqual(["year"]);
    expect((await read(file, { ...NSW, month: 4, year: 2027 })).items).toEqual(week.slice(2));
  });

  it.each(["D", "D MMM"])("carries dates written %s into the new year, and says so", async (format) => {
    const days = calculatedTimetable("NSW", "2027-12-30", "2028-01-02");
    expect(await read(csvOf(dated(days, format)), { ...NSW, month: 12, year: 2027 })).toMatchObject({
      items: days,
      warnings: ["The days start again at row 4, which was read as Sat 1 Jan 2028."],
    });
  });

  it("reads a merged Month cell, and takes no note for a month's title", async () => {
    const merged = week.map((day, index) => [
      ["March", "", "April"][index] ?? "",
      +day.date.slice(8),
      ...timesOf(day),
    ]);
    const query = { ...NSW, month: 4, year: 2027 };
    expect((await read(csvOf([["Month", "Day", ...TIME_HEADINGS], ...merged]), query)).items).toEqual(week);
    const noted = [["April 2027"], ...dated(week.slice(2), "D")];
    noted.splice(4, 0, ["Daylight saving returns in October"]);
    expect((await read(csvOf(noted), query)).items).toEqual(week.slice(2));
  });

  it("warns when the title or the weekdays contradict the admin's answer", async () => {
    const file = csvOf([["April 2027"], ...dated(week.slice(2), "ddd D")]);
    const { warnings } = await read(file, { ...NSW, month: 4, year: 2026 });
    expect(warnings.join()).toMatch(/has a Thursday in row 3.*title says April 2027/);
  });

  it("asks when the month may come first, and says so when it must", async () => {
    const early = week.slice(2);
    expect(await read(csvOf(dated(early, "M/D/YYYY")))).toMatchObject({ items: [], needs: ["dateOrder"] });
    expect((await read(csvOf(dated(early, "M/D/YYYY")), { ...NSW, dateOrder: "mdy" })).items).toEqual(early);
    expect(await read(csvOf(dated(week, "M/D/YYYY")))).toMatchObject({
      items: week,
      dateOrder: "mdy",
      warnings: [expect.stringContaining("month, day, year")],
    });
  });
});

describe("problems", () => {
  it.each([
    ["NSW,2027-02-29,05:42,07:05,13:01,16:21,18:54,20:12", "There is no 29 February 2027"],
    ["NSW,1/9/1448,05:42,07:05,13:01,16:21,18:54,20:12", "Use a year from 1900"],
    ["NSW,,05:42,07:05,13:01,16:21,18:54,20:12", "Date is empty"],
    ["NZ,2027-05-01,05:42,07:05,13:01,16:21,18:54,20:12", 'State "NZ" is not a state'],
    ["NSW,2027-05-01,05:42,07:05,13:01,16:61,18:54,20:12", 'Asr "16:61" is not a time'],
    ["NSW,2027-05-01,05:42,07:05,13:01,18:54,16:21,20:12", "Maghrib (16:21) must be later than Asr (18:54)"],
    ["NSW,2027-05-01,05:42,07:05,13:01,16:21,18:54,08:12", "Isha (08:12) must be later"],
    ["NSW,2027-05-01,05:42,07:05,13:01,16:21,18:54", "Isha is empty"],
    ["NSW,2027-05-01,05:30,05:42,07:05,13:01,16:21,18:54,20:12", "more cells than the header"],
    ["NSW;2027-05-01;05:42;07:05;13:01;16:21;18:54;20:12", "all in one cell"],
    ["NSW,2027-05-01,,,,,,", "no times"],
    ["NSW,2027-05-32,TBA,TBA,TBA,TBA,TBA,TBA", "There is no 32 May"],
  ])("reports %s at its spreadsheet row, and keeps the rest", async (line, cause) => {
    const [header, ...rows] = timetableRows(week);
    const preview = await read(
      csvOf([['"A title on\ntwo lines"'], [], header, rows[0], [line], ...rows.slice(1)]),
    );
    expect(preview).toMatchObject({
      items: week,
      problems: [{ row: 5, message: expect.stringContaining(cause) }],
    });
  });

  it("counts an exact repeat once, and trusts neither of two rows that differ", async () => {
    const preview = await read(csvOf(timetableRows([...week, week[1], { ...week[0], isha: "20:13" }])));
    expect(preview).toMatchObject({
      items: week.slice(1),
      problems: [{ row: 2, message: expect.stringContaining("row 10") }, { row: 10 }],
      warnings: [expect.stringContaining("row 9")],
    });
  });
});
