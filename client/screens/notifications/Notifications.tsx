import { useLinkTo } from "@react-navigation/native";
import { type ReactElement, useEffect, useEffectEvent, useState } from "react";
import { useRaisedNotices } from "@/hooks/notifications/useRaisedNotices";
import { useReminders } from "@/hooks/notifications/useReminders";
import { notifier } from "@/platform/notifier";
import type { Message } from "@/platform/notifierTypes";
import { NotificationBanner } from "./NotificationBanner";

/** Mounted once, beside the navigator. It draws only where the system shows no notification of its own. */
export function Notifications(): ReactElement | null {
  const linkTo = useLinkTo();
  const [shown, setShown] = useState<Message | null>(null);
  function open(path: string): void {
    setShown(null);
    linkTo(path);
  }
  const onOpened = useEffectEvent(open);
  // Before the hooks below, whose effects may raise something at once.
  useEffect(() => notifier.onMessage({ opened: (path) => onOpened(path), show: setShown }), []);
  useReminders();
  useRaisedNotices();
  return (
    shown && (
      <NotificationBanner message={shown} onOpen={() => open(shown.path)} onDismiss={() => setShown(null)} />
    )
  );
}
