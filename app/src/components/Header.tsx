import { memo, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, spacing, TOUCH_TARGET } from "../constants/theme";
import { IconButton } from "./IconButton";
import { Text } from "./Text";

export interface HeaderProps {
  title: string;
  /** In place of the centred title, next to the back arrow. */
  middle?: ReactNode;
  onBack?(): void;
  /** At most two IconButtons. */
  actions?: ReactNode;
  /** White on red. Give its actions `color="onAccent"`. */
  red?: boolean;
}

export const Header = memo(function Header({
  title,
  middle,
  onBack,
  actions,
  red,
}: HeaderProps): ReactElement {
  const { top } = useSafeAreaInsets();
  const color = red ? "onAccent" : "heading";
  return (
    <View style={[styles.header, red && styles.red, { paddingTop: top + spacing.xs }]}>
      <View style={middle ? null : [styles.side, styles.yielding]}>
        {onBack && <IconButton icon="arrow-back" label="Back" color={color} onPress={onBack} />}
      </View>
      {middle ? (
        <View style={styles.middle}>{middle}</View>
      ) : (
        <Text
          role="heading"
          variant="title"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          {title}
        </Text>
      )}
      <View
        style={middle ? styles.snug : [styles.side, actions ? styles.actions : styles.yielding]}
      >
        {actions}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  header: {
    padding: spacing.xs,
    flexDirection: "row",
    alignItems: "center",
    backgroundColor: colors.card,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
  red: { backgroundColor: colors.accent, borderBottomColor: colors.accent },
  side: { width: TOUCH_TARGET * 2, minHeight: TOUCH_TARGET, flexDirection: "row" },
  snug: { flexDirection: "row" },
  middle: { flex: 1 },
  actions: { justifyContent: "flex-end" },
  // The empty room that centres a short title goes to a long one before that is cut.
  yielding: { flexShrink: 10_000, minWidth: TOUCH_TARGET },
  title: { flexGrow: 1, flexShrink: 1, textAlign: "center" },
});
