import { z } from "zod/v3";
import { LIMITS } from "../limits";
import { ZONES } from "../states";
import {
  coordinates,
  inAustralia,
  anyText,
  choice,
  dateTime,
  optional,
  state,
  text,
  timestamp,
  version,
  wholeNumber,
} from "./common";

export const EVENT_TYPES = ["rally", "prayer_programme", "council_meeting", "other"] as const;
export type EventType = (typeof EVENT_TYPES)[number];
export const eventType = choice(EVENT_TYPES);

export const EVENT_TYPE_NAMES: Record<EventType, string> = {
  rally: "Rally",
  prayer_programme: "Prayer programme",
  council_meeting: "Council meeting",
  other: "Other",
};

export const eventInput = z
  .object({
    title: text(LIMITS.title),
    type: eventType,
    state,
    startsAt: dateTime,
    endsAt: dateTime,
    timezone: optional(choice(ZONES)),
    venueName: text(LIMITS.line),
    ...coordinates,
    description: anyText(LIMITS.longText).default(""),
    capacity: optional(wholeNumber(0, LIMITS.capacity)),
    featured: z.boolean().default(false),
    version,
  })
  .superRefine(inAustralia);

export const event = z.object({
  id: z.string(),
  title: z.string(),
  type: eventType,
  state,
  startsAt: z.string(),
  endsAt: z.string(),
  /** The venue's midnights that begin the event's first day and the day before, which a clock change can move. */
  dayStartsAt: z.string(),
  dayBeforeStartsAt: z.string(),
  timezone: choice(ZONES),
  venueName: z.string(),
  lat: z.number(),
  lng: z.number(),
  description: z.string(),
  capacity: z.number().nullable(),
  placesLeft: z.number().nullable(),
  registeredCount: z.number(),
  waitlistCount: z.number(),
  featured: z.boolean(),
  views: z.number(),
  version: z.number(),
});
export type CommunityEvent = z.output<typeof event>;

export const REGISTRATION_STATUSES = ["registered", "waitlisted", "cancelled"] as const;

export const registrationInput = z.object({ contact: optional(text(LIMITS.line)) });

export const registration = z.object({
  id: z.string(),
  eventId: z.string(),
  userId: z.string().nullable(),
  status: choice(REGISTRATION_STATUSES),
  contact: z.string().nullable(),
  createdAt: timestamp,
});
export type Registration = z.output<typeof registration>;

export const ownRegistration = registration.extend({ event });
export type OwnRegistration = z.output<typeof ownRegistration>;

export const NOTICE_KINDS = ["promoted", "event_deleted"] as const;

export const notice = z.object({
  id: z.string(),
  kind: choice(NOTICE_KINDS),
  title: z.string(),
  body: z.string(),
  eventId: z.string().nullable(),
  read: z.boolean(),
  createdAt: timestamp,
});
export type Notice = z.output<typeof notice>;
