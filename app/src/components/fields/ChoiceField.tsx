import type { ReactElement } from "react";
import { View } from "react-native";
import { Chip, ChipWrap } from "../Chip";
import { FieldFrame, type FieldProps } from "./FieldFrame";

interface ChoiceFieldProps<Value extends string> extends FieldProps {
  /** Each choice with its words. */
  choices: Record<Value, string>;
  value: Value | null | undefined;
  onChange(value: Value): void;
}

/** One choice from a short list, as chips. */
export function ChoiceField<Value extends string>({
  choices,
  value,
  onChange,
  ...frame
}: ChoiceFieldProps<Value>): ReactElement {
  return (
    <FieldFrame {...frame}>
      <View role="radiogroup" aria-label={frame.label}>
        <ChipWrap>
          {(Object.keys(choices) as Value[]).map((choice) => (
            <Chip
              key={choice}
              exclusive
              label={choices[choice]}
              selected={choice === value}
              onPress={() => onChange(choice)}
            />
          ))}
        </ChipWrap>
      </View>
    </FieldFrame>
  );
}
