import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import { colors, radii, spacing, TOUCH_TARGET } from "../constants/theme";
import { useSingleRun } from "../utils/useSingleRun";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { useToast } from "./Toast";
import { Touchable } from "./Touchable";

const INKS = {
  filled: "onAccent",
  danger: "onAccent",
  outlined: "accent",
  /** Grey, for backing out. */
  neutral: "text",
  text: "accent",
  /** Small and unpadded, beside other content. */
  link: "accent",
} as const;

interface ButtonProps {
  label: string;
  /** For a screen reader, where many buttons share one label. */
  spokenLabel?: string;
  /** While a returned promise is pending the button is busy. If it rejects, a toast says why. */
  onPress(): unknown;
  variant?: keyof typeof INKS;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  /** For a button in a bar that can't grow with large text. */
  maxTextScale?: number;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  spokenLabel = label,
  onPress,
  variant = "filled",
  icon,
  busy,
  disabled,
  maxTextScale,
  style,
}: ButtonProps): ReactElement {
  const toast = useToast();
  const [press, pending] = useSingleRun(() => busy || onPress(), toast.showError);
  const isBusy = busy || pending;
  const color = INKS[variant];

  return (
    <Touchable
      aria-label={spokenLabel}
      aria-busy={isBusy}
      disabled={disabled}
      onPress={press}
      style={[styles.button, styles[variant], disabled && styles.disabled, style]}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[color]} aria-hidden />
      ) : (
        <>
          {icon && <Icon name={icon} size={20} color={color} />}
          <Text
            variant={variant === "link" ? "smallStrong" : "strong"}
            color={color}
            centered
            maxFontSizeMultiplier={maxTextScale}
            style={styles.label}
          >
            {label}
          </Text>
        </>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
  },
  filled: { backgroundColor: colors.accent },
  danger: { backgroundColor: colors.danger },
  outlined: { borderWidth: 1, borderColor: colors.accent, backgroundColor: colors.card },
  neutral: { backgroundColor: colors.hairline },
  text: {},
  link: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, paddingHorizontal: 0 },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
});
