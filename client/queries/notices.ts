import { memberRoutes } from "@shared/routes/member";
import type { Notice } from "@shared/schemas/event";
import { useUser } from "@/stores/session";
import { api } from "./api";
import { queryClient } from "./client";
import { memberKey } from "./keys";
import { type PagedQuery, usePagedQuery } from "./paged";

export function useNotices(options: { staleTime?: number } = {}): PagedQuery<Notice> {
  const user = useUser();
  return usePagedQuery(
    memberKey(user?.id, "notices"),
    (cursor) => api(memberRoutes.notices, { query: { cursor } }),
    {
      enabled: user !== null,
      ...options,
    },
  );
}

export function useUnreadNoticeCount(): number {
  return useNotices().data?.filter((notice) => !notice.read).length ?? 0;
}

export async function markNoticesRead(userId: string, ids: string[], onMarked: () => void): Promise<void> {
  await api(memberRoutes.readNotices, { body: { ids } });
  onMarked();
  await queryClient.invalidateQueries({ queryKey: memberKey(userId, "notices") });
}
