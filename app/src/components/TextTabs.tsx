import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { colors, spacing } from "../constants/theme";
import { Badge } from "./Badge";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface TextTabsProps<Key extends string> {
  tabs: readonly { key: Key; label: string; count?: number }[];
  active: Key;
  onChange(key: Key): void;
}

export function TextTabs<Key extends string>({
  tabs,
  active,
  onChange,
}: TextTabsProps<Key>): ReactElement {
  return (
    <View role="tablist" style={styles.tabs}>
      {tabs.map(({ key, label, count = 0 }) => (
        <Touchable
          key={key}
          role="tab"
          aria-selected={key === active}
          onPress={() => onChange(key)}
          style={[styles.tab, key === active && styles.active]}
        >
          <Text
            variant="smallStrong"
            color={key === active ? "accent" : "secondary"}
            maxFontSizeMultiplier={1.3}
          >
            {label}
          </Text>
          <Badge count={count} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: "row", backgroundColor: colors.card },
  tab: {
    flexGrow: 1,
    minHeight: 46,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    borderBottomWidth: 2,
    borderBottomColor: colors.hairline,
  },
  active: { borderBottomColor: colors.accent },
});
