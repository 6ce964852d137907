import { and, eq, gt, inArray, lte, sql } from "drizzle-orm";
import type { Request } from "express";
import { ipKeyGenerator } from "express-rate-limit";
import { LIMITS } from "@shared/limits";
import { MINUTE } from "@shared/time/wallClock";
import { type Db, only } from "../db/database";
import { attempts } from "../db/schema";
import { TooManyError } from "../http/errors";
import { hashToken } from "./secrets";

// Nothing here refuses a whole account or a whole address: either would let a stranger lock members out.

/** Someone known only by an address, or someone who holds a session or a device's proof. */
export type Guesser = { account: string; address: string } | { holding: string };

/** After this many failures from one address, or against one account, each guesser there gets fewer tries. */
export const WIDESPREAD = { failures: 100, attempts: 3 };

type Tally = typeof attempts.$inferSelect;

/** An IPv6 caller holds a whole network, so the network is the address. */
export function addressOf(request: Request): string {
  return ipKeyGenerator(request.ip ?? "");
}

function keyOf(...parts: unknown[]): string {
  return hashToken(JSON.stringify(parts));
}

async function addOne(db: Db, key: string): Promise<Tally> {
  const now = new Date();
  await db.delete(attempts).where(and(eq(attempts.key, key), lte(attempts.expiresAt, now)));
  return only(
    await db
      .insert(attempts)
      .values({ key, count: 1, expiresAt: new Date(now.getTime() + LIMITS.attemptMinutes * MINUTE) })
      .onConflictDoUpdate({ target: attempts.key, set: { count: sql`${attempts.count} + 1` } })
      .returning(),
  );
}

function refuse({ expiresAt }: Tally, what: string, otherWay: string): TooManyError {
  const seconds = Math.max(1, Math.ceil((expiresAt.getTime() - Date.now()) / 1000));
  const minutes = Math.ceil(seconds / 60);
  const wait = `${minutes} ${minutes === 1 ? "minute" : "minutes"}`;
  return new TooManyError(`Too many wrong ${what}. Try again in ${wait}${otherWay}.`, seconds);
}

const lastInLine = new Map<string, Promise<unknown>>();

/** A guesser's tries take turns, so that a burst is counted as it goes. */
async function oneAtATime<T>(key: string, work: () => Promise<T>): Promise<T> {
  const mine = (lastInLine.get(key) ?? Promise.resolve()).then(work, work);
  lastInLine.set(key, mine);
  try {
    return await mine;
  } finally {
    if (lastInLine.get(key) === mine) lastInLine.delete(key);
  }
}

/** Checks a password, unless this guesser has had too many wrong ones. */
export function guess(db: Db, guesser: Guesser, check: () => Promise<boolean>): Promise<boolean> {
  const isStranger = "address" in guesser;
  const ownKey = keyOf(guesser);
  const keys = isStranger
    ? [ownKey, keyOf("address", guesser.address), keyOf("account", guesser.account)]
    : [ownKey];

  return oneAtATime(ownKey, async () => {
    const tallies = await db
      .select()
      .from(attempts)
      .where(and(inArray(attempts.key, keys), gt(attempts.expiresAt, new Date())));
    const own = tallies.find(({ key }) => key === ownKey);
    const isWidespread = tallies.some(({ count }) => count >= WIDESPREAD.failures);
    if (own && own.count >= (isWidespread ? WIDESPREAD.attempts : LIMITS.attempts)) {
      const otherWay = ", use another connection such as mobile data, or ask an admin for a reset code";
      throw refuse(own, "passwords", isStranger ? otherWay : "");
    }
    if (await check()) return true;
    for (const key of keys) await addOne(db, key);
    return false;
  });
}

/**
 * Refuses a run of wrong codes. A right code is never refused, as it is a member's last way in; with 59 random
 * bits and a day to live, none can be guessed at any rate that a server can answer.
 */
export async function countWrongCode(db: Db, account: string, address: string): Promise<void> {
  const tally = await addOne(db, keyOf("code", account, address));
  if (tally.count > LIMITS.attempts) throw refuse(tally, "codes", ", or ask for a new code");
}

export async function forgetOldAttempts(db: Db): Promise<void> {
  await db.delete(attempts).where(lte(attempts.expiresAt, new Date()));
}
