import type { ComponentProps, ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { PickerChip } from "@/components/PickerChip";
import { GAP } from "@/theme";

export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Card>
      <AppText variant="section" heading={2}>
        {title}
      </AppText>
      {children}
    </Card>
  );
}

/** Controls side by side, on as many lines as they need. */
export function Wrapping({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.wrapping}>{children}</View>;
}

/** A picker under its label. */
export function Choice<T>(picker: ComponentProps<typeof PickerChip<T>>): ReactElement {
  return (
    <View style={styles.choice}>
      <AppText variant="label">{picker.label}</AppText>
      <PickerChip {...picker} />
    </View>
  );
}

const styles = StyleSheet.create({
  wrapping: { flexDirection: "row", flexWrap: "wrap", alignItems: "flex-start", gap: GAP },
  choice: { maxWidth: "100%", alignItems: "flex-start" },
});
