import { randomInt } from "node:crypto";
import { desc, eq, sql } from "drizzle-orm";
import type { PgColumn, PgTable } from "drizzle-orm/pg-core";
import { adminRoutes } from "@shared/routes/admin";
import { contentRoutes } from "@shared/routes/content";
import type { Db } from "../../db/database";
import { wholeList } from "../../db/paging";
import { contributionRates, organisation, pledges } from "../../db/schema";
import { type Endpoint, endpoint } from "../../http/endpoint";
import { editConflict, found } from "../../http/errors";
import type { Topic } from "../../http/readCache";

const topics: Topic[] = ["organisation"];

/** Creates or replaces a row. An editor who saw no row sends version 0, which no saved row has. */
async function save<T extends PgTable & { version: PgColumn }>(
  db: Db,
  table: T,
  key: PgColumn,
  { version, ...values }: T["$inferInsert"] & { version?: number },
): Promise<T["$inferSelect"]> {
  return db.transaction(async (tx) => {
    const [row] = await tx
      .insert(table as PgTable)
      // Not 1, so that a row which is deleted and made again does not match an editor left open on the old one.
      .values({ ...values, version: randomInt(1, 2 ** 30) })
      .onConflictDoUpdate({
        target: key,
        set: { ...values, version: sql`${table.version} + 1` },
        setWhere: version === undefined ? undefined : eq(table.version, version),
      })
      .returning();
    // An edit of a row that has since been deleted arrives as an insert, and is rolled back.
    if (!row || (version && row.version !== version + 1)) throw editConflict();
    return row;
  });
}

export const settingEndpoints: Endpoint[] = [
  endpoint(contentRoutes.organisation, { cache: { topics } }, async ({ db }) => {
    const [row] = await db.select().from(organisation);
    return row ?? { name: null, streamUrl: null, hijriOffsetDays: 0, version: 0 };
  }),
  endpoint(adminRoutes.putOrganisation, { changes: topics }, ({ db, body }) =>
    save(db, organisation, organisation.id, body),
  ),

  endpoint(contentRoutes.pledges, { cache: { topics } }, async ({ db }) =>
    wholeList(await db.select().from(pledges).orderBy(desc(pledges.id))),
  ),
  endpoint(adminRoutes.putPledge, { changes: topics }, ({ db, params, body }) =>
    save(db, pledges, pledges.id, { ...params, ...body, updatedAt: new Date() }),
  ),
  endpoint(adminRoutes.deletePledge, { changes: topics }, async ({ db, params }) => {
    found(await db.delete(pledges).where(eq(pledges.id, params.id)).returning());
  }),

  endpoint(contentRoutes.rates, { cache: { topics } }, async ({ db }) =>
    wholeList(await db.select().from(contributionRates).orderBy(desc(contributionRates.ageGroup))),
  ),
  endpoint(adminRoutes.putRate, { changes: topics }, ({ db, params, body }) =>
    save(db, contributionRates, contributionRates.ageGroup, { ...params, ...body, updatedAt: new Date() }),
  ),
  endpoint(adminRoutes.deleteRate, { changes: topics }, async ({ db, params }) => {
    found(
      await db.delete(contributionRates).where(eq(contributionRates.ageGroup, params.ageGroup)).returning(),
    );
  }),
];
