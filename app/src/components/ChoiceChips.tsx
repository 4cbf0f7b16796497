import { memo, type ReactElement } from "react";
import { View } from "react-native";
import { Chip, ChipWrap } from "./Chip";

export interface ChoiceChipsProps<Value extends string> {
  /** What a screen reader calls the group. */
  label: string;
  /** Each choice with its words. */
  choices: Record<Value, string>;
  value: Value | null | undefined;
  onChange(value: NoInfer<Value>): void;
}

interface ChoiceProps {
  choice: string;
  label: string;
  selected: boolean;
  onChange(choice: string): void;
}

const Choice = memo(function Choice({ choice, onChange, ...chip }: ChoiceProps): ReactElement {
  return <Chip {...chip} exclusive onPress={() => onChange(choice)} />;
});

/** One choice from a short list. */
export function ChoiceChips<Value extends string>({
  label,
  choices,
  value,
  onChange,
}: ChoiceChipsProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label}>
      <ChipWrap>
        {(Object.keys(choices) as Value[]).map((choice) => (
          <Choice
            key={choice}
            choice={choice}
            label={choices[choice]}
            selected={choice === value}
            onChange={onChange}
          />
        ))}
      </ChipWrap>
    </View>
  );
}
