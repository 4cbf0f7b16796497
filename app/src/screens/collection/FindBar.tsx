import { hasFilters, type CarFilters } from "@shelfpark/contract";
import { memo, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppliedFilters } from "../../components/filters/AppliedFilters";
import { FilterSheet } from "../../components/filters/FilterSheet";
import { IconButton } from "../../components/IconButton";
import { SearchBar } from "../../components/SearchBar";
import { spacing } from "../../constants/theme";

interface FindBarProps {
  query: string;
  filters: CarFilters;
  onQuery(query: string): void;
  onFilters(filters: CarFilters): void;
}

const FilterButton = memo(function FilterButton({
  filters,
  onFilters,
}: Pick<FindBarProps, "filters" | "onFilters">): ReactElement {
  const [open, setOpen] = useState(false);
  const isFiltered = hasFilters(filters);
  return (
    <>
      <IconButton
        icon={isFiltered ? "options" : "options-outline"}
        label="Filters"
        color={isFiltered ? "accent" : "text"}
        onPress={() => setOpen(true)}
      />
      {open && (
        <FilterSheet
          filters={filters}
          without={["country"]}
          onApply={onFilters}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
});

export function FindBar({ query, filters, onQuery, onFilters }: FindBarProps): ReactElement {
  return (
    <>
      <View style={styles.bar}>
        <View style={styles.search}>
          <SearchBar label="Do I have this?" value={query} onChange={onQuery} />
        </View>
        <FilterButton filters={filters} onFilters={onFilters} />
      </View>
      <AppliedFilters filters={filters} onChange={onFilters} />
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingTop: spacing.md,
    paddingRight: spacing.xs,
    paddingBottom: spacing.sm,
    paddingLeft: spacing.lg,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
  },
  search: { flex: 1 },
});
