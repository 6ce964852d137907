import { eq, sql } from "drizzle-orm";
import { type Db, LOCKS, only } from "../db/database";
import { oneTimeCodes, sessions, users } from "../db/schema";
import { HttpError } from "../http/errors";
import { issueCode } from "./oneTimeCodes";
import { hashPassword } from "./secrets";
import type { UserRow } from "./sessions";

/** The admins' ids, under a lock held to the end of the transaction, so that two changes cannot cross. */
export async function lockAdmins(tx: Db): Promise<string[]> {
  await tx.execute(sql`select pg_advisory_xact_lock(${LOCKS.admins})`);
  const admins = await tx.select({ id: users.id }).from(users).where(eq(users.role, "admin"));
  return admins.map((admin) => admin.id);
}

export async function refuseIfLastAdmin(tx: Db, userId: string): Promise<void> {
  const admins = await lockAdmins(tx);
  if (admins.length === 1 && admins[0] === userId) {
    throw new HttpError(409, "This is the only admin. Make someone else an admin first.");
  }
}

/** Addresses are not verified, so whoever signed up with this one first loses its password and sessions. */
export async function createFirstAdmin(
  tx: Db,
  account: Pick<UserRow, "email" | "passwordHash" | "displayName" | "homeState">,
): Promise<UserRow> {
  const values = { ...account, role: "admin" } as const;
  const admin = only(
    await tx
      .insert(users)
      .values(values)
      .onConflictDoUpdate({ target: users.email, set: values })
      .returning(),
  );
  await tx.delete(sessions).where(eq(sessions.userId, admin.id));
  await tx.delete(oneTimeCodes);
  return admin;
}

/** While no admin exists: creates one from the settings or, without them, returns a set-up code. */
export function ensureAdmin(
  db: Db,
  firstAdmin?: { email: string; password: string },
): Promise<string | null> {
  return db.transaction(async (tx) => {
    if ((await lockAdmins(tx)).length > 0) return null;
    if (!firstAdmin) return (await issueCode(tx, null)).code;
    const passwordHash = await hashPassword(firstAdmin.password);
    await createFirstAdmin(tx, {
      email: firstAdmin.email,
      passwordHash,
      displayName: "Admin",
      homeState: "NSW",
    });
    return null;
  });
}
