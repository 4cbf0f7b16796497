import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "../constants/theme";
import { Card } from "./Card";
import { Text } from "./Text";

interface RowGroupProps {
  title: string;
  /** For fields, which bring no padding of their own as rows do. */
  padded?: boolean;
  children: ReactNode;
}

/** A card of a menu, under its heading. */
export function RowGroup({ title, padded, children }: RowGroupProps): ReactElement {
  return (
    <View style={styles.group}>
      <Text role="heading" variant="smallStrong" color="secondary" style={styles.title}>
        {title}
      </Text>
      <Card flush={!padded}>{children}</Card>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  title: { paddingHorizontal: spacing.xs },
});
