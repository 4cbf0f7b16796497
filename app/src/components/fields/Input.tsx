import type { ReactElement, Ref } from "react";
import { StyleSheet, TextInput, type TextInputProps } from "react-native";
import { colors, typography } from "../../constants/theme";

export type InputProps = TextInputProps & { ref?: Ref<TextInput> };

/** Bare typed text. What surrounds it shows the focus. */
export function Input({ style, ...rest }: InputProps): ReactElement {
  return (
    <TextInput
      placeholderTextColor={colors.secondary}
      cursorColor={colors.accent}
      maxFontSizeMultiplier={2}
      style={[styles.input, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    fontSize: typography.body.fontSize,
    color: colors.heading,
    minWidth: 0,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
});
