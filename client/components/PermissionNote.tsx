import { openSettings } from "expo-linking";
import type { ReactElement } from "react";
import { askPermission, usePermission } from "@/stores/notifications";
import { Button } from "./Button";
import { InlineMessage } from "./InlineMessage";

/** Says so when the phone would not show a notification, with the way to put that right. */
export function PermissionNote(): ReactElement | null {
  const permission = usePermission();
  if (permission === null || permission === "allowed") return null;
  return (
    <InlineMessage
      tone="gold"
      icon="notifications-off-outline"
      text="Notifications from this app are off on your phone."
    >
      {permission === "unasked" ? (
        <Button label="Allow" variant="secondary" small onPress={askPermission} />
      ) : (
        <Button label="Open Settings" variant="secondary" small onPress={() => void openSettings()} />
      )}
    </InlineMessage>
  );
}
