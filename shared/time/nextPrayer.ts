import { PRAYERS, type Prayer } from "../prayers";
import type { PrayerDay, Timetable } from "../schemas/prayerDay";
import { addDays, dateAt, instantOf, isFriday, offsetAt } from "./wallClock";

export interface PrayerMoment {
  prayer: Prayer;
  day: PrayerDay;
  at: number;
  offsetMinutes: number;
}

/** A day is "unpublished" when the server said so, and "unknown" when this copy does not reach it. */
export interface MissingDay {
  kind: "unpublished" | "unknown";
  date: string;
}

export interface NextPrayer extends PrayerMoment {
  kind: "next";
  /** When the wait began: the time before, or the day's start if that is not published. */
  since: number;
}

export function isJumuah({ prayer, day }: Pick<PrayerMoment, "prayer" | "day">): boolean {
  return prayer === "dhuhr" && isFriday(day.date);
}

export function todayIn(timetable: Timetable, now: number): string {
  return dateAt(now, offsetAt(timetable.offsets, now));
}

function findDay(timetable: Timetable, date: string): PrayerDay | undefined {
  return timetable.items.find((day) => day.date === date);
}

export function missingDay(timetable: Timetable, date: string): MissingDay {
  return { kind: date >= timetable.from && date <= timetable.to ? "unpublished" : "unknown", date };
}

/** The six times of a date as instants; none if the day is missing. */
export function momentsOn(timetable: Timetable, date: string): PrayerMoment[] {
  const day = findDay(timetable, date);
  if (!day) return [];
  return PRAYERS.map((prayer) => {
    const at = instantOf(date, day[prayer], timetable.offsets);
    return { prayer, day, at, offsetMinutes: offsetAt(timetable.offsets, at) };
  });
}

export function nextPrayer(timetable: Timetable, now: number): NextPrayer | MissingDay {
  const today = todayIn(timetable, now);
  if (!findDay(timetable, today)) return missingDay(timetable, today);

  const moments = [-1, 0, 1].flatMap((days) => momentsOn(timetable, addDays(today, days)));
  const index = moments.findIndex((moment) => moment.at > now);
  const next = moments[index];
  if (!next) return missingDay(timetable, addDays(today, 1));
  return {
    kind: "next",
    ...next,
    since: moments[index - 1]?.at ?? instantOf(today, "00:00", timetable.offsets),
  };
}
