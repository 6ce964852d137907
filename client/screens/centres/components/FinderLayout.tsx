import { type ReactElement, type ReactNode, useState } from "react";
import { type StyleProp, StyleSheet, useWindowDimensions, View, type ViewStyle } from "react-native";
import { useIsWide } from "@/hooks/useIsWide";
import { GUTTER, WIDTHS } from "@/theme";

interface Props {
  controls: ReactNode;
  map(style: StyleProp<ViewStyle>): ReactNode;
  /** Is given the map when that must scroll away with the rows. */
  list(map: ReactNode): ReactNode;
}

/** The map is beside the list on a wide window, and above it on a phone: fixed if that leaves room for rows. */
export function FinderLayout({ controls, map, list }: Props): ReactElement {
  const wide = useIsWide();
  const mapHeight = Math.max(200, Math.min(340, Math.round(useWindowDimensions().height * 0.32)));
  const [bodyHeight, setBodyHeight] = useState(Infinity);
  const [controlsHeight, setControlsHeight] = useState(0);
  // The controls grow with the reader's text, and so stand in for the height of a row.
  const fixed = bodyHeight - controlsHeight - mapHeight >= 2.2 * controlsHeight;
  const above = (style?: ViewStyle): ReactNode => map([{ height: mapHeight }, style]);

  return (
    <View
      style={styles.body}
      onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setBodyHeight(layout.height)}
    >
      <View style={wide ? styles.side : styles.whole}>
        <View
          style={styles.controls}
          onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setControlsHeight(layout.height)}
        >
          {controls}
        </View>
        {!wide && fixed && above(styles.inset)}
        {list(!wide && !fixed && above())}
      </View>
      {wide && map(styles.beside)}
    </View>
  );
}

const styles = StyleSheet.create({
  body: {
    flex: 1,
    flexDirection: "row",
    justifyContent: "center",
    alignSelf: "center",
    width: "100%",
    maxWidth: WIDTHS.wide,
  },
  whole: { flex: 1 },
  side: { width: 450 },
  controls: { gap: 2, paddingHorizontal: GUTTER, paddingTop: 12, paddingBottom: 4 },
  inset: { marginHorizontal: GUTTER, marginBottom: 4 },
  beside: { flex: 1, marginVertical: 12, marginRight: GUTTER },
});
