import { eq } from "drizzle-orm";
import { expect, onTestFinished, test } from "vitest";
import { createApiClient } from "@shared/apiClient";
import { accountRoutes } from "@shared/routes/account";
import { DAY } from "@shared/time/wallClock";
import { serverForTests, startServer } from "@testing/serverInProcess";
import { MEMBER_PASSWORD } from "@testing/settings";
import { sessions, users } from "../../db/schema";

const server = serverForTests();

test("an address matches whatever its case or surrounding spaces", async () => {
  const member = await server.newMember({ email: " Mixed@Example.ORG " });
  const again = await server.guest(accountRoutes.signIn, {
    body: { email: "mixed@EXAMPLE.org  ", password: MEMBER_PASSWORD },
  });
  expect(again.user).toEqual(member.user);
  await expect(server.newMember({ email: "MIXED@example.org" })).rejects.toMatchObject({ status: 409 });
});

test("passwords are stored as argon2id and tokens only as hashes", async () => {
  const member = await server.newMember();
  const [row] = await server.db.select().from(users).where(eq(users.id, member.user.id));
  expect(row.passwordHash).toMatch(/^\$argon2id\$/);
  expect(JSON.stringify(await server.db.select().from(sessions))).not.toContain(member.token);
  const reply = await fetch(`${server.url}/api/me`, { headers: { authorization: `Bearer ${member.token}` } });
  expect(Object.keys(await reply.json()).sort()).toEqual([
    "createdAt",
    "displayName",
    "email",
    "homeState",
    "id",
    "role",
  ]);
});

test("a wrong password and an unknown address get the same answer", async () => {
  const { user } = await server.newMember();
  for (const email of [user.email, "nobody@example.org"]) {
    await expect(
      server.guest(accountRoutes.signIn, { body: { email, password: "wrong" } }),
    ).rejects.toMatchObject({
      status: 401,
      message: "The e-mail address or password is not right.",
    });
  }
});

test("a session ends at sign-out or after long disuse, and use keeps it alive", async () => {
  const member = await server.newMember();
  const mine = eq(sessions.userId, member.user.id);
  const idle = (days: number) =>
    server.db
      .update(sessions)
      .set({ lastUsedAt: new Date(Date.now() - days * DAY) })
      .where(mine);
  await idle(179);
  await member.api(accountRoutes.me);
  const [renewed] = await server.db.select().from(sessions).where(mine);
  expect(Date.now() - renewed.lastUsedAt.getTime()).toBeLessThan(DAY);
  await idle(181);
  await expect(member.api(accountRoutes.me)).rejects.toMatchObject({ status: 401 });

  const other = await server.newMember();
  await other.api(accountRoutes.signOut);
  await expect(other.api(accountRoutes.me)).rejects.toMatchObject({ status: 401 });
});

test("with no admin, the set-up link makes one, once, and evicts a squatter on the address", async () => {
  const empty = await startServer({ ADMIN_EMAIL: "", ADMIN_PASSWORD: "" });
  onTestFinished(empty.close);
  const guest = createApiClient(empty.url);
  const account = {
    email: "first@example.org",
    password: MEMBER_PASSWORD,
    displayName: "First",
    homeState: "SA" as const,
  };
  const squatter = await guest(accountRoutes.signUp, { body: account });
  const code = new URL(empty.setUpLink).searchParams.get("code");

  await expect(guest(accountRoutes.setUp, { body: { ...account, code: "guess" } })).rejects.toMatchObject({
    status: 403,
  });
  expect((await guest(accountRoutes.setUp, { body: { ...account, code } })).user.role).toBe("admin");
  await expect(createApiClient(empty.url, squatter.token)(accountRoutes.me)).rejects.toMatchObject({
    status: 401,
  });
  await expect(guest(accountRoutes.setUp, { body: { ...account, code } })).rejects.toMatchObject({
    status: 409,
  });
  expect(server.setUpLink).toBeNull();
});
