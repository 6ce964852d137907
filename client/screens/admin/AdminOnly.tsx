import type { ReactNode } from "react";
import { Screen } from "@/components/Screen";
import { SignInPrompt } from "@/components/SignInPrompt";
import { StateMessage } from "@/components/StateMessage";
import { useUser } from "@/stores/session";

interface Props {
  /** The header's title for those who are turned away. */
  title?: string;
  /** A whole screen, which is not mounted for anyone but an admin. */
  children: ReactNode;
}

export function AdminOnly({ title = "Admin console", children }: Props): ReactNode {
  const user = useUser();
  if (user?.role === "admin") return children;
  return (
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
  );
}
