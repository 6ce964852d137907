import { randomUUID } from "node:crypto";
import fs from "node:fs";
import path from "node:path";
import * as tar from "tar";
import type { Config } from "../config";
import type { Db } from "../db/database";
import { OperatorError } from "../operatorError";
import { moveIntoPlace } from "../syncToDisk";
import { writeDump } from "./dump";

// A backup is a tar file: the media folder, if it is included, and then the dump.

export const DUMP_NAME = "database.jsonl.gz";

/** Dumps the database to a scratch file in DATA_DIR, for `packBackup` to take. */
export async function stageDump({ backupDir }: Config, db: Db): Promise<string> {
  fs.mkdirSync(backupDir, { recursive: true, mode: 0o700 });
  const dump = path.join(backupDir, `${randomUUID()}.partial`);
  await writeDump(db, dump).catch((error: unknown) => {
    fs.rmSync(dump, { force: true });
    throw error;
  });
  return dump;
}

/** Names that start with a dot are uploads under way. */
export function finishedFiles(folder: string): string[] {
  return fs
    .readdirSync(folder)
    .filter((name) => !name.startsWith("."))
    .map((name) => path.join(folder, name))
    .flatMap((entry) => (fs.statSync(entry).isDirectory() ? finishedFiles(entry) : [entry]));
}

/** Media files never change and are read after the dump, so every file that it names is there. */
export async function packBackup(
  { dataDir, mediaDir }: Config,
  dump: string,
  file: string,
  { withMedia }: { withMedia: boolean },
): Promise<void> {
  const draft = `${file}.partial`;
  const media = withMedia && fs.existsSync(mediaDir) ? finishedFiles(mediaDir) : [];
  try {
    await tar.create(
      {
        file: draft,
        cwd: dataDir,
        mode: 0o600,
        follow: true,
        portable: true,
        strict: true,
        // Last, so that an archive which was cut short anywhere is known by its absence.
        onWriteEntry: (entry) => {
          if (path.resolve(entry.absolute) === dump) entry.path = DUMP_NAME;
        },
      },
      [...media, dump].map((source) => path.relative(dataDir, source)),
    );
    moveIntoPlace(draft, file);
  } finally {
    for (const scratch of [draft, dump]) fs.rmSync(scratch, { force: true });
  }
}

export async function unpackBackup(file: string, folder: string): Promise<void> {
  const damaged = new OperatorError(
    `${file} is not a whole Youth Companion backup. Nothing has been changed.`,
  );
  await tar
    .extract({
      file,
      cwd: folder,
      strict: true,
      preserveOwner: false,
      filter: (_name, entry) => "type" in entry && ["File", "Link"].includes(entry.type),
    })
    .catch((error: NodeJS.ErrnoException) => {
      throw error.syscall ? error : damaged;
    });
  if (!fs.existsSync(path.join(folder, DUMP_NAME))) throw damaged;
}
