import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { contentRoutes } from "@shared/routes/content";
import type { Timetable } from "@shared/schemas/prayerDay";
import type { State } from "@shared/states";
import { monthSpan } from "@shared/time/months";
import { api } from "./api";
import { recentKey } from "./keys";

/** The month around a date that lies beyond the 30 days kept for offline use. */
export function usePrayerMonth(state: State, date: string, enabled: boolean): UseQueryResult<Timetable> {
  const span = monthSpan(date);
  return useQuery({
    queryKey: recentKey("prayerMonth", state, span.from),
    queryFn: () => api(contentRoutes.prayerDays, { query: { state, ...span } }),
    enabled,
  });
}
