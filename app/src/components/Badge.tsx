import type { ReactElement } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { colors, radii } from "../constants/theme";
import { Text } from "./Text";

export function Badge({
  count,
  style,
}: {
  count: number;
  style?: StyleProp<ViewStyle>;
}): ReactElement | null {
  if (count <= 0) return null;
  return (
    <View style={[styles.badge, style]}>
      <Text variant="badge" color="onAccent" maxFontSizeMultiplier={1.3}>
        {count > 99 ? "99+" : count}
      </Text>
    </View>
  );
}

/** A control's label with its badge read out. */
export function withUnread(label: string, count: number): string {
  return count > 0 ? `${label}, ${count} unread` : label;
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 18,
    minHeight: 18,
    paddingHorizontal: 5,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
    alignItems: "center",
    justifyContent: "center",
  },
});
