import fs from "node:fs";
import { createInterface } from "node:readline";
import { pipeline } from "node:stream/promises";
import { createGunzip, createGzip } from "node:zlib";
import { getTableName, is, sql } from "drizzle-orm";
import { getTableConfig, PgTable } from "drizzle-orm/pg-core";
import { type Db, rowsOf } from "../db/database";
import { CURRENT_FORMAT, migrate, refuseIfNewer } from "../db/format";
import * as schema from "../db/schema";
import { OperatorError } from "../operatorError";

// A dump is gzipped lines of JSON: its format as a number, then each table's name as a string followed by its
// rows as objects. The database itself writes and reads the rows, so every engine agrees on them.

const BATCH_ROWS = 500;

function afterItsParents(table: PgTable): PgTable[] {
  const parents = getTableConfig(table).foreignKeys.map((key) => key.reference().foreignTable);
  return [...parents.flatMap(afterItsParents), table];
}

const TABLES = [
  ...new Set(
    Object.values(schema)
      .filter((value) => is(value, PgTable))
      .flatMap(afterItsParents),
  ),
];

/** All but what is made afresh at each start, or is worthless within the hour. */
const LASTING = TABLES.filter((table) => table !== schema.attempts && table !== schema.oneTimeCodes);

/** JSON allows these two as they are, but newer releases of Node's line reader break lines at them. */
function escapeSeparators(json: string): string {
  return json.replaceAll("\u2028", "\\u2028").replaceAll("\u2029", "\\u2029");
}

async function* dumpLines(tx: Db): AsyncGenerator<string> {
  yield `${CURRENT_FORMAT}\n`;
  for (const table of LASTING) {
    yield `"${getTableName(table)}"\n`;
    await tx.execute(sql`declare dump cursor for select row_to_json(t)::text as line from ${table} t`);
    const next = (): Promise<{ line: string }[]> => rowsOf(tx, sql.raw(`fetch ${BATCH_ROWS} from dump`));
    for (let rows = await next(); rows.length > 0; rows = await next())
      yield rows.map(({ line }) => `${escapeSeparators(line)}\n`).join("");
    await tx.execute(sql`close dump`);
  }
}

/** The whole database as it was at one moment, whatever is being written meanwhile. */
export function writeDump(db: Db, file: string): Promise<void> {
  return db.transaction(
    // The embedded engine serves nothing else until this ends, so speed counts for more than size.
    (tx) => pipeline(dumpLines(tx), createGzip({ level: 1 }), fs.createWriteStream(file, { mode: 0o600 })),
    { isolationLevel: "repeatable read", accessMode: "read only" },
  );
}

export async function holdsData(db: Db): Promise<boolean> {
  for (const table of LASTING) if ((await db.$count(table)) > 0) return true;
  return false;
}

async function loadLines(tx: Db, lines: AsyncIterable<string>): Promise<void> {
  let table: string | undefined;
  const rows: string[] = [];
  async function flush(): Promise<void> {
    if (table === undefined || rows.length === 0) return;
    const name = sql.identifier(table);
    const json = `[${rows.splice(0).join(",")}]`;
    await tx.execute(
      sql`insert into ${name} select * from json_populate_recordset(null::${name}, ${json}::text::json)`,
    );
  }

  for await (const line of lines) {
    if (/^\d+$/.test(line)) {
      refuseIfNewer("This backup", Number(line));
      await migrate(tx, Number(line));
    } else if (line.startsWith('"')) {
      await flush();
      table = JSON.parse(line) as string;
    } else if (rows.push(line) >= BATCH_ROWS) await flush();
  }
  await flush();
  if (table === undefined) throw new OperatorError("This backup holds no database.");
}

/** Rows arrive with their serial numbers, so each counter must be moved past them. */
async function advanceCounters(tx: Db): Promise<void> {
  const counters = await rowsOf<{ owner: string; name: string }>(
    tx,
    sql`select table_name as owner, column_name as name from information_schema.columns
        where table_schema = current_schema() and is_identity = 'YES'`,
  );
  for (const { owner, name } of counters.filter((each) => TABLES.map(getTableName).includes(each.owner))) {
    await tx.execute(
      sql`select setval(pg_get_serial_sequence(${owner}, ${name}), max(${sql.identifier(name)})) from ${sql.identifier(owner)}`,
    );
  }
}

/** Replaces every table with the dump's, in the dump's own format, and then migrates them. */
export async function loadDump(tx: Db, file: string): Promise<void> {
  await tx.execute(sql`drop table data_format, ${sql.join(TABLES, sql`, `)}`);
  const text = fs.createReadStream(file).pipe(createGunzip());
  await loadLines(tx, createInterface({ input: text }));
  await migrate(tx);
  await advanceCounters(tx);
  await tx.execute(sql`analyze ${sql.join(TABLES, sql`, `)}`);
}
