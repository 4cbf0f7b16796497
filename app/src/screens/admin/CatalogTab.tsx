import { nameKey, OTHER_MANUFACTURER_ID, routes, type NewManufacturer } from "@shelfpark/contract";
import { FlashList } from "@shopify/flash-list";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useAdminCall } from "../../api/admin";
import { useCatalog } from "../../api/catalog";
import { Card } from "../../components/Card";
import { EmptyState } from "../../components/EmptyState";
import { OfflineNotice } from "../../components/OfflineNotice";
import { Row } from "../../components/Row";
import { SearchBar } from "../../components/SearchBar";
import { useToast } from "../../components/Toast";
import { spacing } from "../../constants/theme";
import { formatCount } from "../../utils/format";
import { ManufacturerRow } from "./ManufacturerRow";
import { ManufacturerSheet } from "./ManufacturerSheet";
import { ScaleSheet } from "./ScaleSheet";

export function CatalogTab(): ReactElement {
  const { manufacturers, scales } = useCatalog();
  const call = useAdminCall();
  const toast = useToast();
  const [search, setSearch] = useState("");
  const [adding, setAdding] = useState<"manufacturer" | "scale">();
  const close = (): void => setAdding(undefined);
  const typed = nameKey(search);
  const found = manufacturers.filter(
    ({ id, name }) => id !== OTHER_MANUFACTURER_ID && nameKey(name).includes(typed),
  );

  async function addManufacturer(body: NewManufacturer): Promise<void> {
    const { name } = await call(routes.addManufacturer, { body });
    toast.show(`Added ${name}.`);
  }

  return (
    <>
      <OfflineNotice detail="Changes to the catalog need a connection." />
      <FlashList
        data={found}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <ManufacturerRow {...item} />}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <View style={styles.header}>
            <Card flush>
              <Row
                icon="business-outline"
                title="Add manufacturer"
                detail={`${formatCount(manufacturers.length)} in the catalog`}
                onPress={() => setAdding("manufacturer")}
              />
              <Row
                icon="resize-outline"
                title="Add scale"
                detail={`${formatCount(scales.length)} in the catalog`}
                onPress={() => setAdding("scale")}
              />
            </Card>
            <SearchBar label="Search manufacturers" value={search} onChange={setSearch} />
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            icon="search-outline"
            title="No such manufacturer"
            hint="Check the spelling, or add it above."
          />
        }
      />
      {adding === "manufacturer" && (
        <ManufacturerSheet
          title="Add manufacturer"
          submitLabel="Add"
          name={search}
          onSubmit={addManufacturer}
          onClose={close}
        />
      )}
      {adding === "scale" && <ScaleSheet onClose={close} />}
    </>
  );
}

const styles = StyleSheet.create({
  list: { padding: spacing.lg },
  header: { gap: spacing.lg, marginBottom: spacing.lg },
});
