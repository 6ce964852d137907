import path from "node:path";
import { fileURLToPath } from "node:url";
import type { Config } from "../config";
import type { Logger } from "../log";
import type { Database } from "./database";

const MIGRATIONS = fileURLToPath(new URL("./migrations", import.meta.url));

/** Opens and migrates the engine that the settings choose, loading only that engine's code. */
export async function openDatabase({ databaseUrl, dataDir }: Config, log: Logger): Promise<Database> {
  if (databaseUrl && databaseUrl !== "memory") {
    const { openPostgres } = await import("./postgres");
    return openPostgres(databaseUrl, MIGRATIONS, log);
  }
  const { openEmbedded } = await import("./embedded");
  return openEmbedded(databaseUrl === "memory" ? null : path.join(dataDir, "database"), MIGRATIONS, log);
}
