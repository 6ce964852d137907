/** Returns a stop. */
export function prefetchForOffline(): () => void {
  return () => undefined;
}
