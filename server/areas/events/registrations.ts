import { and, eq, getTableColumns } from "drizzle-orm";
import type { z } from "zod/v3";
import { adminRoutes, type registrant } from "@shared/routes/admin";
import { memberRoutes } from "@shared/routes/member";
import { REGISTRATION_STATUSES } from "@shared/schemas/event";
import type { Db } from "../../db/database";
import { wholeList } from "../../db/paging";
import { events, registrations, users } from "../../db/schema";
import { csvFile } from "../../http/csv";
import { type Endpoint, endpoint } from "../../http/endpoint";
import { found } from "../../http/errors";
import { type EventRow, presentEvent } from "../../services/content";
import { giveUpPlace, isActive, lockEvent, takePlace } from "../../services/places";
import { isoInZone } from "../../services/zones";

type Registrant = z.input<typeof registrant> & { createdAt: Date };

async function readRegistrants(
  db: Db,
  eventId: string,
): Promise<{ event: EventRow; registrants: Registrant[] }> {
  const event = found(await db.select().from(events).where(eq(events.id, eventId)));
  const rows = await db
    .select({ ...getTableColumns(registrations), displayName: users.displayName })
    .from(registrations)
    .leftJoin(users, eq(users.id, registrations.userId))
    .where(eq(registrations.eventId, eventId))
    .orderBy(registrations.arrival);
  const registrants = REGISTRATION_STATUSES.flatMap((status) =>
    rows
      .filter((row) => row.status === status)
      .map((row, index) => ({ ...row, waitlistPosition: status === "waitlisted" ? index + 1 : null })),
  );
  return { event, registrants };
}

export const registrationEndpoints: Endpoint[] = [
  endpoint(memberRoutes.register, { changes: ["events"] }, ({ db, caller, params, body }) =>
    db.transaction(async (tx) => {
      // Waits for a deletion of this account, which would otherwise miss the new place.
      found(await tx.select({ id: users.id }).from(users).where(eq(users.id, caller.id)).for("share"));
      return takePlace(tx, await lockEvent(tx, params.id), caller.id, body.contact);
    }),
  ),

  endpoint(memberRoutes.cancelRegistration, { changes: ["events"] }, ({ db, caller, params }) =>
    db.transaction(async (tx) => giveUpPlace(tx, await lockEvent(tx, params.id), caller.id)),
  ),

  endpoint(memberRoutes.registrations, {}, async ({ db, caller }) => {
    const rows = await db
      .select()
      .from(registrations)
      .innerJoin(events, eq(events.id, registrations.eventId))
      .where(and(eq(registrations.userId, caller.id), isActive))
      .orderBy(events.startsAt);
    return wholeList(rows.map((row) => ({ ...row.registrations, event: presentEvent(row.events) })));
  }),

  endpoint(adminRoutes.registrations, {}, async ({ db, params }) =>
    wholeList((await readRegistrants(db, params.id)).registrants),
  ),

  endpoint(adminRoutes.registrationsCsv, {}, async ({ db, params }) => {
    const { event, registrants } = await readRegistrants(db, params.id);
    return csvFile("registrations", [
      ["Name", "Status", "Waitlist position", "Contact details", "Registered at (venue time)"],
      ...registrants.map((row) => [
        row.displayName ?? "Deleted account",
        row.status,
        row.waitlistPosition,
        row.contact,
        isoInZone(row.createdAt, event.timezone).slice(0, 16).replace("T", " "),
      ]),
    ]);
  }),
];
