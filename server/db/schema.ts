import { sql } from "drizzle-orm";
import {
  bigint,
  boolean,
  date,
  doublePrecision,
  index,
  integer,
  numeric,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
import { ROLES } from "@shared/schemas/account";
import { CENTRE_KINDS } from "@shared/schemas/centre";
import { AGE_GROUPS, PERIODS } from "@shared/schemas/contribution";
import { EVENT_TYPES, NOTICE_KINDS, REGISTRATION_STATUSES } from "@shared/schemas/event";
import { RECIPIENT_TYPES, SENT_STATUSES } from "@shared/schemas/letter";
import { PLEDGE_IDS } from "@shared/schemas/organisation";
import { STATES, ZONES } from "@shared/states";
import { type SearchedTable, searchedText } from "./searchedText";

const id = () => uuid().primaryKey().defaultRandom();
const state = () => text({ enum: STATES }).notNull();
const version = () => integer().notNull().default(1);
const money = () => numeric({ precision: 14, scale: 2, mode: "number" });
// Milliseconds, as in a JavaScript Date, so that a page cursor holds the exact value.
const moment = () => timestamp({ withTimezone: true, precision: 3 }).notNull();
const now = () => moment().$defaultFn(() => new Date());
const owner = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: "cascade" });
const trigrams = (table: SearchedTable) =>
  index(`${table}_search`).using("gin", sql`${searchedText(table)} gin_trgm_ops`);

export const users = pgTable(
  "users",
  {
    id: id(),
    email: text().notNull().unique(),
    passwordHash: text().notNull(),
    displayName: text().notNull(),
    homeState: state(),
    role: text({ enum: ROLES }).notNull().default("member"),
    createdAt: now(),
  },
  (t) => [
    index("users_by_name").on(t.displayName, t.id),
    trigrams("users"),
    index("users_admins")
      .on(t.id)
      .where(sql`role = 'admin'`),
  ],
);

export const sessions = pgTable(
  "sessions",
  { tokenHash: text().primaryKey(), userId: owner(), lastUsedAt: now() },
  (t) => [index("sessions_by_user").on(t.userId)],
);

/** A password reset for a member or, with no member, the first admin's set-up link. */
export const oneTimeCodes = pgTable("one_time_codes", {
  codeHash: text().primaryKey(),
  userId: uuid().references(() => users.id, { onDelete: "cascade" }),
  expiresAt: moment(),
});

/** Recent wrong tries at a password or code, under a hash of who tried what. Shared by every process. */
export const attempts = pgTable(
  "attempts",
  { key: text().primaryKey(), count: integer().notNull(), expiresAt: moment() },
  (t) => [index("attempts_by_expiry").on(t.expiresAt)],
);

export const events = pgTable(
  "events",
  {
    id: id(),
    title: text().notNull(),
    type: text({ enum: EVENT_TYPES }).notNull(),
    state: state(),
    startsAt: moment(),
    endsAt: moment(),
    timezone: text({ enum: ZONES }).notNull(),
    venueName: text().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    description: text().notNull(),
    capacity: integer(),
    // Kept by the transaction that holds the event's lock, so that no read has to count.
    registeredCount: integer().notNull().default(0),
    waitlistCount: integer().notNull().default(0),
    featured: boolean().notNull(),
    views: integer().notNull().default(0),
    version: version(),
  },
  (t) => [
    index("events_by_start").on(t.startsAt, t.id),
    index("events_by_length").on(sql`(ends_at - starts_at)`),
    trigrams("events"),
    index("events_featured")
      .on(t.startsAt, t.id)
      .where(sql`featured`),
  ],
);

export const registrations = pgTable(
  "registrations",
  {
    id: id(),
    eventId: uuid()
      .notNull()
      .references(() => events.id, { onDelete: "cascade" }),
    userId: uuid().references(() => users.id, { onDelete: "set null" }),
    status: text({ enum: REGISTRATION_STATUSES }).notNull(),
    contact: text(),
    // The waitlist's order: clocks can tie or step back.
    arrival: bigint({ mode: "number" }).notNull().generatedByDefaultAsIdentity(),
    createdAt: now(),
  },
  (t) => [
    uniqueIndex("registrations_one_active")
      .on(t.userId, t.eventId)
      .where(sql`status <> 'cancelled'`),
    index("registrations_by_user").on(t.userId, t.eventId),
    index("registrations_queue").on(t.eventId, t.status, t.arrival),
  ],
);

