import fs from "node:fs";

import { removeFolder, spawnServer, tempFolder } from "./serverProcess";
import { TEST_SETTINGS } from "./settings";

/** Creating a database takes seconds, so a run does it once and each test gets a copy. Returns its clean-up. */
export async function prepareEmptyDatabase() {
  const folder = tempFolder();
  await (await spawnServer({ DATA_DIR: folder })).stop("SIGTERM");
  process.env.EMPTY_DATA_DIR = folder;
  return () => removeFolder(folder);
}

/** The built server on an empty database of its own. */
export async function freshServer(settings: Record<string, string> = TEST_SETTINGS) {
  const dataDir = tempFolder();
  fs.cpSync(process.env.EMPTY_DATA_DIR as string, dataDir, { recursive: true });
  const server = await spawnServer({ ...settings, DATA_DIR: dataDir });
  return {
    ...server,
    dataDir,
    async discard() {
      await server.stop();
      removeFolder(dataDir);
    },
  };
}
