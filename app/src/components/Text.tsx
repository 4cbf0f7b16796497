import { memo, type ReactElement } from "react";
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from "react-native";
import { colors, typography, type ColorName } from "../constants/theme";

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  centered?: boolean;
}

export const Text = memo(function Text({
  variant = "body",
  color = "text",
  centered,
  maxFontSizeMultiplier = 2,
  style,
  ...rest
}: TextProps): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[styles.text, styles[variant], inks[color], centered && styles.centered, style]}
      {...rest}
    />
  );
});

// A browser turns these into classes once, and would work a plain object out at every render.
const styles = StyleSheet.create({
  ...typography,
  // As on a phone. A browser would let one long word push the text out of its row.
  text: { minWidth: 0 },
  centered: { textAlign: "center" },
});
const inks = StyleSheet.create(
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);
