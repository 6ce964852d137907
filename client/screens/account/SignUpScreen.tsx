import type { ReactElement } from "react";
import { Button } from "@/components/Button";
import type { ScreenProps } from "@/navigation/types";
import { signUp } from "@/queries/account";
import { NewAccountForm } from "./NewAccountForm";
import { useLeaveOnceSignedIn } from "./useLeaveOnceSignedIn";

export function SignUpScreen({ navigation }: ScreenProps<"SignUp">): ReactElement {
  useLeaveOnceSignedIn();
  return (
    <NewAccountForm
      title="Sign up"
      intro="Your e-mail address is used only to sign you in."
      submitLabel="Sign up"
      create={signUp}
      footer={
        <Button
          label="Have an account? Sign in"
          variant="plain"
          onPress={() => navigation.replace("SignIn")}
        />
      }
    />
  );
}
