import {
  SHEET_FIELD_LABELS,
  SHEET_FIELDS,
  type ColumnUse,
  type ImportPreview,
} from "@shelfpark/contract";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "../../../components/Icon";
import { SearchPicker, type PickerOption } from "../../../components/SearchPicker";
import { Text } from "../../../components/Text";
import { Touchable } from "../../../components/Touchable";
import { useIsCramped } from "../../../components/useIsCramped";
import { colors, radii, spacing } from "../../../constants/theme";
import { StepCard } from "../StepCard";
import { withColumnUse, type StepProps } from "./steps";

type Column = ImportPreview["columns"][number];

const LABELS: Record<ColumnUse, string> = {
  ...SHEET_FIELD_LABELS,
  extra: "Keep in note",
  skip: "Leave out",
};

const DETAILS: Partial<Record<ColumnUse, string>> = {
  name: "Split into year, make and model",
  manufacturer: "Who made the diecast, such as Hot Wheels",
  make: "Who made the real car, such as Porsche",
  year: "Of the real car",
  releaseYear: "When the diecast came out",
  state: "Owned or on your wishlist",
  notes: "Everyone sees these once the car is posted",
  extra: "Added to the private note, under its title",
};

const OPTIONS: PickerOption[] = (["extra", "skip", ...SHEET_FIELDS] as const).map((use) => ({
  value: use,
  label: LABELS[use],
  detail: DETAILS[use],
}));

function ColumnRow({ column, onPress }: { column: Column; onPress(): void }): ReactElement {
  const { title, examples, use } = column;
  const isMatched = use !== "extra" && use !== "skip";
  const color = isMatched ? "accent" : "text";
  const stacking = useIsCramped() && styles.stacked;
  return (
    <Touchable aria-label={`${title}: ${LABELS[use]}`} onPress={onPress} style={styles.row}>
      <View style={[styles.words, stacking]}>
        <Text variant="smallStrong" color="heading" numberOfLines={1}>
          {title}
        </Text>
        <Text variant="caption" color="secondary" numberOfLines={1}>
          {examples.join(" · ")}
        </Text>
      </View>
      <View style={[styles.pill, isMatched && styles.matched, stacking]}>
        <Text variant="label" color={color} numberOfLines={1} style={styles.use}>
          {LABELS[use]}
        </Text>
        <Icon name="chevron-down" size={14} color={color} />
      </View>
    </Touchable>
  );
}

export function ColumnsStep({ preview, options, choose }: StepProps): ReactElement {
  const [open, setOpen] = useState<Column>();
  const columns = preview.columns.map((column) => ({
    ...column,
    title: column.title || `Column ${column.index + 1}`,
    use: options.columns?.[column.index] ?? column.use,
  }));
  return (
    <StepCard number={2} title="Check the columns" hint="Tap one to change what it fills.">
      <View>
        {columns.map((column) => (
          <ColumnRow key={column.index} column={column} onPress={() => setOpen(column)} />
        ))}
      </View>
      {open && (
        <SearchPicker
          title={open.title}
          options={OPTIONS}
          selected={open.use}
          onPick={(use) =>
            choose({ columns: withColumnUse(options.columns, open.index, use as ColumnUse) })
          }
          onClose={() => setOpen(undefined)}
        />
      )}
    </StepCard>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingVertical: spacing.sm,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.md,
    rowGap: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
  words: { flex: 1 },
  pill: {
    maxWidth: "58%",
    minHeight: 32,
    paddingHorizontal: spacing.md,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.hairline,
  },
  stacked: { minWidth: "100%", maxWidth: "100%" },
  matched: { backgroundColor: colors.accentTint },
  use: { flexShrink: 1 },
});
