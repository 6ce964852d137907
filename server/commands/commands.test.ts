import fs from "node:fs";
import path from "node:path";
import { gunzipSync, gzipSync } from "node:zlib";
import * as tar from "tar";
import { expect, onTestFinished, test, vi } from "vitest";
import { createApiClient } from "@shared/apiClient";
import { accountRoutes } from "@shared/routes/account";
import { adminRoutes } from "@shared/routes/admin";
import { collectionRoutes } from "@shared/routes/collections";
import { contentRoutes } from "@shared/routes/content";
import { memberRoutes } from "@shared/routes/member";
import { DAY } from "@shared/time/wallClock";
import { connect } from "@testing/backend";
import { addEveryKindOfData, AWKWARD_TEXT } from "@testing/everyKindOfData";
import { ENGINE, installationsForTests } from "@testing/installations";
import { removeFolder, runCommand, tempFolder } from "@testing/serverProcess";
import { ADMIN, MEMBER_PASSWORD } from "@testing/settings";
import { DUMP_NAME } from "../backup/archive";
import { CHORE_INTERVAL } from "../chores";
import { readConfig } from "../config";
import { CURRENT_FORMAT } from "../db/format";
import { serve } from "../serve";

const install = installationsForTests();

// Each released format keeps a backup here, made from `addEveryKindOfData`. None is ever changed.
const fixture = (format: number) => path.join(import.meta.dirname, `fixtures/format-${format}.tar`);

function scratch(name = "") {
  const folder = tempFolder();
  onTestFinished(() => removeFolder(folder));
  return path.join(folder, name);
}

function unpack(file: string) {
  const folder = scratch();
  tar.extract({ file, cwd: folder, sync: true });
  return { folder, dump: gunzipSync(fs.readFileSync(path.join(folder, DUMP_NAME))).toString() };
}

function tablesIn(file: string) {
  const tables: Record<string, object[]> = {};
  let rows: object[];
  for (const line of unpack(file)
    .dump.trim()
    .split("\n")
    .slice(1)
    .map((text) => JSON.parse(text))) {
    if (typeof line === "string") rows = tables[line] = [];
    else rows.push(line);
  }
  return tables;
}

function editedFixture(edit: (dump: string) => Buffer) {
  const { folder, dump } = unpack(fixture(1));
  fs.writeFileSync(path.join(folder, DUMP_NAME), edit(dump));
  const file = scratch("edited.tar");
  tar.create({ file, cwd: folder, sync: true }, ["media", DUMP_NAME]);
  return file;
}

const refusal = (message: string) => ({
  code: 1,
  stderr: expect.stringMatching(new RegExp(`^.*${message}.*\n$`)),
});

const moves =
  ENGINE === "postgres"
    ? [
        ["embedded", "postgres"],
        ["postgres", "embedded"],
      ]
    : [["embedded", "embedded"]];
test.each(moves)("a backup of a running %s server restores whole into %s", async (from, to) => {
  const [source, target] = [await install(from), await install(to)];
  const running = await source.start();
  const { picture, event, member } = await addEveryKindOfData(running);
  fs.writeFileSync(path.join(source.dataDir, "media/.incoming/half-sent"), "");
  const [saved, again] = [scratch("saved.tar"), scratch("again.tar")];
  await source.run("backup", saved);
  await target.run("restore", saved);
  await target.run("backup", again);

  expect(Object.entries(tablesIn(saved)).filter(([, rows]) => rows.length === 0)).toEqual([]);
  expect(tablesIn(again)).toEqual(tablesIn(saved));
  const entries: string[] = [];
  tar.list({ file: saved, sync: true, onReadEntry: (entry) => entries.push(entry.path) });
  expect(entries.at(-1)).toBe(DUMP_NAME);
  expect(fs.readdirSync(path.join(target.dataDir, "media"))).toEqual(["pictures"]);
  expect(fs.statSync(saved).mode & 0o077).toBe(0);
  expect(fs.readdirSync(path.join(source.dataDir, "backups"))).toEqual([]);

  const moved = await target.start();
  const bytes = async ({ url }: { url: string }) => (await fetch(url + picture)).arrayBuffer();
  expect(await bytes(moved)).toEqual(await bytes(running));
  expect(await createApiClient(moved.url, member.token)(memberRoutes.letters)).toEqual(
    await member.api(memberRoutes.letters),
  );
  const late = await moved.newMember({ displayName: "Latecomer" });
  await late.api(memberRoutes.register, { params: event });
  const { items } = await moved.admin(adminRoutes.registrations, { params: event });
  expect(items).toContainEqual(expect.objectContaining({ displayName: "Latecomer", waitlistPosition: 2 }));
});

test.each(Array.from({ length: CURRENT_FORMAT }, (_, index) => index + 1))(
  "data in format %i opens whole",
  async (format) => {
    const { run, start } = await install();
    const again = scratch("again.tar");
    await run("restore", fixture(format));
    await run("backup", again);
    expect(tablesIn(again)).toMatchObject(tablesIn(fixture(format)));

    const server = await start();
    const { token } = await server.guest(accountRoutes.signIn, {
      body: { email: "member@example.org", password: MEMBER_PASSWORD },
    });
    const member = createApiClient(server.url, token);
    expect((await member(memberRoutes.letters)).items).toMatchObject([
      { body: AWKWARD_TEXT, status: "submitted" },
    ]);
    expect((await member(memberRoutes.estimates)).items).toMatchObject([{ annual: 433.33, monthly: 36.11 }]);
    expect((await member(memberRoutes.notices)).items).toMatchObject([{ kind: "event_deleted" }]);
    expect((await member(memberRoutes.registrations)).items).toMatchObject([
      { status: "registered", event: { waitlistCount: 1 } },
    ]);
    const [article] = (await server.guest(contentRoutes.news)).items;
    expect((await fetch(server.url + article.imageUrl)).headers.get("content-type")).toBe("image/webp");
  },
);

