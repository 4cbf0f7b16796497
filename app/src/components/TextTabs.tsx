import type { ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { colors, column, spacing } from "../constants/theme";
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
    <View role="tablist" style={styles.bar}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        alwaysBounceHorizontal={false}
        keyboardShouldPersistTaps="handled"
        style={column}
        contentContainerStyle={styles.tabs}
      >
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
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.card, borderBottomWidth: 1, borderBottomColor: colors.hairline },
  tabs: { flexGrow: 1 },
  tab: {
    flexGrow: 1,
    minHeight: 46,
    paddingHorizontal: spacing.xs,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    borderBottomWidth: 2,
    borderBottomColor: colors.card,
  },
  active: { borderBottomColor: colors.accent },
});
