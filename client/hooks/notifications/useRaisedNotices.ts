import { useEffect } from "react";
import { LIMITS } from "@shared/limits";
import { deviceStore } from "@/lib/deviceStore";
import { notifier } from "@/platform/notifier";
import { useNotices } from "@/queries/notices";
import { refreshPlaces } from "@/queries/registrations";
import { useNotificationSettings } from "@/stores/notifications";

const useRaised = deviceStore<{ ids: string[] }>("raisedNotices", { ids: [] });

/** Raises each of the newest unread notices once on this device. */
export function useRaisedNotices(): void {
  const notices = useNotices().data;
  useEffect(() => {
    const { ids } = useRaised.getState();
    const fresh = notices?.slice(0, LIMITS.defaultPage).filter(({ id, read }) => !read && !ids.includes(id));
    if (!fresh?.length) return;
    useRaised.setState({ ids: [...fresh.map(({ id }) => id), ...ids].slice(0, LIMITS.page) });
    void refreshPlaces();
    if (!useNotificationSettings.getState().pushEnabled) return;
    for (const { id, title, body } of fresh.reverse())
      notifier.raise({ id, title, body, path: "/notices" }).catch(console.error);
  }, [notices]);
}
