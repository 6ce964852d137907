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

const CAUSES: Record<Conflict["cause"], string> = {
  saved: "Another admin saved this first.",
  deleted: "Another admin deleted this.",
  exists: "This is already published.",
};

interface Props {
  conflict: Conflict;
  onChosen(keptMine: boolean): void;
}

export function ConflictCard({ conflict, onChosen }: Props): ReactElement {
  const { cause, changes, keepMine, takeTheirs } = conflict;
  const deleted = cause === "deleted";
  function choose(mine: boolean): void {
    (mine ? keepMine : takeTheirs)();
    onChosen(mine);
  }
  return (
    <Card highlighted testID="conflict">
      <InlineMessage text={`${CAUSES[cause]} Your changes have not been saved. Choose below how to go on.`} />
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
          onPress={() => choose(true)}
        />
        {!deleted && <Button label="Discard my changes" variant="secondary" onPress={() => choose(false)} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ buttons: { flexDirection: "row", flexWrap: "wrap", gap: GAP } });
