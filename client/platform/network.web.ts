export function watchNetwork(report: (connected: boolean) => void): () => void {
  const update = (): void => report(navigator.onLine);
  const stop = new AbortController();
  for (const change of ["online", "offline"])
    window.addEventListener(change, update, { signal: stop.signal });
  update();
  return () => stop.abort();
}
