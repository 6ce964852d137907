import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { contentRoutes } from "@shared/routes/content";
import type { CommunityEvent } from "@shared/schemas/event";
import type { NewsItem } from "@shared/schemas/publication";
import { api } from "./api";
import { queryClient } from "./client";
import { recentKey } from "./keys";

export type ItemKind = "event" | "article";

export function useEvent(id: string): UseQueryResult<CommunityEvent> {
  return useQuery({
    queryKey: recentKey("event", id),
    queryFn: () => api(contentRoutes.event, { params: { id } }),
    staleTime: 0,
  });
}

export function useArticle(id: string): UseQueryResult<NewsItem> {
  return useQuery({
    queryKey: recentKey("article", id),
    queryFn: () => api(contentRoutes.article, { params: { id } }),
    staleTime: 0,
  });
}

/** Lists carry whole items. Call this as one is opened or shown, and its screen draws at once, offline too. */
export function rememberItem(kind: "event", item: CommunityEvent, updatedAt?: number): void;
export function rememberItem(kind: "article", item: NewsItem, updatedAt?: number): void;
export function rememberItem(kind: ItemKind, item: { id: string }, updatedAt = Date.now()): void {
  const key = recentKey(kind, item.id);
  if ((queryClient.getQueryState(key)?.dataUpdatedAt ?? 0) < updatedAt)
    queryClient.setQueryData(key, item, { updatedAt });
}
