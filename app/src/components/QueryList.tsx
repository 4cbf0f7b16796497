import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import type { ReactElement, Ref } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import type { PagedQuery } from "../api/pages";
import { useBlockingError } from "../api/useBlockingError";
import { colors, spacing } from "../constants/theme";
import { Button } from "./Button";
import { ErrorState } from "./ErrorState";
import { RowsSkeleton } from "./Skeleton";
import { Text } from "./Text";
import { usePullToRefresh } from "./usePullToRefresh";

interface ListProps<Item> extends Omit<FlashListProps<Item>, "data" | "renderItem"> {
  renderItem(item: Item, index: number): ReactElement;
  empty: ReactElement;
  skeleton?: ReactElement;
  ref?: Ref<FlashListRef<Item>>;
}

function Gap(): ReactElement {
  return <View style={styles.gap} />;
}

function NextPage({ query }: { query: PagedQuery<unknown> }): ReactElement | null {
  if (query.isFetchingNextPage) {
    return (
      <ActivityIndicator aria-label="Loading more" color={colors.accent} style={styles.more} />
    );
  }
  if (!query.isFetchNextPageError) return null;
  return (
    <View style={[styles.more, styles.failure]}>
      <Text aria-live="polite" variant="small" color="secondary" centered>
        Couldn't load more.
      </Text>
      <Button variant="outlined" label="Retry" onPress={query.fetchNextPage} />
    </View>
  );
}

/** A paged list from the server: virtualised, endless, with pull to refresh and every state. */
export function QueryList<Item extends { id: string }>(
  props: ListProps<Item> & { query: PagedQuery<Item> },
): ReactElement {
  return <QueryRows {...props} rows={props.query.data} />;
}

/** A QueryList whose caller arranges the query's items into rows. */
export function QueryRows<Row extends { id: string }>({
  query,
  rows,
  renderItem,
  empty,
  skeleton = <RowsSkeleton />,
  ...list
}: ListProps<Row> & { query: PagedQuery<unknown>; rows: Row[] | undefined }): ReactElement {
  const error = useBlockingError(query);
  const refreshControl = usePullToRefresh(query.refetch);
  const placeholder = query.data ? empty : skeleton;

  function loadMore(): void {
    if (query.hasNextPage && !query.isFetchingNextPage && !query.isFetchNextPageError) {
      void query.fetchNextPage();
    }
  }

  return (
    <FlashList
      data={error ? [] : rows}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => renderItem(item, index)}
      ItemSeparatorComponent={Gap}
      ListEmptyComponent={
        error ? <ErrorState error={error} onRetry={query.refetch} /> : placeholder
      }
      ListFooterComponent={error ? null : <NextPage query={query} />}
      onEndReached={loadMore}
      onEndReachedThreshold={2}
      refreshControl={refreshControl}
      // Or else what a refresh adds at the top would stay out of sight above the first row.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      contentContainerStyle={styles.content}
      {...list}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg },
  gap: { height: spacing.md },
  more: { marginTop: spacing.lg },
  failure: { alignItems: "center", gap: spacing.sm },
});