export const notices = pgTable(
  "notices",
  {
    id: id(),
    userId: owner(),
    kind: text({ enum: NOTICE_KINDS }).notNull(),
    title: text().notNull(),
    body: text().notNull(),
    eventId: uuid().references(() => events.id, { onDelete: "set null" }),
    read: boolean().notNull().default(false),
    createdAt: now(),
  },
  (t) => [index("notices_by_user").on(t.userId, t.createdAt, t.id), index("notices_by_event").on(t.eventId)],
);

export const prayerDays = pgTable(
  "prayer_days",
  {
    state: state(),
    date: date().notNull(),
    fajr: text().notNull(),
    sunrise: text().notNull(),
    dhuhr: text().notNull(),
    asr: text().notNull(),
    maghrib: text().notNull(),
    isha: text().notNull(),
  },
  (t) => [primaryKey({ columns: [t.state, t.date] })],
);

export const centres = pgTable(
  "centres",
  {
    id: id(),
    name: text().notNull(),
    kind: text({ enum: CENTRE_KINDS }).notNull(),
    state: state(),
    suburb: text().notNull(),
    addressText: text().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    fridayTime: text(),
    phone: text(),
    version: version(),
  },
  (t) => [index("centres_by_name").on(t.name, t.id), trigrams("centres")],
);

export const news = pgTable(
  "news",
  {
    id: id(),
    title: text().notNull(),
    body: text().notNull(),
    imageUrl: text(),
    publishedAt: now(),
    featured: boolean().notNull(),
    views: integer().notNull().default(0),
    version: version(),
  },
  (t) => [
    index("news_by_date").on(t.publishedAt, t.id),
    trigrams("news"),
    index("news_featured")
      .on(t.publishedAt, t.id)
      .where(sql`featured`),
  ],
);

export const podcasts = pgTable(
  "podcasts",
  {
    id: id(),
    title: text().notNull(),
    description: text().notNull(),
    audioUrl: text().notNull(),
    durationSec: integer().notNull(),
    publishedAt: now(),
    version: version(),
  },
  (t) => [index("podcasts_by_date").on(t.publishedAt, t.id), trigrams("podcasts")],
);

export const magazines = pgTable(
  "magazines",
  {
    id: id(),
    issueTitle: text().notNull(),
    coverUrl: text().notNull(),
    pdfUrl: text().notNull(),
    publishedAt: now(),
    version: version(),
  },
  (t) => [index("magazines_by_date").on(t.publishedAt, t.id), trigrams("magazines")],
);

export const officers = pgTable(
  "officers",
  {
    id: id(),
    officeTitle: text().notNull(),
    holderName: text().notNull(),
    // An entry without a place goes last.
    order: integer()
      .notNull()
      .$defaultFn(() => sql`(select coalesce(max("order"), 0) + 1 from officers)`),
    version: version(),
  },
  () => [trigrams("officers")],
);

export const letters = pgTable(
  "letters",
  {
    id: id(),
    userId: owner(),
    requestId: uuid(),
    recipientType: text({ enum: RECIPIENT_TYPES }).notNull(),
    officerId: uuid().references(() => officers.id, { onDelete: "set null" }),
    // A copy, so that a letter still says who it was for after the office is deleted.
    recipientTitle: text().notNull(),
    subject: text().notNull(),
    body: text().notNull(),
    contact: text(),
    status: text({ enum: SENT_STATUSES }).notNull().default("submitted"),
    createdAt: now(),
    updatedAt: now(),
  },
  (t) => [
    uniqueIndex("letters_once").on(t.userId, t.requestId),
    index("letters_by_date").on(t.createdAt, t.id),
    index("letters_by_status").on(t.status, t.createdAt, t.id),
  ],
);

export const estimates = pgTable(
  "estimates",
  {
    id: id(),
    userId: owner(),
    income: money().notNull(),
    period: text({ enum: PERIODS }).notNull(),
    ageGroup: text({ enum: AGE_GROUPS }).notNull(),
    monthly: money().notNull(),
    annual: money().notNull(),
    createdAt: now(),
  },
  (t) => [index("estimates_by_user").on(t.userId, t.createdAt, t.id)],
);

export const pledges = pgTable("pledges", {
  id: text({ enum: PLEDGE_IDS }).primaryKey(),
  originalText: text().notNull(),
  englishText: text().notNull(),
  updatedAt: now(),
  version: version(),
});

export const contributionRates = pgTable("contribution_rates", {
  ageGroup: text({ enum: AGE_GROUPS }).primaryKey(),
  percent: numeric({ precision: 9, scale: 6, mode: "number" }),
  fixedAnnual: money(),
  updatedAt: now(),
  version: version(),
});

/** At most one row. */
export const organisation = pgTable("organisation", {
  id: integer().primaryKey().default(1),
  name: text(),
  streamUrl: text(),
  hijriOffsetDays: integer().notNull(),
  version: version(),
});
