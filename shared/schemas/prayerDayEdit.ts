import { z } from "zod/v3";
import { inOrder, type PrayerDay, prayerDay } from "./prayerDay";
import { PRAYERS } from "../prayers";

/** A day's version is its six times, so an import needs no counter to make an open editor stale. */
export const versionedDay = prayerDay.extend({ id: z.string(), version: z.string() });
export type VersionedDay = z.output<typeof versionedDay>;

/** The version of a day that is not published. */
export const NO_DAY = "";

export const dayKey = prayerDay.pick({ state: true, date: true });

const editedDay = prayerDay.extend({
  version: z
    .string()
    .regex(/^(\d\d:\d\d){0,6}$/, "This is not a day's version")
    .optional(),
});

export const versionedDayInput = editedDay.superRefine(inOrder);
export const dayTimesInput = editedDay.omit({ state: true, date: true }).superRefine(inOrder);

export function dayVersion(day: PrayerDay | null | undefined): string {
  return day ? PRAYERS.map((prayer) => day[prayer]).join("") : NO_DAY;
}

export function dayId({ state, date }: Pick<PrayerDay, "state" | "date">): string {
  return `${state}_${date}`;
}
