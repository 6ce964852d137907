import { useMutation } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import type { User } from "@shared/schemas/account";
import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { InlineMessage } from "@/components/InlineMessage";
import { Sheet } from "@/components/Sheet";
import { issueResetCode, setRole } from "@/queries/adminMembers";
import { useUser } from "@/stores/session";
import { report } from "./Outcome";

/** One sheet for every step, since iOS cannot present a second while the first is closing. */
export function PersonSheet({ person, onClose }: { person: User; onClose(): void }): ReactElement {
  const { id, displayName, email } = person;
  const isAdmin = person.role === "admin";
  const isMe = useUser()?.id === id;
  const [asking, setAsking] = useState(false);
  const code = useMutation({ mutationFn: () => issueResetCode(id) });
  const role = useMutation({
    mutationFn: () => setRole(id, isAdmin ? "member" : "admin"),
    onSuccess() {
      report("people", `${displayName} is ${isAdmin ? "no longer" : "now"} an admin.`);
      onClose();
    },
  });
  const consequence = isAdmin
    ? `${isMe ? "You" : displayName} will lose the console at once.`
    : `${displayName} will be able to change all content, read every letter and manage people.`;

  return (
    <Sheet title={displayName} onClose={onClose}>
      <AppText colour="textMuted" selectable>
        {email}
      </AppText>
      <Card>
        <AppText variant="strong" heading={3}>
          Role: {isAdmin ? "admin" : "member"}
        </AppText>
        {asking ? (
          <>
            <InlineMessage tone={role.error ? "danger" : "gold"} text={role.error?.message ?? consequence} />
            <Button
              label={isAdmin ? "Yes, remove the role" : "Yes, make admin"}
              variant={isAdmin ? "danger" : "primary"}
              busy={role.isPending}
              onPress={() => role.mutate()}
            />
            <Button label="Not now" variant="plain" onPress={onClose} />
          </>
        ) : (
          <Button
            label={isAdmin ? "Remove admin role" : "Make admin"}
            variant="secondary"
            onPress={() => setAsking(true)}
          />
        )}
      </Card>
      <Card>
        <AppText variant="strong" heading={3}>
          Forgotten password
        </AppText>
        {code.data ? (
          <>
            <AppText variant="title" centred selectable role="status" testID="reset-code">
              {code.data}
            </AppText>
            <AppText variant="detail" colour="textMuted">
              It works once, within 24 hours, and is not shown again. The member enters it on the Reset
              password screen, which opens from Sign in.
            </AppText>
          </>
        ) : (
          <>
            <AppText variant="detail" colour="textMuted">
              Whoever holds the code can take over this account, so be sure who is asking.
            </AppText>
            <InlineMessage text={code.error?.message} />
            <Button
              label="Issue a one-time code"
              variant="secondary"
              busy={code.isPending}
              onPress={() => code.mutate()}
            />
          </>
        )}
      </Card>
    </Sheet>
  );
}
