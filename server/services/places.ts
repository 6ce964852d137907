import { and, eq, inArray, type SQL, sql } from "drizzle-orm";
import { formatDay } from "@shared/time/format";
import { type Db, only } from "../db/database";
import { events, notices, registrations } from "../db/schema";
import { found, HttpError } from "../http/errors";
import { type EventRow, presentEvent } from "./content";

// Every function here runs in a transaction that holds the event's row lock, which is what prevents overbooking.

type RegistrationRow = typeof registrations.$inferSelect;

const COUNTS = { registered: "registeredCount", waitlisted: "waitlistCount" } as const;

/** A literal, so that the planner can match the partial index. */
export const isActive = sql`${registrations.status} <> 'cancelled'`;

function activeFor(event: EventRow, userId: string): SQL | undefined {
  return and(eq(registrations.userId, userId), eq(registrations.eventId, event.id), isActive);
}

function hasStarted(event: EventRow): boolean {
  return event.startsAt.getTime() <= Date.now();
}

function hasEnded(event: EventRow): boolean {
  return event.endsAt.getTime() <= Date.now();
}

async function setCounts(
  tx: Db,
  event: EventRow,
  counts: Partial<Pick<EventRow, "registeredCount" | "waitlistCount">>,
): Promise<EventRow> {
  await tx.update(events).set(counts).where(eq(events.id, event.id));
  return { ...event, ...counts };
}

/** Leaves a notice for the holder of each matching registration, in one statement however many they are. */
async function notify(
  tx: Db,
  which: SQL | undefined,
  notice: Pick<typeof notices.$inferInsert, "kind" | "title" | "body">,
): Promise<void> {
  await tx.execute(sql`
    insert into ${notices} (user_id, event_id, kind, title, body, created_at)
    select user_id, event_id, ${notice.kind}, ${notice.title}, ${notice.body}, ${new Date().toISOString()}
    from ${registrations} where ${which}`);
}

function describe(event: EventRow): string {
  return `${event.title} on ${formatDay(presentEvent(event).startsAt)}`;
}

export async function lockEvent(tx: Db, id: string): Promise<EventRow> {
  return found(await tx.select().from(events).where(eq(events.id, id)).for("update"));
}

export async function takePlace(
  tx: Db,
  event: EventRow,
  userId: string,
  contact: string | null,
): Promise<RegistrationRow> {
  const [existing] = await tx.select().from(registrations).where(activeFor(event, userId));
  if (existing) return existing;
  if (hasStarted(event)) throw new HttpError(409, "Registration closed when this event started.");

  const status =
    event.capacity === null || event.registeredCount < event.capacity ? "registered" : "waitlisted";
  await setCounts(tx, event, { [COUNTS[status]]: event[COUNTS[status]] + 1 });
  return only(
    await tx.insert(registrations).values({ eventId: event.id, userId, status, contact }).returning(),
  );
}

/** Gives free places to those who have waited longest. Nobody is told of a place at an event that is over. */
export async function fillPlaces(tx: Db, event: EventRow): Promise<EventRow> {
  const promoted = Math.min(event.waitlistCount, (event.capacity ?? Infinity) - event.registeredCount);
  if (promoted <= 0 || hasEnded(event)) return event;

  const longestWaiting = inArray(
    registrations.id,
    tx
      .select({ id: registrations.id })
      .from(registrations)
      .where(and(eq(registrations.eventId, event.id), eq(registrations.status, "waitlisted")))
      .orderBy(registrations.arrival)
      .limit(promoted),
  );
  await notify(tx, longestWaiting, {
    kind: "promoted",
    title: "You have a place",
    body: `A place came free, and you are now registered for ${describe(event)}.`,
  });
  await tx.update(registrations).set({ status: "registered" }).where(longestWaiting);
  return setCounts(tx, event, {
    registeredCount: event.registeredCount + promoted,
    waitlistCount: event.waitlistCount - promoted,
  });
}

export async function giveUpPlace(tx: Db, event: EventRow, userId: string): Promise<void> {
  const [held] = await tx.select().from(registrations).where(activeFor(event, userId));
  if (!held || held.status === "cancelled") return;
  await tx
    .update(registrations)
    .set({ status: "cancelled", contact: null })
    .where(eq(registrations.id, held.id));
  await fillPlaces(tx, await setCounts(tx, event, { [COUNTS[held.status]]: event[COUNTS[held.status]] - 1 }));
}

/** An event that has already been held is tidied away, not called off. */
export function announceDeletion(tx: Db, event: EventRow): Promise<void> {
  return notify(tx, and(eq(registrations.eventId, event.id), isActive), {
    kind: "event_deleted",
    ...(hasEnded(event)
      ? { title: "Past event removed", body: `${describe(event)} has been removed from the calendar.` }
      : { title: "Event cancelled", body: `${describe(event)} has been cancelled.` }),
  });
}
