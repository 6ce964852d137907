import { queryClient } from "./client";

/**
 * Call after an admin's write. Everything is marked stale, because one write can show on many screens, and
 * what is on screen is read again.
 */
export function refreshAfterWrite(): Promise<void> {
  return queryClient.invalidateQueries();
}

/** A write's outcome, without waiting for the refresh. A refusal refreshes too, as it means that ours is stale. */
export function written<T>(write: Promise<T>): Promise<T> {
  return write.finally(() => void refreshAfterWrite());
}
