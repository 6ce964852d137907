import { type NavigationAction, useNavigation, usePreventRemove } from "@react-navigation/native";
import { type ReactElement, useEffect, useState } from "react";
import { Platform } from "react-native";
import { ConfirmSheet } from "./ConfirmSheet";

/** Asks before a screen with unsaved typing is left. */
export function LeaveGuard({ unsaved }: { unsaved: boolean }): ReactElement | null {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(unsaved, ({ data }) => setLeaving(data.action));

  useEffect(() => {
    if (Platform.OS !== "web" || !unsaved) return;
    const ask = (event: Event): void => event.preventDefault();
    window.addEventListener("beforeunload", ask);
    return () => window.removeEventListener("beforeunload", ask);
  }, [unsaved]);

  return (
    leaving && (
      <ConfirmSheet
        title="Discard your changes?"
        message="What you have typed has not been saved."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        destructive
        onConfirm={() => {
          setLeaving(null);
          navigation.dispatch(leaving);
        }}
        onClose={() => setLeaving(null)}
      />
    )
  );
}
