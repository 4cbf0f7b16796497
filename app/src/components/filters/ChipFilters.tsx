import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { Chip, ChipWrap } from "../Chip";
import { FieldFrame } from "../fields/FieldFrame";
import { toggled, type FilterProps } from "./filterValues";

interface Choices<Value extends string> {
  label: string;
  /** Each choice with its words. */
  choices: Record<Value, string>;
  /** Further chips. */
  children?: ReactNode;
}

function ChipGroup<Value extends string>({
  label,
  choices,
  isChosen,
  onPress,
  children,
}: Choices<Value> & {
  isChosen(value: Value): boolean;
  onPress(value: Value): void;
}): ReactElement {
  return (
    <FieldFrame label={label}>
      <View role="group" aria-label={label}>
        <ChipWrap>
          {(Object.keys(choices) as Value[]).map((choice) => (
            <Chip
              key={choice}
              label={choices[choice]}
              selected={isChosen(choice)}
              onPress={() => onPress(choice)}
            />
          ))}
          {children}
        </ChipWrap>
      </View>
    </FieldFrame>
  );
}

/** One choice at most: a second tap takes it back. */
export function OneOfFilter<Value extends string>({
  value,
  onChange,
  ...group
}: Choices<Value> & FilterProps<Value>): ReactElement {
  return (
    <ChipGroup
      {...group}
      isChosen={(choice) => choice === value}
      onPress={(choice) => onChange(choice === value ? undefined : choice)}
    />
  );
}

export function AnyOfFilter<Value extends string>({
  value,
  onChange,
  ...group
}: Choices<Value> & FilterProps<Value[]>): ReactElement {
  return (
    <ChipGroup
      {...group}
      isChosen={(choice) => value?.includes(choice) ?? false}
      onPress={(choice) => onChange(toggled(value, choice))}
    />
  );
}
