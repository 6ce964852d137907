type LoadChunk = (path: string) => Promise<void>;

export function commonCodeUrl(): string | undefined {
  return document.querySelector<HTMLMetaElement>('meta[name="common-code"]')?.content;
}

/**
 * Metro gathers what lazy chunks share into one more chunk, and would have the page load it first. The build
 * names it in a meta tag instead, and this fetches it ahead of the first lazy chunk that is asked for.
 */
export function loadCommonCodeOnDemand(): void {
  const common = commonCodeUrl();
  if (!common) return;
  const metro = globalThis as unknown as { __loadBundleAsync: LoadChunk };
  // Expo's loader fetches each path once, and forgets a failure.
  const load = metro.__loadBundleAsync;
  metro.__loadBundleAsync = (path) => load(common).then(() => load(path));
}
