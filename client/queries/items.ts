import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { contentRoutes } from "@shared/routes/content";
import type { Dashboard } from "@shared/schemas/dashboard";
import type { CommunityEvent } from "@shared/schemas/event";
import type { NewsItem } from "@shared/schemas/publication";
import { api } from "./api";
import { queryClient } from "./client";
import { DASHBOARD_KEY } from "./dashboard";
import { recentKey } from "./keys";

export type ItemKind = "event" | "article";

/** An item that the stored dashboard shows can be opened from it, so a link to it works offline too. */
function fromDashboard<T extends { id: string }>(
  id: string,
  itemsOf: (dashboard: Dashboard) => T[],
): { initialData?: T; initialDataUpdatedAt?: number } {
  for (const [key, dashboard] of queryClient.getQueriesData<Dashboard>({ queryKey: DASHBOARD_KEY })) {
    const initialData = dashboard && itemsOf(dashboard).find((item) => item.id === id);
    if (initialData)
      return { initialData, initialDataUpdatedAt: queryClient.getQueryState(key)?.dataUpdatedAt };
  }
  return {};
}

export function useEvent(id: string): UseQueryResult<CommunityEvent> {
  return useQuery({
    queryKey: recentKey("event", id),
    queryFn: () => api(contentRoutes.event, { params: { id } }),
    staleTime: 0,
    ...fromDashboard(id, ({ upcoming, featured }) => [
      ...upcoming,
      ...featured.filter((item) => item.kind === "event"),
    ]),
  });
}

export function useArticle(id: string): UseQueryResult<NewsItem> {
  return useQuery({
    queryKey: recentKey("article", id),
    queryFn: () => api(contentRoutes.article, { params: { id } }),
    staleTime: 0,
    ...fromDashboard(id, ({ popular, featured }) => [
      ...popular,
      ...featured.filter((item) => item.kind === "news"),
    ]),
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
