import { type ReactElement, useState } from "react";
import { passwordConfirmation, type User } from "@shared/schemas/account";
import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { FormField, PASSWORD_INPUT } from "@/components/FormField";
import { InlineMessage } from "@/components/InlineMessage";
import { Screen } from "@/components/Screen";
import { SignInPrompt } from "@/components/SignInPrompt";
import { StateMessage } from "@/components/StateMessage";
import { useApiForm } from "@/hooks/useApiForm";
import type { ScreenProps } from "@/navigation/types";
import { deleteAccount } from "@/queries/profile";
import { useUser } from "@/stores/session";

function DeletionForm({ user, onDeleted }: { user: User; onDeleted(): void }): ReactElement {
  const form = useApiForm(passwordConfirmation, { password: "" }, (body) =>
    deleteAccount(user.id, body).then(onDeleted),
  );
  return (
    <Card>
      <AppText variant="strong">This cannot be undone.</AppText>
      <AppText>
        The account of {user.email} will be erased, with its letters, saved estimates and notices, and its
        drafts on this device. Your registrations will be cancelled, and your places given to those who are
        waiting.
      </AppText>
      <FormField control={form.control} name="password" label="Password" {...PASSWORD_INPUT} />
      <InlineMessage text={form.failure} />
      <Button label="Delete my account" variant="danger" busy={form.submitting} onPress={form.submit} />
    </Card>
  );
}

export function DeleteAccountScreen({ navigation }: ScreenProps<"DeleteAccount">): ReactElement {
  const user = useUser();
  const [deleted, setDeleted] = useState(false);
  return (
    <Screen title="Delete account">
      {deleted ? (
        <StateMessage
          icon="checkmark-circle-outline"
          message="Your account has been deleted"
          hint="You can go on using the app as a guest."
          action={{ label: "Done", onPress: () => navigation.popToTop() }}
        />
      ) : user ? (
        <DeletionForm user={user} onDeleted={() => setDeleted(true)} />
      ) : (
        <SignInPrompt message="Sign in to delete your account" />
      )}
    </Screen>
  );
}
