import fs from "node:fs";
import path from "node:path";

export function syncPath(target: string): void {
  // Windows cannot sync a folder, and syncs only files opened for writing.
  const isFolder = fs.statSync(target).isDirectory();
  if (isFolder && process.platform === "win32") return;
  const descriptor = fs.openSync(target, isFolder ? "r" : "r+");
  try {
    fs.fsyncSync(descriptor);
  } finally {
    fs.closeSync(descriptor);
  }
}

export function syncTree(folder: string): void {
  for (const entry of fs.readdirSync(folder, { recursive: true, encoding: "utf8" }))
    syncPath(path.join(folder, entry));
  syncPath(folder);
}

/** Gives a finished file its name, so that even after a power cut the name means the whole file or nothing. */
export function moveIntoPlace(draft: string, target: string): void {
  syncPath(draft);
  fs.renameSync(draft, target);
  syncPath(path.dirname(target));
}
