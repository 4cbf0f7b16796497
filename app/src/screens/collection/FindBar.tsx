import { hasFilters, type CarFilters } from "@shelfpark/contract";
import { useState, type ReactElement } from "react";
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

export function FindBar({ query, filters, onQuery, onFilters }: FindBarProps): ReactElement {
  const [filtering, setFiltering] = useState(false);
  const isFiltered = hasFilters(filters);
  return (
    <>
      <View style={styles.bar}>
        <View style={styles.search}>
          <SearchBar label="Do I have this?" value={query} onChange={onQuery} />
        </View>
        <IconButton
          icon={isFiltered ? "options" : "options-outline"}
          label="Filters"
          color={isFiltered ? "accent" : "text"}
          onPress={() => setFiltering(true)}
        />
      </View>
      <AppliedFilters filters={filters} onChange={onFilters} />
      {filtering && (
        <FilterSheet
          filters={filters}
          without={["country"]}
          onApply={onFilters}
          onClose={() => setFiltering(false)}
        />
      )}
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
