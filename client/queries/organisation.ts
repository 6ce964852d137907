import { queryOptions, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { contentRoutes } from "@shared/routes/content";
import type { Organisation, Pledge } from "@shared/schemas/organisation";
import { api } from "./api";
import { keptKey } from "./keys";

export const organisationQuery = queryOptions({
  queryKey: keptKey("organisation"),
  queryFn: () => api(contentRoutes.organisation),
});

export const pledgesQuery = queryOptions({
  queryKey: keptKey("pledges"),
  queryFn: async () => (await api(contentRoutes.pledges)).items,
});

export function useOrganisation(): UseQueryResult<Organisation> {
  return useQuery(organisationQuery);
}

export function usePledges(): UseQueryResult<Pledge[]> {
  return useQuery(pledgesQuery);
}
