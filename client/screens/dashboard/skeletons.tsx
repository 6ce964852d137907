import type { ReactElement, ReactNode } from "react";
import { type DimensionValue, StyleSheet, View, type ViewStyle } from "react-native";
import { rowStyles } from "@/components/ListRow";
import { Skeleton } from "@/components/Loading";
import { RowGroup } from "@/components/RowGroup";
import { RADIUS, textUnits, TOUCH } from "@/theme";

/** Several shapes that a screen reader meets as one. */
function Shapes({ style, children }: { style?: ViewStyle; children: ReactNode }): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading">
      <View aria-hidden style={style}>
        {children}
      </View>
    </View>
  );
}

function Line({ width, height = 12 }: { width: DimensionValue; height?: number }): ReactElement {
  return <Skeleton width={width} height={textUnits(height)} radius={8} />;
}

export function PrayerSkeleton({ dial }: { dial: number }): ReactElement {
  return (
    <Shapes style={styles.prayer}>
      <View style={styles.top}>
        <View style={styles.lines}>
          <Line width="55%" height={30} />
          <Line width="45%" height={18} />
          <Line width="85%" height={42} />
        </View>
        <Skeleton width={dial} height={dial} radius={dial / 2} />
      </View>
      <Line width="100%" height={40} />
    </Shapes>
  );
}

export function RowsSkeleton({ count, height }: { count: number; height: number }): ReactElement {
  return (
    <Shapes>
      <RowGroup>
        {Array.from({ length: count }, (_, row) => (
          <View key={row} style={[rowStyles.row, { height: textUnits(height) }]}>
            <Skeleton width={54} height={58} radius={RADIUS.tile} />
            <View style={styles.lines}>
              <Line width="80%" height={14} />
              <Line width="50%" />
            </View>
          </View>
        ))}
      </RowGroup>
    </Shapes>
  );
}

/** For a section whose place depends on how many events there are: it holds no words that could be seen to jump. */
export function SectionSkeleton({ testID, children }: { testID: string; children: ReactNode }): ReactElement {
  return (
    <View testID={testID}>
      <Shapes>
        <View style={styles.heading}>
          <Line width={130} height={18} />
        </View>
        {children}
      </Shapes>
    </View>
  );
}

const styles = StyleSheet.create({
  prayer: { gap: 16 },
  top: { flexDirection: "row", alignItems: "center", gap: 12, minHeight: textUnits(136) },
  lines: { flex: 1, gap: 10 },
  heading: { justifyContent: "center", minHeight: TOUCH, paddingHorizontal: 4 },
});
