import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors, spacing } from "../constants/theme";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface RowProps {
  title: string;
  /** One for a handle, which has no space to break at. */
  titleLines?: number;
  detail?: string;
  icon?: IconName;
  /** In place of an icon: an avatar or a thumbnail. */
  leading?: ReactNode;
  /** In place of the chevron that a row with `onPress` gets. */
  trailing?: ReactNode;
  destructive?: boolean;
  onPress?(): void;
}

/** A line of a list or a menu. Group rows in a flush Card. */
export function Row({
  title,
  titleLines = 2,
  detail,
  icon,
  leading,
  trailing,
  destructive,
  onPress,
}: RowProps): ReactElement {
  const chevron = onPress && <Icon name="chevron-forward" size={18} color="secondary" />;
  const content = (
    <>
      {icon ? <Icon name={icon} color={destructive ? "danger" : "text"} /> : leading}
      <View style={styles.words}>
        <Text color={destructive ? "danger" : "heading"} numberOfLines={titleLines}>
          {title}
        </Text>
        {detail ? (
          <Text variant="small" color="secondary">
            {detail}
          </Text>
        ) : null}
      </View>
      {trailing === undefined ? chevron : trailing}
    </>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
  words: { flex: 1 },
});
