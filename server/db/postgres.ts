import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import pg from "pg";
import type { Logger } from "../log";
import { type Database, DRIZZLE_OPTIONS } from "./database";

export async function openPostgres(
  connectionString: string,
  migrationsFolder: string,
  log: Logger,
): Promise<Database> {
  const connect = (max: number): pg.Pool =>
    new pg.Pool({ connectionString, max }).on("error", (err) =>
      log.warn({ err }, "An idle database connection closed"),
    );
  const main = connect(10);
  const reads = connect(4);
  const db = drizzle(main, DRIZZLE_OPTIONS);
  await migrate(db, { migrationsFolder });
  return {
    db,
    publicDb: drizzle(reads, DRIZZLE_OPTIONS),
    close: async () => {
      await Promise.all([main.end(), reads.end()]);
    },
  };
}
