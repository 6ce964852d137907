import { useMutation } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { ApiError } from "@shared/apiClient";
import { formatCount } from "@shared/numbers";
import type { Preview } from "@shared/schemas/importPreview";
import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { ConfirmSheet } from "@/components/ConfirmSheet";
import { InlineMessage } from "@/components/InlineMessage";
import { SwitchRow } from "@/components/SwitchRow";
import type { Subject } from "./subjects";

interface Props<Item> {
  subject: Subject<Item>;
  preview: Preview<Item>;
  /** A newer preview is on its way. */
  stale: boolean;
  /** What the admin must decide first. */
  undecided?: string;
  onPublished(message: string): void;
  onReadAgain(): void;
}

export function PublishControls<Item>(props: Props<Item>): ReactElement {
  const { subject, preview, stale, undecided, onPublished, onReadAgain } = props;
  const { problems, warnings, changes } = preview;
  const [leaveOut, setLeaveOut] = useState(false);
  const [confirming, setConfirming] = useState(false);
  const amount = formatCount(changes.length, subject.noun);
  const badRows = formatCount(problems.length, "row");

  const publishing = useMutation({ mutationFn: () => subject.publish(preview) });
  function publish(): void {
    setConfirming(false);
    const leftOut = problems.length > 0 ? ` Left out ${badRows}.` : "";
    publishing.mutate(undefined, { onSuccess: () => onPublished(`Published ${amount}.${leftOut}`) });
  }

  const blocker =
    problems.length > 0 && !leaveOut ? "Correct the file, or leave out the rows with problems." : undecided;
  const isConflict = publishing.error instanceof ApiError && publishing.error.status === 409;
  return (
    <>
      {problems.length > 0 && (
        <SwitchRow title={`Leave out ${badRows} with problems`} value={leaveOut} onChange={setLeaveOut} />
      )}
      <InlineMessage text={publishing.error?.message}>
        {isConflict && <Button label="Preview again" small variant="secondary" onPress={onReadAgain} />}
      </InlineMessage>
      <Button
        label={`Publish ${amount}`}
        disabled={stale || blocker !== undefined}
        busy={publishing.isPending}
        onPress={warnings.length > 0 ? () => setConfirming(true) : publish}
      />
      <AppText variant="detail" colour="textMuted" centred>
        {blocker ?? "Nothing is saved until you publish."}
      </AppText>
      {confirming && (
        <ConfirmSheet
          title={`Publish despite ${formatCount(warnings.length, "warning")}?`}
          message={warnings.join("\n\n")}
          confirmLabel="Publish anyway"
          onConfirm={publish}
          onClose={() => setConfirming(false)}
        />
      )}
    </>
  );
}
