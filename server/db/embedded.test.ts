import fs from "node:fs";
import path from "node:path";
import { eq, sql } from "drizzle-orm";
import { afterEach, describe, expect, onTestFinished, test, vi } from "vitest";
import { collectionRoutes } from "@shared/routes/collections";
import { contentRoutes } from "@shared/routes/content";
import { memberRoutes } from "@shared/routes/member";
import { connect } from "@testing/backend";
import { ENGINE, installationsForTests } from "@testing/installations";
import { LETTER } from "@testing/sampleCalls";
import { spawnServer } from "@testing/serverProcess";
import { readConfig } from "../config";
import { serve } from "../serve";
import { only, rowsOf } from "./database";
import { UPKEEP_INTERVAL } from "./embedded";
import { officers } from "./schema";

/** Follows the engine's writes to disk. `unsynced` holds the files that a power cut could now take back. */
function watchDisk() {
  const { openSync, writeSync, fsyncSync } = fs;
  const names = new Map<number, string>();
  const disk = { unsynced: new Set<string>(), synced: [] as string[] };
  vi.spyOn(fs, "openSync").mockImplementation((file, ...rest) => {
    const descriptor = openSync(file, ...rest);
    names.set(descriptor, String(file));
    return descriptor;
  });
  vi.spyOn(fs, "writeSync").mockImplementation((descriptor, ...rest) => {
    disk.unsynced.add(names.get(descriptor));
    return writeSync(descriptor, ...rest);
  });
  vi.spyOn(fs, "fsyncSync").mockImplementation((descriptor) => {
    fsyncSync(descriptor);
    disk.unsynced.delete(names.get(descriptor));
    disk.synced.push(names.get(descriptor));
  });
  return disk;
}

