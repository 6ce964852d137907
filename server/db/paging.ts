import { asc, desc, type SQL, sql } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";
import { z } from "zod/v3";
import { LIMITS } from "@shared/limits";
import { anyText, id, instant, type Page, wholeNumber } from "@shared/schemas/common";
import { invalid } from "../http/errors";

/** A list's order: one column, then the id to break ties. */
export interface Ordering<Row> {
  table: { id: PgColumn };
  column: PgColumn;
  valueOf(row: Row): Date | string | number;
  descending?: boolean;
}

export interface PageClauses {
  after: SQL | undefined;
  orderBy: SQL[];
  limit: number;
}

const CURSOR_VALUES: Record<string, z.ZodTypeAny> = {
  date: instant.transform((value) => new Date(value).toISOString()),
  number: wholeNumber(0, 2 ** 31 - 1),
  string: anyText(LIMITS.title),
};

function afterCursor<Row>({ table, column, descending }: Ordering<Row>, cursor: string): SQL {
  try {
    const decoded: unknown = JSON.parse(Buffer.from(cursor, "base64url").toString());
    const [value, rowId] = z.tuple([CURSOR_VALUES[column.dataType] ?? z.never(), id]).parse(decoded);
    return sql`(${column}, ${table.id}) ${sql.raw(descending ? "<" : ">")} (${value}, ${rowId})`;
  } catch {
    throw invalid("cursor", "This cursor did not come from this list");
  }
}

/** Pages by key, not by offset: a deep page costs the same as the first, and an insert repeats no row. */
export async function readPage<Sorted, Row extends Sorted & { id: string }>(
  ordering: Ordering<Sorted>,
  { cursor, limit }: { cursor?: string; limit: number },
  select: (clauses: PageClauses) => PromiseLike<Row[]>,
): Promise<Page<Row>> {
  const rows = await select({
    after: cursor ? afterCursor(ordering, cursor) : undefined,
    orderBy: [ordering.column, ordering.table.id].map((column) => (ordering.descending ? desc : asc)(column)),
    // Written out: with a parameter here, PostgreSQL would plan a prepared statement afresh on every run.
    limit: sql.raw(String(limit + 1)) as unknown as number,
  });
  const items = rows.slice(0, limit);
  const last = rows.length > limit ? items.at(-1) : undefined;
  return {
    items,
    nextCursor: last
      ? Buffer.from(JSON.stringify([ordering.valueOf(last), last.id])).toString("base64url")
      : null,
  };
}

export function newestFirst(table: { id: PgColumn; createdAt: PgColumn }): Ordering<{ createdAt: Date }> {
  return { table, column: table.createdAt, valueOf: (row) => row.createdAt, descending: true };
}

export function wholeList<T>(items: T[]): Page<T> {
  return { items, nextCursor: null };
}
