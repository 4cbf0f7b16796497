import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { PageModal } from "../../components/PageModal";
import { colors, spacing } from "../../constants/theme";

interface ListModalProps<Item> {
  title: string;
  items: Item[];
  renderItem(item: Item): ReactElement;
  onClose(): void;
}

export function ListModal<Item>({
  title,
  items,
  renderItem,
  onClose,
}: ListModalProps<Item>): ReactElement {
  return (
    <PageModal title={title} onClose={onClose}>
      <FlashList
        tabIndex={0}
        data={items}
        renderItem={({ item }) => <View style={styles.row}>{renderItem(item)}</View>}
      />
    </PageModal>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
});
