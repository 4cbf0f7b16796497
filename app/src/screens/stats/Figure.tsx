import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "../../components/Text";
import { spacing } from "../../constants/theme";

/** A line with a label on the left and its figure on the right. */
export function Figure({ label, figure }: { label: string; figure: string }): ReactElement {
  return (
    <View accessible style={styles.line}>
      <Text variant="small" style={styles.label}>
        {label}
      </Text>
      <Text variant="smallStrong" color="heading">
        {figure}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", gap: spacing.md },
  label: { flex: 1 },
});
