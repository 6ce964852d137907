import { LIMITS } from "@shared/limits";
import type { Page } from "@shared/schemas/common";

/** For a list that is of no use in part, such as the days of a month that have events. */
export async function readAllPages<T>(
  readPage: (query: { cursor: string | undefined; limit: number }) => Promise<Page<T>>,
): Promise<T[]> {
  const items: T[] = [];
  let cursor: string | undefined;
  do {
    const page = await readPage({ cursor, limit: LIMITS.page });
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return items;
}
