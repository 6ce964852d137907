import { and, between, eq } from "drizzle-orm";
import type { PrayerDay } from "@shared/schemas/prayerDay";
import { dayId } from "@shared/schemas/prayerDayEdit";
import type { State } from "@shared/states";
import type { Db } from "../db/database";
import { prayerDays } from "../db/schema";
import { HttpError } from "../http/errors";

// What an import's preview shares with the publishing of it.

export function changedSincePreview(what: string): HttpError {
  return new HttpError(409, `Another admin has changed ${what} since this preview. Nothing was published.`);
}

export function publishedDays(db: Db, state?: State, range?: [string, string]): Promise<PrayerDay[]> {
  return db
    .select()
    .from(prayerDays)
    .where(and(state && eq(prayerDays.state, state), range && between(prayerDays.date, ...range)))
    .orderBy(prayerDays.state, prayerDays.date);
}

/** What is published over these days' dates, by day id. */
export async function publishedOn(db: Db, days: PrayerDay[]): Promise<Map<string, PrayerDay>> {
  const dates = days.map(({ date }) => date).sort();
  const [from, to] = [dates[0], dates.at(-1)];
  const published = from && to ? await publishedDays(db, undefined, [from, to]) : [];
  return new Map(published.map((day) => [dayId(day), day]));
}
