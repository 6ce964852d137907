import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { Emblem } from "@/components/Emblem";
import { RowGroup } from "@/components/RowGroup";
import { Screen } from "@/components/Screen";
import { useOrganisation } from "@/queries/organisation";
import { CREDITS, type Passage, PRIVACY } from "./aboutText";

function Passages({ label, passages }: { label: string; passages: Passage[] }): ReactElement {
  return (
    <RowGroup label={label}>
      {passages.map(({ title, text }) => (
        <View key={title} style={styles.passage}>
          <AppText variant="strong" heading={3}>
            {title}
          </AppText>
          <AppText selectable>{text}</AppText>
        </View>
      ))}
    </RowGroup>
  );
}

export function AboutScreen(): ReactElement {
  const organisation = useOrganisation().data?.name;
  return (
    <Screen title="About">
      <View style={styles.identity}>
        <Emblem size={72} />
        <AppText variant="title" centred>
          Youth Companion
        </AppText>
        {organisation && (
          <AppText colour="textMuted" centred>
            {organisation}
          </AppText>
        )}
      </View>
      <Passages label="Privacy" passages={PRIVACY} />
      <Passages label="Credits" passages={CREDITS} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: "center", gap: 4, paddingVertical: 8 },
  passage: { padding: 14, gap: 2 },
});
