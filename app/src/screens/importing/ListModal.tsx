import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { Modal, StyleSheet, View } from "react-native";
import { Header } from "../../components/Header";
import { Page } from "../../components/Page";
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
    <Modal
      animationType="slide"
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <Page background="card" header={<Header title={title} onBack={onClose} />}>
        <FlashList
          tabIndex={0}
          data={items}
          renderItem={({ item }) => <View style={styles.row}>{renderItem(item)}</View>}
        />
      </Page>
    </Modal>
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
