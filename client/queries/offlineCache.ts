import type { Query, QueryKey } from "@tanstack/react-query";
import { REPLY_PREFIX, type StoredReply } from "@/lib/deviceFormat";
import { deviceStorage } from "@/lib/deviceStorage";
import { isGone } from "./api";
import { queryClient } from "./client";
import { SCOPES } from "./keys";

const STORED: unknown[] = [SCOPES.kept, SCOPES.recent, SCOPES.member];

// In characters. Browsers allow about 5 million and Android 6 MB in all, and drafts must always fit.
const LARGEST_ENTRY = 1_500_000;
const RECENT_BUDGET = 500_000;

function queryKeyOf(key: string): QueryKey {
  return JSON.parse(key.slice(REPLY_PREFIX.length)) as QueryKey;
}

function trimRecent(): void {
  const newestFirst = queryClient
    .getQueryCache()
    .findAll({ queryKey: [SCOPES.recent] })
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt);
  let used = 0;
  for (const { queryHash } of newestFirst) {
    used += deviceStorage.getItem(REPLY_PREFIX + queryHash)?.length ?? 0;
    if (used > RECENT_BUDGET) deviceStorage.removeItem(REPLY_PREFIX + queryHash);
  }
}

function store({ queryKey, queryHash, state }: Query): void {
  const text = JSON.stringify({ updatedAt: state.dataUpdatedAt, data: state.data } satisfies StoredReply);
  if (text.length > LARGEST_ENTRY) deviceStorage.removeItem(REPLY_PREFIX + queryHash);
  else deviceStorage.setItem(REPLY_PREFIX + queryHash, text);
  if (queryKey[0] === SCOPES.recent) trimRecent();
}

/** Puts stored replies back, marked stale, so that screens draw from them at once and then refresh. */
export function restoreCache(): void {
  for (const [key, text] of deviceStorage.entries(REPLY_PREFIX)) {
    try {
      const { updatedAt, data } = JSON.parse(text) as StoredReply;
      queryClient.setQueryData(queryKeyOf(key), data, { updatedAt });
    } catch {
      deviceStorage.removeItem(key);
    }
  }
  void queryClient.invalidateQueries({ refetchType: "none" });
}

export function keepCacheStored(): () => void {
  return queryClient.getQueryCache().subscribe((event) => {
    const query: Query = event.query;
    if (!STORED.includes(query.queryKey[0])) return;
    const action = event.type === "updated" ? event.action : undefined;
    if (action?.type === "success") store(query);
    else if (event.type === "removed" || (action?.type === "error" && isGone(action.error))) {
      deviceStorage.removeItem(REPLY_PREFIX + query.queryHash);
    }
  });
}

/** Erases what belongs to anyone but this member. */
export function forgetOthers(userId: string | undefined): void {
  const isAnothers = ([scope, owner]: QueryKey): boolean =>
    (scope === SCOPES.member || scope === SCOPES.private) && owner !== userId;
  queryClient.removeQueries({ predicate: ({ queryKey }) => isAnothers(queryKey) });
  // Another tab may have stored replies that this one never read.
  for (const [key] of deviceStorage.entries(REPLY_PREFIX))
    if (isAnothers(queryKeyOf(key))) deviceStorage.removeItem(key);
}
