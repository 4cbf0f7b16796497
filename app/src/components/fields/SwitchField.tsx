import type { ReactElement } from "react";
import { Pressable, StyleSheet, Switch, View } from "react-native";
import { colors, spacing, TOUCH_TARGET } from "../../constants/theme";
import { Text } from "../Text";
import { FieldNote, type FieldProps } from "./FieldFrame";

interface SwitchFieldProps extends FieldProps {
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
}

// React Native for Web colours the "on" thumb through a prop of its own.
const thumbColors = { thumbColor: colors.card, activeThumbColor: colors.card };

export function SwitchField({
  label,
  hint,
  error,
  value,
  onChange,
  disabled,
}: SwitchFieldProps): ReactElement {
  return (
    <View style={styles.row}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        disabled={disabled}
        onPress={() => onChange(!value)}
        style={styles.words}
      >
        <Text color="heading">{label}</Text>
        <FieldNote hint={hint} error={error} />
      </Pressable>
      <Switch
        aria-label={label}
        value={value}
        disabled={disabled}
        onValueChange={onChange}
        trackColor={{ true: colors.accent, false: colors.border }}
        {...thumbColors}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  words: { flex: 1, minHeight: TOUCH_TARGET, justifyContent: "center" },
});
