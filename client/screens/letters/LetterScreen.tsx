import type { ReactElement } from "react";
import { formatAge } from "@shared/time/format";
import { MINUTE } from "@shared/time/wallClock";
import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { InlineMessage } from "@/components/InlineMessage";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { SignInPrompt } from "@/components/SignInPrompt";
import { useNow } from "@/hooks/useClock";
import type { ScreenProps } from "@/navigation/types";
import { useLetter } from "@/queries/letters";
import { useUser } from "@/stores/session";
import { StatusBadge } from "./StatusBadge";

export function LetterScreen({ route }: ScreenProps<"Letter">): ReactElement {
  const user = useUser();
  const query = useLetter(route.params.id);
  const now = useNow(MINUTE);
  return (
    <Screen title="Letter">
      {user ? (
        <QueryView query={query}>
          {(letter) => (
            <>
              <Card>
                <StatusBadge status={letter.status} />
                <AppText variant="title" heading={2}>
                  {letter.subject}
                </AppText>
                <AppText variant="detail" colour="textMuted">
                  To {letter.recipientTitle} · {formatAge(Date.parse(letter.createdAt), now)}
                </AppText>
                <AppText variant="reading" selectable>
                  {letter.body}
                </AppText>
                {letter.contact && (
                  <AppText variant="detail" colour="textMuted">
                    Contact details: {letter.contact}
                  </AppText>
                )}
              </Card>
              <InlineMessage
                tone="green"
                icon="lock-closed-outline"
                text="This letter has been sent and cannot be edited."
              />
            </>
          )}
        </QueryView>
      ) : (
        <SignInPrompt message="Sign in to read this letter" />
      )}
    </Screen>
  );
}
