import { type ReactElement, useState } from "react";
import { LIMITS } from "@shared/limits";
import { passwordChangeInput } from "@shared/schemas/account";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { FormField, NEW_PASSWORD_INPUT, PASSWORD_INPUT } from "@/components/FormField";
import { InlineMessage } from "@/components/InlineMessage";
import { Screen } from "@/components/Screen";
import { SignInPrompt } from "@/components/SignInPrompt";
import { StateMessage } from "@/components/StateMessage";
import { useApiForm } from "@/hooks/useApiForm";
import type { ScreenProps } from "@/navigation/types";
import { changePassword } from "@/queries/profile";
import { useUser } from "@/stores/session";

function PasswordForm({ onChanged }: { onChanged(): void }): ReactElement {
  const form = useApiForm(passwordChangeInput, { currentPassword: "", newPassword: "" }, (body) =>
    changePassword(body).then(onChanged),
  );
  return (
    <Card>
      <FormField
        control={form.control}
        name="currentPassword"
        label="Current password"
        {...PASSWORD_INPUT}
        onSubmitEditing={() => form.setFocus("newPassword")}
      />
      <FormField
        control={form.control}
        name="newPassword"
        label="New password"
        hint={`At least ${LIMITS.passwordMin} characters`}
        {...NEW_PASSWORD_INPUT}
        onSubmitEditing={form.submit}
      />
      <InlineMessage text={form.failure} />
      <Button label="Change password" busy={form.submitting} onPress={form.submit} />
    </Card>
  );
}

export function ChangePasswordScreen({ navigation }: ScreenProps<"ChangePassword">): ReactElement {
  const user = useUser();
  const [changed, setChanged] = useState(false);
  return (
    <Screen title="Change password">
      {changed ? (
        <StateMessage
          icon="checkmark-circle-outline"
          message="Your password has been changed"
          hint="Your other devices have been signed out."
          action={{ label: "Done", onPress: () => navigation.goBack() }}
        />
      ) : user ? (
        <PasswordForm onChanged={() => setChanged(true)} />
      ) : (
        <SignInPrompt message="Sign in to change your password" />
      )}
    </Screen>
  );
}
