import {
  type InfiniteData,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from "@tanstack/react-query";
import type { Page } from "@shared/schemas/common";

/** A list's items so far, as one array. */
export type PagedQuery<T> = UseInfiniteQueryResult<T[]>;

function allItems<T>({ pages }: InfiniteData<Page<T>>): T[] {
  return pages.flatMap((page) => page.items);
}

export function usePagedQuery<T>(
  queryKey: QueryKey,
  readPage: (cursor: string | undefined) => Promise<Page<T>>,
  options: { enabled?: boolean; staleTime?: number } = {},
): PagedQuery<T> {
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => readPage(pageParam || undefined),
    // Empty, not undefined, which would come back from storage as null.
    initialPageParam: "",
    getNextPageParam: (page: Page<T>) => page.nextCursor,
    select: allItems<T>,
    ...options,
  });
}
