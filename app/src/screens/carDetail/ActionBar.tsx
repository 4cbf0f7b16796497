import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ButtonRow } from "../../components/ButtonRow";
import { spacing } from "../../constants/theme";

/** The heart, and the main buttons beside it. */
export function ActionBar({
  likes,
  children,
}: {
  likes: ReactNode;
  children: ReactNode;
}): ReactElement {
  return (
    <View style={styles.bar}>
      {likes}
      <View style={styles.buttons}>
        <ButtonRow>{children}</ButtonRow>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  buttons: { flex: 1 },
});
