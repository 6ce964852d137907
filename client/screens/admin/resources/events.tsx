import type { z } from "zod/v3";
import { hasEnded } from "@shared/events";
import { formatCount, formatNumber } from "@shared/numbers";
import { collectionRoutes } from "@shared/routes/collections";
import { type CommunityEvent, EVENT_TYPE_NAMES, eventInput } from "@shared/schemas/event";
import { STATE_FACTS, ZONES } from "@shared/states";
import { formatFullDay, formatVenueTime } from "@shared/time/format";
import { collectionStore } from "@/queries/adminContent";
import { RegistrationsButton } from "../components/RowButtons";
import { amount, dayAndTime, ending, isTimeAlone } from "../editor/notations";
import { FEATURED_FIELD, optionsOf, type Resource, STATE_FIELD } from "./resource";

const ZONE_OPTIONS = [
  { value: null, label: "The state's own" },
  ...ZONES.map((zone) => ({ value: zone, label: zone.replace("Australia/", "").replace("_", " ") })),
];

export function placesTaken({ registeredCount, capacity }: CommunityEvent): string {
  return `${formatNumber(registeredCount)}${capacity === null ? "" : ` of ${formatNumber(capacity)}`} registered`;
}

export const events: Resource<CommunityEvent, z.output<typeof eventInput>> = {
  title: "Events",
  summary: "Gatherings and their registrations",
  icon: "calendar-outline",
  noun: "event",
  store: collectionStore(collectionRoutes.events),
  listing: "searched",

  name: (event) => event.title,
  detail: (event) =>
    `${formatFullDay(event.startsAt)} · ${formatVenueTime(event.startsAt)} · ${event.venueName}, ${event.state}`,
  tags: (event, now) => [
    { label: placesTaken(event) },
    event.waitlistCount > 0 && { label: `${formatNumber(event.waitlistCount)} waitlisted`, tone: "gold" },
    event.featured && { label: "Featured", tone: "gold" },
    hasEnded(event, now) && { label: "Ended", tone: "danger" },
  ],
  actions: (event) => <RegistrationsButton event={event} />,

  sections: [
    {
      title: "About",
      fields: [
        { kind: "text", name: "title", label: "Title" },
        { kind: "choice", name: "type", label: "Type", options: optionsOf(EVENT_TYPE_NAMES) },
        { kind: "text", name: "description", label: "Description", style: "paragraph", optional: true },
        {
          kind: "typed",
          name: "capacity",
          label: "Capacity",
          notation: amount(0),
          optional: true,
          hint: "Blank for no limit. Raising it gives places to the waitlist.",
        },
        FEATURED_FIELD,
      ],
    },
    {
      title: "When and where",
      fields: [
        {
          kind: "typed",
          name: "startsAt",
          label: "Starts",
          notation: dayAndTime,
          hint: "By the clock at the venue",
        },
        {
          kind: "typed",
          name: "endsAt",
          label: "Ends",
          notation: ending,
          hint: "A time, with a date if it is on a later day",
        },
        STATE_FIELD,
        {
          kind: "choice",
          name: "timezone",
          label: "Time zone",
          options: ZONE_OPTIONS,
          many: true,
          optional: true,
        },
        { kind: "text", name: "venueName", label: "Venue" },
        { kind: "point", name: "point", label: "Location" },
      ],
    },
  ],
  schema: eventInput,
  blank: (state) => ({ state }),
  toValues: ({ startsAt, endsAt, timezone, state, lat, lng }) => ({
    startsAt: startsAt.slice(0, 16),
    endsAt: endsAt.slice(endsAt.startsWith(startsAt.slice(0, 10)) ? 11 : 0, 16),
    timezone: timezone === STATE_FACTS[state].zone ? null : timezone,
    point: { lat, lng },
  }),
  toBody({ startsAt, endsAt }) {
    if (!isTimeAlone(String(endsAt))) return {};
    // While the start cannot be read, any day will do: only the start is to blame.
    const [startDay] = /^\d{4}-\d\d-\d\d(?=T)/.exec(String(startsAt)) ?? ["2000-01-01"];
    return { endsAt: `${startDay}T${endsAt}` };
  },
  deletion: ({ registeredCount, waitlistCount }) =>
    registeredCount + waitlistCount === 0
      ? "Nobody is registered, so nobody is notified."
      : `${formatCount(registeredCount + waitlistCount, "member")} will be notified: ${formatNumber(registeredCount)} registered and ${formatNumber(waitlistCount)} waitlisted. Its registrations are deleted with it.`,
};
