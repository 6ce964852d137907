import { gt, lte, type SQL } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";
import type { CommunityEvent } from "@shared/schemas/event";
import { events } from "../db/schema";
import { isoInZone } from "./zones";

export type EventRow = typeof events.$inferSelect;

export function presentEvent(row: EventRow): CommunityEvent {
  return {
    ...row,
    startsAt: isoInZone(row.startsAt, row.timezone),
    endsAt: isoInZone(row.endsAt, row.timezone),
    placesLeft: row.capacity === null ? null : Math.max(0, row.capacity - row.registeredCount),
  };
}

export function notEnded(): SQL {
  return gt(events.endsAt, new Date());
}

export function isPublished(table: { publishedAt: PgColumn }): SQL {
  return lte(table.publishedAt, new Date());
}
