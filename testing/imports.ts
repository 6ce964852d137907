import fs from "node:fs";
import writeXlsxFile from "write-excel-file/node";
import { PRAYERS } from "@shared/prayers";
import { importRoutes } from "@shared/routes/imports";
import type { PrayerDay } from "@shared/schemas/prayerDay";
import type { Backend } from "./backend";

type Content = string | Buffer;

export const importFixture = (name: string) => fs.readFileSync(`server/areas/imports/fixtures/${name}`);

function formOf(content: Content) {
  const form = new FormData();
  form.append("file", new Blob([typeof content === "string" ? content : new Uint8Array(content)]), "upload");
  return form;
}

export const previewTimetable = (backend: Backend, content: Content, query: object = {}) =>
  backend.admin(importRoutes.previewTimetable, { form: formOf(content), query });

export const previewCentres = (backend: Backend, content: Content, query: object = {}) =>
  backend.admin(importRoutes.previewCentres, { form: formOf(content), query });

export const TIME_HEADINGS = ["Fajr", "Sunrise", "Dhuhr", "Asr", "Maghrib", "Isha"];
export const timesOf = (day: PrayerDay) => PRAYERS.map((prayer) => day[prayer]);
export const csvOf = (rows: unknown[][], separator = ",") =>
  rows.map((row) => row.join(separator)).join("\n");

export const timetableRows = (days: PrayerDay[]) => [
  ["State", "Date", ...TIME_HEADINGS],
  ...days.map((day) => [day.state, day.date, ...timesOf(day)]),
];

/** ISO dates and HH:mm times become date and time cells, as they do when typed into Excel. */
function cellOf(value: string | number) {
  if (/^\d{4}-\d\d-\d\d$/.test(`${value}`)) return { value: new Date(value), format: "dd/mm/yyyy" };
  if (/^\d\d:\d\d$/.test(`${value}`))
    return { value: Date.parse(`1970-01-01T${value}Z`) / 86_400_000, format: "h:mm" };
  return value === "" ? null : { value };
}

export const workbookOf = (sheets: Record<string, (string | number)[][]>) =>
  writeXlsxFile(
    Object.entries(sheets).map(([sheet, rows]) => ({ sheet, data: rows.map((row) => row.map(cellOf)) })),
  ).toBuffer();
