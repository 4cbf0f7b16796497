import type { AnyFieldApi } from "@tanstack/react-form";
import { Children, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { errorOf } from "../../components/fields/form";
import { TextField, type TextFieldProps } from "../../components/fields/TextField";
import { spacing } from "../../constants/theme";
import { useFormApi } from "./formContext";
import { Anchor } from "./FormScroller";
import type { CarFormValues, FieldName, TypedFieldName } from "./formValues";

interface Binding<Value> {
  value: Value;
  onChange(update: Value | ((value: Value) => Value)): void;
  error: string | undefined;
}

interface CarFieldProps<Name extends FieldName> {
  name: Name;
  children(binding: Binding<CarFormValues[Name]>): ReactNode;
}

/** Binds any control to one of the form's fields. */
export function CarField<Name extends FieldName>({
  name,
  children,
}: CarFieldProps<Name>): ReactElement {
  const form = useFormApi();
  return (
    <Anchor name={name}>
      <form.Field name={name}>
        {(field: AnyFieldApi) =>
          children({
            value: field.state.value,
            onChange: field.handleChange,
            error: errorOf(field),
          })
        }
      </form.Field>
    </Anchor>
  );
}

type CarTextProps = TextFieldProps & { name: TypedFieldName };

export function CarText({ name, ...input }: CarTextProps): ReactElement {
  return (
    <CarField name={name}>
      {({ onChange, ...field }) => (
        // A keyboard would "correct" Countach and Huayra, so only sentences get its help.
        <TextField
          {...field}
          onChangeText={onChange}
          autoCorrect={Boolean(input.multiline)}
          autoCapitalize={input.multiline ? "sentences" : "words"}
          {...input}
        />
      )}
    </CarField>
  );
}

export function CarPrice(props: CarTextProps): ReactElement {
  return <CarText inputMode="decimal" {...props} />;
}

/** Short fields side by side. */
export function FieldPair({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={styles.pair}>
      {Children.map(children, (child) => child && <View style={styles.half}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: "row", gap: spacing.md },
  half: { flex: 1 },
});
