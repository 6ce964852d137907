import { QueryClient } from "@tanstack/react-query";

// "always": by default a write made offline is queued unseen, and a first offline read waits for ever.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: "always", retry: false, staleTime: 15_000, gcTime: Infinity },
    mutations: { networkMode: "always", gcTime: 0 },
  },
});
