import dayjs, { type Dayjs } from "dayjs";
import utc from "dayjs/plugin/utc.js";
import type { ZoneOffset } from "../schemas/prayerDay";

// Only the utc plugin: the timezone plugin reads Intl parts that Hermes splits wrongly.
dayjs.extend(utc);

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export type ZoneOffsets = readonly [ZoneOffset, ...ZoneOffset[]];

/** What a clock at this offset shows, held as a UTC value so that the device's zone plays no part. */
export function wallClock(instant: number, offsetMinutes: number): Dayjs {
  return dayjs.utc(instant + offsetMinutes * MINUTE);
}

/** A YYYY-MM-DD date, or a YYYY-MM-DDTHH:mm wall-clock time, to format or step through. */
export function calendarDay(date: string): Dayjs {
  return dayjs.utc(date);
}

export function dateAt(instant: number, offsetMinutes: number): string {
  return wallClock(instant, offsetMinutes).format("YYYY-MM-DD");
}

export function addDays(date: string, days: number): string {
  return calendarDay(date).add(days, "day").format("YYYY-MM-DD");
}

export function daysBetween(from: string, to: string): number {
  return calendarDay(to).diff(calendarDay(from), "day");
}

export function isFriday(date: string): boolean {
  return calendarDay(date).day() === 5;
}

/** The offset in minutes that ends an ISO time such as 2027-04-03T18:30:00+11:00. */
export function offsetOf(iso: string): number {
  const [, sign, hours, minutes] = /([+-])(\d\d):(\d\d)$/.exec(iso) ?? [];
  return sign ? (sign === "-" ? -1 : 1) * (Number(hours) * 60 + Number(minutes)) : 0;
}

export function offsetText(minutes: number): string {
  return (minutes < 0 ? "-" : "+") + wallClock(0, Math.abs(minutes)).format("HH:mm");
}

export function offsetAt(offsets: ZoneOffsets, instant: number): number {
  return offsets.reduce((found, entry) => (Date.parse(entry.from) <= instant ? entry : found)).minutes;
}

/** The instant of a wall-clock time. One that the clocks repeat is the first; one that they skip moves on an hour. */
export function instantOf(date: string, time: string, offsets: ZoneOffsets): number {
  const shown = Date.parse(`${date}T${time}:00Z`);
  const before = offsetAt(offsets, shown - DAY);
  const after = offsetAt(offsets, shown + DAY);
  const fitting = [before, after].find((minutes) => offsetAt(offsets, shown - minutes * MINUTE) === minutes);
  return shown - (fitting ?? before) * MINUTE;
}
