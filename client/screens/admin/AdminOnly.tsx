import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Screen } from "@/components/Screen";
import { SignInPrompt } from "@/components/SignInPrompt";
import { StateMessage } from "@/components/StateMessage";
import { useSession, useUser } from "@/stores/session";

interface Props {
  /** The header's title for those who are turned away. */
  title?: string;
  /** A whole screen. */
  children: ReactNode;
}

export function AdminOnly({ title = "Admin console", children }: Props): ReactElement {
  const user = useUser();
  const admitted = user?.role === "admin";
  // When a session runs out the screen is only hidden, so that what was typed is there after signing in again.
  const expired = useSession((state) => state.expired);
  return (
    <>
      {(admitted || expired) && <View style={admitted ? styles.shown : styles.hidden}>{children}</View>}
      {!admitted && (
        <Screen title={title}>
          {user ? (
            <StateMessage
              icon="lock-closed-outline"
              tone="gold"
              message="The admin console is for admins"
              hint="An admin can give you the role."
            />
          ) : (
            <SignInPrompt message="Sign in as an admin to use the console" />
          )}
        </Screen>
      )}
    </>
  );
}

const styles = StyleSheet.create({ shown: { flex: 1 }, hidden: { display: "none" } });
