import { formatCount } from "./numbers";
import type { CommunityEvent } from "./schemas/event";
import { formatDay, formatVenueTime } from "./time/format";

type Span = Pick<CommunityEvent, "startsAt" | "endsAt">;
export type EventTiming = "Happening now" | "Today" | "Tomorrow";

/** Lists mention the places left only from this many down. */
const FEW_PLACES = 10;

export function hasStarted({ startsAt }: Span, now: number): boolean {
  return now >= Date.parse(startsAt);
}

export function hasEnded({ endsAt }: Span, now: number): boolean {
  return now >= Date.parse(endsAt);
}

export function isUnderWay(event: Span, now: number): boolean {
  return hasStarted(event, now) && !hasEnded(event, now);
}

/** By the venue's calendar, wherever the device is. Null for an event that is further off, or over. */
export function eventTiming(event: CommunityEvent, now: number): EventTiming | null {
  if (hasStarted(event, now)) return hasEnded(event, now) ? null : "Happening now";
  if (now >= Date.parse(event.dayStartsAt)) return "Today";
  return now >= Date.parse(event.dayBeforeStartsAt) ? "Tomorrow" : null;
}

/** "Sat 3 Apr · 6:30 pm AEDT", from an ISO time at the venue. */
export function formatVenueMoment(iso: string): string {
  return `${formatDay(iso)} · ${formatVenueTime(iso)}`;
}

/** "3 places left", "Full", or null when there is no limit. */
export function placesLeftText({ placesLeft }: Pick<CommunityEvent, "placesLeft">): string | null {
  if (placesLeft === null) return null;
  return placesLeft === 0 ? "Full" : `${formatCount(placesLeft, "place")} left`;
}

/** The same words, but only while they are a reason to hurry. */
export function fewPlacesText(event: CommunityEvent, now: number): string | null {
  const few = event.placesLeft !== null && event.placesLeft <= FEW_PLACES;
  return few && !hasStarted(event, now) ? placesLeftText(event) : null;
}
