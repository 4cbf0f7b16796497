import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";
import { useUnreadMessageCount } from "../api/conversations";
import { Badge, withUnread } from "../components/Badge";
import { Icon } from "../components/Icon";
import { Text } from "../components/Text";
import { Touchable } from "../components/Touchable";
import { colors, column, TOUCH_TARGET } from "../constants/theme";
import type { TabParams } from "./types";

const ICONS = {
  Explore: "compass",
  Collection: "car-sport",
  Community: "chatbubbles",
  Profile: "person",
} as const;

export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const unreadMessages = useUnreadMessageCount();
  const tabBarStyle = descriptors[state.routes[state.index]?.key ?? ""]?.options.tabBarStyle;

  function tab(name: keyof TabParams, unread = 0): ReactElement {
    const target = state.routes.find((route) => route.name === name)?.key;
    const active = state.routes[state.index]?.name === name;
    const color = active ? "accent" : "secondary";

    function open(): void {
      // Lists listen for this, to scroll to their top.
      navigation.emit({ type: "tabPress", target, canPreventDefault: true });
      if (!active) navigation.navigate(name);
    }

    return (
      <Touchable
        role="tab"
        aria-label={withUnread(name, unread)}
        aria-selected={active}
        onPress={open}
        style={styles.tab}
      >
        <View>
          <Icon name={active ? ICONS[name] : `${ICONS[name]}-outline`} size={24} color={color} />
          <Badge count={unread} style={styles.badge} />
        </View>
        <Text
          variant="badge"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={1.1}
          style={styles.label}
        >
          {name}
        </Text>
      </Touchable>
    );
  }

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }, tabBarStyle as ViewStyle]}>
      <View role="tablist" style={styles.tabs}>
        {tab("Explore")}
        {tab("Collection")}
        <Touchable
          role="tab"
          aria-label="Add"
          aria-selected={false}
          onPress={() => navigation.navigate("AddCar")}
          style={styles.tab}
        >
          <View style={styles.disc}>
            <Icon name="add" size={28} color="onAccent" />
          </View>
        </Touchable>
        {tab("Community", unreadMessages)}
        {tab("Profile")}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.card, borderTopWidth: 1, borderTopColor: colors.skeleton },
  tabs: { ...column, flexDirection: "row" },
  tab: { flex: 1, minHeight: 58, alignItems: "center", justifyContent: "center", gap: 2 },
  label: { fontWeight: "500" },
  badge: { position: "absolute", top: -4, left: 16 },
  disc: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: TOUCH_TARGET / 2,
    backgroundColor: colors.accent,
    alignItems: "center",
    justifyContent: "center",
  },
});
