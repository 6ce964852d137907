import { and, between, eq, sql } from "drizzle-orm";
import { LIMITS } from "@shared/limits";
import { adminRoutes } from "@shared/routes/admin";
import { contentRoutes } from "@shared/routes/content";
import { type PrayerDay, PRAYERS } from "@shared/schemas/prayerDay";
import { STATE_FACTS } from "@shared/states";
import { daysBetween } from "@shared/time/wallClock";
import { wholeList } from "../../db/paging";
import { prayerDays } from "../../db/schema";
import { type Endpoint, endpoint } from "../../http/endpoint";
import { invalid } from "../../http/errors";
import { zoneOffsets } from "../../services/zones";
import { singleDayEndpoints } from "./singleDays";

function refuseRepeats(days: PrayerDay[]): void {
  const seen = new Set<string>();
  days.forEach(({ state, date }, index) => {
    if (seen.has(state + date)) throw invalid(`items.${index}.date`, `${state} has ${date} more than once.`);
    seen.add(state + date);
  });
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
    // One statement with one parameter: all or nothing, and far below the engines' parameter limits.
    await db
      .insert(prayerDays)
      .select(
        sql`select * from json_populate_recordset(null::${prayerDays}, ${JSON.stringify(items)}::text::json) order by state, date`,
      )
      .onConflictDoUpdate({
        target: [prayerDays.state, prayerDays.date],
        set: Object.fromEntries(PRAYERS.map((prayer) => [prayer, sql.raw(`excluded.${prayer}`)])),
      });
    return { saved: items.length };
  }),

  ...singleDayEndpoints,
];
