import { and, eq, gte } from "drizzle-orm";
import { dashboardRoutes, type Readiness } from "@shared/routes/dashboard";
import { type State, STATE_FACTS, STATES } from "@shared/states";
import { addDays } from "@shared/time/wallClock";
import type { Db } from "../../db/database";
import { centres, events, news, prayerDays } from "../../db/schema";
import { type Endpoint, endpoint } from "../../http/endpoint";
import { isoInZone } from "../../services/zones";

async function timetableReach(db: Db, state: State): Promise<Readiness["timetables"][number]> {
  const today = isoInZone(new Date(), STATE_FACTS[state].zone).slice(0, 10);
  const ofState = eq(prayerDays.state, state);
  const days = await db
    .select({ date: prayerDays.date })
    .from(prayerDays)
    .where(and(ofState, gte(prayerDays.date, today)))
    .orderBy(prayerDays.date);
  const gap = days.findIndex(({ date }, index) => date !== addDays(today, index));
  const daysLeft = gap < 0 ? days.length : gap;
  const everPublished = (await db.$count(prayerDays, ofState)) > 0;
  return { state, everPublished, daysLeft, lastDay: days[daysLeft - 1]?.date ?? null };
}

export const readinessEndpoints: Endpoint[] = [
  endpoint(dashboardRoutes.readiness, {}, async ({ db }) => ({
    events: (await db.$count(events)) > 0,
    news: (await db.$count(news)) > 0,
    centres: (await db.$count(centres)) > 0,
    timetables: await Promise.all(STATES.map((state) => timetableReach(db, state))),
  })),
];
