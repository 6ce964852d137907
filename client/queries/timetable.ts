import { type QueryKey, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { contentRoutes } from "@shared/routes/content";
import type { Timetable } from "@shared/schemas/prayerDay";
import type { State } from "@shared/states";
import { addDays, dateAt, HOUR } from "@shared/time/wallClock";
import { api } from "./api";
import { keptKey } from "./keys";

/** Yesterday to 30 days ahead. Counted from the UTC date, which is Australia's or the day before it. */
export function timetableQuery(state: State): { queryKey: QueryKey; queryFn(): Promise<Timetable> } {
  return {
    queryKey: keptKey("timetable", state),
    queryFn: () => {
      const today = dateAt(Date.now(), 0);
      return api(contentRoutes.prayerDays, {
        query: { state, from: addDays(today, -1), to: addDays(today, 31) },
      });
    },
  };
}

export function useTimetable(state: State): UseQueryResult<Timetable> {
  return useQuery({ ...timetableQuery(state), refetchInterval: HOUR });
}
