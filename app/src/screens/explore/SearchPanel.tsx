import { useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Chip, ChipRow } from "../../components/Chip";
import { AppliedFilters } from "../../components/filters/AppliedFilters";
import { FilterSheet, type FilterSheetProps } from "../../components/filters/FilterSheet";
import { SearchBar } from "../../components/SearchBar";
import { colors, spacing, wideColumn } from "../../constants/theme";
import type { SearchControls } from "./useSearchControls";

interface SearchPanelProps extends Pick<FilterSheetProps, "without"> {
  controls: SearchControls;
  label: string;
  /** An IconButton beside the search bar. */
  action?: ReactNode;
  /** The quick chips. */
  children: ReactNode;
}

export function SearchPanel({
  controls: { typed, setTyped, filters, setFilters },
  label,
  action,
  without,
  children,
}: SearchPanelProps): ReactElement {
  const [filtering, setFiltering] = useState(false);
  return (
    <View style={styles.panel}>
      <View style={wideColumn}>
        <View style={styles.line}>
          <View style={styles.bar}>
            <SearchBar label={label} value={typed} onChange={setTyped} />
          </View>
          {action}
        </View>
        <ChipRow>
          <Chip label="Filters" icon="options-outline" onPress={() => setFiltering(true)} />
          {children}
        </ChipRow>
        <AppliedFilters filters={filters} onChange={setFilters} />
      </View>
      {filtering && (
        <FilterSheet
          filters={filters}
          without={without}
          onApply={setFilters}
          onClose={() => setFiltering(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    paddingBottom: spacing.xs,
    backgroundColor: colors.card,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
  line: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
  },
  bar: { flex: 1 },
});
