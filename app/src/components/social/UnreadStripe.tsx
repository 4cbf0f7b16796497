import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { colors } from "../../constants/theme";

/** Along the left edge of a card, which must clip it. */
export function UnreadStripe(): ReactElement {
  return <View style={styles.stripe} />;
}

const styles = StyleSheet.create({
  stripe: {
    position: "absolute",
    top: 0,
    bottom: 0,
    left: 0,
    width: 4,
    backgroundColor: colors.accent,
  },
});
