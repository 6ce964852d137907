import { and, eq, type SQL, sql } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";
import type { z } from "zod/v3";
import type { CollectionRoutes } from "@shared/routes/collections";
import type { Route } from "@shared/routes/route";
import type { byId, Page } from "@shared/schemas/common";
import { type Db, only } from "../db/database";
import { type Ordering, readPage } from "../db/paging";
import { containing, type Searchable } from "../db/search";
import { type Endpoint, endpoint } from "./endpoint";
import { editConflict, found } from "./errors";
import type { CachePolicy, Topic } from "./readCache";

type ContentTable = Searchable & { version: PgColumn };
type Row<T extends ContentTable> = T["$inferSelect"] & { id: string; version: number };

/** One kind of content. Its public reads and its admin routes are all made from this. */
export interface Collection<T extends ContentTable, Input extends z.ZodTypeAny, Item extends z.ZodTypeAny> {
  topic: Topic;
  table: T;
  routes: CollectionRoutes<Input, Item>;
  ordering: Ordering<Row<T>>;
  /** The admin list's order, where it differs. */
  adminOrdering?: Ordering<Row<T>>;
  /** Which rows the public may see. */
  visible?(): SQL;
  toRow(input: Omit<z.output<Input>, "version">): T["$inferInsert"];
  present(row: Row<T>): z.input<Item>;
  /** The hooks run inside the transaction, with the row locked. */
  afterUpdate?(tx: Db, row: Row<T>): Promise<Row<T>>;
  beforeDelete?(tx: Db, row: Row<T>): Promise<void>;
}

export interface CollectionApi<Item> {
  cache: CachePolicy;
  /** A page of what the public may see. */
  publicPage(db: Db, query: { cursor?: string; limit: number }, where?: SQL): Promise<Page<Item>>;
  /** The public read of one item, and the five admin routes. */
  endpoints(
    publicItem: Omit<Route, "params" | "output"> & { params: typeof byId; output: z.ZodTypeAny },
  ): Endpoint[];
}

export function collection<T extends ContentTable, Input extends z.ZodTypeAny, Item extends z.ZodTypeAny>(
  definition: Collection<T, Input, Item>,
): CollectionApi<z.input<Item>> {
  const { topic, ordering, present, toRow, visible } = definition;
  // Drizzle cannot type a query on a generic table, so the types are widened here and rows narrowed again.
  const table: ContentTable = definition.table;
  const routes = definition.routes as unknown as CollectionRoutes<z.ZodTypeAny, z.ZodTypeAny>;
  const rows = (result: PromiseLike<unknown[]>): PromiseLike<Row<T>[]> => result as PromiseLike<Row<T>[]>;
  const cache = { topics: [topic], followsClock: visible !== undefined };
  const changes = [topic];

  async function list(
    db: Db,
    order: Ordering<Row<T>>,
    query: { cursor?: string; limit: number; q?: string },
    where?: SQL,
  ): Promise<Page<z.input<Item>>> {
    const page = await readPage(order, query, (clauses) =>
      rows(
        db
          .select()
          .from(table)
          .where(and(where, containing(table, query.q, clauses)))
          .orderBy(...clauses.orderBy)
          .limit(clauses.limit),
      ),
    );
    return { ...page, items: page.items.map(present) };
  }

  async function get(db: Db, id: string, where?: SQL): Promise<z.input<Item>> {
    return present(
      found(
        await rows(
          db
            .select()
            .from(table)
            .where(and(eq(table.id, id), where)),
        ),
      ),
    );
  }

  async function lock(tx: Db, id: string): Promise<Row<T>> {
    return found(await rows(tx.select().from(table).where(eq(table.id, id)).for("update")));
  }

  return {
    cache,
    publicPage: (db, query, where) => list(db, ordering, query, and(where, visible?.())),
    endpoints: (publicItem) => [
      endpoint(publicItem, { cache }, ({ db, params }) => get(db, params.id, visible?.())),
      endpoint(routes.list, {}, ({ db, query }) => list(db, definition.adminOrdering ?? ordering, query)),
      endpoint(routes.get, {}, ({ db, params }) => get(db, params.id)),
      endpoint(routes.create, { changes }, async ({ db, body }) =>
        present(
          only(
            await rows(
              db
                .insert(table)
                .values({ ...toRow(body), version: 1 })
                .returning(),
            ),
          ),
        ),
      ),
      endpoint(routes.update, { changes }, ({ db, params, body }) =>
        db.transaction(async (tx) => {
          const before = await lock(tx, params.id);
          if (body.version !== undefined && body.version !== before.version) throw editConflict();
          const values = { ...toRow(body), version: sql`${table.version} + 1` };
          const saved = only(
            await rows(tx.update(table).set(values).where(eq(table.id, params.id)).returning()),
          );
          return present((await definition.afterUpdate?.(tx, saved)) ?? saved);
        }),
      ),
      endpoint(routes.remove, { changes }, ({ db, params }) =>
        db.transaction(async (tx) => {
          const row = await lock(tx, params.id);
          await definition.beforeDelete?.(tx, row);
          await tx.delete(table).where(eq(table.id, params.id));
        }),
      ),
    ],
  };
}
