import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radii, spacing } from "../constants/theme";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

interface NoticeProps {
  message: string;
  icon?: IconName;
  /** A thin bar from edge to edge, under a header. */
  slim?: boolean;
  /** A link at the end of the line. */
  action?: ReactNode;
  children?: ReactNode;
}

export function Notice({
  message,
  icon = "information-circle-outline",
  slim,
  action,
  children,
}: NoticeProps): ReactElement {
  return (
    <View style={[styles.notice, slim && styles.slim]}>
      <View style={[styles.line, Boolean(action) && styles.withAction]}>
        <Icon name={icon} size={slim ? 16 : 20} color="noticeText" />
        <Text
          aria-live="polite"
          variant={slim ? "caption" : "small"}
          color="noticeText"
          style={styles.message}
        >
          {message}
        </Text>
        {action}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    padding: spacing.md,
    gap: spacing.sm,
    borderRadius: radii.control,
    borderLeftWidth: 4,
    borderLeftColor: colors.noticeStripe,
    backgroundColor: colors.notice,
  },
  slim: { paddingVertical: spacing.sm, borderRadius: 0 },
  line: { flexDirection: "row", gap: spacing.sm },
  withAction: { alignItems: "center" },
  message: { flex: 1 },
});
