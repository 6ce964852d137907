import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { formatAge } from "@shared/time/format";
import { MINUTE } from "@shared/time/wallClock";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { ConfirmSheet } from "@/components/ConfirmSheet";
import { IconButton } from "@/components/IconButton";
import { ListRow } from "@/components/ListRow";
import { ListScreen } from "@/components/ListScreen";
import { Screen } from "@/components/Screen";
import { SignInPrompt } from "@/components/SignInPrompt";
import { useNow } from "@/hooks/useClock";
import type { ScreenProps } from "@/navigation/types";
import { rememberLetter, useLetters } from "@/queries/letters";
import { deleteDraft, type Draft, useDrafts } from "@/stores/drafts";
import { useUser } from "@/stores/session";
import { StatusBadge } from "./StatusBadge";
import { UnsavedDraftsNote } from "./UnsavedDraftsNote";

function subjectOf({ letter }: Draft): string {
  return letter.subject.trim() || "No subject";
}

export function LettersScreen({ navigation }: ScreenProps<"Letters">): ReactElement {
  const user = useUser();
  const letters = useLetters();
  const drafts = useDrafts(user?.id);
  const now = useNow(MINUTE);
  const [deleting, setDeleting] = useState<Draft | null>(null);

  if (!user) {
    return (
      <Screen title="Letters">
        <SignInPrompt message="Sign in to write and read your letters" />
      </Screen>
    );
  }
  return (
    <ListScreen
      title="Letters"
      query={letters}
      empty={
        drafts.length > 0
          ? null
          : {
              icon: "mail-outline",
              message: "No letters yet",
              hint: "You can write to the worldwide head or to an office.",
            }
      }
      renderItem={(letter) => (
        <Card flush>
          <ListRow
            icon="mail-outline"
            title={letter.subject}
            detail={`To ${letter.recipientTitle} · ${formatAge(Date.parse(letter.createdAt), now)}`}
            onPress={() => {
              rememberLetter(letter);
              navigation.navigate("Letter", { id: letter.id });
            }}
          >
            <View style={styles.status}>
              <StatusBadge status={letter.status} />
            </View>
          </ListRow>
        </Card>
      )}
    >
      <Button label="Compose a letter" icon="create-outline" onPress={() => navigation.navigate("Compose")} />
      <UnsavedDraftsNote />
      {drafts.map((draft) => (
        <Card key={draft.id} flush>
          <ListRow
            icon="create-outline"
            tone="gold"
            title={subjectOf(draft)}
            detail={`On this device · ${formatAge(draft.updatedAt, now)}`}
            onPress={() => navigation.navigate("Compose", { draftId: draft.id })}
            action={
              <IconButton
                icon="trash-outline"
                label={`Delete draft: ${subjectOf(draft)}`}
                onPress={() => setDeleting(draft)}
              />
            }
          >
            <View style={styles.status}>
              <StatusBadge status="draft" />
            </View>
          </ListRow>
        </Card>
      ))}
      {deleting && (
        <ConfirmSheet
          title="Delete this draft?"
          message={`“${subjectOf(deleting)}” has not been submitted, and cannot be brought back.`}
          confirmLabel="Delete"
          destructive
          onConfirm={() => {
            deleteDraft(user.id, deleting.id);
            setDeleting(null);
          }}
          onClose={() => setDeleting(null)}
        />
      )}
    </ListScreen>
  );
}

const styles = StyleSheet.create({ status: { marginTop: 4 } });
