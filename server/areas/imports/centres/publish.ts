import { eq, sql } from "drizzle-orm";
import type { ImportedCentre } from "@shared/schemas/importPreview";
import type { Db } from "../../../db/database";
import { centres } from "../../../db/schema";
import { invalid } from "../../../http/errors";
import { changedSincePreview } from "../../../services/publishing";
import { groupBy } from "../sheets/repeats";
import { addressKey, isSame, matchCentres } from "./matching";

/** Well below the engines' limit on a statement's parameters. */
const ROWS_PER_INSERT = 1000;

export function publishCentres(db: Db, items: ImportedCentre[]): Promise<{ added: number; changed: number }> {
  const repeated = [...groupBy(items, addressKey).values()].find((group) => group.length > 1);
  if (repeated) throw invalid("items", `${repeated[0].name} is listed more than once.`);

  return db.transaction(async (tx) => {
    // Otherwise two admins who publish the same file at once would each find its centres new.
    await tx.execute(sql`lock table ${centres} in exclusive mode`);
    const matches = matchCentres(items, await tx.select().from(centres));
    let changed = 0;
    for (const [index, item] of items.entries()) {
      const before = matches[index];
      if (before && isSame(before, item)) continue;
      if (item.version !== undefined && item.version !== (before?.version ?? 0))
        throw changedSincePreview(item.name);
      if (!before) continue;
      await tx
        .update(centres)
        .set({ ...item, version: before.version + 1 })
        .where(eq(centres.id, before.id));
      changed++;
    }
    const added = items.filter((_, index) => !matches[index]).map((item) => ({ ...item, version: 1 }));
    for (let start = 0; start < added.length; start += ROWS_PER_INSERT)
      await tx.insert(centres).values(added.slice(start, start + ROWS_PER_INSERT));
    return { added: added.length, changed };
  });
}
