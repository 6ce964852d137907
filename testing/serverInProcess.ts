import { afterAll, beforeAll } from "vitest";
import { readConfig } from "@server/config";
import { serve } from "@server/serve";
import { connect } from "./backend";
import { emptyDatabase, POSTGRES_URL } from "./databases";
import { removeFolder, tempFolder } from "./serverProcess";
import { TEST_SETTINGS } from "./settings";

export { POSTGRES_URL };

export async function startServer(settings: Record<string, string> = {}) {
  const database = await emptyDatabase();
  const dataDir = tempFolder();
  const server = await serve(
    readConfig({ ...TEST_SETTINGS, DATABASE_URL: database.url, DATA_DIR: dataDir, ...settings }),
  );
  return {
    ...server,
    dataDir,
    async close() {
      await server.close();
      await database.drop();
      removeFolder(dataDir);
    },
  };
}

type TestServer = Awaited<ReturnType<typeof startServer>> & Awaited<ReturnType<typeof connect>>;

/** One real server, empty but for its admin, shared by the tests of the enclosing file or describe block. */
export function serverForTests(settings?: Record<string, string>) {
  const shared = {} as TestServer;
  beforeAll(async () => {
    const server = await startServer(settings);
    Object.assign(shared, server, await connect(server.url));
  });
  afterAll(() => shared.close());
  return shared;
}
