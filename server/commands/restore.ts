import fs from "node:fs";
import path from "node:path";
import { DrizzleQueryError } from "drizzle-orm";
import { DUMP_NAME, finishedFiles, packBackup, stageDump, unpackBackup } from "../backup/archive";
import { holdsData, loadDump } from "../backup/dump";
import { type Config, createDataDir } from "../config";
import type { Db } from "../db/database";
import { lockFormat } from "../db/format";
import { openDatabase } from "../db/open";
import { TOPICS } from "../http/readCache";
import { createLogger } from "../log";
import { OperatorError } from "../operatorError";
import { moveIntoPlace } from "../syncToDisk";
import { datedName } from "./backup";

/** Adds the files that are missing. One that is there is the same file, since a name is never used twice. */
function addMedia(from: string, mediaDir: string): void {
  if (!fs.existsSync(from)) return;
  for (const source of finishedFiles(from)) {
    const target = path.join(mediaDir, path.relative(from, source));
    if (fs.existsSync(target)) continue;
    fs.mkdirSync(path.dirname(target), { recursive: true });
    // Copied, as the media folder may be on another disk.
    fs.copyFileSync(source, `${target}.partial`);
    moveIntoPlace(`${target}.partial`, target);
  }
}

/** Keeps what is about to be replaced, and returns where. */
async function setAside(config: Config, db: Db, overwrite: boolean): Promise<string | undefined> {
  if (!(await holdsData(db))) return undefined;
  if (!overwrite) {
    throw new OperatorError(
      "The database already holds data. Restore into an empty one, or add --overwrite to replace it. Nothing has been changed.",
    );
  }
  const file = path.join(config.backupDir, datedName("before-restore"));
  await packBackup(config, await stageDump(config, db), file, { withMedia: false });
  return file;
}

/** A failed statement's own message repeats the rows that it carried. */
function explain(error: NodeJS.ErrnoException): unknown {
  const reason = error instanceof DrizzleQueryError ? error.cause : error.code?.startsWith("Z_") && error;
  return reason
    ? new OperatorError(`The backup could not be loaded (${reason.message}). Nothing has been changed.`)
    : error;
}

/** All or nothing. Returns the backup of whatever data it replaced. */
export async function restore(config: Config, file: string, overwrite: boolean): Promise<string | undefined> {
  if (!fs.statSync(file, { throwIfNoEntry: false })?.isFile())
    throw new OperatorError(`There is no file ${file}.`);
  createDataDir(config);
  const folder = fs.mkdtempSync(path.join(config.dataDir, "restoring-"));
  try {
    await unpackBackup(file, folder);
    const { db, peers, close } = await openDatabase(config, createLogger(config));
    try {
      const replaced = await setAside(config, db, overwrite);
      await db
        .transaction(async (tx) => {
          await lockFormat(tx);
          await loadDump(tx, path.join(folder, DUMP_NAME));
          addMedia(path.join(folder, "media"), config.mediaDir);
        })
        .catch((error: Error) => Promise.reject(explain(error)));
      peers?.tell(TOPICS);
      return replaced;
    } finally {
      await close();
    }
  } finally {
    fs.rmSync(folder, { recursive: true });
  }
}
