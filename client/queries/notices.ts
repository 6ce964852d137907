import { memberRoutes } from "@shared/routes/member";
import type { Notice } from "@shared/schemas/event";
import { useUser } from "@/stores/session";
import { api } from "./api";
import { memberKey } from "./keys";
import { type PagedQuery, usePagedQuery } from "./paged";

export function useNotices(): PagedQuery<Notice> {
  const user = useUser();
  return usePagedQuery(
    memberKey(user?.id, "notices"),
    (cursor) => api(memberRoutes.notices, { query: { cursor } }),
    {
      enabled: user !== null,
    },
  );
}

export function useUnreadNoticeCount(): number {
  return useNotices().data?.filter((notice) => !notice.read).length ?? 0;
}
