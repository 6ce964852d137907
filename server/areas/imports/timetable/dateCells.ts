import { DAY } from "@shared/time/wallClock";
import {
  DATE_ORDERS,
  type DateOrder,
  type DateParts,
  readDateParts,
  readMonthName,
  readYear,
  realDate,
} from "@shared/typed/date";
import { plainText } from "@shared/typed/plainText";

const EXCEL_DAY_ZERO = Date.UTC(1899, 11, 30);

/** Some programs write every number with a decimal point. */
export function plainNumber(cell: string): string {
  return plainText(cell).replace(/^(\d+)\.0+$/, "$1");
}

export function readDateCell(written: string, order: DateOrder): DateParts | null {
  const cell = plainNumber(written);
  // A date cell that has lost its format shows Excel's count of days. These are the years 2009 to 2064.
  if (/^[45]\d{4}$/.test(cell))
    return readDateParts(new Date(EXCEL_DAY_ZERO + Number(cell) * DAY).toISOString().slice(0, 10));
  return cell.length > 60 ? null : readDateParts(cell.replace(/[ t]\d\d?:\d\d(:\d\d)?$/, ""), order);
}

export interface Month {
  month: number;
  year?: number;
}

/** The one month that a title, a heading or a sheet's name speaks of, as in "Prayer times, March 2027". */
export function readMonthCaption(caption: string): Month | undefined {
  const text = plainText(caption.slice(0, 200));
  // Excel turns a typed "March 2027" into the first of that month.
  const [, isoYear, isoMonth] = /^(\d{4})-(\d\d)(?:-01)?$/.exec(text) ?? [];
  if (isoMonth) return { year: Number(isoYear), month: Number(isoMonth) };
  const words = text.match(/[a-z]+/g) ?? [];
  const [month, another] = new Set(words.flatMap((word) => readMonthName(word) ?? []));
  // "Times may vary" and "Clocks change on 4 April" are notes.
  if (
    !month ||
    another ||
    /\bmay [a-z]+ [a-z]|\bmay (vary|change|differ)|\b\d\d?(st|nd|rd|th)? [a-z]/.test(text)
  )
    return undefined;
  return { month, year: readYear(/\b(?:19|20|21)\d\d\b|(?<=^[a-z]+-)\d\d$/.exec(text)?.[0] ?? "") };
}

export function lastMonthNamed(captions: string[]): Month | undefined {
  return captions.flatMap((caption) => readMonthCaption(caption) ?? []).at(-1);
}

export function readMonthCell(cell: string): Month | undefined {
  const number = plainNumber(cell);
  return /^(0?[1-9]|1[0-2])$/.test(number) ? { month: Number(number) } : readMonthCaption(cell);
}

/** A leap year, for judging dates that have none. */
const ANY_YEAR = 2028;

function instantsOf(cells: string[], order: DateOrder): number[] {
  return cells.map((cell) => {
    const { year = ANY_YEAR, month = 0, day = 0 } = readDateCell(cell, order) ?? {};
    return Date.parse(realDate(year, month, day) ?? "");
  });
}

export interface OrderFinding {
  order: DateOrder;
  /** The dates are all real when read day first, and yet follow one another only when read month first. */
  inDoubt: boolean;
}

/** Day first, unless the dates follow one another better in another order. Null if the order changes nothing. */
export function likeliestOrder(cells: string[]): OrderFinding | null {
  const open = [...new Set(cells)].filter((cell) => !/^\d{4}/.test(cell)).slice(0, 400);
  const readings = DATE_ORDERS.map((order) => {
    const instants = instantsOf(open, order);
    const steps = instants.filter(
      (instant, index) => Math.abs(instant - (instants[index - 1] ?? NaN)) === DAY,
    );
    return { order, instants, steps: steps.length, real: instants.filter(Number.isFinite).length };
  });
  if (new Set(readings.map(({ instants }) => instants.join())).size === 1) return null;
  const best = readings.reduce((found, reading) => (reading.steps > found.steps ? reading : found));
  return { order: best.order, inDoubt: best.order === "mdy" && best.real === readings[0]?.real };
}
