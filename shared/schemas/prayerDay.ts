import { z } from "zod/v3";
import { type Prayer, PRAYER_NAMES, PRAYERS } from "../prayers";
import { clockTime, date, page, state } from "./common";

export const prayerDay = z.object({
  state,
  date,
  fajr: clockTime,
  sunrise: clockTime,
  dhuhr: clockTime,
  asr: clockTime,
  maghrib: clockTime,
  isha: clockTime,
});
export type PrayerDay = z.output<typeof prayerDay>;

/** Each time that is not later than the one before it. */
export function orderProblems(times: Record<Prayer, string>): { prayer: Prayer; message: string }[] {
  const named = (prayer: Prayer): string => `${PRAYER_NAMES[prayer].name} (${times[prayer]})`;
  return PRAYERS.flatMap((prayer, index) => {
    const earlier = PRAYERS[index - 1];
    if (earlier === undefined || times[prayer] > times[earlier]) return [];
    return { prayer, message: `${named(prayer)} must be later than ${named(earlier)}` };
  });
}

export function inOrder(day: Record<Prayer, string>, context: z.RefinementCtx): void {
  for (const { prayer, message } of orderProblems(day))
    context.addIssue({ code: "custom", path: [prayer], message });
}

export const prayerDayInput = prayerDay.superRefine(inOrder);

/** A zone's UTC offset in minutes, in force from an instant until the next entry. */
const zoneOffset = z.object({ from: z.string(), minutes: z.number() });
export type ZoneOffset = z.output<typeof zoneOffset>;

/** `from` and `to` repeat the range asked for, so the app can tell "not published" from "not fetched". */
export const timetable = page(prayerDay).extend({
  state,
  from: z.string(),
  to: z.string(),
  offsets: z.array(zoneOffset).nonempty(),
});
export type Timetable = z.output<typeof timetable>;
