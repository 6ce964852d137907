import type { ReactElement } from "react";
import { View, type ViewProps } from "react-native";
import { GAP, GUTTER, RADIUS, themedStyles } from "@/theme";

interface Props extends ViewProps {
  /** A gold leading edge. */
  highlighted?: boolean;
  /** No padding, for rows or pictures that reach the edges. */
  flush?: boolean;
}

export function Card({ highlighted, flush, style, ...rest }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[styles.card, flush ? styles.flush : styles.padded, highlighted && styles.highlighted, style]}
      {...rest}
    />
  );
}

const useStyles = themedStyles((colours) => ({
  card: { backgroundColor: colours.card, borderRadius: RADIUS.card },
  padded: { padding: GUTTER, gap: GAP },
  flush: { overflow: "hidden" },
  highlighted: { borderLeftWidth: 4, borderLeftColor: colours.gold },
}));
