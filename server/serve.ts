import { createApp } from "./app";
import { startChores } from "./chores";
import { acceptTasks } from "./commands/tasks";
import type { Config } from "./config";
import type { Db } from "./db/database";
import { openDatabase } from "./db/open";
import { listen } from "./http/listen";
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
  const parts: { close(): Promise<void> }[] = [];
  function keep<Part extends (typeof parts)[number]>(part: Part): Part {
    parts.unshift(part);
    return part;
  }
  async function close(): Promise<void> {
    for (const part of parts.splice(0)) await part.close();
  }

  try {
    const database = keep(await openDatabase(config, log));
    const { db } = database;
    const setUpCode = await ensureAdmin(db, config.firstAdmin);
    if (config.databaseDir) keep(await acceptTasks(config, db, log));
    keep(startChores(config, db, log));
    const app = keep(createApp(config, database, log, webDir));
    const { url } = keep(await listen(app.listener, config.host, config.port, app.serverOptions));
    return { url, setUpLink: setUpCode && `${url}/set-up?code=${setUpCode}`, db, close };
  } catch (error) {
    await close();
    throw error;
  }
}
