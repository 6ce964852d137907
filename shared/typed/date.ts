import { plainText } from "./plainText";

export const DATE_ORDERS = ["dmy", "mdy", "ymd"] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export const DATE_ORDER_NAMES: Record<DateOrder, string> = {
  dmy: "Day, month, year",
  mdy: "Month, day, year",
  ymd: "Year, month, day",
};

export const MONTH_NAMES = [
  "January",
  "February",
  "March",
  "April",
  "May",
  "June",
  "July",
  "August",
  "September",
  "October",
  "November",
  "December",
] as const;
export const WEEKDAY_NAMES = [
  "Sunday",
  "Monday",
  "Tuesday",
  "Wednesday",
  "Thursday",
  "Friday",
  "Saturday",
] as const;

/** As much of a date as was written. Months count from 1, and weekdays from 0 for Sunday. */
export interface DateParts {
  year?: number;
  month?: number;
  day: number;
  weekday?: number;
}

function indexByName(names: readonly string[], text: string): number | undefined {
  const word = plainText(text).replace(/\.$/, "");
  const index = word.length < 3 ? -1 : names.findIndex((name) => name.toLowerCase().startsWith(word));
  return index < 0 ? undefined : index;
}

/** 9 from "Sep", "Sept." or "September". */
export function readMonthName(text: string): number | undefined {
  const index = indexByName(MONTH_NAMES, text);
  return index === undefined ? undefined : index + 1;
}

export function readWeekday(text: string): number | undefined {
  return indexByName(WEEKDAY_NAMES, text);
}

/** Two digits are a year of this century. */
export function readYear(text: string): number | undefined {
  if (/^\d\d$/.test(text)) return 2000 + Number(text);
  return /^\d{4}$/.test(text) ? Number(text) : undefined;
}

// Spreadsheets append midnight to a date. Any other time may belong to another zone's day, so it is not dropped.
const MIDNIGHT = /[t ](0?0:00(:00(\.0+)?)?(z| ?[+-]\d\d:?\d\d)?|12:00(:00)? ?am)$/;

/** The letters d, m and y, in the order in which these numbers were written. */
function layoutOf(numbers: string[], order: DateOrder, monthIsNamed: boolean): string {
  const written =
    numbers[0]?.length === 4 ? "ymd" : numbers[2]?.length === 4 && order === "ymd" ? "dmy" : order;
  const rest = monthIsNamed ? written.replace("m", "") : written;
  if (numbers.length === 1) return "d";
  return numbers.length < rest.length ? rest.replace("y", "") : rest;
}

/** Reads a whole date or its start ("3 Apr", "Sat 3"). `order` settles only what the spelling leaves open. */
export function readDateParts(text: string, order: DateOrder = "dmy"): DateParts | null {
  const plain = plainText(text)
    .replace(MIDNIGHT, "")
    .replace(/(\d)(st|nd|rd|th)\b( of\b)?/, "$1")
    .replace(/^((?:19|20|21)\d\d)(\d\d)(\d\d)$/, "$1-$2-$3");
  if (/[^a-z\d ,./()'-]/.test(plain)) return null;

  const parts: Partial<DateParts> = {};
  for (const word of plain.match(/[a-z]+/g) ?? []) {
    const month = readMonthName(word);
    const [key, value] = month ? (["month", month] as const) : (["weekday", readWeekday(word)] as const);
    if (value === undefined || key in parts) return null;
    parts[key] = value;
  }

  const numbers = plain.match(/\d+/g) ?? [];
  const layout = layoutOf(numbers, order, "month" in parts);
  if (numbers.length !== layout.length) return null;
  for (const [index, digits] of numbers.entries()) {
    const letter = layout[index];
    const value = letter === "y" ? readYear(digits) : digits.length <= 2 ? Number(digits) : undefined;
    if (value === undefined) return null;
    parts[letter === "y" ? "year" : letter === "m" ? "month" : "day"] = value;
  }
  return parts.day === undefined ? null : { ...parts, day: parts.day };
}

/** YYYY-MM-DD, or null where the calendar has no such day: 29 February 2027 never becomes 1 March. */
export function realDate(year: number, month: number, day: number): string | null {
  const found = new Date(Date.UTC(year, month - 1, day));
  const exists =
    found.getUTCFullYear() === year && found.getUTCMonth() === month - 1 && found.getUTCDate() === day;
  return exists ? found.toISOString().slice(0, 10) : null;
}

/** YYYY-MM-DD from "3/4/2027" (day first), "2027-04-03", "3-Apr-27" or "Sat 3rd April 2027"; otherwise null. */
export function readDate(text: string): string | null {
  const { year, month, day } = readDateParts(text) ?? {};
  return year && month && day ? realDate(year, month, day) : null;
}
