import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "./AppText";
import { IconButton } from "./IconButton";

interface Props {
  title: string;
  detail?: string | null;
  unit: "day" | "month";
  onStep(by: -1 | 1): void;
}

export function DateArrows({ title, detail, unit, onStep }: Props): ReactElement {
  return (
    <View style={styles.row}>
      <IconButton icon="chevron-back" label={`Previous ${unit}`} onPress={() => onStep(-1)} />
      <View aria-live="polite" style={styles.text}>
        <AppText variant="strong" heading={2} centred>
          {title}
        </AppText>
        {detail ? (
          <AppText variant="detail" colour="textMuted" centred>
            {detail}
          </AppText>
        ) : null}
      </View>
      <IconButton icon="chevron-forward" label={`Next ${unit}`} onPress={() => onStep(1)} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 8, padding: 10 },
  text: { flex: 1 },
});
