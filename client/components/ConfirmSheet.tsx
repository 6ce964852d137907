import type { ReactElement } from "react";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { InlineMessage } from "./InlineMessage";
import { Sheet } from "./Sheet";

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  busy?: boolean;
  /** Why the confirmed action failed. */
  failure?: string;
  onConfirm(): void;
  onClose(): void;
}

export function ConfirmSheet(props: Props): ReactElement {
  const {
    title,
    message,
    confirmLabel,
    cancelLabel = "Not now",
    destructive,
    busy,
    failure,
    onConfirm,
    onClose,
  } = props;
  return (
    <Sheet title={title} onClose={onClose}>
      <AppText>{message}</AppText>
      <InlineMessage text={failure} />
      <Button
        label={confirmLabel}
        variant={destructive ? "danger" : "primary"}
        busy={busy}
        onPress={onConfirm}
      />
      <Button label={cancelLabel} variant="plain" onPress={onClose} />
    </Sheet>
  );
}
