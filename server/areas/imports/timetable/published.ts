import { and, between, eq } from "drizzle-orm";
import type { Change } from "@shared/schemas/importPreview";
import { type PrayerDay, PRAYERS } from "@shared/schemas/prayerDay";
import type { State } from "@shared/states";
import type { Db } from "../../../db/database";
import { prayerDays } from "../../../db/schema";

export function publishedDays(db: Db, state?: State, range?: [string, string]): Promise<PrayerDay[]> {
  return db
    .select()
    .from(prayerDays)
    .where(and(state && eq(prayerDays.state, state), range && between(prayerDays.date, ...range)))
    .orderBy(prayerDays.state, prayerDays.date);
}

export async function changesOf(db: Db, days: PrayerDay[]): Promise<Change<PrayerDay>[]> {
  const dates = days.map(({ date }) => date).sort();
  const [from, to] = [dates[0], dates.at(-1)];
  if (!from || !to) return [];
  const published = await publishedDays(db, undefined, [from, to]);
  const byDay = new Map(published.map((day) => [day.state + day.date, day]));
  return days.flatMap((day, index) => {
    const before = byDay.get(day.state + day.date) ?? null;
    return PRAYERS.every((prayer) => before?.[prayer] === day[prayer]) ? [] : [{ index, before }];
  });
}
