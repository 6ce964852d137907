import { eq } from "drizzle-orm";
import { accountRoutes } from "@shared/routes/account";
import type { Db } from "../../db/database";
import { sessions, users } from "../../db/schema";
import { type Endpoint, endpoint } from "../../http/endpoint";
import { HttpError, invalid } from "../../http/errors";
import { createFirstAdmin, lockAdmins } from "../../services/admins";
import { addressOf, countWrongCode, guess } from "../../services/attempts";
import { isLiveCode, spendCode } from "../../services/oneTimeCodes";
import { hashPassword, passwordMatches, provenDevice } from "../../services/secrets";
import { startSession } from "../../services/sessions";

export const authEndpoints: Endpoint[] = [
  endpoint(accountRoutes.signUp, {}, async ({ db, body: { password, ...profile } }) => {
    const passwordHash = await hashPassword(password);
    return db.transaction(async (tx) => {
      const [user] = await tx
        .insert(users)
        .values({ ...profile, passwordHash })
        .onConflictDoNothing()
        .returning();
      const taken = "This e-mail address already has an account. Sign in instead.";
      if (!user) throw new HttpError(409, taken, { email: taken });
      return startSession(tx, user);
    });
  }),

  endpoint(accountRoutes.signIn, {}, async ({ db, body: { email, password, deviceProof }, request }) => {
    const [user] = await db.select().from(users).where(eq(users.email, email));
    const device = user && provenDevice(user.passwordHash, deviceProof);
    const guesser = device ? { holding: device } : { account: email, address: addressOf(request) };
    const matches = await guess(db, guesser, () => passwordMatches(user?.passwordHash, password));
    const wrong = new HttpError(401, "The e-mail address or password is not right.");
    if (!user || !matches) throw wrong;
    return db.transaction(async (tx) => {
      // A password that was changed during the check opens no session.
      const [current] = await tx.select().from(users).where(eq(users.id, user.id)).for("share");
      if (current?.passwordHash !== user.passwordHash) throw wrong;
      return startSession(tx, current);
    });
  }),

  endpoint(accountRoutes.setUp, {}, async ({ db, body: { code, password, ...profile }, request }) => {
    const refuseIfSetUp = async (tx: Db): Promise<void> => {
      if ((await lockAdmins(tx)).length > 0)
        throw new HttpError(409, "This server already has an admin. Sign in instead.");
    };
    const wrong = new HttpError(
      403,
      "This set-up link is wrong or has expired. Restart the server to get a new one.",
    );
    await refuseIfSetUp(db);
    if (!(await isLiveCode(db, null, code))) {
      await countWrongCode(db, "set-up", addressOf(request));
      throw wrong;
    }
    const passwordHash = await hashPassword(password);
    return db.transaction(async (tx) => {
      await refuseIfSetUp(tx);
      if (!(await spendCode(tx, null, code))) throw wrong;
      return startSession(tx, await createFirstAdmin(tx, { ...profile, passwordHash }));
    });
  }),

  endpoint(accountRoutes.reset, {}, async ({ db, body: { email, code, password }, request }) => {
    const wrong = invalid("code", "This code is wrong, has expired, or is for another e-mail address.");
    const [user] = await db.select().from(users).where(eq(users.email, email));
    if (!user || !(await isLiveCode(db, user.id, code))) {
      await countWrongCode(db, email, addressOf(request));
      throw wrong;
    }
    const passwordHash = await hashPassword(password);
    return db.transaction(async (tx) => {
      const [changed] = await tx.update(users).set({ passwordHash }).where(eq(users.id, user.id)).returning();
      if (!changed || !(await spendCode(tx, user.id, code))) throw wrong;
      await tx.delete(sessions).where(eq(sessions.userId, user.id));
      return startSession(tx, changed);
    });
  }),

  endpoint(accountRoutes.signOut, {}, async ({ db, caller }) => {
    await db.delete(sessions).where(eq(sessions.tokenHash, caller.tokenHash));
  }),
];
