import { create } from "zustand";
import type { Prayer } from "@shared/prayers";
import { deviceStore } from "@/lib/deviceStore";
import { notifier } from "@/platform/notifier";
import type { Permission } from "@/platform/notifierTypes";

interface NotificationSettings {
  prayerReminders: Partial<Record<Prayer, boolean>>;
  /** Whether event notices are raised. They are listed in the app either way. */
  pushEnabled: boolean;
}

export const useNotificationSettings = deviceStore<NotificationSettings>("notifications", {
  prayerReminders: {},
  pushEnabled: true,
});

/** Null until the system has been asked. */
export const usePermission = create<Permission | null>(() => null);

export function checkPermission(): void {
  notifier.permission().then((permission) => usePermission.setState(permission, true), console.error);
}

export function askPermission(): void {
  notifier.register().then(checkPermission, console.error);
}

export function setReminder(prayer: Prayer, on: boolean): void {
  useNotificationSettings.setState(({ prayerReminders }) => ({
    prayerReminders: { ...prayerReminders, [prayer]: on },
  }));
  if (on) askPermission();
}

export function setPushEnabled(pushEnabled: boolean): void {
  useNotificationSettings.setState({ pushEnabled });
  if (pushEnabled) askPermission();
}
