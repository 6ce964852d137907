import { queryOptions, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { contentRoutes } from "@shared/routes/content";
import type { Centre } from "@shared/schemas/centre";
import { api } from "./api";
import { keptKey } from "./keys";

export const centresQuery = queryOptions({
  queryKey: keptKey("centres"),
  queryFn: async () => (await api(contentRoutes.centres)).items,
});

export function useCentres(options: { enabled?: boolean } = {}): UseQueryResult<Centre[]> {
  return useQuery({ ...centresQuery, ...options });
}
