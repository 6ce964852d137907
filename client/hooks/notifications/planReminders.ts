import { type Prayer, PRAYER_NAMES } from "@shared/prayers";
import type { Timetable } from "@shared/schemas/prayerDay";
import { formatClock, zoneLabel } from "@shared/time/format";
import { momentsOn } from "@shared/time/nextPrayer";
import type { TimedMessage } from "@/platform/notifierTypes";

/** iOS keeps this many waiting notifications, and silently drops the rest. */
const MOST_WAITING = 64;

/** The reminders still to come, soonest first. Only opening the app adds more, so the last asks for that. */
export function planReminders(
  timetable: Timetable,
  chosen: Partial<Record<Prayer, boolean>>,
  now: number,
): TimedMessage[] {
  return timetable.items
    .flatMap(({ date }) => momentsOn(timetable, date))
    .filter(({ prayer, at }) => chosen[prayer] && at > now)
    .slice(0, MOST_WAITING)
    .map(({ prayer, day, at, offsetMinutes }, index, all) => {
      const { name, english } = PRAYER_NAMES[prayer];
      const when = `${formatClock(day[prayer])} ${zoneLabel(offsetMinutes)} in ${day.state}`;
      const line = prayer === "sunrise" ? `${english} at ${when}.` : `It is time for ${name}: ${when}.`;
      return {
        id: `${day.state}-${day.date}-${prayer}`,
        at,
        title: name,
        body: index === all.length - 1 ? `${line} Open the app to keep your reminders coming.` : line,
        path: "/prayers",
      };
    });
}
