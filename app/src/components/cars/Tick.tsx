import type { ReactElement } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { colors } from "../../constants/theme";
import { Icon } from "../Icon";

export const TICK_SIZE = 26;

/** Decoration: the control around it is the checkbox. */
export function Tick({ on, style }: { on: boolean; style?: StyleProp<ViewStyle> }): ReactElement {
  return (
    <View style={[styles.ring, on && styles.on, style]}>
      {on && <Icon name="checkmark" size={18} color="onAccent" />}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: TICK_SIZE,
    height: TICK_SIZE,
    borderRadius: TICK_SIZE / 2,
    borderWidth: 1.5,
    borderColor: colors.secondary,
    backgroundColor: colors.card,
    alignItems: "center",
    justifyContent: "center",
  },
  on: { borderColor: colors.accent, backgroundColor: colors.accent },
});
