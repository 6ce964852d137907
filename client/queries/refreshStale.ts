import type { QueryKey } from "@tanstack/react-query";
import { queryClient } from "./client";

/** For a tab that comes into view: it stays mounted, and so would otherwise not read again. */
export function refreshStale(queryKey: QueryKey): void {
  void queryClient.refetchQueries({ queryKey, type: "active", stale: true }, { cancelRefetch: false });
}
