import type { ReactElement } from "react";
import { ScrollView, StyleSheet, View, type ViewProps } from "react-native";
import { useIsWide } from "@/hooks/useIsWide";
import { GUTTER } from "@/theme";

/** Chips on one line that scrolls to the screen's edges. With room to spare, or `wrap`, they take more lines. */
export function ChipRow({ wrap, ...group }: ViewProps & { wrap?: boolean }): ReactElement {
  if (useIsWide() || wrap) return <View {...group} style={[styles.chips, styles.wrapping]} />;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.line}
    >
      <View {...group} style={[styles.chips, styles.inset]} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  line: { flexGrow: 0, marginHorizontal: -GUTTER },
  chips: { flexDirection: "row", columnGap: 4 },
  wrapping: { flexWrap: "wrap" },
  inset: { paddingHorizontal: GUTTER },
});
