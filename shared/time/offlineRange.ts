import { DAY, dateAt } from "./wallClock";

/**
 * The dates of the timetable that the app keeps: yesterday to 30 days ahead. Counted from the UTC date, which is
 * Australia's or the day before it.
 */
export function offlineRange(now: number): { from: string; to: string } {
  return { from: dateAt(now - DAY, 0), to: dateAt(now + 31 * DAY, 0) };
}
