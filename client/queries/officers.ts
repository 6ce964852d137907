import { queryOptions, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { contentRoutes } from "@shared/routes/content";
import type { Officer } from "@shared/schemas/organisation";
import { readAllPages } from "./allPages";
import { api } from "./api";
import { queryClient } from "./client";
import { keptKey, recentKey } from "./keys";

/** The whole directory, so that a draft can be addressed to any office while offline. */
export const officersQuery = queryOptions({
  queryKey: keptKey("officers"),
  queryFn: () => readAllPages((query) => api(contentRoutes.officers, { query })),
});

export function useOfficers(): UseQueryResult<Officer[]> {
  return useQuery({ ...officersQuery, staleTime: 0 });
}

/** Drawn from the directory while it loads, and offline. */
export function useOfficer(id: string): UseQueryResult<Officer> {
  const directory = queryClient.getQueryState(officersQuery.queryKey);
  return useQuery({
    queryKey: recentKey("officer", id),
    queryFn: () => api(contentRoutes.officer, { params: { id } }),
    initialData: directory?.data?.find((officer) => officer.id === id),
    initialDataUpdatedAt: directory?.dataUpdatedAt,
    staleTime: 0,
  });
}
