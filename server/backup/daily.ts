import fs from "node:fs";
import path from "node:path";
import { DAY } from "@shared/time/wallClock";
import type { Config } from "../config";
import type { Db } from "../db/database";
import { isoInZone } from "../services/zones";

const DAYS_KEPT = 7;
const DAILY = /^daily-\d{4}-\d\d-\d\d\.tar$/;

function prune(backupDir: string): void {
  const names = fs.readdirSync(backupDir).sort();
  const surplus = names.filter((name) => DAILY.test(name)).slice(0, -DAYS_KEPT);
  const leftByCrashes = names.filter(
    (name) => name.endsWith(".partial") && fs.statSync(path.join(backupDir, name)).mtimeMs < Date.now() - DAY,
  );
  for (const name of [...surplus, ...leftByCrashes])
    fs.rmSync(path.join(backupDir, name), { recursive: true });
}

/** Saves today's backup of the database, unless it is there. Days are Perth's, so it runs while the country sleeps. */
export async function keepDailyBackup(config: Config, db: Db): Promise<boolean> {
  const today = isoInZone(new Date(), "Australia/Perth").slice(0, 10);
  const file = path.join(config.backupDir, `daily-${today}.tar`);
  if (fs.existsSync(file)) return false;
  const { packBackup, stageDump } = await import("./archive");
  await packBackup(config, await stageDump(config, db), file, { withMedia: false });
  prune(config.backupDir);
  return true;
}
