import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Chip, ChipRow } from "../../components/Chip";
import { colors, spacing } from "../../constants/theme";

interface SegmentsProps<Value extends string> {
  label: string;
  choices: Record<Value, string>;
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

export function Segments<Value extends string>({
  label,
  choices,
  value,
  onChange,
}: SegmentsProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.bar}>
      <ChipRow>
        {(Object.entries(choices) as [Value, string][]).map(([choice, words]) => (
          <Chip
            key={choice}
            exclusive
            label={words}
            selected={choice === value}
            onPress={() => onChange(choice)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingBottom: spacing.xs, backgroundColor: colors.card },
});
