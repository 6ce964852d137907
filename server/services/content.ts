import { lte, type SQL } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";
import { LRUCache } from "lru-cache";
import type { CommunityEvent } from "@shared/schemas/event";
import type { Zone } from "@shared/states";
import { addDays, HOUR, offsetText } from "@shared/time/wallClock";
import { endingAfter } from "../db/eventTimes";
import type { events } from "../db/schema";
import { isoInZone, zoneOffsetAt } from "./zones";

export type EventRow = typeof events.$inferSelect;

/** Midnight at UTC+11 falls between 9 pm and midnight across Australia, hours before any clock change. */
function startOfDay(date: string, zone: Zone): string {
  return `${date}T00:00:00${offsetText(zoneOffsetAt(zone, Date.parse(date) - 11 * HOUR))}`;
}

type VenueTimes = Pick<CommunityEvent, "startsAt" | "endsAt" | "dayStartsAt" | "dayBeforeStartsAt">;

// Remembered, as Intl and dayjs would otherwise be a quarter of the work of a list of events.
const venueTimes = new LRUCache<string, VenueTimes, EventRow>({
  max: 2000,
  memoMethod(_key, _stale, { context: row }) {
    const startsAt = isoInZone(row.startsAt, row.timezone);
    const date = startsAt.slice(0, 10);
    return {
      startsAt,
      endsAt: isoInZone(row.endsAt, row.timezone),
      dayStartsAt: startOfDay(date, row.timezone),
      dayBeforeStartsAt: startOfDay(addDays(date, -1), row.timezone),
    };
  },
});

export function presentEvent(row: EventRow): CommunityEvent {
  const key = `${row.timezone} ${row.startsAt.getTime()} ${row.endsAt.getTime()}`;
  const placesLeft = row.capacity === null ? null : Math.max(0, row.capacity - row.registeredCount);
  return { placesLeft, ...row, ...venueTimes.memo(key, { context: row }) };
}

export function notEnded(): SQL {
  return endingAfter(new Date());
}

export function isPublished(table: { publishedAt: PgColumn }): SQL {
  return lte(table.publishedAt, new Date());
}
