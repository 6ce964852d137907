import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from "react";
import { FlatList, Platform, StyleSheet, useWindowDimensions, type View } from "react-native";
import type { Point } from "@shared/geo/point";
import { formatCount } from "@shared/numbers";
import type { Centre } from "@shared/schemas/centre";
import { Button } from "@/components/Button";
import { useReducedMotion } from "@/hooks/useReducedMotion";
import { GUTTER } from "@/theme";
import { usePaused } from "../usePaused";
import { CentreRow } from "./CentreRow";

interface Props {
  centres: Centre[];
  origin: Point | null;
  /** What the member asked to see. A new one starts again from the top. */
  subject: string;
  typing: boolean;
  chosenId?: string;
  /** Each new object scrolls to the chosen row, or to the top. */
  scroll?: { to: "chosen" | "top" };
  header: ReactElement;
  empty: ReactElement;
  onOpen(id: string): void;
  onShowPin?(centre: Centre): void;
  onRefresh(): Promise<unknown>;
}

/** Rows differ in height, so a list must draw its way to one. Past this many, it starts again from that row. */
const FURTHEST_SCROLL = 40;
/** In pixels, at the least. */
const AROUND_LIST = 280;
const SHORTEST_ROW = 72;
const RETRY = 80;
const MOST_TRIES = 40;

export function CentreList({
  centres,
  origin,
  subject,
  typing,
  chosenId,
  scroll,
  header,
  empty,
  onOpen,
  onShowPin,
  onRefresh,
}: Props): ReactElement {
  const list = useRef<FlatList<Centre>>(null);
  const chosenRow = useRef<View>(null);
  const missed = useRef(false);
  const animated = !useReducedMotion();
  const [refreshing, setRefreshing] = useState(false);
  const [skip, setSkip] = useState({ subject, rows: 0 });
  if (skip.subject !== subject) setSkip({ subject, rows: 0 });
  const first = skip.rows < centres.length ? skip.rows : 0;

  // While the member types, only the rows that can be seen are drawn. The rest follow at the first pause.
  const screenful = Math.max(6, Math.ceil((useWindowDimensions().height - AROUND_LIST) / SHORTEST_ROW));
  const settled = usePaused(subject, typing) === subject;

  const toTop = (): void => list.current?.scrollToOffset({ offset: 0, animated: false });
  useEffect(toTop, [subject, first]);

  /** Whether it got there. */
  const reveal = useEffectEvent((): boolean => {
    const index = centres.findIndex(({ id }) => id === chosenId);
    const row = chosenRow.current;
    if (index < 0) return true;
    if (!row && (index < first || index > first + FURTHEST_SCROLL)) {
      setSkip({ subject, rows: index > FURTHEST_SCROLL ? index : 0 });
      return false;
    }
    if (row && Platform.OS === "web") {
      // A browser does not tell the list when a row moves, so there the row itself is asked.
      (row as unknown as HTMLElement).scrollIntoView({
        block: "nearest",
        behavior: animated ? "smooth" : "auto",
      });
      return true;
    }
    missed.current = false;
    list.current?.scrollToIndex({
      index: index - first,
      viewPosition: 0.5,
      animated: animated && row !== null,
    });
    return row !== null && !missed.current;
  });
  useEffect(() => {
    if (scroll?.to === "top") return toTop();
    if (!scroll || reveal()) return;
    let tries = 0;
    const timer = setInterval(() => (reveal() || ++tries === MOST_TRIES) && clearInterval(timer), RETRY);
    return () => clearInterval(timer);
  }, [scroll]);

  return (
    <FlatList
      ref={list}
      data={centres.slice(first, settled ? undefined : first + screenful)}
      // By place in the list, so that a keystroke rewrites the rows rather than making new ones.
      keyExtractor={(_, index) => String(index)}
      renderItem={({ item, index }) => (
        <CentreRow
          ref={item.id === chosenId ? chosenRow : undefined}
          centre={item}
          rank={first + index + 1}
          chosen={item.id === chosenId}
          {...{ origin, onOpen, onShowPin }}
        />
      )}
      initialNumToRender={screenful}
      maxToRenderPerBatch={4}
      onScrollToIndexFailed={({ index, averageItemLength }) => {
        missed.current = true;
        list.current?.scrollToOffset({ offset: index * averageItemLength, animated: false });
      }}
      ListHeaderComponent={
        <>
          {header}
          {first > 0 && (
            <Button
              small
              variant="plain"
              icon="chevron-up"
              label={`Show the ${formatCount(first, "centre")} above`}
              onPress={() => setSkip({ subject, rows: 0 })}
            />
          )}
        </>
      }
      ListEmptyComponent={empty}
      contentContainerStyle={styles.rows}
      keyboardShouldPersistTaps="handled"
      // A browser takes any scroll for a drag, and would drop the focus as the results change.
      keyboardDismissMode={Platform.OS === "web" ? "none" : "on-drag"}
      automaticallyAdjustKeyboardInsets
      refreshing={refreshing}
      onRefresh={() => {
        setRefreshing(true);
        void onRefresh().finally(() => setRefreshing(false));
      }}
    />
  );
}

const styles = StyleSheet.create({ rows: { paddingHorizontal: GUTTER, paddingBottom: GUTTER } });
