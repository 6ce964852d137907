import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { Badge } from "@/components/Badge";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { InlineMessage } from "@/components/InlineMessage";
import { GAP } from "@/theme";
import { describe } from "./draft";
import type { Conflict } from "./useEditor";

export function ConflictCard({ conflict, onKept }: { conflict: Conflict; onKept(): void }): ReactElement {
  const { deleted, changes, keepMine, takeTheirs } = conflict;
  return (
    <Card highlighted testID="conflict">
      <InlineMessage
        text={`Another admin ${deleted ? "deleted" : "saved"} this first. Your changes have not been saved.`}
      />
      {changes.map(({ field, content, clashes }) => (
        <View key={field.name}>
          <AppText variant="label">{field.label} is now</AppText>
          <AppText selectable>{describe(field, content)}</AppText>
          {clashes && <Badge tone="danger" label="Your change would replace this" />}
        </View>
      ))}
      <View style={styles.buttons}>
        <Button
          label={deleted ? "Keep mine as a new one" : "Add my changes to theirs"}
          onPress={() => {
            keepMine();
            onKept();
          }}
        />
        {!deleted && <Button label="Discard my changes" variant="secondary" onPress={takeTheirs} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ buttons: { flexDirection: "row", flexWrap: "wrap", gap: GAP } });
