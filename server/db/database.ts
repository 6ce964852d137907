import type { PgDatabase, PgQueryResultHKT } from "drizzle-orm/pg-core";

/** The database or a transaction, on either engine. Inside a transaction use only `tx`: `db` would wait for ever. */
export type Db = PgDatabase<PgQueryResultHKT>;

export interface Database {
  db: Db;
  /** The same data by a lane of its own, so that public reads do not wait behind a rush of writes. */
  publicDb: Db;
  close(): Promise<void>;
}

export const DRIZZLE_OPTIONS = { casing: "snake_case" } as const;

/** The one row that an insert, or a locked update, is sure to return. */
export function only<T>([row]: T[]): T {
  if (row === undefined) throw new Error("The statement returned no row");
  return row;
}
