import { and, eq, gte, type SQL, sql } from "drizzle-orm";
import { PRAYERS } from "@shared/prayers";
import { adminRoutes } from "@shared/routes/admin";
import type { PrayerDay } from "@shared/schemas/prayerDay";
import { dayId, dayVersion, NO_DAY, type VersionedDay } from "@shared/schemas/prayerDayEdit";
import { prayerDays } from "../../db/schema";
import { type Endpoint, endpoint } from "../../http/endpoint";
import { editConflict, found } from "../../http/errors";

const storedVersion = sql.join(
  PRAYERS.map((prayer) => prayerDays[prayer]),
  sql` || `,
);

function withVersion(day: PrayerDay): VersionedDay {
  return { ...day, id: dayId(day), version: dayVersion(day) };
}

function isDay({ state, date }: Pick<PrayerDay, "state" | "date">): SQL | undefined {
  return and(eq(prayerDays.state, state), eq(prayerDays.date, date));
}

export const singleDayEndpoints: Endpoint[] = [
  endpoint(adminRoutes.prayerDays, {}, async ({ db, query: { state, from, cursor = from, limit } }) => {
    const days = await db
      .select()
      .from(prayerDays)
      .where(and(eq(prayerDays.state, state), cursor ? gte(prayerDays.date, cursor) : undefined))
      .orderBy(prayerDays.date)
      .limit(limit + 1);
    return { items: days.slice(0, limit).map(withVersion), nextCursor: days[limit]?.date ?? null };
  }),

  endpoint(adminRoutes.prayerDay, {}, async ({ db, params }) =>
    withVersion(found(await db.select().from(prayerDays).where(isDay(params)))),
  ),

  endpoint(adminRoutes.putPrayerDay, { changes: ["prayerDays"] }, async ({ db, params, body }) => {
    const { version, ...times } = body;
    const insert = db.insert(prayerDays).values({ ...params, ...times });
    const write =
      version === undefined
        ? insert.onConflictDoUpdate({ target: [prayerDays.state, prayerDays.date], set: times })
        : version === NO_DAY
          ? insert.onConflictDoNothing()
          : db
              .update(prayerDays)
              .set(times)
              .where(and(isDay(params), sql`(${storedVersion}) = ${version}`));
    const [day] = await write.returning();
    if (!day) throw editConflict();
    return withVersion(day);
  }),

  endpoint(adminRoutes.deletePrayerDay, { changes: ["prayerDays"] }, async ({ db, params }) => {
    found(await db.delete(prayerDays).where(isDay(params)).returning());
  }),
];
