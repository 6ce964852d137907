import { type QueryKey, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { contentRoutes } from "@shared/routes/content";
import type { Timetable } from "@shared/schemas/prayerDay";
import type { State } from "@shared/states";
import { offlineRange } from "@shared/time/offlineRange";
import { HOUR } from "@shared/time/wallClock";
import { api } from "./api";
import { timetableKey } from "./keys";

export function timetableQuery(state: State): { queryKey: QueryKey; queryFn(): Promise<Timetable> } {
  return {
    queryKey: timetableKey(state),
    queryFn: () => api(contentRoutes.prayerDays, { query: { state, ...offlineRange(Date.now()) } }),
  };
}

export function useTimetable(state: State): UseQueryResult<Timetable> {
  return useQuery({ ...timetableQuery(state), refetchInterval: HOUR });
}
