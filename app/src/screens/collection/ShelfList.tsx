import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { RowsSkeleton } from "../../components/Skeleton";
import { usePullToRefresh } from "../../components/usePullToRefresh";
import { spacing } from "../../constants/theme";
import { useCollection, useShelf } from "../../services/collection/hooks";
import { WhenDownloaded } from "./WhenDownloaded";

interface ShelfListProps<Item> {
  items: Item[];
  renderItem(item: Item): ReactElement;
  header?: ReactElement;
  empty?: ReactElement;
}

/** A list of cards that sum up the device's collection, with every state. */
export function ShelfList<Item extends { id: string }>({
  items,
  renderItem,
  header,
  empty,
}: ShelfListProps<Item>): ReactElement {
  const collection = useCollection();
  const { isComplete } = useShelf();
  const refreshControl = usePullToRefresh(() => collection.sync());
  return (
    <FlashList
      data={isComplete ? items : []}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => <View style={styles.block}>{renderItem(item)}</View>}
      ListHeaderComponent={isComplete ? header : undefined}
      ListHeaderComponentStyle={styles.block}
      ListEmptyComponent={
        <WhenDownloaded skeleton={<RowsSkeleton count={3} />}>{empty}</WhenDownloaded>
      }
      refreshControl={refreshControl}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg },
  block: { paddingBottom: spacing.md },
});
