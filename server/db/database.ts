import type { SQL } from "drizzle-orm";
import type { PgDatabase, PgQueryResultHKT } from "drizzle-orm/pg-core";

/** The database or a transaction, on either engine. Inside a transaction use only `tx`: `db` would wait for ever. */
export type Db = PgDatabase<PgQueryResultHKT>;

/** The other server processes on the same database. */
export interface Peers {
  tell(topics: readonly string[]): void;
  /** With no topics, news may have been missed, and anything may have changed. */
  onNews(listener: (topics?: string[]) => void): void;
}

export interface Database {
  db: Db;
  /** The same data by a lane of its own, so that public reads do not wait behind a rush of writes. */
  publicDb: Db;
  /** Absent on the embedded engine, which has one process. */
  peers?: Peers;
  close(): Promise<void>;
}

export class DatabaseDownError extends Error {}

export const DRIZZLE_OPTIONS = { casing: "snake_case" } as const;

/** Keys of PostgreSQL's advisory locks. */
export const LOCKS = { admins: 1, format: 2 } as const;

/** The one row that an insert, or a locked update, is sure to return. */
export function only<T>([row]: T[]): T {
  if (row === undefined) throw new Error("The statement returned no row");
  return row;
}

/** The rows of a statement written as SQL. */
export async function rowsOf<Row>(db: Db, statement: SQL): Promise<Row[]> {
  return ((await db.execute(statement)) as { rows: Row[] }).rows;
}

/** Builds a thing once for each lane or connection, such as a query that runs on nearly every request. */
export function builtOnce<Owner extends object, T>(build: (owner: Owner) => T): (owner: Owner) => T {
  const built = new WeakMap<Owner, T>();
  return (owner) => {
    if (!built.has(owner)) built.set(owner, build(owner));
    return built.get(owner) as T;
  };
}
