import { memo, useDeferredValue, useMemo, useRef, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View, type TextInput } from "react-native";
import { Card } from "../../../components/Card";
import { Chip, ChipRow } from "../../../components/Chip";
import { ScaleField } from "../../../components/fields/ScaleField";
import { spacing } from "../../../constants/theme";
import { CarField, CarText } from "../CarField";
import { useFormApi, useFormValue } from "../formContext";
import { knownMakes, suggestMakes } from "../makeSuggestions";
import { useDeferredCars } from "../useDeferredCars";
import { ManufacturerChoice } from "./ManufacturerChoice";

interface SuggestionsProps {
  onChosen(): void;
}

const MakeChips = memo(function MakeChips({
  typed,
  onChosen,
}: SuggestionsProps & { typed: string }): ReactElement | null {
  const form = useFormApi();
  const cars = useDeferredCars();
  const makes = useMemo(() => knownMakes(cars), [cars]);
  const suggestions = suggestMakes(makes, typed);
  if (suggestions.length === 0) return null;

  function choose(make: string): void {
    form.setFieldValue("make", make);
    onChosen();
  }

  return (
    <View role="group" aria-label="Suggested makes" style={styles.suggestions}>
      <ChipRow>
        {suggestions.map((make, place) => (
          <Chip key={place} label={make} onPress={() => choose(make)} />
        ))}
      </ChipRow>
    </View>
  );
});

/** The typed letter is drawn first, and its suggestions next. */
function MakeSuggestions({ onChosen }: SuggestionsProps): ReactElement {
  return <MakeChips typed={useDeferredValue(useFormValue("make"))} onChosen={onChosen} />;
}

/** The four fields that every posted car has. */
export function BasicsSection({ children }: { children?: ReactNode }): ReactElement {
  const model = useRef<TextInput>(null);
  const focusModel = (): void => model.current?.focus();
  return (
    <Card title="The basics">
      <ManufacturerChoice />
      <CarField name="scaleId">{(field) => <ScaleField {...field} />}</CarField>
      <CarText
        name="make"
        label="Make"
        placeholder="Such as Porsche"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={focusModel}
      />
      <MakeSuggestions onChosen={focusModel} />
      <CarText ref={model} name="model" label="Model" placeholder="Such as 911 GT3" />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  suggestions: { marginHorizontal: -spacing.lg, marginVertical: -spacing.xs },
});
