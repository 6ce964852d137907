import {
  queryOptions,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";
import type { z } from "zod/v3";
import { contentRoutes } from "@shared/routes/content";
import { memberRoutes } from "@shared/routes/member";
import type { ContributionRate, estimateInput, SavedEstimate } from "@shared/schemas/contribution";
import { useUser } from "@/stores/session";
import { api, isGone } from "./api";
import { queryClient } from "./client";
import { keptKey, memberKey } from "./keys";
import { type PagedQuery, usePagedQuery } from "./paged";

export type EstimateInput = z.output<typeof estimateInput>;

export const ratesQuery = queryOptions({
  queryKey: keptKey("rates"),
  queryFn: async () => (await api(contentRoutes.rates)).items,
});

export function useRates(): UseQueryResult<ContributionRate[]> {
  return useQuery({ ...ratesQuery, staleTime: 0 });
}

export function useEstimates(): PagedQuery<SavedEstimate> {
  const user = useUser();
  return usePagedQuery(
    memberKey(user?.id, "estimates"),
    (cursor) => api(memberRoutes.estimates, { query: { cursor } }),
    {
      enabled: user !== null,
    },
  );
}

/** The rates too: the server works at its own, which may be newer than those on screen. */
function useRefresh(): () => Promise<unknown> {
  const keys = [memberKey(useUser()?.id, "estimates"), ratesQuery.queryKey];
  return () => Promise.all(keys.map((queryKey) => queryClient.invalidateQueries({ queryKey })));
}

export function useSaveEstimate(): UseMutationResult<SavedEstimate, Error, EstimateInput> {
  const refresh = useRefresh();
  return useMutation({
    mutationFn: (body: EstimateInput) => api(memberRoutes.saveEstimate, { body }),
    onSettled: () => void refresh(),
  });
}

export function useDeleteEstimate(id: string): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: () =>
      api(memberRoutes.deleteEstimate, { params: { id } }).catch((error: unknown) => {
        if (!isGone(error)) throw error;
      }),
    onSuccess: useRefresh(),
  });
}
