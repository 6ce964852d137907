import fs from "node:fs/promises";
import path from "node:path";
import { unescape } from "node:querystring";
import { type SQL, sql } from "drizzle-orm";
import type { PgColumn, PgTable } from "drizzle-orm/pg-core";
import type { RequestHandler } from "express";
import { DAY, MINUTE } from "@shared/time/wallClock";
import type { Db } from "../../db/database";
import { events, magazines, news, organisation, podcasts } from "../../db/schema";
import { gone } from "../../http/errors";

// Nothing is deleted here: a restored backup, or an item saved much later, may name the file again.

/** An upload's random name, which a picture's sizes share. Files that an operator adds have none. */
const UPLOAD_NAME = "[0-9a-f]{32}";
const UPLOADED_FILE = new RegExp(`^${UPLOAD_NAME}`, "i");

/** Wherever an admin can put an address that members then see. */
const PLACES: [PgTable, ...PgColumn[]][] = [
  [news, news.imageUrl, news.body],
  [podcasts, podcasts.audioUrl, podcasts.description],
  [magazines, magazines.coverUrl, magazines.pdfUrl],
  [events, events.description],
  [organisation, organisation.streamUrl],
];

/** How old the list may be: to serve a name that it holds, and to refuse one that it lacks. */
const TRUSTED_MS = { toServe: MINUTE, toRefuse: 1000 };

async function readNamesInUse(db: Db): Promise<Set<string>> {
  const texts = PLACES.flatMap(([table, ...columns]) =>
    columns.map((column): SQL => sql`select ${column} from ${table} where ${column} like '%/media/%'`),
  );
  const rows = await db
    .select({ name: sql<string>`(regexp_matches(words, ${UPLOAD_NAME}, 'g'))[1]` })
    .from(sql`(${sql.join(texts, sql` union all `)}) as texts (words)`);
  return new Set(rows.map(({ name }) => name));
}

/** Answers 404 for an upload that no item uses. A new one has a day, in which an editor can show and save it. */
export function withholdUnused(mediaDir: string, db: Db): RequestHandler {
  let list: { readAt: number; names: Promise<Set<string> | null> } | undefined;

  async function isListed(name: string, trustedMs: number): Promise<boolean> {
    if (!list || Math.abs(Date.now() - list.readAt) >= trustedMs)
      list = { readAt: Date.now(), names: readNamesInUse(db).catch(() => null) };
    // While the database is down, what is in use must still be served.
    return (await list.names)?.has(name) ?? true;
  }

  return async (request, _response, next) => {
    const file = path.join(mediaDir, path.posix.normalize(unescape(request.path)));
    const name = UPLOADED_FILE.exec(path.basename(file))?.[0].toLowerCase();
    const stats = name && (await fs.stat(file).catch(() => undefined));
    if (!name || !stats || stats.mtimeMs > Date.now() - DAY) return next();
    if ((await isListed(name, TRUSTED_MS.toServe)) || (await isListed(name, TRUSTED_MS.toRefuse))) next();
    else next(gone());
  };
}
