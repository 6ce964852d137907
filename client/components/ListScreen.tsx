import { type ReactElement, type ReactNode, useState } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { useOffline } from "@/lib/connectivity";
import { GAP } from "@/theme";
import { Button } from "./Button";
import { columnStyle } from "./column";
import type { HeaderProps } from "./Header";
import { InlineMessage } from "./InlineMessage";
import { OfflineBanner } from "./OfflineBanner";
import { type Loadable, QueryView } from "./QueryView";
import { ScreenFrame, useEndPadding } from "./Screen";
import { StateMessage, type StateMessageProps } from "./StateMessage";

interface ListQuery<T> extends Loadable<T[]> {
  dataUpdatedAt: number;
  hasNextPage?: boolean;
  isFetchingNextPage?: boolean;
  isFetchNextPageError?: boolean;
  fetchNextPage?(options: { cancelRefetch: boolean }): unknown;
}

interface Props<T> extends HeaderProps {
  query: ListQuery<T>;
  renderItem(item: T, index: number): ReactElement;
  /** Null where what is above the list already says enough. */
  empty: StateMessageProps | null;
  /** Above the list, scrolling with it. */
  children?: ReactNode;
  columns?: number;
}

/** A screen that is one list, with its loading, failed, empty and offline states, its paging and pull to refresh. */
export function ListScreen<T extends { id: string }>({
  query,
  renderItem,
  empty,
  children,
  columns = 1,
  ...header
}: Props<T>): ReactElement {
  const paddingBottom = useEndPadding();
  const offline = useOffline();
  const [refreshing, setRefreshing] = useState(false);
  const showMore = (): void => void query.fetchNextPage?.({ cancelRefetch: false });

  async function refresh(): Promise<void> {
    setRefreshing(true);
    await query.refetch();
    setRefreshing(false);
  }

  return (
    <ScreenFrame {...header}>
      <FlatList
        // A FlatList cannot change its number of columns.
        key={columns}
        tabIndex={0}
        numColumns={columns}
        data={query.error && "status" in query.error && query.error.status === 404 ? [] : query.data}
        keyExtractor={(item) => item.id}
        renderItem={({ item, index }) =>
          columns === 1 ? (
            renderItem(item, index)
          ) : (
            <View style={[styles.cell, { width: `${100 / columns}%` }]}>{renderItem(item, index)}</View>
          )
        }
        columnWrapperStyle={columns > 1 ? styles.cells : undefined}
        contentContainerStyle={[columnStyle(header.width), { paddingBottom }]}
        keyboardShouldPersistTaps="handled"
        automaticallyAdjustKeyboardInsets
        refreshing={refreshing}
        onRefresh={refresh}
        onEndReached={() => query.hasNextPage && !query.error && showMore()}
        ListHeaderComponent={
          offline || children ? (
            <View style={styles.stack}>
              <OfflineBanner updatedAt={query.dataUpdatedAt} />
              {children}
            </View>
          ) : null
        }
        ListEmptyComponent={
          <View>
            <QueryView query={query}>{() => empty && <StateMessage {...empty} />}</QueryView>
          </View>
        }
        ListFooterComponent={
          query.hasNextPage ? (
            <View style={styles.stack}>
              <InlineMessage text={query.isFetchNextPageError ? query.error?.message : null} />
              <Button
                label={query.isFetchNextPageError ? "Retry" : "Show more"}
                variant="plain"
                busy={query.isFetchingNextPage}
                onPress={showMore}
              />
            </View>
          ) : null
        }
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  stack: { gap: GAP },
  cells: { marginHorizontal: -GAP / 2 },
  cell: { paddingHorizontal: GAP / 2 },
});
