import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useMe } from "../../api/me";
import { Avatar } from "../../components/Avatar";
import { Text } from "../../components/Text";
import { Touchable } from "../../components/Touchable";
import { centered, colors, spacing, TOUCH_TARGET, wideColumn } from "../../constants/theme";
import { useAppNavigation } from "../../navigation/types";

export function Masthead(): ReactElement {
  const { top } = useSafeAreaInsets();
  const navigation = useAppNavigation();
  const me = useMe();
  return (
    <View style={[styles.masthead, { paddingTop: top + spacing.xs }]}>
      <View style={styles.line}>
        <Text role="heading" variant="headline" color="accent" maxFontSizeMultiplier={1.4}>
          Shelfpark
        </Text>
        <Touchable
          aria-label="Your profile"
          onPress={() => navigation.navigate("Tabs", { screen: "Profile" })}
          style={styles.avatar}
        >
          <Avatar solid user={me} size={38} />
        </Touchable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  masthead: { backgroundColor: colors.card },
  line: {
    ...wideColumn,
    paddingHorizontal: spacing.lg,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
  },
  avatar: { ...centered, width: TOUCH_TARGET, height: TOUCH_TARGET },
});
