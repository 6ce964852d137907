import { and, getTableName, type SQL, sql } from "drizzle-orm";
import type { PgColumn, PgTable } from "drizzle-orm/pg-core";
import type { PageClauses } from "./paging";
import { type SearchedTable, searchedText } from "./searchedText";

export type Searchable = PgTable & { id: PgColumn; _: { name: SearchedTable } };

/** Words that fill a page within this many rows are too common for the trigram index to help. */
const ROWS_TRIED_IN_ORDER = 500;

/** Listed one by one: pg_trgm cannot look up a class such as [[:punct:]], or one with a character past U+07FF. */
const BEFORE_A_WORD = `[ ("'#@./_-]`;

/** One or two letters match only the start of a word: the index knows no more of them, and "NT" is in "Centre". */
function holds(text: SQL, word: string): SQL {
  return /^[\p{L}\p{N}]{1,2}$/u.test(word)
    ? sql`${text} ~* ${BEFORE_A_WORD + word}`
    : sql`${text} ilike ${`%${word.replace(/[\\%_]/g, "\\$&")}%`}`;
}

/**
 * The rows after the page's cursor that hold every word, taken literally. The planner is not left to choose the
 * index: it takes matches to be spread evenly, and so would read nearly every name to find "Yusuf".
 */
export function containing(
  table: Searchable,
  words: string | undefined,
  { after, orderBy, limit }: PageClauses,
): SQL | undefined {
  if (!words) return after;
  const text = searchedText(getTableName(table));
  const matches = and(...words.split(/\s+/).map((word) => holds(text, word)));
  const inOrder = sql`order by ${sql.join(orderBy, sql`, `)}`;
  const pageOf = (rows: SQL, where = sql`true`): SQL =>
    sql`select id from (${rows}) ${table} where ${where} ${inOrder} limit ${limit}`;
  const nextRows = sql`select * from ${table} where ${after ?? sql`true`} ${inOrder} limit ${sql.raw(String(ROWS_TRIED_IN_ORDER))}`;
  // "offset 0" keeps the order out of this part's plan.
  const allMatches = sql`select * from ${table} where ${matches} offset 0`;
  return sql`${table.id} = any(coalesce(
    (select array_agg(id) from (${pageOf(nextRows, matches)}) found having count(*) = ${limit}),
    array(${pageOf(allMatches, after)})))`;
}
