import fs from "node:fs";
import path from "node:path";
import { tryLock } from "fs-native-extensions";
import { FolderInUseError } from "../operatorError";

/**
 * The operating system holds this lock, and drops it when the process dies. Returns its release.
 * The package is pinned: 1.6 crashes Node 20 as it loads.
 */
export function lockFolder(folder: string): () => void {
  fs.mkdirSync(folder, { recursive: true, mode: 0o700 });
  const descriptor = fs.openSync(path.join(folder, "lock"), "a");
  if (!tryLock(descriptor)) {
    fs.closeSync(descriptor);
    throw new FolderInUseError(
      `Another server is already using ${folder}. Stop it first, or choose another DATA_DIR.`,
    );
  }
  return () => fs.closeSync(descriptor);
}
