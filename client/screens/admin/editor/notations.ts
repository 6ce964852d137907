import dayjs from "dayjs";
import { parseAmount } from "@shared/numbers";
import { formatClock, formatFullDay } from "@shared/time/format";
import { calendarDay } from "@shared/time/wallClock";
import { type PartOfDay, readClockTime } from "@shared/typed/clockTime";
import { readDate } from "@shared/typed/date";

export type Reading<T> = { value: T; problem?: undefined } | { value?: undefined; problem: string };

/** How one kind of value is typed into a text field, and written back into it. */
export interface Notation<T = unknown> {
  example?: string;
  keypad?: "numeric" | "decimal";
  read(text: string): Reading<T>;
  write(value: T): string;
  /** Spelt out under the field, so that a misreading is seen before it is saved. */
  echo?(value: T): string;
}

function orElse<T>(value: T | null, problem: string): Reading<T> {
  return value === null ? { problem } : { value };
}

export function amount(decimals: number): Notation<number> {
  return {
    keypad: decimals === 0 ? "numeric" : "decimal",
    read: (text) => parseAmount(text, decimals),
    write: String,
  };
}

export const percentage: Notation<number> = {
  ...amount(6),
  read: (text) => parseAmount(text.replace(/%\s*$/, ""), 6),
};

export const day: Notation<string> = {
  example: "3/4/2027",
  read: (text) => orElse(readDate(text), "Enter a real date with its year, day first, such as 3/4/2027"),
  write: (date) => calendarDay(date).format("D MMM YYYY"),
  echo: formatFullDay,
};

export function clock(partOfDay: PartOfDay): Notation<string> {
  return {
    read: (text) => orElse(readClockTime(text, partOfDay), "Enter a time, such as 1:15 pm or 13:15"),
    write: formatClock,
    echo: formatClock,
  };
}

/** Nothing says which half of the day an event is in, so "6:30" is not guessed. */
function readPlainTime(text: string): Reading<string> | null {
  const time = readClockTime(text);
  if (time === null) return null;
  return /^[1-9]\D*\d\d([:.]\d\d)?$/.test(text.trim())
    ? { problem: `Add am or pm to ${text.trim()}` }
    : { value: time };
}

/** YYYY-MM-DDTHH:mm, from a date and a time in either order. */
function readDayAndTime(text: string): Reading<string> {
  const words = text
    .trim()
    .replace(/(\d)T(\d)/, "$1 $2")
    .split(/[\s,]+(?:(?:at|on)\s+)?/i);
  for (let cut = 1; cut < words.length; cut++) {
    const [left, right] = [words.slice(0, cut).join(" "), words.slice(cut).join(" ")];
    for (const [date, time] of [
      [readDate(left), readPlainTime(right)],
      [readDate(right), readPlainTime(left)],
    ] as const) {
      if (date && time) return time.value === undefined ? time : { value: `${date}T${time.value}` };
    }
  }
  if (readDate(text)) return { problem: "Add a time, such as 6:30 pm" };
  return { problem: "Enter a real date with its year, and a time, such as 3/4/2027 6:30 pm" };
}

export function formatDayAndTime(wallClock: string): string {
  return `${formatFullDay(wallClock)}, ${formatClock(wallClock.slice(11, 16))}`;
}

export const dayAndTime: Notation<string> = {
  example: "3/4/2027 6:30 pm",
  read: readDayAndTime,
  write: (value) => `${day.write(value)} ${formatClock(value.slice(11))}`,
  echo: formatDayAndTime,
};

export function isTimeAlone(value: string): boolean {
  return /^\d\d:\d\d$/.test(value);
}

/** The same, or HH:mm alone for a time on the day of the start. */
export const ending: Notation<string> = {
  example: "9 pm",
  read: (text) => readPlainTime(text) ?? readDayAndTime(text),
  write: (value) => (isTimeAlone(value) ? formatClock(value) : dayAndTime.write(value)),
  echo: (value) => (isTimeAlone(value) ? `${formatClock(value)} on the same day` : formatDayAndTime(value)),
};

/** An instant as this device's clock shows it, which is what an admin means by "publish at nine". */
export function onThisClock(instant: string | number): string {
  return dayjs(instant).format("YYYY-MM-DDTHH:mm");
}

export const moment: Notation<string> = {
  example: dayAndTime.example,
  read(text) {
    const date = readDate(text);
    const reading = date ? { value: `${date}T00:00` } : readDayAndTime(text);
    return reading.value === undefined ? reading : { value: dayjs(reading.value).toISOString() };
  },
  write: (instant) => dayAndTime.write(onThisClock(instant)),
  echo: (instant) => `${formatDayAndTime(onThisClock(instant))} by this device's clock`,
};

const COUNTER = /^(?:(\d+):(?=[0-5]\d:))?(\d+):([0-5]\d)$/;
const IN_UNITS = /^(?:(\d+) ?h(?:ou)?r?s?)? ?(?:(\d+) ?m(?:in(?:ute)?s?)?)? ?(?:(\d+) ?s(?:ec(?:ond)?s?)?)?$/;

/** In seconds, from "32:10", "1:02:03" or "1 h 5 min". A bare number could be either unit, and is refused. */
export const duration: Notation<number> = {
  example: "32:10",
  read(text) {
    const plain = text.trim().toLowerCase();
    const [whole, hours = 0, minutes = 0, seconds = 0] = COUNTER.exec(plain) ?? IN_UNITS.exec(plain) ?? [];
    return whole
      ? { value: Number(hours) * 3600 + Number(minutes) * 60 + Number(seconds) }
      : { problem: "Enter a length, such as 32:10 or 45 min" };
  },
  write(total) {
    const parts = [
      [Math.floor(total / 3600), "h"],
      [Math.floor(total / 60) % 60, "min"],
      [total % 60, "s"],
    ];
    return (
      parts
        .filter(([count]) => count !== 0)
        .flat()
        .join(" ") || "0 s"
    );
  },
  echo: (total) => duration.write(total),
};
