import { Children, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useIsWide } from "@/hooks/useIsWide";
import { GAP, GUTTER } from "@/theme";

/** Side by side on a laptop, and one below another on a phone. */
export function Columns({ children }: { children: ReactNode }): ReactElement {
  const wide = useIsWide();
  return (
    <View style={wide ? styles.across : styles.down}>
      {Children.map(children, (child) => (
        <View style={[styles.down, wide && styles.column]}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  across: { flexDirection: "row", alignItems: "flex-start", gap: GUTTER },
  down: { gap: GAP },
  column: { flex: 1 },
});
