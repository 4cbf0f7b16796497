import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radii, spacing } from "../../constants/theme";
import { Text } from "../Text";

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

/** A control with its label above, and its error or hint beneath. */
export function FieldFrame({
  label,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <View style={styles.frame}>
      <Text variant="label" color="heading">
        {label}
      </Text>
      {children}
      <FieldNote hint={hint} error={error} />
    </View>
  );
}

export function FieldNote({ hint, error }: Omit<FieldProps, "label">): ReactElement | null {
  if (error)
    return (
      <Text role="alert" variant="caption" color="danger">
        {error}
      </Text>
    );
  return hint ? (
    <Text variant="caption" color="secondary">
      {hint}
    </Text>
  ) : null;
}

export const fieldBox = StyleSheet.create({
  idle: {
    minHeight: 50,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
    backgroundColor: colors.field,
  },
  focused: { borderColor: colors.text, backgroundColor: colors.card },
  invalid: { borderColor: colors.danger },
});

const styles = StyleSheet.create({ frame: { gap: spacing.xs } });
