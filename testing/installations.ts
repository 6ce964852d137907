import fs from "node:fs";
import { afterAll, beforeAll, onTestFinished } from "vitest";
import { connect } from "./backend";
import { emptyDatabase, POSTGRES_URL } from "./databases";
import { prepareEmptyDatabase } from "./freshServer";
import { removeFolder, runCommand, spawnServer, tempFolder } from "./serverProcess";
import { TEST_SETTINGS } from "./settings";

export type Engine = "embedded" | "postgres";

/** The engine that this run of the tests is for. */
export const ENGINE: Engine = POSTGRES_URL ? "postgres" : "embedded";

/** Gives the enclosing file's tests data folders and databases that outlive a server, for the built command. */
export function installationsForTests() {
  let cleanUp = () => undefined as void;
  beforeAll(async () => {
    cleanUp = await prepareEmptyDatabase();
  });
  afterAll(() => cleanUp());

  return async (engine: Engine = ENGINE) => {
    const dataDir = tempFolder();
    const database = engine === "postgres" ? await emptyDatabase() : undefined;
    if (!database) fs.cpSync(process.env.EMPTY_DATA_DIR as string, dataDir, { recursive: true });
    onTestFinished(async () => {
      await database?.drop();
      removeFolder(dataDir);
    });
    const settings = { ...TEST_SETTINGS, DATA_DIR: dataDir, DATABASE_URL: database?.url ?? "" };
    return {
      dataDir,
      settings,
      run: (...args: string[]) => runCommand(args, settings),
      async start(extra: Record<string, string> = {}) {
        const server = await spawnServer({ ...settings, ...extra });
        onTestFinished(async () => void (await server.stop()));
        return { ...server, ...(await connect(server.url)) };
      },
    };
  };
}
