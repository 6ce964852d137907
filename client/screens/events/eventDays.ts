import type { CommunityEvent } from "@shared/schemas/event";
import { dateAt, offsetOf } from "@shared/time/wallClock";

/** By the venue's calendar. An event that ends at midnight does not touch the day that begins then. */
export function eventsOn(events: CommunityEvent[], date: string): CommunityEvent[] {
  return events.filter(
    ({ startsAt, endsAt }) =>
      startsAt.slice(0, 10) <= date && date <= dateAt(Date.parse(endsAt) - 1, offsetOf(endsAt)),
  );
}
