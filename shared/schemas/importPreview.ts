import { z } from "zod/v3";
import { LIMITS } from "../limits";
import { DATE_ORDERS } from "../typed/date";
import { centre } from "./centre";
import { choice, state, wholeNumber } from "./common";
import { prayerDay } from "./prayerDay";

export const IMPORT_LIMITS = {
  rows: 100_000,
  columns: 200,
  centres: 5000,
  unpackedBytes: 40 * 1024 * 1024,
} as const;

export const IMPORT_TOO_LARGE = `This file is larger than the limit of ${LIMITS.importBytes / 2 ** 20} MB.`;

/** What a column can be read as. An export has these labels as its headings. */
export const TIMETABLE_FIELDS = {
  state: "State",
  year: "Year",
  month: "Month",
  date: "Date",
  fajr: "Fajr",
  sunrise: "Sunrise",
  dhuhr: "Dhuhr",
  asr: "Asr",
  maghrib: "Maghrib",
  isha: "Isha",
} as const;
export type TimetableField = keyof typeof TIMETABLE_FIELDS;

export const CENTRE_FIELDS = {
  name: "Name",
  kind: "Kind",
  state: "State",
  suburb: "Suburb",
  addressText: "Address",
  lat: "Latitude",
  lng: "Longitude",
  point: "Coordinates or map link",
  fridayTime: "Friday time",
  phone: "Phone",
} as const;
export type CentreField = keyof typeof CENTRE_FIELDS;

export const NO_COLUMN = "none";

const sheetChoices = z.object({
  sheet: z.string().max(200).optional().describe("One sheet of a workbook; without it, all are read"),
  columns: z
    .string()
    .regex(/^\w+:(none|[A-Z]{1,2})(,\w+:(none|[A-Z]{1,2}))*$/, "Write columns as asr:H,month:none")
    .optional(),
});
export type SheetChoices = z.output<typeof sheetChoices>;

export const year = z.coerce.number().pipe(wholeNumber(1900, 2199));
export const dateOrder = choice(DATE_ORDERS);

export const centreChoices = sheetChoices;
export const timetableChoices = sheetChoices.extend({
  state: state.optional(),
  year: year.optional(),
  month: z.coerce.number().pipe(wholeNumber(1, 12)).optional(),
  dateOrder: dateOrder.optional(),
  convert: choice(["true", "false"])
    .optional()
    .describe("Move times that are kept in standard or daylight time all year to the wall clock"),
});
export type TimetableChoices = z.output<typeof timetableChoices>;

/** `row` is numbered as the spreadsheet numbers it. `sheet` is given where several were read. */
const problem = z.object({ row: z.number(), sheet: z.string().optional(), message: z.string() });
export type Problem = z.output<typeof problem>;

const layout = z.object({
  sheets: z.array(z.string()),
  columns: z.array(z.object({ letter: z.string(), heading: z.string(), sample: z.string() })),
  /** The letter of the column that each field was read from. */
  mapping: z.record(z.string()),
});
export type Layout = z.output<typeof layout>;

const findings = z.object({
  /** Rows that are not among the items. */
  problems: z.array(problem),
  /** What should be checked before publishing. */
  warnings: z.array(z.string()),
  /** How the file was read, where nothing seems wrong. */
  notes: z.array(z.string()),
  /** Choices without which the file cannot be read. While there is one, there are no items. */
  needs: z.array(choice(["columns", "state", "year", "month", "dateOrder"])),
  /** Null for a calculated draft. */
  layout: layout.nullable(),
});
export type Findings = z.output<typeof findings>;
export type Need = Findings["needs"][number];

/** An item that differs from what is published: its place in `items`, and what it replaces, if anything. */
export interface Change<Item> {
  index: number;
  before: Item | null;
}

export interface Preview<Item> extends Findings {
  items: Item[];
  changes: Change<Item>[];
}

export const timetablePreview = findings.extend({
  items: z.array(prayerDay),
  changes: z.array(z.object({ index: z.number(), before: prayerDay.nullable() })),
  /** Null where the dates read the same in any order. */
  dateOrder: dateOrder.nullable(),
  /** Set when the times ignore the clock changes: what was found, and what `convert` does about it. */
  conversion: z.string().nullable(),
});
export type TimetablePreview = z.output<typeof timetablePreview>;

/** It carries the version of the centre that it would replace, or 0 if it is new. */
const importedCentre = centre.omit({ id: true }).partial({ version: true });
export type ImportedCentre = z.output<typeof importedCentre>;

export const centrePreview = findings.extend({
  items: z.array(importedCentre),
  changes: z.array(z.object({ index: z.number(), before: importedCentre.nullable() })),
});
