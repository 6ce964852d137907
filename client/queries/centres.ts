import { queryOptions, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { contentRoutes } from "@shared/routes/content";
import type { Centre } from "@shared/schemas/centre";
import type { State } from "@shared/states";
import { DAY } from "@shared/time/wallClock";
import { api } from "./api";
import { queryClient } from "./client";
import { keptKey } from "./keys";
import { timetableQuery } from "./timetable";

export const centresQuery = queryOptions({
  queryKey: keptKey("centres"),
  queryFn: async () => (await api(contentRoutes.centres)).items,
});

export function useCentres(options: { enabled?: boolean } = {}): UseQueryResult<Centre[]> {
  return useQuery({ ...centresQuery, ...options });
}

/** The list on the device, without waiting for a newer one; else the server's. */
export function loadCentres(): Promise<Centre[]> {
  return queryClient.ensureQueryData(centresQuery);
}

/** Keeps these states' clock changes on the device, so that a Friday time has its zone label offline. */
export function keepClocksOf(states: State[]): void {
  for (const query of states.map(timetableQuery)) {
    const updatedAt = queryClient.getQueryState(query.queryKey)?.dataUpdatedAt ?? 0;
    if (Date.now() - updatedAt > 7 * DAY) void queryClient.prefetchQuery(query);
  }
}
