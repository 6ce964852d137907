import { queryClient } from "./client";

/**
 * Call after an admin's write. Everything is marked stale, because one write can show on many screens, and
 * what is on screen is read again.
 */
export function refreshAfterWrite(): Promise<void> {
  return queryClient.invalidateQueries();
}
