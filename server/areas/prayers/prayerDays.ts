import { and, between, eq, sql } from "drizzle-orm";
import { LIMITS } from "@shared/limits";
import { PRAYERS } from "@shared/prayers";
import { adminRoutes } from "@shared/routes/admin";
import { contentRoutes } from "@shared/routes/content";
import type { PrayerDay } from "@shared/schemas/prayerDay";
import { dayId, dayVersion } from "@shared/schemas/prayerDayEdit";
import { STATE_FACTS } from "@shared/states";
import { formatFullDay } from "@shared/time/format";
import { daysBetween } from "@shared/time/wallClock";
import type { Db } from "../../db/database";
import { wholeList } from "../../db/paging";
import { prayerDays } from "../../db/schema";
import { type Endpoint, endpoint } from "../../http/endpoint";
import { invalid } from "../../http/errors";
import { changedSincePreview, publishedOn } from "../../services/publishing";
import { zoneOffsets } from "../../services/zones";
import { singleDayEndpoints } from "./singleDays";

function refuseRepeats(days: PrayerDay[]): void {
  const seen = new Set<string>();
  days.forEach(({ state, date }, index) => {
    if (seen.has(state + date)) throw invalid(`items.${index}.date`, `${state} has ${date} more than once.`);
    seen.add(state + date);
  });
}

/** A day that already has the new times is no conflict, so a publish whose reply was lost can be repeated. */
async function refuseStale(tx: Db, days: (PrayerDay & { version?: string })[]): Promise<void> {
  const versioned = days.filter(({ version }) => version !== undefined);
  if (versioned.length === 0) return;
  // The whole table, since a day that is not yet published has no row to lock. Reads carry on.
  await tx.execute(sql`lock table ${prayerDays} in exclusive mode`);
  const published = await publishedOn(tx, versioned);
  const stale = versioned.find(
    (day) => ![day.version, dayVersion(day)].includes(dayVersion(published.get(dayId(day)))),
  );
  if (stale) throw changedSincePreview(`${stale.state} on ${formatFullDay(stale.date)}`);
}

export const prayerDayEndpoints: Endpoint[] = [
  endpoint(contentRoutes.prayerDays, { cache: { topics: ["prayerDays"] } }, async ({ db, query }) => {
    const { state, from, to } = query;
    if (to < from) throw invalid("to", "The last date must not be before the first.");
    if (daysBetween(from, to) >= LIMITS.prayerDaysPerRead)
      throw invalid("to", `Ask for at most ${LIMITS.prayerDaysPerRead} days at once.`);
    const days = await db
      .select()
      .from(prayerDays)
      .where(and(eq(prayerDays.state, state), between(prayerDays.date, from, to)))
      .orderBy(prayerDays.date);
    return { ...wholeList(days), ...query, offsets: zoneOffsets(STATE_FACTS[state].zone, from, to) };
  }),

  endpoint(adminRoutes.putPrayerDays, { changes: ["prayerDays"] }, async ({ db, body: { items } }) => {
    refuseRepeats(items);
    await db.transaction(async (tx) => {
      await refuseStale(tx, items);
      // One statement with one parameter: far below the engines' parameter limits.
      await tx
        .insert(prayerDays)
        .select(
          sql`select * from json_populate_recordset(null::${prayerDays}, ${JSON.stringify(items)}::text::json) order by state, date`,
        )
        .onConflictDoUpdate({
          target: [prayerDays.state, prayerDays.date],
          set: Object.fromEntries(PRAYERS.map((prayer) => [prayer, sql.raw(`excluded.${prayer}`)])),
        });
    });
    return { saved: items.length };
  }),

  ...singleDayEndpoints,
];
