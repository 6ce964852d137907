import fs from "node:fs";
import path from "node:path";
import { packBackup } from "../backup/archive";
import type { Config } from "../config";
import { OperatorError } from "../operatorError";
import { runTask } from "./tasks";

export function datedName(prefix: string): string {
  return `${prefix}-${new Date().toISOString().replace(/[:.]/g, "-")}.tar`;
}

/** Saves the database and the media to a new file, or to a dated file in a folder. Returns the file. */
export async function backup(config: Config, target: string): Promise<string> {
  const isFolder = fs.statSync(target, { throwIfNoEntry: false })?.isDirectory();
  const file = path.resolve(target, isFolder ? datedName("youth-companion") : "");
  if (fs.existsSync(file)) throw new OperatorError(`${file} already exists. Choose another name.`);
  if (!fs.existsSync(path.dirname(file)))
    throw new OperatorError(`There is no folder ${path.dirname(file)}.`);
  if (file.startsWith(config.mediaDir + path.sep))
    throw new OperatorError("Anyone can download what is in the media folder. Save the backup elsewhere.");
  await packBackup(config, await runTask(config, "dump"), file, { withMedia: true });
  return file;
}
