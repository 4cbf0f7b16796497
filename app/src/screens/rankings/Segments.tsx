import type { ReactElement } from "react";
import { View } from "react-native";
import { Chip, ChipRow } from "../../components/Chip";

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
    <View role="radiogroup" aria-label={label}>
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
