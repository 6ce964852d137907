import pLimit from "p-limit";
import { beforeEach, expect, test } from "vitest";
import { LIMITS } from "@shared/limits";
import { accountRoutes } from "@shared/routes/account";
import { adminRoutes } from "@shared/routes/admin";
import { contentRoutes } from "@shared/routes/content";
import { memberRoutes } from "@shared/routes/member";
import type { Route } from "@shared/routes/route";
import { createApiClient } from "@shared/apiClient";
import { send } from "@testing/sampleCalls";
import { serverForTests } from "@testing/serverInProcess";
import { MEMBER_PASSWORD as password } from "@testing/settings";
import { attempts } from "../db/schema";
import { forgetOldAttempts, WIDESPREAD } from "./attempts";

const server = serverForTests({ TRUST_PROXY: "1" });
beforeEach(() => server.db.delete(attempts).then());

// Addresses from the ranges kept for documentation. They appear only in a header.
const [RALLY, MOBILE] = ["203.0.113.1", "198.51.100.1"];

const callFrom = (address: string, route: Route, body: object, token?: string) =>
  send(server.url, route, { body, token }, { "x-forwarded-for": address });
const signIn = async (address: string, body: object) =>
  (await callFrom(address, accountRoutes.signIn, body)).status;
const repeat = async (times: number, call: (index: number) => Promise<number>) =>
  (await Promise.all(Array.from({ length: times }, (_, index) => call(index)))).sort();
const refusedAfter = (allowed: number, status: number, total: number) =>
  [...Array(allowed).fill(status), ...Array(total - allowed).fill(429)].sort();

test("a burst of guesses gets its allowance and no more, whether or not the account exists", async () => {
  const { user } = await server.newMember();
  for (const email of [user.email, "nobody@example.org"]) {
    const statuses = await repeat(30, () => signIn(RALLY, { email, password: "wrong" }));
    expect(statuses).toEqual(refusedAfter(LIMITS.attempts, 401, 30));
  }
  const refusal = await callFrom(RALLY, accountRoutes.signIn, { email: user.email.toUpperCase(), password });
  expect((await refusal.json()).message).toMatch(/^Too many wrong passwords. Try again in \d+ minutes/);
  expect(Number(refusal.headers.get("retry-after"))).toBeGreaterThan(0);
  expect(JSON.stringify(await server.db.select().from(attempts))).not.toMatch(/example\.org|203\.0/);

  await server.db.update(attempts).set({ expiresAt: new Date(Date.now() - 1) });
  expect(await signIn(RALLY, { email: user.email, password: "wrong" })).toBe(401);
  expect(await signIn(RALLY, { email: user.email, password })).toBe(200);
  await forgetOldAttempts(server.db);
  expect((await server.db.select().from(attempts)).map(({ count }) => count)).toEqual([1, 1, 1]);
});

test("right passwords are never counted", async () => {
  const { email } = (await server.newMember()).user;
  expect(new Set(await repeat(25, () => signIn(RALLY, { email, password })))).toEqual(new Set([200]));
});

test("a forged forwarding header, or another address in the same IPv6 network, gains no tries", async () => {
  for (const address of [(n: number) => `192.0.2.${n}, ${RALLY}`, (n: number) => `2001:db8::${n}`]) {
    const statuses = await repeat(12, (n) => signIn(address(n), { email: "nobody@example.org", password }));
    expect(statuses).toEqual(refusedAfter(LIMITS.attempts, 401, 12));
  }
});

test("a stranger on the same Wi-Fi locks a member out of nothing", async () => {
  const { user, deviceProof, api } = await server.newMember();
  const { email } = user;
  const stranger = await server.newMember();
  await repeat(12, () => signIn(RALLY, { email, password: "wrong" }));
  const wrongCode = async () =>
    (await callFrom(RALLY, accountRoutes.reset, { email, code: "AAAA", password })).status;
  expect(await repeat(12, wrongCode)).toEqual(refusedAfter(LIMITS.attempts, 422, 12));
  for (const proof of [undefined, "made.up", stranger.deviceProof, `x${deviceProof}`])
    expect(await signIn(RALLY, { email, password, deviceProof: proof })).toBe(429);

  expect((await api(accountRoutes.me)).email).toBe(email);
  expect(await signIn(RALLY, { email, password, deviceProof })).toBe(200);
  expect(await signIn(MOBILE, { email, password })).toBe(200);
  const { code } = await server.admin(adminRoutes.issueResetCode, { params: user });
  expect((await callFrom(RALLY, accountRoutes.reset, { email, code, password })).status).toBe(200);
  expect(await signIn(RALLY, { email, password, deviceProof }), "a proof of the old password").toBe(429);
});

