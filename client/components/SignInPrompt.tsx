import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StateMessage } from "./StateMessage";

/** Shown to a guest in place of a member's content. Signing in comes back here. */
export function SignInPrompt({ message }: { message: string }): ReactElement {
  const navigation = useNavigation();
  return (
    <StateMessage
      icon="person-outline"
      message={message}
      action={{ label: "Sign in", onPress: () => navigation.navigate("SignIn") }}
    />
  );
}
