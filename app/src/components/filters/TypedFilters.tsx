import type { FieldErrors } from "@shelfpark/contract";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../constants/theme";
import { Chip, ChipRow } from "../Chip";
import { TextField } from "../fields/TextField";
import type { FilterProps } from "./filterValues";

const YEAR_BOXES = [
  { name: "yearFrom", label: "Year from" },
  { name: "yearTo", label: "Year to" },
] as const;

const COMMON_COLORS = ["Red", "Blue", "Black", "White", "Silver", "Green", "Yellow", "Orange"];

export type TypedYears = Partial<Record<"yearFrom" | "yearTo", number | string>>;

interface YearsFilterProps {
  years: TypedYears;
  errors: FieldErrors;
  onChange(years: TypedYears): void;
}

export function YearsFilter({ years, errors, onChange }: YearsFilterProps): ReactElement {
  return (
    <View style={styles.years}>
      {YEAR_BOXES.map(({ name, label }) => (
        <View key={name} style={styles.year}>
          <TextField
            label={label}
            placeholder="Any"
            inputMode="numeric"
            maxLength={4}
            value={String(years[name] ?? "")}
            error={errors[name]}
            onChangeText={(typed) => onChange({ [name]: typed.trim() || undefined })}
          />
        </View>
      ))}
    </View>
  );
}

export function ColorFilter({ value, error, onChange }: FilterProps<string>): ReactElement {
  return (
    <View>
      <TextField
        label="Color"
        placeholder="Any color"
        value={value ?? ""}
        error={error}
        onChangeText={(typed) => onChange(typed.trimStart() || undefined)}
      />
      <View style={styles.suggestions}>
        <ChipRow>
          {COMMON_COLORS.map((color) => (
            <Chip
              key={color}
              label={color}
              selected={color === value}
              onPress={() => onChange(color === value ? undefined : color)}
            />
          ))}
        </ChipRow>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  years: { flexDirection: "row", gap: spacing.md },
  year: { flex: 1 },
  suggestions: { marginTop: spacing.xs, marginHorizontal: -spacing.lg },
});
