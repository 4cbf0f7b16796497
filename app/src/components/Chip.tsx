import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { colors, radii, spacing, TOUCH_TARGET } from "../constants/theme";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface ChipProps {
  label: string;
  onPress(): void;
  /** Given, the chip is a choice. Left out, it is a button. */
  selected?: boolean;
  /** One of a set of which only one can be chosen. */
  exclusive?: boolean;
  icon?: IconName;
  /** An applied filter: red, with a cross that removes it. */
  removable?: boolean;
}

export function Chip({
  label,
  onPress,
  selected,
  exclusive,
  icon,
  removable,
}: ChipProps): ReactElement {
  const filled = selected || removable;
  const color = filled ? "onAccent" : "text";
  const choiceRole = exclusive ? "radio" : "checkbox";
  return (
    <Touchable
      role={selected === undefined ? "button" : choiceRole}
      aria-checked={selected}
      aria-label={removable ? `Remove ${label}` : label}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.pill, filled && styles.filled]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text variant="label" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {removable && <Icon name="close" size={16} color={color} />}
      </View>
    </Touchable>
  );
}

/** One line of chips that scrolls sideways, inset by the page margin. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

/** Chips on as many lines as they need. */
export function ChipWrap({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.wrap}>{children}</View>;
}

const styles = StyleSheet.create({
  target: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: 256,
    justifyContent: "center",
  },
  pill: {
    minHeight: 36,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    // The fill alone is lost on the grey page.
    borderWidth: 1,
    borderColor: colors.skeleton,
    backgroundColor: colors.hairline,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
  },
  filled: { backgroundColor: colors.accent, borderColor: colors.accent },
  label: { flexShrink: 1 },
  row: { flexGrow: 0, flexShrink: 0 },
  rowContent: { paddingHorizontal: spacing.lg, gap: spacing.sm },
  wrap: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm },
});
