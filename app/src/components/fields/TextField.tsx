import { use, useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { spacing } from "../../constants/theme";
import { FieldFocusContext } from "../useFieldInView";
import { fieldBox, FieldFrame, type FieldProps } from "./FieldFrame";
import { Input, type InputProps } from "./Input";

export type TextFieldProps = FieldProps & InputProps;

export function TextField({
  label,
  hint,
  error,
  style,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps): ReactElement {
  const [focused, setFocused] = useState(false);
  const noteFocus = use(FieldFocusContext);
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Input
        aria-label={label}
        onFocus={(event) => {
          setFocused(true);
          noteFocus?.(event.currentTarget);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          noteFocus?.(undefined);
          onBlur?.(event);
        }}
        style={[
          fieldBox.idle,
          focused && fieldBox.focused,
          Boolean(error) && fieldBox.invalid,
          input.multiline && styles.multiline,
          style,
        ]}
        {...input}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 96, paddingVertical: spacing.md, textAlignVertical: "top" },
});
