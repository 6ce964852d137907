import { type ReactElement, useEffect, useEffectEvent, useState } from "react";
import { useWatch } from "react-hook-form";
import { ApiError } from "@shared/apiClient";
import { LIMITS } from "@shared/limits";
import { formatNumber } from "@shared/numbers";
import { letterInput } from "@shared/schemas/letter";
import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { FormField } from "@/components/FormField";
import { InlineMessage } from "@/components/InlineMessage";
import { useApiForm } from "@/hooks/useApiForm";
import { randomId } from "@/platform/randomId";
import { submitLetter } from "@/queries/letters";
import { deleteDraft, type Draft, findDraft, saveDraft } from "@/stores/drafts";
import { RecipientField } from "./RecipientField";
import { UnsavedDraftsNote } from "./UnsavedDraftsNote";

interface Props {
  userId: string;
  draftId: string;
  officerId: string | undefined;
  /** The draft has been kept as it was typed. */
  onKept(): void;
  onSaved(): void;
  onSubmitted(letterId: string): void;
}

function blankLetter(officerId: string | undefined): Draft["letter"] {
  return {
    recipientType: officerId ? "office" : "head",
    officerId: officerId ?? null,
    subject: "",
    body: "",
    contact: "",
  };
}

function lengthHint(text: string, limit: number): string {
  return `${formatNumber([...text.trim()].length)} of ${formatNumber(limit)} characters`;
}

export function LetterForm({
  userId,
  draftId,
  officerId,
  onKept,
  onSaved,
  onSubmitted,
}: Props): ReactElement {
  const [opened] = useState(() => findDraft(userId, draftId)?.letter ?? blankLetter(officerId));
  const form = useApiForm(letterInput, opened, async (values) => {
    const letter = await submitLetter({
      ...values,
      requestId: findDraft(userId, draftId)?.requestId ?? draftId,
    }).catch((error: unknown) => {
      // An earlier wording did arrive. The member is told, and submitting again sends this one as a new letter.
      if (error instanceof ApiError && error.status === 409) saveDraft(userId, draftId, values, randomId());
      throw error;
    });
    deleteDraft(userId, draftId);
    onSubmitted(letter.id);
  });
  const { control, subscribe, getValues, submitting } = form;
  const [subject, body] = useWatch({ control, name: ["subject", "body"] });

  // Kept on every change, so that neither Back, an ended session nor a closed app loses a word.
  const keep = useEffectEvent((letter: Draft["letter"]) => {
    if (!letter.subject && !letter.body && !letter.contact) return deleteDraft(userId, draftId);
    saveDraft(userId, draftId, letter);
    onKept();
  });
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values, type }) => type === "change" && keep({ ...values }),
      }),
    [subscribe],
  );

  // A paste far past the limit is cut, or it could crowd every draft out of the device's storage.
  const field = { control, readOnly: submitting, maxLength: LIMITS.longText };
  return (
    <>
      <Card>
        <RecipientField control={control} disabled={submitting} />
        <FormField
          {...field}
          name="subject"
          label="Subject"
          hint={lengthHint(subject, LIMITS.letterSubject)}
          onSubmitEditing={() => form.setFocus("body")}
        />
        <FormField {...field} name="body" label="Body" multiline hint={lengthHint(body, LIMITS.letterBody)} />
        <FormField
          {...field}
          name="contact"
          label="Contact details (optional)"
          hint="For a reply. Kept with this letter only."
        />
        <AppText variant="detail" colour="textMuted">
          The organisation’s admins read submitted letters, and see your name. Until then, what you type is
          kept on this device.
        </AppText>
      </Card>
      <UnsavedDraftsNote />
      <InlineMessage text={form.failure} />
      <Button label="Submit" icon="send-outline" busy={submitting} onPress={form.submit} />
      <Button
        label="Save draft"
        variant="secondary"
        disabled={submitting}
        onPress={() => {
          saveDraft(userId, draftId, getValues());
          onSaved();
        }}
      />
    </>
  );
}
