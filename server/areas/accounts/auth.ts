import { eq } from "drizzle-orm";
import { accountRoutes } from "@shared/routes/account";
import { sessions, users } from "../../db/schema";
import { type Endpoint, endpoint } from "../../http/endpoint";
import { HttpError, invalid } from "../../http/errors";
import { createFirstAdmin, lockAdmins } from "../../services/admins";
import { spendCode } from "../../services/oneTimeCodes";
import { hashPassword, passwordMatches } from "../../services/secrets";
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

  endpoint(accountRoutes.signIn, {}, async ({ db, body }) => {
    const [user] = await db.select().from(users).where(eq(users.email, body.email));
    const matches = await passwordMatches(user?.passwordHash, body.password);
    if (!user || !matches) throw new HttpError(401, "The e-mail address or password is not right.");
    return startSession(db, user);
  }),

  endpoint(accountRoutes.setUp, {}, async ({ db, body: { code, password, ...profile } }) => {
    const passwordHash = await hashPassword(password);
    return db.transaction(async (tx) => {
      if ((await lockAdmins(tx)).length > 0)
        throw new HttpError(409, "This server already has an admin. Sign in instead.");
      if (!(await spendCode(tx, null, code))) {
        throw new HttpError(
          403,
          "This set-up link is wrong or has expired. Restart the server to get a new one.",
        );
      }
      return startSession(tx, await createFirstAdmin(tx, { ...profile, passwordHash }));
    });
  }),

  endpoint(accountRoutes.reset, {}, async ({ db, body }) => {
    const passwordHash = await hashPassword(body.password);
    return db.transaction(async (tx) => {
      const [user] = await tx.select().from(users).where(eq(users.email, body.email));
      if (!user || !(await spendCode(tx, user.id, body.code))) {
        throw invalid("code", "This code is wrong, has expired, or is for another e-mail address.");
      }
      await tx.update(users).set({ passwordHash }).where(eq(users.id, user.id));
      await tx.delete(sessions).where(eq(sessions.userId, user.id));
      return startSession(tx, user);
    });
  }),

  endpoint(accountRoutes.signOut, {}, async ({ db, caller }) => {
    await db.delete(sessions).where(eq(sessions.tokenHash, caller.tokenHash));
  }),
];
