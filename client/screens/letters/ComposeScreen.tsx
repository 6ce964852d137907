import { type ReactElement, useState } from "react";
import { id } from "@shared/schemas/common";
import { Screen } from "@/components/Screen";
import { SignInPrompt } from "@/components/SignInPrompt";
import type { ScreenProps } from "@/navigation/types";
import { randomId } from "@/platform/randomId";
import { useUser } from "@/stores/session";
import { LetterForm } from "./LetterForm";

export function ComposeScreen({ route, navigation }: ScreenProps<"Compose">): ReactElement {
  const user = useUser();
  const [newId] = useState(randomId);
  const draftId = id.safeParse(route.params?.draftId).data ?? newId;
  return (
    <Screen title="Compose a letter">
      {user ? (
        <LetterForm
          key={`${user.id} ${draftId}`}
          userId={user.id}
          draftId={draftId}
          officerId={id.safeParse(route.params?.officerId).data}
          // With the draft in the address, a browser's reload comes back to it.
          onKept={() => route.params?.draftId === draftId || navigation.setParams({ draftId })}
          onSaved={() => navigation.popTo("Letters")}
          onSubmitted={(letterId) => navigation.isFocused() && navigation.replace("Letter", { id: letterId })}
        />
      ) : (
        <SignInPrompt message="Sign in to write a letter" />
      )}
    </Screen>
  );
}
