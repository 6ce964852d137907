import { eq, sql } from "drizzle-orm";
import { adminRoutes } from "@shared/routes/admin";
import { collectionRoutes } from "@shared/routes/collections";
import { contentRoutes } from "@shared/routes/content";
import { officers } from "../../db/schema";
import { collection } from "../../http/collection";
import { type Endpoint, endpoint } from "../../http/endpoint";
import { gone } from "../../http/errors";

const directory = collection({
  topic: "officers",
  table: officers,
  routes: collectionRoutes.officers,
  ordering: { table: officers, column: officers.order, valueOf: (officer) => officer.order },
  toRow: (input) => input,
  present: (row) => row,
});

export const directoryEndpoints: Endpoint[] = [
  endpoint(contentRoutes.officers, { cache: directory.cache }, ({ db, query }) =>
    directory.publicPage(db, query),
  ),
  ...directory.endpoints(contentRoutes.officer),

  endpoint(adminRoutes.moveOfficer, { changes: ["officers"] }, ({ db, params, body }) =>
    db.transaction(async (tx) => {
      // Locked in id order, so that two moves cannot deadlock, and only then read in the directory's order.
      await tx.select({ id: officers.id }).from(officers).orderBy(officers.id).for("no key update");
      const entries = await tx.select().from(officers).orderBy(officers.order, officers.id);
      const from = entries.findIndex((entry) => entry.id === params.id);
      if (from < 0) throw gone();
      entries.splice(Math.max(0, from + (body.direction === "up" ? -1 : 1)), 0, ...entries.splice(from, 1));
      // Numbered afresh, since entries may share a number.
      for (const [index, entry] of entries.entries()) {
        if (entry.order === index + 1) continue;
        await tx
          .update(officers)
          .set({ order: index + 1, version: sql`${officers.version} + 1` })
          .where(eq(officers.id, entry.id));
      }
    }),
  ),
];
