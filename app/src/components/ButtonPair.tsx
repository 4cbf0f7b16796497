import { Children, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "../constants/theme";

const HALF_GAP = spacing.md / 2;

/** Two buttons of one width, which stack when a label outgrows its half. */
export function ButtonPair({ children }: { children: [ReactElement, ReactElement] }): ReactElement {
  return (
    <View style={styles.pair}>
      {Children.map(children, (button) => (
        <View style={styles.half}>{button}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { marginHorizontal: -HALF_GAP, flexDirection: "row", flexWrap: "wrap", rowGap: spacing.sm },
  half: { flexGrow: 1, minWidth: "50%", paddingHorizontal: HALF_GAP },
});
