import { type QueryKey, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { contentRoutes } from "@shared/routes/content";
import { dashboardRoutes, type Readiness } from "@shared/routes/dashboard";
import type { Dashboard } from "@shared/schemas/dashboard";
import type { State } from "@shared/states";
import { MINUTE } from "@shared/time/wallClock";
import { useUser } from "@/stores/session";
import { api } from "./api";
import { queryClient } from "./client";
import { keptKey, memberKey } from "./keys";

export const DASHBOARD_KEY = keptKey("dashboard");

/** `state` narrows the upcoming events; null is every state. */
export function dashboardQuery(state: State | null): { queryKey: QueryKey; queryFn(): Promise<Dashboard> } {
  return {
    queryKey: [...DASHBOARD_KEY, state],
    queryFn: () => api(contentRoutes.dashboard, { query: { state: state ?? undefined } }),
  };
}

/** Read again each time that it comes into view, and now and then while it stays there. */
export function useDashboard(state: State | null, inView: boolean): UseQueryResult<Dashboard> {
  return useQuery({
    ...dashboardQuery(state),
    subscribed: inView,
    staleTime: 0,
    refetchInterval: 5 * MINUTE,
  });
}

export function useReadiness(inView: boolean): UseQueryResult<Readiness> {
  return useQuery({
    queryKey: memberKey(useUser()?.id, "readiness"),
    queryFn: () => api(dashboardRoutes.readiness),
    subscribed: inView,
    staleTime: 0,
  });
}

/** Reads again all that is on screen, and the rest when it is next shown. */
export function refreshAll(): Promise<void> {
  return queryClient.invalidateQueries();
}
