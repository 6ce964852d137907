import { once } from "node:events";
import fs from "node:fs";
import http from "node:http";
import path from "node:path";
import { text } from "node:stream/consumers";
import { sql } from "drizzle-orm";
import { expect, test } from "vitest";
import { accountRoutes } from "@shared/routes/account";
import { adminRoutes } from "@shared/routes/admin";
import { contentRoutes } from "@shared/routes/content";
import { memberRoutes } from "@shared/routes/member";
import { newsInput } from "@testing/factories";
import { installationsForTests } from "@testing/installations";
import { LETTER, upload } from "@testing/sampleCalls";
import { spawnServer } from "@testing/serverProcess";
import { ADMIN, MEMBER_PASSWORD } from "@testing/settings";
import { readConfig } from "./config";
import { CURRENT_FORMAT } from "./db/format";
import { serve } from "./serve";

const install = installationsForTests();

async function alter(settings: Record<string, string>, statement: string) {
  const server = await serve(readConfig(settings));
  await server.db.execute(sql.raw(statement)).finally(server.close);
}

test.each([
  [{ PORT: "eighty" }, "Bad setting PORT: Enter a number"],
  [{ PORT: "70000" }, "Bad setting PORT: Enter 65535 or less"],
  [{ TRUST_PROXY: "true" }, "Bad setting TRUST_PROXY: Enter a number"],
  [{ DATABASE_URL: "mysql://me:secret@localhost/db" }, /^Bad setting DATABASE_URL: (?!.*secret)/],
  [{ LOG_LEVEL: "loud" }, "Bad setting LOG_LEVEL: Choose one of"],
  [{ ADMIN_EMAIL: ADMIN.email }, "Set both, or neither"],
  [{ ADMIN_EMAIL: ADMIN.email, ADMIN_PASSWORD: "short" }, "Bad setting ADMIN_PASSWORD: Use at least 8"],
])("the setting %j is refused by name", (settings, message) => {
  expect(() => readConfig(settings)).toThrow(message);
});

test("a busy port and a DATA_DIR that is a file each end in one plain line", async () => {
  const { port } = new URL((await (await install()).start()).url);
  const { settings, dataDir } = await install();
  await expect(spawnServer({ ...settings, PORT: port })).rejects.toThrow(
    new Error(`Port ${port} is already in use. Stop what is using it, or choose another PORT.\n`),
  );
  const file = path.join(dataDir, "a-file");
  fs.writeFileSync(file, "");
  await expect(spawnServer({ ...settings, DATA_DIR: file })).rejects.toThrow(/^Bad setting DATA_DIR: .*\n$/);
});

test("a database from a later release is refused", async () => {
  const { settings } = await install();
  await alter(settings, `update data_format set format = ${CURRENT_FORMAT + 1}`);
  await expect(spawnServer(settings)).rejects.toThrow(
    /^The database was written by a later release.*Upgrade.*\n$/,
  );
});

test("on SIGTERM it takes no new calls, finishes those under way, saves waiting views and exits with 0", async () => {
  const { start } = await install();
  const server = await start();
  const viewed = await server.publish.news();
  const slow = http.request(`${server.url}/api/admin/news`, {
    method: "POST",
    headers: { authorization: `Bearer ${server.adminSession.token}`, expect: "100-continue" },
  });
  await once(slow, "continue");
  await server.guest(contentRoutes.viewArticle, { params: viewed });

  const stopped = server.stop("SIGTERM");
  await expect
    .poll(() => server.guest(contentRoutes.health).catch(() => "closed"), { timeout: 5000 })
    .toBe("closed");
  const [reply] = await once(slow.end(JSON.stringify(newsInput({ title: "Last in" }))), "response");
  const last = JSON.parse(await text(reply));
  expect([reply.statusCode, await stopped]).toEqual([201, 0]);

  expect((await (await start()).guest(contentRoutes.news)).items).toEqual([last, { ...viewed, views: 1 }]);
});

test("logs are JSON lines with no token, address, letter or user id, even when a call fails", async () => {
  const { start, settings } = await install();
  await alter(settings, "alter table letters add check (subject <> 'Doomed')");
  const server = await start({ LOG_LEVEL: "debug", TRUST_PROXY: "1" });
  const member = await server.newMember({ displayName: "private-name" });
  const body = {
    ...LETTER,
    subject: "Doomed",
    body: "private-words\n    at private-place",
    contact: "private-contact",
  };
  await expect(member.api(memberRoutes.submitLetter, { body })).rejects.toMatchObject({
    status: 500,
    message: "Something went wrong on the server. Please try again.",
  });
  await server.admin(adminRoutes.people, { query: { q: member.user.email } });
  const { code } = await server.admin(adminRoutes.issueResetCode, { params: member.user });
  await fetch(`${server.url}/api/me`, { headers: { "x-forwarded-for": "203.0.113.9" } });
  await member.api(accountRoutes.signOut);
  await server.stop("SIGTERM");

  const log = server.output().replace(/.*running at.*\n/, "");
  const lines = log
    .trim()
    .split("\n")
    .map((line) => JSON.parse(line));
  expect(lines).toContainEqual(
    expect.objectContaining({ route: "/admin/people/:id/reset-code", status: 201 }),
  );
  const failure = lines.find(({ msg }) => msg === "A request failed");
  expect(failure).toMatchObject({ route: "/me/letters", err: { cause: { code: "23514" } } });
  const { token, user } = member;
  for (const secret of [
    token,
    user.id,
    user.email,
    code,
    MEMBER_PASSWORD,
    "private-",
    "Doomed",
    "127.0.0.1",
    "203.0.113.9",
  ])
    expect(log).not.toContain(secret);
});

test("every kind of reply has its security headers, and an upload can never run as a page", async () => {
  const server = await (await install()).start();
  const { url } = await upload(server.admin);
  const headers = async (address: string, sent = {}) =>
    (await fetch(server.url + address, { headers: sent })).headers;

  for (const address of ["/", "/api/me", "/api/centres", "/api/centres", "/api/nowhere", url]) {
    const reply = await headers(address);
    expect(reply.get("x-content-type-options"), address).toBe("nosniff");
    expect(reply.get("content-security-policy"), address).toMatch(/default-src '(self|none)'/);
    expect(reply.has("x-powered-by")).toBe(false);
  }
  const policy = (await headers("/")).get("content-security-policy");
  expect(policy).toContain("frame-ancestors 'none'");
  expect(/script-src [^;]*/.exec(policy)[0]).not.toMatch(/'unsafe-|https:|\*/);
  expect((await headers(url)).get("content-security-policy")).toContain("sandbox");

  const status = async (address: string, sent = {}) =>
    (await fetch(server.url + address, { headers: sent })).status;
  expect(await status(url, { range: "bytes=999999-" })).toBe(416);
  for (const address of [
    "/media/..%2flock",
    "/media/..%2fserver.json",
    "/media/%00",
    "/media/",
    "/%E0%A4.js",
    `/media/${"a".repeat(5000)}`,
  ])
    expect([400, 404, 422], address).toContain(await status(address));
});
