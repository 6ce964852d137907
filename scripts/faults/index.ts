// Breaks the built server while it is being written to, and checks that nothing it acknowledged is lost.
// Run under scripts/with-postgres.sh, whose throwaway PostgreSQL it crashes and restarts.
import assert from "node:assert/strict";
import { exec } from "node:child_process";
import path from "node:path";
import { promisify } from "node:util";
import { connect } from "@testing/backend";
import { emptyDatabase } from "@testing/databases";
import {
  removeFolder,
  runCommand,
  type ServerProcess,
  spawnServer,
  tempFolder,
} from "@testing/serverProcess";
import { TEST_SETTINGS } from "@testing/settings";
import { type Ledger, startLedger } from "./ledger";

const KILLS = 30;

type Engine = "embedded" | "PostgreSQL";
type Settings = Record<string, string>;

const folder = tempFolder();
const servers: ServerProcess[] = [];

async function newPlace(engine: Engine, name: string): Promise<Settings> {
  const DATABASE_URL = engine === "PostgreSQL" ? (await emptyDatabase()).url : "";
  return { ...TEST_SETTINGS, DATABASE_URL, DATA_DIR: path.join(folder, `${engine}-${name}`) };
}

async function start(settings: Settings): Promise<ServerProcess> {
  const server = await spawnServer(settings);
  servers.push(server);
  return server;
}

async function verify(step: string, ledger: Ledger, url: string, expected: string[]): Promise<void> {
  assert.deepEqual([...ledger.faults, ...(await ledger.problems(url, expected))], [], step);
  console.log(`${step}: ${expected.length} acknowledged writes, none lost`);
}

async function breakThings(engine: Engine, restartDatabase?: string): Promise<void> {
  const settings = await newPlace(engine, "live");
  let server = await start(settings);
  const ledger = await startLedger(await connect(server.url));
  const backup = path.join(folder, `${engine}.tar`);
  let beforeBackup: string[];
  try {
    for (let kill = 0; kill < KILLS; kill++) {
      await ledger.more(20 + ((kill * 37) % 80));
      await server.stop("SIGKILL");
      server = await start(settings);
      ledger.url = server.url;
    }
    if (restartDatabase) await ledger.more(100).then(() => promisify(exec)(restartDatabase));
    await ledger.more(100);
    beforeBackup = [...ledger.acknowledged];
    await runCommand(["backup", backup], settings);
    assert.ok(ledger.acknowledged.length > beforeBackup.length, "Writes must go on during the backup");
  } finally {
    await ledger.stop();
  }
  const faults = `${KILLS} kills${restartDatabase ? " and a database crash" : ""}`;
  await verify(`${engine}, ${faults}`, ledger, server.url, ledger.acknowledged);

  for (const target of ["embedded", "PostgreSQL"] as const) {
    const copy = await newPlace(target, `from-${engine}`);
    await runCommand(["restore", backup], copy);
    await verify(
      `${engine}, backup under load restored to ${target}`,
      ledger,
      (await start(copy)).url,
      beforeBackup,
    );
  }
}

async function main(): Promise<void> {
  try {
    assert.ok(process.env.TEST_DATABASE_RESTART, "Run this as `npm run faults`");
    await breakThings("embedded");
    await breakThings("PostgreSQL", process.env.TEST_DATABASE_RESTART);
  } finally {
    await Promise.all(servers.map((server) => server.stop()));
    removeFolder(folder);
  }
}

void main();
