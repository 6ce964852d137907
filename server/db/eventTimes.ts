import { and, gt, type SQL, sql } from "drizzle-orm";
import { events } from "./schema";

/**
 * Events that end after an instant. Lists run in order of start, so the second test, which follows from the
 * first, lets them skip all of history: nothing that began before the longest event's length can still be on.
 */
export function endingAfter(instant: Date): SQL {
  const longest = sql`(select max(ends_at - starts_at) from ${events})`;
  return and(
    gt(events.endsAt, instant),
    gt(events.startsAt, sql`${instant.toISOString()}::timestamptz - ${longest}`),
  ) as SQL;
}
