import { type QueryKey, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { contentRoutes } from "@shared/routes/content";
import type { CommunityEvent, EventType } from "@shared/schemas/event";
import type { State } from "@shared/states";
import { readAllPages } from "./allPages";
import { api } from "./api";
import { recentKey } from "./keys";
import { type PagedQuery, type PageReader, prefetchPages, usePagedQuery } from "./paged";
import { refreshStale } from "./refreshStale";

export interface EventFilter {
  type?: EventType;
  state?: State;
}

function upcoming(filter: EventFilter): [QueryKey, PageReader<CommunityEvent>] {
  return [
    recentKey("events", filter),
    (cursor) => api(contentRoutes.events, { query: { ...filter, cursor } }),
  ];
}

export function useUpcomingEvents(filter: EventFilter): PagedQuery<CommunityEvent> {
  return usePagedQuery(...upcoming(filter));
}

export function prefetchUpcomingEvents(): Promise<void> {
  return prefetchPages(...upcoming({}));
}

/** Every event that touches these dates at its venue, past ones too. */
export function useEventsBetween(
  from: string,
  to: string,
  filter: EventFilter,
): UseQueryResult<CommunityEvent[]> {
  return useQuery({
    queryKey: recentKey("events", filter, from, to),
    queryFn: () =>
      readAllPages((page) => api(contentRoutes.events, { query: { ...filter, from, to, ...page } })),
  });
}

export function refreshStaleEvents(): void {
  refreshStale(recentKey("events"));
}
