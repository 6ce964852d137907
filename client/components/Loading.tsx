import type { ReactElement } from "react";
import { ActivityIndicator, type DimensionValue, StyleSheet, View } from "react-native";
import { RADIUS, useColours } from "@/theme";

export function Spinner(): ReactElement {
  return (
    <ActivityIndicator aria-label="Loading" size="large" color={useColours().green} style={styles.spinner} />
  );
}

interface SkeletonProps {
  height: DimensionValue;
  width?: DimensionValue;
  radius?: number;
}

/** Holds the place of content that is on its way, so that nothing jumps when it comes. */
export function Skeleton({ height, width, radius = RADIUS.card }: SkeletonProps): ReactElement {
  return (
    <View
      role="progressbar"
      aria-label="Loading"
      style={{ height, width, borderRadius: radius, backgroundColor: useColours().divider }}
    />
  );
}

const styles = StyleSheet.create({ spinner: { padding: 40 } });
