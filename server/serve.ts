import { once } from "node:events";
import http from "node:http";
import type { AddressInfo } from "node:net";
import { createApp } from "./app";
import type { Config } from "./config";
import type { Db } from "./db/database";
import { openDatabase } from "./db/open";
import { createLogger } from "./log";
import { ensureAdmin } from "./services/admins";

export interface RunningServer {
  url: string;
  /** Present while there is no admin. */
  setUpLink: string | null;
  db: Db;
  close(): Promise<void>;
}

export async function serve(config: Config, webDir?: string): Promise<RunningServer> {
  const log = createLogger(config);
  const database = await openDatabase(config, log);
  const setUpCode = await ensureAdmin(database.db, config.firstAdmin);
  const app = createApp(config, database, log, webDir);
  const server = http
    .createServer(app.listener)
    .listen({ port: config.port, host: config.host, backlog: 4096 });
  await once(server, "listening");

  const host = config.host.includes(":") ? `[${config.host}]` : config.host;
  const url = `http://${host}:${(server.address() as AddressInfo).port}`;
  return {
    url,
    setUpLink: setUpCode && `${url}/set-up?code=${setUpCode}`,
    db: database.db,
    close: async () => {
      server.close();
      server.closeAllConnections();
      await app.close();
      await database.close();
    },
  };
}
