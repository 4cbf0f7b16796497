import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { colors, radii, shadow, spacing } from "../constants/theme";
import { Text } from "./Text";

interface CardProps extends ViewProps {
  title?: string;
  /** No padding, for rows and photos that reach the edges. */
  flush?: boolean;
}

export function Card({ title, flush, style, children, ...rest }: CardProps): ReactElement {
  return (
    <View style={[cardLook, flush ? styles.flush : styles.padded, style]} {...rest}>
      {title !== undefined && (
        <Text role="heading" variant="strong" color="heading">
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}

/** For a Touchable that is a card. */
export const cardLook = {
  ...shadow,
  backgroundColor: colors.card,
  borderRadius: radii.card,
} as const;

const styles = StyleSheet.create({
  padded: { padding: spacing.lg, gap: spacing.md },
  flush: { overflow: "hidden" },
});
