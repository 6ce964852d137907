import { type ReactElement, useState } from "react";
import { ConfirmSheet } from "./ConfirmSheet";
import { IconButton } from "./IconButton";

interface Props {
  title: string;
  onRemove(): void;
}

/** Asks first, since a member without reception cannot get the file back. */
export function RemoveDownload({ title, onRemove }: Props): ReactElement {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <IconButton
        icon="trash-outline"
        label={`Remove download of ${title}`}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ConfirmSheet
          title="Remove this download?"
          message={`You will need a connection to open “${title}” again.`}
          confirmLabel="Remove"
          destructive
          onConfirm={onRemove}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
