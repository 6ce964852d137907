import {
  type InfiniteData,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from "@tanstack/react-query";
import type { Page } from "@shared/schemas/common";
import { queryClient } from "./client";

/** A list's items so far, as one array. */
export type PagedQuery<T> = UseInfiniteQueryResult<T[]>;

function allItems<T>({ pages }: InfiniteData<Page<T>>): T[] {
  return pages.flatMap((page) => page.items);
}

export type PageReader<T> = (cursor: string | undefined) => Promise<Page<T>>;

function paging<T>(
  queryKey: QueryKey,
  readPage: PageReader<T>,
): {
  queryKey: QueryKey;
  queryFn(context: { pageParam: string }): Promise<Page<T>>;
  initialPageParam: string;
  getNextPageParam(page: Page<T>): string | null;
} {
  return {
    queryKey,
    queryFn: ({ pageParam }) => readPage(pageParam || undefined),
    // Empty, not undefined, which would come back from storage as null.
    initialPageParam: "",
    getNextPageParam: (page) => page.nextCursor,
  };
}

export function prefetchPages<T>(queryKey: QueryKey, readPage: PageReader<T>): Promise<void> {
  return queryClient.prefetchInfiniteQuery(paging(queryKey, readPage));
}

export function usePagedQuery<T>(
  queryKey: QueryKey,
  readPage: PageReader<T>,
  options: { enabled?: boolean; staleTime?: number } = {},
): PagedQuery<T> {
  return useInfiniteQuery({ ...paging(queryKey, readPage), select: allItems<T>, ...options });
}
