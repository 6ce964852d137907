import type { ReactElement } from "react";
import { resetInput } from "@shared/schemas/account";
import { Button } from "@/components/Button";
import { EMAIL_INPUT, FormField, NEW_PASSWORD_INPUT } from "@/components/FormField";
import { useApiForm } from "@/hooks/useApiForm";
import type { ScreenProps } from "@/navigation/types";
import { resetPassword } from "@/queries/account";
import { AccountForm } from "./AccountForm";
import { useLeaveOnceSignedIn } from "./useLeaveOnceSignedIn";

export function ResetPasswordScreen({ navigation }: ScreenProps<"ResetPassword">): ReactElement {
  const form = useApiForm(resetInput, { email: "", code: "", password: "" }, resetPassword);
  useLeaveOnceSignedIn();
  return (
    <AccountForm
      title="Reset password"
      intro="Ask one of your organisation's admins for a one-time code, then choose a new password here."
      submitLabel="Set new password"
      form={form}
      footer={<Button label="Back to Sign in" variant="plain" onPress={() => navigation.replace("SignIn")} />}
    >
      <FormField
        control={form.control}
        name="email"
        label="E-mail"
        {...EMAIL_INPUT}
        onSubmitEditing={() => form.setFocus("code")}
      />
      <FormField
        control={form.control}
        name="code"
        label="One-time code"
        autoCapitalize="characters"
        autoComplete="one-time-code"
        autoCorrect={false}
        onSubmitEditing={() => form.setFocus("password")}
      />
      <FormField
        control={form.control}
        name="password"
        label="New password"
        {...NEW_PASSWORD_INPUT}
        onSubmitEditing={form.submit}
      />
    </AccountForm>
  );
}
