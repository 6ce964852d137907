import { refreshAll } from "./dashboard";

/**
 * An admin's write, after which everything is read again, because one write can show on many screens. The outcome
 * does not wait for that. A refusal refreshes too, as it means that what we hold is stale.
 */
export function written<T>(write: Promise<T>): Promise<T> {
  return write.finally(() => void refreshAll());
}
