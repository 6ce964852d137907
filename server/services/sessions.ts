import { and, eq, getTableColumns, lt, sql } from "drizzle-orm";
import { DAY } from "@shared/time/wallClock";
import { builtOnce, type Db } from "../db/database";
import { sessions, users } from "../db/schema";
import { hashToken, newDeviceProof, newToken } from "./secrets";

export type UserRow = typeof users.$inferSelect;
export type Caller = UserRow & { tokenHash: string };

const DISUSE_LIMIT = 180 * DAY;

function oldestLiveUse(): Date {
  return new Date(Date.now() - DISUSE_LIMIT);
}

export async function startSession(
  db: Db,
  user: UserRow,
): Promise<{ token: string; deviceProof: string; user: UserRow }> {
  const token = newToken();
  await db
    .delete(sessions)
    .where(and(eq(sessions.userId, user.id), lt(sessions.lastUsedAt, oldestLiveUse())));
  await db.insert(sessions).values({ tokenHash: hashToken(token), userId: user.id });
  return { token, deviceProof: newDeviceProof(user.passwordHash), user };
}

const callerQuery = builtOnce((db: Db) =>
  db
    .select({ ...getTableColumns(users), tokenHash: sessions.tokenHash, lastUsedAt: sessions.lastUsedAt })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.tokenHash, sql.placeholder("tokenHash")))
    .prepare("find_caller"),
);

/** Read afresh on every call, so that a sign-out or a change of role holds at once in every process. */
export async function findCaller(db: Db, token: string): Promise<Caller | undefined> {
  const [caller] = await callerQuery(db).execute({ tokenHash: hashToken(token) });
  if (!caller || caller.lastUsedAt <= oldestLiveUse()) return undefined;
  // Noted once a day, so that reads seldom cost a write.
  if (Date.now() - caller.lastUsedAt.getTime() > DAY) {
    await db.update(sessions).set({ lastUsedAt: new Date() }).where(eq(sessions.tokenHash, caller.tokenHash));
  }
  return caller;
}
