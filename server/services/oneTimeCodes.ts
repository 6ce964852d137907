import { randomInt } from "node:crypto";
import { and, eq, gt, isNull, type SQL } from "drizzle-orm";
import { DAY } from "@shared/time/wallClock";
import type { Db } from "../db/database";
import { oneTimeCodes } from "../db/schema";
import { hashToken } from "./secrets";

/** No 0, 1, I, L or O: a code may be read out over the phone. */
const ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ";

function hashCode(code: string): string {
  return hashToken(code.toUpperCase().replace(/[^A-Z0-9]/g, ""));
}

function heldBy(userId: string | null): SQL {
  return userId === null ? isNull(oneTimeCodes.userId) : eq(oneTimeCodes.userId, userId);
}

/** A reset code for a member, replacing any earlier one; or, with no member, a set-up code. Good for a day. */
export async function issueCode(db: Db, userId: string | null): Promise<{ code: string; expiresAt: Date }> {
  const group = (): string => Array.from({ length: 4 }, () => ALPHABET[randomInt(ALPHABET.length)]).join("");
  const code = Array.from({ length: userId === null ? 6 : 3 }, group).join("-");
  const expiresAt = new Date(Date.now() + DAY);
  if (userId !== null) await db.delete(oneTimeCodes).where(heldBy(userId));
  await db.insert(oneTimeCodes).values({ codeHash: hashCode(code), userId, expiresAt });
  return { code, expiresAt };
}

function live(userId: string | null, code: string): SQL | undefined {
  return and(
    eq(oneTimeCodes.codeHash, hashCode(code)),
    heldBy(userId),
    gt(oneTimeCodes.expiresAt, new Date()),
  );
}

/** False if it is wrong, expired or someone else's. */
export async function isLiveCode(db: Db, userId: string | null, code: string): Promise<boolean> {
  return (await db.$count(oneTimeCodes, live(userId, code))) > 0;
}

/** Uses a code up. False if it is not live. */
export async function spendCode(tx: Db, userId: string | null, code: string): Promise<boolean> {
  return (await tx.delete(oneTimeCodes).where(live(userId, code)).returning()).length > 0;
}
