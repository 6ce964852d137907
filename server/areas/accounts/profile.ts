import { and, eq, inArray, ne } from "drizzle-orm";
import { accountRoutes } from "@shared/routes/account";
import type { Db } from "../../db/database";
import { events, registrations, sessions, users } from "../../db/schema";
import { type Endpoint, endpoint } from "../../http/endpoint";
import { found, invalid } from "../../http/errors";
import { refuseIfLastAdmin } from "../../services/admins";
import { guess } from "../../services/attempts";
import { giveUpPlace, isActive } from "../../services/places";
import { hashPassword, passwordMatches } from "../../services/secrets";
import type { Caller } from "../../services/sessions";

/** A 422, since the app takes a 401 to mean that the session has ended. */
async function confirmPassword(db: Db, caller: Caller, field: string, password: string): Promise<void> {
  if (!(await guess(db, { holding: caller.tokenHash }, () => passwordMatches(caller.passwordHash, password))))
    throw invalid(field, "This password is not right.");
}

export const profileEndpoints: Endpoint[] = [
  endpoint(accountRoutes.me, {}, async ({ caller }) => caller),

  endpoint(accountRoutes.updateMe, {}, async ({ db, caller, body }) =>
    found(
      await db
        .update(users)
        .set({ id: caller.id, ...body })
        .where(eq(users.id, caller.id))
        .returning(),
    ),
  ),

  endpoint(accountRoutes.changePassword, {}, async ({ db, caller, body }) => {
    await confirmPassword(db, caller, "currentPassword", body.currentPassword);
    const passwordHash = await hashPassword(body.newPassword);
    await db.transaction(async (tx) => {
      await tx.update(users).set({ passwordHash }).where(eq(users.id, caller.id));
      await tx
        .delete(sessions)
        .where(and(eq(sessions.userId, caller.id), ne(sessions.tokenHash, caller.tokenHash)));
    });
  }),

  endpoint(accountRoutes.deleteMe, { changes: ["events"] }, async ({ db, caller, body }) => {
    await confirmPassword(db, caller, "password", body.password);
    await db.transaction(async (tx) => {
      await refuseIfLastAdmin(tx, caller.id);
      // Registering takes a share of this lock, so no new place can be taken from here on.
      await tx.select({ id: users.id }).from(users).where(eq(users.id, caller.id)).for("no key update");
      const held = tx
        .select({ id: registrations.eventId })
        .from(registrations)
        .where(and(eq(registrations.userId, caller.id), isActive));
      const locked = await tx
        .select()
        .from(events)
        .where(inArray(events.id, held))
        .orderBy(events.id)
        .for("update");
      for (const event of locked) await giveUpPlace(tx, event, caller.id);
      await tx.delete(users).where(eq(users.id, caller.id));
    });
  }),
];
