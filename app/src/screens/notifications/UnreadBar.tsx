import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useMarkNotificationsRead, useUnreadNotificationCount } from "../../api/notifications";
import { Badge } from "../../components/Badge";
import { Button } from "../../components/Button";
import { Text } from "../../components/Text";
import { spacing } from "../../constants/theme";
import { useIsOnline } from "../../services/connectivity";

export function UnreadBar(): ReactElement | null {
  const unread = useUnreadNotificationCount();
  const markRead = useMarkNotificationsRead();
  if (!useIsOnline() || unread === 0) return null;
  return (
    <View style={styles.bar}>
      <Text variant="smallStrong">Unread</Text>
      <Badge count={unread} />
      <Button
        variant="link"
        label="Mark all as read"
        onPress={() => markRead()}
        style={styles.end}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    marginTop: -spacing.md,
    marginBottom: spacing.xs,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.sm,
  },
  end: { marginLeft: "auto" },
});