describe.runIf(ENGINE === "embedded")("the embedded database", () => {
  const install = installationsForTests();
  afterEach(() => {
    vi.restoreAllMocks();
    vi.useRealTimers();
  });

  async function startHere() {
    const server = await serve(readConfig((await install()).settings));
    onTestFinished(server.close);
    return { ...server, ...(await connect(server.url)) };
  }

  test("syncs each commit before it answers, and its tables at a checkpoint", async () => {
    const disk = watchDisk();
    const server = await startHere();
    const member = await server.newMember();
    const inLog = (files: Iterable<string>) => [...files].filter((file) => file?.includes("pg_wal"));

    for (let round = 0; round < 10; round++) {
      // A lone statement, and a transaction.
      for (const write of [
        () => server.publish.news(),
        () => member.api(memberRoutes.submitLetter, { body: LETTER }),
      ]) {
        disk.synced.length = 0;
        await write();
        expect(inLog(disk.synced)).not.toEqual([]);
        expect(inLog(disk.unsynced)).toEqual([]);
      }
    }

    // The log before a checkpoint is thrown away, so by then the tables' own files must be safe.
    await server.db.execute(sql`checkpoint`);
    const isLasting = (file: string) => /(base\/\d+\/\d+|pg_control|pg_xact\/\w+)$/.test(file);
    expect(disk.synced.filter(isLasting).length).toBeGreaterThan(5);
    expect([...disk.unsynced].filter(isLasting)).toEqual([]);
  });

  test("after kill -9 it starts again with every write that it acknowledged", async () => {
    const { start } = await install();
    const first = await start();
    const acknowledged = [];
    const writers = Array.from({ length: 8 }, async () => {
      for (;;) acknowledged.push(await first.publish.centre());
    });
    const ended = Promise.allSettled(writers);
    await expect.poll(() => acknowledged.length, { timeout: 60_000 }).toBeGreaterThan(100);
    await first.stop("SIGKILL");
    await ended;

    const { items } = await (await start()).guest(contentRoutes.centres);
    expect(items).toEqual(expect.arrayContaining(acknowledged));
  });

  test("a second server on the same folder refuses, and the first carries on", async () => {
    const { start, settings, dataDir } = await install();
    const first = await start();
    await expect(spawnServer(settings)).rejects.toThrow(
      new Error(`Another server is already using ${dataDir}. Stop it first, or choose another DATA_DIR.\n`),
    );
    expect((await first.publish.news()).id).toBeDefined();
  });

  test.each(["fsyncSync", "writeSync"])("when %s fails it acknowledges nothing and stops", async (call) => {
    const { start, dataDir } = await install();
    const [preload, trigger] = [path.join(dataDir, "fault.cjs"), path.join(dataDir, "disk-is-broken")];
    fs.writeFileSync(
      preload,
      `const fs = require("fs"), real = fs.${call};
       fs.${call} = (file, ...rest) => {
         if (file > 2 && fs.existsSync(${JSON.stringify(trigger)})) throw Object.assign(new Error(), { code: "ENOSPC" });
         return real(file, ...rest);
       };`,
    );
    const failing = await start({ NODE_OPTIONS: `--require ${JSON.stringify(preload)}` });
    const kept = await failing.publish.centre();
    fs.writeFileSync(trigger, "");
    await expect(failing.publish.centre()).rejects.toThrow("Can't reach the server");
    expect(await failing.exitCode).toBe(1);
    expect(failing.output()).toContain("could not write to disk");

    expect((await (await start()).guest(contentRoutes.centres)).items).toContainEqual(kept);
  });

  test("a folder from another engine version is refused untouched", async () => {
    const { settings, dataDir } = await install();
    fs.writeFileSync(path.join(dataDir, "database/PG_VERSION"), "99\n");
    await expect(spawnServer(settings)).rejects.toThrow("Move it aside and restore a backup");
  });

  test("upkeep takes back the space of old rows, and checkpoints", async () => {
    vi.useFakeTimers({ toFake: ["setInterval", "clearInterval"] });
    const server = await startHere();
    const { id } = await server.publish.officer();
    await server.db.transaction(async (tx) => {
      for (let order = 0; order < 2000; order++)
        await tx.update(officers).set({ order }).where(eq(officers.id, id));
      await tx.delete(officers);
    });
    const measure = sql`select pg_relation_size('officers')::int as bytes, checkpoint_lsn::text from pg_control_checkpoint()`;
    const state = async () =>
      only(await rowsOf<{ bytes: number; checkpoint_lsn: string }>(server.db, measure));
    const before = await state();
    expect(before.bytes).toBeGreaterThan(100_000);

    await vi.advanceTimersByTimeAsync(UPKEEP_INTERVAL);
    while ((await state()).checkpoint_lsn === before.checkpoint_lsn);
    expect((await state()).bytes).toBe(0);
  });

  test("prepared statements stay few, and a failed one harms none that follow", async () => {
    const { db, admin } = await startHere();
    for (let width = 0; width < 1000; width++)
      expect(await rowsOf(db, sql`select ${width}::int + ${sql.raw(String(width))} as sum`)).toEqual([
        { sum: 2 * width },
      ]);
    expect(await db.$count(sql`pg_prepared_statements`)).toBeLessThan(310);

    const divide = (by: number) => rowsOf(db, sql`select 6 / ${by}::int as share`);
    await expect(divide(0)).rejects.toMatchObject({ cause: { code: "22012" } });
    await expect(db.execute(sql`select nonsense`)).rejects.toMatchObject({ cause: { code: "42703" } });
    const failing = db.transaction(async (tx) => {
      await tx.insert(officers).values({ officeTitle: "Undone", holderName: "Nobody", order: 1 });
      await tx.execute(sql`select 1 / 0`);
    });
    await expect(failing).rejects.toThrow();
    const hidingFailure = db.transaction((tx) => tx.execute(sql`select 1 / 0`).catch(() => undefined));
    await expect(hidingFailure).rejects.toThrow("rolled back");
    const ended = await db.transaction(async (tx) => tx);
    await expect(ended.execute(sql`select 1`)).rejects.toMatchObject({
      cause: { message: "The transaction has ended" },
    });
    expect(await divide(3)).toEqual([{ share: 2 }]);
    expect((await admin(collectionRoutes.officers.list)).items).toEqual([]);
  });
});
