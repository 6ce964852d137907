import { randomUUID } from "node:crypto";
import Papa from "papaparse";
import { afterEach, expect, test, vi } from "vitest";
import { accountRoutes } from "@shared/routes/account";
import { adminRoutes } from "@shared/routes/admin";
import { memberRoutes } from "@shared/routes/member";
import { DAY } from "@shared/time/wallClock";
import { serverForTests } from "@testing/serverInProcess";
import { MEMBER_PASSWORD } from "@testing/settings";

const server = serverForTests();
afterEach(() => void vi.useRealTimers());

const find = async (q: string) =>
  (await server.admin(adminRoutes.people, { query: { q } })).items.map((user) => user.displayName);
const role = (id: string, to: "admin" | "member") => ({ params: { id }, body: { role: to } });
const issue = (id: string) => server.admin(adminRoutes.issueResetCode, { params: { id } });
const reset = (email: string, code: string) =>
  server.guest(accountRoutes.reset, { body: { email, code, password: "a brand new password" } });
const refused = { status: 422 };

test("people are found by part of a name or address, and no password hash is sent", async () => {
  await server.newMember({ displayName: "Findable Person", email: "lookup@example.org" });
  expect(await find("findable")).toEqual(["Findable Person"]);
  expect(await find(" LOOKUP@ ")).toEqual(["Findable Person"]);
  expect(await find("%")).toEqual([]);

  const reply = await fetch(`${server.url}/api/admin/people`, {
    headers: { Authorization: `Bearer ${server.adminSession.token}` },
  });
  expect(await reply.text()).not.toMatch(/argon2|password/i);
});

test("a role takes effect on the sessions that are already open, both ways", async () => {
  const { user, api } = await server.newMember();
  await expect(api(adminRoutes.setRole, role(user.id, "admin"))).rejects.toMatchObject({ status: 403 });
  await server.admin(adminRoutes.setRole, role(user.id, "admin"));
  expect((await api(adminRoutes.people)).items).not.toEqual([]);
  await server.admin(adminRoutes.setRole, role(user.id, "member"));
  await expect(api(adminRoutes.people)).rejects.toMatchObject({ status: 403 });
  await expect(server.admin(adminRoutes.setRole, role(randomUUID(), "admin"))).rejects.toMatchObject({
    status: 404,
  });
});

test("the last admin keeps the role, even when two step down at once", async () => {
  const first = server.adminSession.user.id;
  await expect(server.admin(adminRoutes.setRole, role(first, "member"))).rejects.toMatchObject({
    status: 409,
    message: expect.stringContaining("only admin"),
  });

  const second = await server.newMember();
  await server.admin(adminRoutes.setRole, role(second.user.id, "admin"));
  const results = await Promise.allSettled([
    server.admin(adminRoutes.setRole, role(first, "member")),
    second.api(adminRoutes.setRole, role(second.user.id, "member")),
  ]);
  expect(results.map((result) => result.status).sort()).toEqual(["fulfilled", "rejected"]);
  if (results[0].status === "fulfilled") await second.api(adminRoutes.setRole, role(first, "admin"));
});

test("a reset code works once, for its own member, however it is typed, and ends the old sessions", async () => {
  const [member, other] = [await server.newMember(), await server.newMember()];
  const { email, id } = member.user;
  const replaced = await issue(id);
  const { code } = await issue(id);
  await expect(reset(email, replaced.code)).rejects.toMatchObject(refused);
  await expect(reset(other.user.email, code)).rejects.toMatchObject(refused);

  expect((await reset(email, code.toLowerCase().replaceAll("-", " "))).user.id).toBe(id);
  await expect(reset(email, code)).rejects.toMatchObject(refused);
  await expect(member.api(accountRoutes.me)).rejects.toMatchObject({ status: 401 });
  await expect(
    server.guest(accountRoutes.signIn, { body: { email, password: MEMBER_PASSWORD } }),
  ).rejects.toMatchObject({ status: 401 });
});

test("a reset code lapses after a day", async () => {
  const { user } = await server.newMember();
  const { code } = await issue(user.id);
  vi.useFakeTimers({ toFake: ["Date"], now: Date.now() + DAY + 1000 });
  await expect(reset(user.email, code)).rejects.toMatchObject(refused);
});

test("members' names and contact details reach a spreadsheet as text, whole", async () => {
  const event = await server.publish.event({ capacity: 2 });
  const typed = [
    ["=1+1", "+61 400 000 000"],
    ['Khan, "Ali"', "@handle"],
    ["محمد عثمان", "-first line\nsecond line"],
  ];
  for (const [displayName, contact] of typed) {
    const { api } = await server.newMember({ displayName });
    await api(memberRoutes.register, { params: { id: event.id }, body: { contact } });
  }
  const reply = await fetch(`${server.url}/api/admin/events/${event.id}/registrations.csv`, {
    headers: { Authorization: `Bearer ${server.adminSession.token}` },
  });
  const text = Buffer.from(await reply.arrayBuffer()).toString();
  expect(text[0]).toBe("\uFEFF");
  const rows = Papa.parse<string[]>(text, { skipEmptyLines: true }).data;
  expect(rows.slice(1).map((row) => row.slice(0, 4))).toEqual([
    ["'=1+1", "registered", "", "'+61 400 000 000"],
    ['Khan, "Ali"', "registered", "", "'@handle"],
    ["محمد عثمان", "waitlisted", "1", "'-first line\nsecond line"],
  ]);
});
