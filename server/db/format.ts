import { fileURLToPath } from "node:url";
import { DrizzleQueryError, sql } from "drizzle-orm";
import { readMigrationFiles } from "drizzle-orm/migrator";
import { OperatorError } from "../operatorError";
import { type Db, LOCKS, only, rowsOf } from "./database";

// The data's format is the number of migrations applied to it. Drizzle's own runner is not used: it takes no
// lock, accepts a database from a later release, and cannot stop part way, as restoring an old backup must.

const migrations = readMigrationFiles({
  migrationsFolder: fileURLToPath(new URL("./migrations", import.meta.url)),
});

export const CURRENT_FORMAT = migrations.length;

export function refuseIfNewer(what: string, format: number): void {
  if (format <= CURRENT_FORMAT) return;
  throw new OperatorError(
    `${what} was written by a later release of Youth Companion (format ${format}; this release reads up to ${CURRENT_FORMAT}). Upgrade to open it. Nothing has been changed.`,
  );
}

/** Zero for a new database. Locks out other processes' migrations to the end of the transaction. */
export async function lockFormat(tx: Db): Promise<number> {
  await tx.execute(sql`select pg_advisory_xact_lock(${LOCKS.format})`);
  const tables = await rowsOf(
    tx,
    sql`select from pg_tables where schemaname = current_schema() and tablename = 'data_format'`,
  );
  if (tables.length === 0) return 0;
  return only(await rowsOf<{ format: number }>(tx, sql`select format from data_format`)).format;
}

export async function migrate(tx: Db, target = CURRENT_FORMAT): Promise<void> {
  const format = await lockFormat(tx);
  refuseIfNewer("The database", format);
  if (format >= target) return;
  try {
    if (format === 0) await tx.execute(sql`create table data_format as select 0 as format`);
    for (const migration of migrations.slice(format, target))
      for (const statement of migration.sql) await tx.execute(sql.raw(statement));
    await tx.execute(sql`update data_format set format = ${target}`);
  } catch (error) {
    if (!(error instanceof DrizzleQueryError)) throw error;
    throw new OperatorError(
      `The database could not be set up: ${error.cause?.message}. Its user must own it, and PostgreSQL must have the pg_trgm extension. Nothing has been changed.`,
    );
  }
}
