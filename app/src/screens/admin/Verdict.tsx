import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "../../components/Button";
import { spacing } from "../../constants/theme";

interface Option {
  label: string;
  onPress(): unknown;
}

/** The two buttons at the foot of a queue's card. */
export function Verdict({ decline, act }: { decline: Option; act: Option }): ReactElement {
  return (
    <View style={styles.row}>
      <Button variant="outlined" {...decline} style={styles.button} />
      <Button {...act} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.md },
  button: { flex: 1 },
});
