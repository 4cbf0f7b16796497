import { memo, type ReactElement } from "react";
import { View } from "react-native";
import { Chip, ChipWrap } from "../Chip";
import { FieldFrame, type FieldProps } from "./FieldFrame";

interface ChoiceFieldProps<Value extends string> extends FieldProps {
  /** Each choice with its words. */
  choices: Record<Value, string>;
  value: Value | null | undefined;
  onChange(value: Value): void;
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
    </FieldFrame>
  );
}