test("a stolen device gets one allowance, from however many addresses", async () => {
  const { user, deviceProof } = await server.newMember();
  const statuses = await repeat(12, (n) =>
    signIn(`192.0.2.${n}`, { email: user.email, password: "wrong", deviceProof }),
  );
  expect(statuses).toEqual(refusedAfter(LIMITS.attempts, 401, 12));
});

test("guessing at many accounts, or from many addresses, leaves fewer tries but shuts nobody out", async () => {
  const { email } = (await server.newMember()).user;
  await repeat(WIDESPREAD.failures, (n) => signIn(RALLY, { email: `${n}@example.org`, password }));
  expect(await repeat(6, () => signIn(RALLY, { email: "next@example.org", password }))).toEqual(
    refusedAfter(WIDESPREAD.attempts, 401, 6),
  );
  await repeat(WIDESPREAD.failures, (n) => signIn(`192.0.2.${n}`, { email, password: "wrong" }));
  expect(await repeat(6, () => signIn(MOBILE, { email, password: "wrong" }))).toEqual(
    refusedAfter(WIDESPREAD.attempts, 401, 6),
  );

  expect(await signIn(RALLY, { email, password: "a slip" })).toBe(401);
  expect(await signIn(RALLY, { email, password })).toBe(200);
});

test("a borrowed session cannot guess the password, nor stop the owner from ending it", async () => {
  const borrowed = await server.newMember();
  const confirm = async (n: number) => {
    const route = n % 2 ? accountRoutes.deleteMe : accountRoutes.changePassword;
    const body = { password: "wrong", currentPassword: "wrong", newPassword: password };
    return (await callFrom(RALLY, route, body, borrowed.token)).status;
  };
  expect(await repeat(14, confirm)).toEqual(refusedAfter(LIMITS.attempts, 422, 14));

  const { token } = await server.guest(accountRoutes.signIn, {
    body: { email: borrowed.user.email, password },
  });
  const change = { currentPassword: password, newPassword: "another-password" };
  expect((await callFrom(RALLY, accountRoutes.changePassword, change, token)).status).toBe(204);
  await expect(borrowed.api(accountRoutes.me)).rejects.toMatchObject({ status: 401 });
});

test("one address counts once towards an item's views", async () => {
  const [pushed, read] = [await server.publish.news(), await server.publish.news()];
  const view = async (address: string, { id }: { id: string }) =>
    (await send(server.url, contentRoutes.viewArticle, { params: { id } }, { "x-forwarded-for": address }))
      .status;
  await repeat(50, (n) =>
    view(`192.0.2.${n}, ${RALLY}`, { id: n % 2 ? pushed.id : pushed.id.toUpperCase() }),
  );
  await repeat(2, (n) => view(`192.0.2.${n}`, read));
  const ranking = async () =>
    (await server.guest(contentRoutes.dashboard)).popular.map(({ id, views }) => [id, views]);
  await expect.poll(ranking, { timeout: 30_000 }).toEqual([
    [read.id, 2],
    [pushed.id, 1],
  ]);
});

test("1,500 members behind one address sign up, sign in and register", { timeout: 600_000 }, async () => {
  const event = await server.publish.event({ capacity: 1400 });
  async function arrive(index: number) {
    const { email } = (await server.newMember()).user;
    if (index % 10 === 0)
      await expect(
        server.guest(accountRoutes.signIn, { body: { email, password: "a slip" } }),
      ).rejects.toMatchObject({ status: 401 });
    const { token } = await server.guest(accountRoutes.signIn, { body: { email, password } });
    await createApiClient(server.url, token)(memberRoutes.register, { params: event });
  }
  const inTurn = pLimit(100);
  await Promise.all(Array.from({ length: 1500 }, (_, index) => inTurn(arrive, index)));
  expect(await server.guest(contentRoutes.event, { params: event })).toMatchObject({
    registeredCount: 1400,
    waitlistCount: 100,
  });
});
