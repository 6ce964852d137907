import type { ReactElement, ReactNode } from "react";
import { Platform, StyleSheet, View, type ViewStyle } from "react-native";
import { Icon } from "@/components/Icon";
import { Touchable } from "@/components/Touchable";
import { GAP, GUTTER, themedStyles } from "@/theme";

interface Props {
  /** The stop that the row rests at, and how many there are. */
  at: number;
  stops: number;
  onMove(to: number): void;
  children: ReactNode;
}

/** The window onto a row of cards, with its dots and arrows. */
export function CarouselFrame({ at, stops, onMove, children }: Props): ReactElement {
  const styles = useStyles();
  // At either end the arrows go round, since a disabled one would drop the keyboard's focus.
  const move = (by: number): void => onMove((at + by + stops) % stops);
  return (
    <>
      <View style={styles.window}>{children}</View>
      {stops > 1 && (
        <View style={styles.pager}>
          <Touchable aria-label="Previous featured item" onPress={() => move(-1)} style={styles.arrow}>
            <Icon name="chevron-back" size={18} colour="greenText" />
          </Touchable>
          <View
            accessible
            role="status"
            aria-live="polite"
            aria-label={`Featured, ${at + 1} of ${stops}`}
            style={styles.dots}
          >
            {Array.from({ length: stops }, (_, index) => (
              <View key={index} style={[styles.dot, index === at && styles.current]} />
            ))}
          </View>
          <Touchable aria-label="Next featured item" onPress={() => move(1)} style={styles.arrow}>
            <Icon name="chevron-forward" size={18} colour="greenText" />
          </Touchable>
        </View>
      )}
    </>
  );
}

export const { row: ROW } = StyleSheet.create({
  row: { flexDirection: "row", gap: GAP, paddingHorizontal: GUTTER },
});

// A browser scrolls a "hidden" box to show what has the focus, which would add to the row's own slide.
const CLIP = (Platform.OS === "web" ? "clip" : "hidden") as ViewStyle["overflow"];

const useStyles = themedStyles((colours) => ({
  window: { marginHorizontal: -GUTTER, overflow: CLIP },
  pager: { flexDirection: "row", alignItems: "center", justifyContent: "center", marginBottom: -GUTTER },
  arrow: { alignItems: "center", justifyContent: "center" },
  dots: { flexDirection: "row", gap: 6 },
  dot: { width: 6, height: 6, borderRadius: 3, backgroundColor: colours.fieldBorder },
  current: { width: 18, backgroundColor: colours.green },
}));
