import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { formatNumber } from "@shared/numbers";
import { AppText } from "@/components/AppText";
import { IconButton } from "@/components/IconButton";
import { GAP } from "@/theme";

interface Props<T> {
  /** Names the arrows, as in "Next problems". */
  what: string;
  list: T[];
  size: number;
  render(each: T, index: number): ReactElement;
}

/** A long list, a page at a time. The arrows are above it, where they stay put from page to page. */
export function Paged<T>({ what, list, size, render }: Props<T>): ReactElement {
  const [page, setPage] = useState(0);
  const pages = Math.ceil(list.length / size);
  const start = Math.min(page, pages - 1) * size;
  const rows = list.slice(start, start + size);
  // They wrap round, so the last page is one press away.
  const turn = (step: number): void => setPage((start / size + step + pages) % pages);
  return (
    <>
      {pages > 1 && (
        <View style={styles.arrows}>
          <AppText variant="detail" colour="textMuted" aria-live="polite" style={styles.place}>
            {formatNumber(start + 1)} to {formatNumber(start + rows.length)} of {formatNumber(list.length)}
          </AppText>
          <IconButton
            icon="chevron-back"
            label={`Previous ${what}`}
            variant="card"
            onPress={() => turn(-1)}
          />
          <IconButton icon="chevron-forward" label={`Next ${what}`} variant="card" onPress={() => turn(1)} />
        </View>
      )}
      {rows.map((each, index) => render(each, start + index))}
    </>
  );
}

const styles = StyleSheet.create({
  arrows: { flexDirection: "row", alignItems: "center", gap: GAP },
  place: { flex: 1 },
});
