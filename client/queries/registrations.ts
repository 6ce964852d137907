import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { memberRoutes } from "@shared/routes/member";
import type { OwnRegistration } from "@shared/schemas/event";
import { useUser } from "@/stores/session";
import { api } from "./api";
import { memberKey } from "./keys";

/** My active registrations, soonest first. A guest has no data. */
export function useMyRegistrations(): UseQueryResult<OwnRegistration[]> {
  const user = useUser();
  return useQuery({
    queryKey: memberKey(user?.id, "registrations"),
    queryFn: async () => (await api(memberRoutes.registrations)).items,
    enabled: user !== null,
  });
}
