import { and, eq, lt, type SQL, sql } from "drizzle-orm";
import { collectionRoutes } from "@shared/routes/collections";
import { contentRoutes } from "@shared/routes/content";
import { hasOffset } from "@shared/schemas/common";
import { STATE_FACTS, type Zone } from "@shared/states";
import { DAY } from "@shared/time/wallClock";
import { endingAfter } from "../../db/eventTimes";
import type { Ordering } from "../../db/paging";
import { events } from "../../db/schema";
import { collection } from "../../http/collection";
import { type Endpoint, endpoint } from "../../http/endpoint";
import { invalid } from "../../http/errors";
import { type EventRow, notEnded, presentEvent } from "../../services/content";
import { announceDeletion, fillPlaces } from "../../services/places";
import { fromWallClock } from "../../services/zones";

const soonestFirst: Ordering<EventRow> = {
  table: events,
  column: events.startsAt,
  valueOf: (event) => event.startsAt,
};

function readTime(field: string, text: string, zone: Zone): Date {
  const instant = hasOffset(text) ? new Date(text) : fromWallClock(text, zone);
  if (!instant)
    throw invalid(field, `The clocks skip ${text.slice(11, 16)} on that day, as daylight saving starts.`);
  return instant;
}

const eventCollection = collection({
  topic: "events",
  table: events,
  routes: collectionRoutes.events,
  ordering: soonestFirst,
  adminOrdering: { ...soonestFirst, descending: true },
  toRow(input) {
    const timezone = input.timezone ?? STATE_FACTS[input.state].zone;
    const startsAt = readTime("startsAt", input.startsAt, timezone);
    const endsAt = readTime("endsAt", input.endsAt, timezone);
    if (endsAt <= startsAt) throw invalid("endsAt", "The end must be later than the start.");
    return { ...input, timezone, startsAt, endsAt };
  },
  present: presentEvent,
  afterUpdate: fillPlaces,
  beforeDelete: announceDeletion,
});

/** By the venue's calendar. The plain comparisons are looser, and let the indexes narrow the search. */
function touchingDates(from?: string, to?: string): SQL | undefined {
  return and(
    from === undefined
      ? undefined
      : and(
          endingAfter(new Date(Date.parse(from) - DAY)),
          sql`${events.endsAt} at time zone ${events.timezone} > ${from}::date`,
        ),
    to === undefined
      ? undefined
      : and(
          lt(events.startsAt, new Date(Date.parse(to) + DAY)),
          sql`${events.startsAt} at time zone ${events.timezone} < ${to}::date + 1`,
        ),
  );
}

export const eventEndpoints: Endpoint[] = [
  endpoint(contentRoutes.events, { cache: { topics: ["events"], followsClock: true } }, ({ db, query }) =>
    eventCollection.publicPage(
      db,
      query,
      and(
        query.type && eq(events.type, query.type),
        query.state && eq(events.state, query.state),
        touchingDates(query.from, query.to) ?? notEnded(),
      ),
    ),
  ),
  ...eventCollection.endpoints(contentRoutes.event),
];
