import { useEffect } from "react";
import { AppState } from "react-native";
import { notifier } from "@/platform/notifier";
import { useTimetable } from "@/queries/timetable";
import { checkPermission, useNotificationSettings, usePermission } from "@/stores/notifications";
import { useStateInUse } from "@/stores/settings";
import { planReminders } from "./planReminders";

/** Keeps the waiting reminders true to the state in use and its timetable, and tops them up on each opening. */
export function useReminders(): void {
  const timetable = useTimetable(useStateInUse()).data;
  const chosen = useNotificationSettings((settings) => settings.prayerReminders);
  const permission = usePermission();

  useEffect(() => {
    function update(): void {
      checkPermission();
      if (permission === null) return;
      const plan = timetable && permission === "allowed" ? planReminders(timetable, chosen, Date.now()) : [];
      notifier.schedule(plan).catch(console.error);
    }
    update();
    const foreground = AppState.addEventListener("change", (status) => status === "active" && update());
    return () => foreground.remove();
  }, [timetable, chosen, permission]);
}
