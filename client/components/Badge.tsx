import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useColours } from "@/theme";
import { AppText } from "./AppText";
import { type Tone, TONES } from "./tones";

export function Badge({ label, tone = "green" }: { label: string; tone?: Tone }): ReactElement {
  const { tint, ink } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: useColours()[tint] }]}>
      <AppText variant="caption" colour={ink} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: "flex-start",
    maxWidth: "100%",
    borderRadius: 8,
    paddingHorizontal: 8,
    paddingVertical: 2,
  },
  label: { fontWeight: "700" },
});
