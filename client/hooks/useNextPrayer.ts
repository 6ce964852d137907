import { useMemo } from "react";
import type { Timetable } from "@shared/schemas/prayerDay";
import { type MissingDay, type NextPrayer, nextPrayer, todayIn } from "@shared/time/nextPrayer";
import { MINUTE } from "@shared/time/wallClock";
import { useClock } from "./useClock";

/** Moves on by itself, and re-renders the caller only when the answer changes. */
export function useNextPrayer(timetable: Timetable): NextPrayer | MissingDay {
  // As text, since the clock compares its readings by value.
  const answer = useClock(MINUTE, (now) => JSON.stringify(nextPrayer(timetable, now)));
  return useMemo(() => JSON.parse(answer) as NextPrayer | MissingDay, [answer]);
}

/** The date in the timetable's state, changing at that state's midnight. */
export function useToday(timetable: Timetable): string {
  return useClock(MINUTE, (now) => todayIn(timetable, now));
}
