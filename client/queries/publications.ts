import { type InfiniteData, type QueryKey, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { contentRoutes } from "@shared/routes/content";
import type { Page } from "@shared/schemas/common";
import type { Magazine, NewsItem, Podcast } from "@shared/schemas/publication";
import { api } from "./api";
import { queryClient } from "./client";
import { recentKey } from "./keys";
import { type PagedQuery, usePagedQuery } from "./paged";

const EPISODES = recentKey("episodes");
const MAGAZINES = recentKey("magazines");

export function useNews(): PagedQuery<NewsItem> {
  return usePagedQuery(recentKey("news"), (cursor) => api(contentRoutes.news, { query: { cursor } }));
}

export function useEpisodes(): PagedQuery<Podcast> {
  return usePagedQuery(EPISODES, (cursor) => api(contentRoutes.podcasts, { query: { cursor } }));
}

export function useMagazines(): PagedQuery<Magazine> {
  return usePagedQuery(MAGAZINES, (cursor) => api(contentRoutes.magazines, { query: { cursor } }));
}

/** Lists carry whole items, so one that was listed draws at once. */
function useListed<T extends { id: string }>(
  list: QueryKey,
  id: string,
  read: () => Promise<T>,
): UseQueryResult<T> {
  const cached = queryClient.getQueryState<InfiniteData<Page<T>>>(list);
  return useQuery<T>({
    queryKey: [...list, id],
    queryFn: read,
    staleTime: 0,
    initialData: () => cached?.data?.pages.flatMap((page) => page.items).find((item) => item.id === id),
    initialDataUpdatedAt: cached?.dataUpdatedAt,
  });
}

export function useEpisode(id: string): UseQueryResult<Podcast> {
  return useListed(EPISODES, id, () => api(contentRoutes.podcast, { params: { id } }));
}

export function useMagazine(id: string): UseQueryResult<Magazine> {
  return useListed(MAGAZINES, id, () => api(contentRoutes.magazine, { params: { id } }));
}
