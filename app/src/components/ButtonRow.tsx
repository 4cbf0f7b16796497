import { Children, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "../constants/theme";

/** Buttons that share a line, or wrap where labels need it. The last, the main one, grows most. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  const buttons = Children.toArray(children);
  return (
    <View style={styles.row}>
      {Children.map(buttons, (button, place) => (
        <View style={[styles.place, place === buttons.length - 1 && styles.main]}>{button}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.sm },
  place: { flexGrow: 1, maxWidth: "100%" },
  main: { flexGrow: 6 },
});
