import { randomUUID } from "node:crypto";
import pg from "pg";
import { afterAll, beforeAll } from "vitest";
import { readConfig } from "@server/config";
import { serve } from "@server/serve";
import { connect } from "./backend";
import { removeFolder, tempFolder } from "./serverProcess";
import { TEST_SETTINGS } from "./settings";

/** With this set, the server's tests run on PostgreSQL, each server in a database of its own. */
export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

async function onPostgres(statement: string) {
  const client = new pg.Client(POSTGRES_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

export async function emptyDatabase() {
  if (!POSTGRES_URL) return { url: "memory", drop: async () => undefined };
  const name = `test_${randomUUID().replaceAll("-", "")}`;
  await onPostgres(`create database ${name}`);
  return {
    url: Object.assign(new URL(POSTGRES_URL), { pathname: name }).href,
    drop: () => onPostgres(`drop database ${name} with (force)`),
  };
}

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
