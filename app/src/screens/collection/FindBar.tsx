import { hasFilters, type CarFilters } from "@shelfpark/contract";
import { memo, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppliedFilters } from "../../components/filters/AppliedFilters";
import { FilterSheet } from "../../components/filters/FilterSheet";
import { IconButton } from "../../components/IconButton";
import { spacing } from "../../constants/theme";
import { CarSearchBar } from "./search/CarSearch";

interface FindBarProps {
  filters: CarFilters;
  onFilters(filters: CarFilters): void;
}

export const FindBar = memo(function FindBar({ filters, onFilters }: FindBarProps): ReactElement {
  const [open, setOpen] = useState(false);
  const isFiltered = hasFilters(filters);
  return (
    <>
      <View style={styles.bar}>
        <View style={styles.search}>
          <CarSearchBar label="Do I have this?" />
        </View>
        <IconButton
          icon={isFiltered ? "options" : "options-outline"}
          label="Filters"
          color={isFiltered ? "accent" : "text"}
          onPress={() => setOpen(true)}
        />
      </View>
      <AppliedFilters filters={filters} onChange={onFilters} />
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
