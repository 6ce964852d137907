import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { memberRoutes } from "@shared/routes/member";
import type { OwnRegistration } from "@shared/schemas/event";
import { useUser } from "@/stores/session";
import { api } from "./api";
import { queryClient } from "./client";
import { memberKey } from "./keys";

/** My active registrations, soonest first. A guest has no data. */
export function useMyRegistrations(options: { staleTime?: number } = {}): UseQueryResult<OwnRegistration[]> {
  const user = useUser();
  return useQuery({
    queryKey: memberKey(user?.id, "registrations"),
    queryFn: async () => (await api(memberRoutes.registrations)).items,
    enabled: user !== null,
    ...options,
  });
}

const SHOWING_PLACES: unknown[] = ["dashboard", "event", "events", "registrations"];

/** Reads again whatever shows an event's places or my own. */
export function refreshPlaces(): Promise<void> {
  return queryClient.invalidateQueries({
    predicate: ({ queryKey }) => queryKey.some((part) => SHOWING_PLACES.includes(part)),
  });
}