test("restore replaces data only when asked, keeps what it replaces, and changes nothing if the backup is bad", async () => {
  const { run, start } = await install();
  const server = await start();
  const precious = await server.publish.centre({ name: "Precious" });
  if (ENGINE === "embedded")
    await expect(run("restore", "--overwrite", fixture(1))).rejects.toMatchObject(refusal("Stop it first"));
  await server.stop("SIGTERM");

  await expect(run("restore", fixture(1))).rejects.toMatchObject(refusal("add --overwrite"));
  const [cutShort, notABackup] = [scratch("cut.tar"), scratch("notes.tar")];
  fs.writeFileSync(cutShort, fs.readFileSync(fixture(1)).subarray(0, 2048));
  fs.writeFileSync(notABackup, "Some notes");
  for (const [file, message] of [
    [scratch("missing.tar"), "There is no file"],
    [cutShort, "not a whole"],
    [notABackup, "not a whole"],
    [editedFixture((dump) => gzipSync(dump).subarray(0, -20)), "could not be loaded"],
    [editedFixture((dump) => gzipSync(`${dump}"letters"\n{"subject":"No owner"}\n`)), "could not be loaded"],
    [editedFixture((dump) => gzipSync(dump.replace(/^\d+/, String(CURRENT_FORMAT + 1)))), "later release"],
  ])
    await expect(run("restore", "--overwrite", file)).rejects.toMatchObject(refusal(message));

  const [, replaced] = /saved in (.*)/.exec(await run("restore", "--overwrite", fixture(1)));
  expect(tablesIn(replaced).centres).toMatchObject([{ id: precious.id }]);
  expect((await (await start()).guest(contentRoutes.centres)).items).toMatchObject([{ name: "Test Mosque" }]);
});

test("backup refuses an existing file, the public media folder, and a place with no data", async () => {
  const { run, dataDir, settings } = await install();
  await expect(run("backup", fixture(1))).rejects.toMatchObject(refusal("already exists"));
  fs.mkdirSync(path.join(dataDir, "media"));
  await expect(run("backup", path.join(dataDir, "media"))).rejects.toMatchObject(
    refusal("Anyone can download"),
  );
  const elsewhere = { ...settings, DATA_DIR: scratch() };
  await expect(runCommand(["backup", scratch()], elsewhere)).rejects.toMatchObject(refusal("Check DATA"));
});

test("reset-password gives a code that works once, with the server running or not", async () => {
  const { run, start, dataDir } = await install();
  const codeFor = async (email: string) => /code: (\S+)/.exec(await run("reset-password", email))[1];
  const first = await start();
  const { user, api } = await first.newMember();
  const body = {
    email: user.email,
    code: await codeFor(` ${user.email.toUpperCase()}`),
    password: "a-new-password",
  };
  expect((await first.guest(accountRoutes.reset, { body })).user).toEqual(user);
  await expect(first.guest(accountRoutes.reset, { body })).rejects.toMatchObject({ status: 422 });
  await expect(api(accountRoutes.me)).rejects.toMatchObject({ status: 401 });
  await expect(codeFor("nobody@example.org")).rejects.toMatchObject(refusal("No account has"));

  if (ENGINE === "embedded") {
    const contact = path.join(dataDir, "server.json");
    expect(fs.statSync(contact).mode & 0o077).toBe(0);
    const task = JSON.stringify({ name: "resetCode", argument: ADMIN.email });
    const withoutKey = await fetch(JSON.parse(fs.readFileSync(contact, "utf8")).url, {
      method: "POST",
      body: task,
    });
    expect(withoutKey.status).toBe(403);
  }

  await first.stop("SIGKILL");
  const code = await codeFor(ADMIN.email);
  expect((await (await start()).guest(accountRoutes.reset, { body: { ...ADMIN, code } })).user.role).toBe(
    "admin",
  );
});

test.runIf(ENGINE === "embedded")("the embedded database keeps the last seven daily backups", async () => {
  vi.useFakeTimers({
    toFake: ["setInterval", "clearInterval", "Date"],
    now: new Date("2027-03-01T04:00:00Z"),
  });
  onTestFinished(() => void vi.useRealTimers());
  const { settings, dataDir } = await install();
  const folder = path.join(dataDir, "backups");
  fs.mkdirSync(folder);
  fs.writeFileSync(path.join(folder, "by-hand.tar"), "");

  for (let day = 1; day <= 9; day++) {
    const server = await serve(readConfig(settings));
    await (await connect(server.url)).publish.news();
    vi.advanceTimersByTime(CHORE_INTERVAL);
    await server.close();
    vi.setSystemTime(Date.now() + DAY);
  }
  const kept = [3, 4, 5, 6, 7, 8, 9].map((day) => `daily-2027-03-0${day}.tar`);
  expect(fs.readdirSync(folder).sort()).toEqual(["by-hand.tar", ...kept]);

  const target = await install();
  await target.run("restore", path.join(folder, kept[0]));
  expect((await (await target.start()).admin(collectionRoutes.news.list)).items).toHaveLength(3);
});
