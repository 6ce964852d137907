import type { Timetable } from "../schemas/prayerDay";
import { formatClock, zoneLabel } from "../time/format";
import { addDays, calendarDay, dateAt, instantOf, offsetAt } from "../time/wallClock";

const FRIDAY = 5;

/** "1:15 pm AEDT", by the clocks of today if it is Friday, or else of the coming one. Never a guessed label. */
export function fridayTimeText(time: string, timetable: Timetable | undefined, now: number): string {
  if (timetable) {
    const { offsets, to } = timetable;
    const today = dateAt(now, offsetAt(offsets, now));
    const friday = addDays(today, (FRIDAY + 7 - calendarDay(today).day()) % 7);
    if (friday <= to)
      return `${formatClock(time)} ${zoneLabel(offsetAt(offsets, instantOf(friday, time, offsets)))}`;
  }
  return `${formatClock(time)} local time`;
}
