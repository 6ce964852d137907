import { useStore } from "zustand";
import type { Published, Shelf, Transfer } from "@/stores/shelf";

/** The item as it was when its file was downloaded. */
export function useCopy<T extends Published>(shelf: Shelf<T>, id: string): T | undefined {
  return useStore(shelf.copies, (copies) => copies[id]?.item);
}

export function useTransfer<T extends Published>(shelf: Shelf<T>, id: string): Transfer | undefined {
  return useStore(shelf.transfers, (transfers) => transfers[id]);
}

/** A list, newest first, with the downloads that it lacks because it is not loaded or they were withdrawn. */
export function useWithCopies<T extends Published>(
  shelf: Shelf<T>,
  listed: T[] | undefined,
): T[] | undefined {
  const unlisted = Object.values(useStore(shelf.copies))
    .map((copy) => copy.item)
    .filter(({ id }) => !listed?.some((item) => item.id === id));
  if (unlisted.length === 0) return listed;
  return [...(listed ?? []), ...unlisted].sort(
    (a, b) => Date.parse(b.publishedAt) - Date.parse(a.publishedAt),
  );
}

/** With a download to fall back on, neither a failed read nor the item's withdrawal hides it. */
export function orCopy<T, Query extends { data: T | undefined; error: Error | null }>(
  query: Query,
  copy: T | undefined,
): Query {
  return copy ? { ...query, data: query.data ?? copy, error: null } : query;
}
