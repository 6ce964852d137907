import type { ReactElement } from "react";
import { profileInput } from "@shared/schemas/account";
import { Button } from "@/components/Button";
import { FormField } from "@/components/FormField";
import { InlineMessage } from "@/components/InlineMessage";
import { Sheet } from "@/components/Sheet";
import { useApiForm } from "@/hooks/useApiForm";
import { rename } from "@/queries/profile";

const nameInput = profileInput.pick({ displayName: true });

export function NameSheet({ displayName, onClose }: { displayName: string; onClose(): void }): ReactElement {
  const form = useApiForm(nameInput, { displayName }, (body) => rename(body).then(onClose));
  return (
    <Sheet title="Your name" onClose={onClose}>
      <FormField
        control={form.control}
        name="displayName"
        label="Display name"
        hint="Admins see it beside your registrations and letters."
        autoComplete="name"
        autoCapitalize="words"
        onSubmitEditing={form.submit}
      />
      <InlineMessage text={form.failure} />
      <Button label="Save" busy={form.submitting} onPress={form.submit} />
    </Sheet>
  );
}
