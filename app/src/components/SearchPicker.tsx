import Fuse from "fuse.js";
import { FlashList } from "@shopify/flash-list";
import { useMemo, useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "../constants/theme";
import { EmptyState } from "./EmptyState";
import { Icon } from "./Icon";
import { PageModal } from "./PageModal";
import { Row } from "./Row";
import { SearchBar } from "./SearchBar";
import { Text } from "./Text";

export interface PickerOption {
  value: string;
  label: string;
  detail?: string;
}

export interface SearchPickerProps {
  title: string;
  /** Everything that a search can find. */
  options: PickerOption[];
  /** What is listed before anything is typed. By default, every option, the chosen one first. */
  sections?: { title: string; options: PickerOption[] }[];
  /** In place of the search that forgives typos. */
  find?(typed: string): PickerOption[];
  selected: string | null;
  onPick(value: string): void;
  onClose(): void;
  renderFooter?(picker: { typed: string; close(): void }): ReactNode;
}

const FUZZY = { keys: ["label", "detail"], threshold: 0.35, ignoreDiacritics: true };

function chosenFirst(options: PickerOption[], chosen: string | null): PickerOption[] {
  return [
    ...options.filter(({ value }) => value === chosen),
    ...options.filter(({ value }) => value !== chosen),
  ];
}

/** The full-page picker, whose search forgives typos. */
export function SearchPicker({
  title,
  options,
  sections,
  find,
  selected,
  onPick,
  onClose,
  renderFooter,
}: SearchPickerProps): ReactElement {
  const [search, setSearch] = useState("");
  const typed = search.trim();
  const fuse = useMemo(() => new Fuse(options, FUZZY), [options]);
  const unsearched = sections?.flatMap((section) =>
    section.options.length > 0 ? [section.title, ...section.options] : [],
  );
  const rows = typed
    ? (find?.(typed) ?? fuse.search(typed, { limit: 50 }).map(({ item }) => item))
    : (unsearched ?? chosenFirst(options, selected));

  function renderRow({ item }: { item: string | PickerOption }): ReactElement {
    if (typeof item === "string") {
      return (
        <Text role="heading" variant="smallStrong" color="secondary" style={styles.heading}>
          {item}
        </Text>
      );
    }
    return (
      <Row
        title={item.label}
        detail={item.detail}
        trailing={item.value === selected && <Icon name="checkmark" color="accent" />}
        onPress={() => {
          onPick(item.value);
          onClose();
        }}
      />
    );
  }

  return (
    <PageModal title={title} onClose={onClose} footer={renderFooter?.({ typed, close: onClose })}>
      <View style={styles.search}>
        <SearchBar label="Search" value={search} onChange={setSearch} />
      </View>
      <FlashList
        // A new search starts at its best match, not where the last list was scrolled to.
        key={typed}
        data={rows}
        renderItem={renderRow}
        getItemType={(item) => typeof item}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          <EmptyState
            icon="search-outline"
            title="Nothing found"
            hint="Check the spelling, or try fewer letters."
          />
        }
      />
    </PageModal>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  heading: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg, paddingBottom: spacing.xs },
});
