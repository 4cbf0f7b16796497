import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { cardLook } from "../../components/Card";
import { Icon } from "../../components/Icon";
import { Text } from "../../components/Text";
import { Touchable } from "../../components/Touchable";
import { spacing } from "../../constants/theme";
import { useAppNavigation } from "../../navigation/types";

const SHORTCUTS = [
  { screen: "Albums", icon: "albums-outline" },
  { screen: "Stats", icon: "stats-chart-outline" },
] as const;

export function Shortcuts(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <View style={styles.tiles}>
      {SHORTCUTS.map(({ screen, icon }) => (
        <Touchable key={screen} onPress={() => navigation.navigate(screen)} style={styles.tile}>
          <Icon name={icon} size={28} color="accent" />
          <Text variant="smallStrong" color="heading">
            {screen}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: "row", gap: spacing.md },
  tile: { ...cardLook, flex: 1, padding: spacing.lg, alignItems: "center", gap: spacing.xs },
});
