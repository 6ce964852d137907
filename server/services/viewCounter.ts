import { createHmac, randomBytes } from "node:crypto";
import { eq, sql } from "drizzle-orm";
import { ipKeyGenerator } from "express-rate-limit";
import { LRUCache } from "lru-cache";
import { DAY } from "@shared/time/wallClock";
import type { Db } from "../db/database";
import { events, news } from "../db/schema";
import type { Topic } from "../http/readCache";
import type { Logger } from "../log";

const TABLES = { events, news };
export type Viewed = keyof typeof TABLES;

export interface ViewCounter {
  count(kind: Viewed, id: string, address: string): void;
  /** Writes what is waiting, and stops. */
  close(): Promise<void>;
}

const BATCH_MS = 2000;

/** Counts an item once a day for each address, and writes in batches to spare the database. */
export function createViewCounter(db: Db, announce: (topics: Topic[]) => void, log: Logger): ViewCounter {
  // Keyed with a secret that dies with the process, so no address can be recovered.
  const secret = randomBytes(32);
  const seen = new LRUCache<string, true>({ maxSize: 200_000, sizeCalculation: () => 1, ttl: DAY });
  const waiting: Record<Viewed, Map<string, number>> = { events: new Map(), news: new Map() };

  function add(kind: Viewed, id: string, views: number): void {
    waiting[kind].set(id, (waiting[kind].get(id) ?? 0) + views);
  }

  async function write(kind: Viewed): Promise<void> {
    const batch = [...waiting[kind]].sort(([a], [b]) => a.localeCompare(b));
    if (batch.length === 0) return;
    waiting[kind].clear();
    const table = TABLES[kind];
    try {
      await db.transaction(async (tx) => {
        for (const [id, views] of batch)
          await tx
            .update(table)
            .set({ views: sql`${table.views} + ${views}` })
            .where(eq(table.id, id));
      });
    } catch (error) {
      for (const [id, views] of batch) add(kind, id, views);
      throw error;
    }
    announce([kind]);
  }

  async function writeAll(): Promise<void> {
    await Promise.all([write("events"), write("news")]).catch((err) =>
      log.warn({ err }, "A batch of views is waiting to be saved"),
    );
  }

  const timer = setInterval(writeAll, BATCH_MS);
  return {
    count(kind, id, address) {
      const key = createHmac("sha256", secret)
        .update(`${id} ${ipKeyGenerator(address)}`)
        .digest("base64url");
      if (seen.has(key)) return;
      seen.set(key, true);
      add(kind, id, 1);
    },
    close() {
      clearInterval(timer);
      return writeAll();
    },
  };
}
