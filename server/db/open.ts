import fs from "node:fs";
import { type Config, createDataDir } from "../config";
import type { Logger } from "../log";
import { OperatorError } from "../operatorError";
import type { Database } from "./database";
import { lockFormat, migrate } from "./format";

async function openEngine(config: Config, log: Logger): Promise<Database> {
  if (config.postgresUrl) return (await import("./postgres")).openPostgres(config.postgresUrl, log);
  return (await import("./embedded")).openEmbedded(config.databaseDir, log);
}

/** Opens and migrates the engine that the settings choose, loading only that engine's code. */
export async function openDatabase(config: Config, log: Logger, { create = true } = {}): Promise<Database> {
  if (!create && config.databaseDir && !fs.existsSync(config.databaseDir))
    throw new OperatorError(`There is no database in ${config.dataDir}. Check DATA_DIR.`);
  createDataDir(config);
  const database = await openEngine(config, log);
  try {
    await database.db.transaction(async (tx) => {
      if (!create && (await lockFormat(tx)) === 0)
        throw new OperatorError("This database holds no Youth Companion data. Check DATABASE_URL.");
      await migrate(tx);
    });
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}
