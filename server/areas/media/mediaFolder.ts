import fs from "node:fs/promises";
import path from "node:path";
import { DAY } from "@shared/time/wallClock";
import { syncPath } from "../../syncToDisk";

/** Inside the media folder, so that a finished file is renamed into place; the dot keeps it from being served. */
const INCOMING = ".incoming";

const remove = (folder: string): Promise<void> => fs.rm(folder, { recursive: true, force: true });

/** Clears what a crash left. Newer folders may be another server's uploads. */
async function removeAbandoned(incoming: string): Promise<void> {
  for (const name of await fs.readdir(incoming)) {
    const folder = path.join(incoming, name);
    const stats = await fs.stat(folder).catch(() => undefined);
    if (stats && stats.mtimeMs < Date.now() - DAY) await remove(folder);
  }
}

/** Lends a private folder, and removes it with whatever is left in it. */
export async function withWorkFolder<T>(mediaDir: string, work: (folder: string) => Promise<T>): Promise<T> {
  const incoming = path.join(mediaDir, INCOMING);
  await fs.mkdir(incoming, { recursive: true, mode: 0o700 });
  await removeAbandoned(incoming);
  const folder = await fs.mkdtemp(incoming + path.sep);
  return work(folder).finally(() => remove(folder));
}

/** Moves a file to where `url` is served from, such that a power cut cannot lose it. */
export async function keep(mediaDir: string, file: string, url: string): Promise<void> {
  // Not with syncPath, which would hold up every other request while 500 MB is written out.
  const handle = await fs.open(file, "r+");
  await handle.sync().finally(() => handle.close());
  const target = path.join(mediaDir, path.posix.relative("/media", url));
  await fs.mkdir(path.dirname(target), { recursive: true });
  await fs.rename(file, target);
  for (const folder of [path.dirname(target), mediaDir, path.dirname(mediaDir)]) syncPath(folder);
}
