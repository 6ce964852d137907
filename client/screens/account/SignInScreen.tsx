import type { ReactElement } from "react";
import { signInInput } from "@shared/schemas/account";
import { Button } from "@/components/Button";
import { EMAIL_INPUT, FormField, PASSWORD_INPUT } from "@/components/FormField";
import { useApiForm } from "@/hooks/useApiForm";
import type { ScreenProps } from "@/navigation/types";
import { signIn } from "@/queries/account";
import { useSession } from "@/stores/session";
import { AccountForm } from "./AccountForm";
import { useLeaveOnceSignedIn } from "./useLeaveOnceSignedIn";

export function SignInScreen({ navigation }: ScreenProps<"SignIn">): ReactElement {
  const form = useApiForm(signInInput, { email: "", password: "" }, signIn);
  const expired = useSession((state) => state.expired);
  useLeaveOnceSignedIn();
  return (
    <AccountForm
      title="Sign in"
      intro={
        expired
          ? "Your session has ended. Sign in again to carry on."
          : "Members can register for events and send letters."
      }
      submitLabel="Sign in"
      form={form}
      footer={
        <>
          <Button
            label="New here? Sign up"
            variant="secondary"
            onPress={() => navigation.replace("SignUp")}
          />
          <Button
            label="Forgot password?"
            variant="plain"
            onPress={() => navigation.replace("ResetPassword")}
          />
        </>
      }
    >
      <FormField
        control={form.control}
        name="email"
        label="E-mail"
        {...EMAIL_INPUT}
        onSubmitEditing={() => form.setFocus("password")}
      />
      <FormField
        control={form.control}
        name="password"
        label="Password"
        {...PASSWORD_INPUT}
        onSubmitEditing={form.submit}
      />
    </AccountForm>
  );
}
