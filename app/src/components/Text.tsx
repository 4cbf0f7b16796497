import type { ReactElement } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import { colors, typography, type ColorName } from "../constants/theme";

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  centered?: boolean;
}

export function Text({
  variant = "body",
  color = "text",
  centered,
  style,
  ...rest
}: TextProps): ReactElement {
  const look = { color: colors[color], textAlign: centered ? "center" : undefined } as const;
  return (
    <NativeText maxFontSizeMultiplier={2} style={[typography[variant], look, style]} {...rest} />
  );
}
