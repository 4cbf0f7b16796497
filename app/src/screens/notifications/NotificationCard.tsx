import type { Notification } from "@shelfpark/contract";
import { Image } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { cardLook } from "../../components/Card";
import { Icon } from "../../components/Icon";
import { UnreadStripe } from "../../components/social/UnreadStripe";
import { Text } from "../../components/Text";
import { Touchable } from "../../components/Touchable";
import { centered, colors, radii, spacing } from "../../constants/theme";
import { formatAge } from "../../utils/format";
import { goneMessage, KINDS } from "./kinds";

interface NotificationCardProps {
  notification: Notification;
  onPress(): void;
}

export function NotificationCard({ notification, onPress }: NotificationCardProps): ReactElement {
  const { type, actor, title, text, thumbUrl, gone, read, createdAt } = notification;
  const { icon, color, deed } = KINDS[type];
  const subject = gone ? goneMessage(type) : title;
  const age = formatAge(createdAt);
  const spoken = [!read && "Unread", `${actor.handle} ${deed}`, subject, text, age];
  return (
    <Touchable aria-label={spoken.filter(Boolean).join(", ")} onPress={onPress} style={styles.card}>
      {!read && <UnreadStripe />}
      <View style={styles.disc}>
        <View style={[StyleSheet.absoluteFill, styles.tint, { backgroundColor: colors[color] }]} />
        <Icon name={icon} size={20} color={color} />
      </View>
      <View style={styles.words}>
        <Text variant="smallStrong" color="heading" numberOfLines={1}>
          {actor.handle}
        </Text>
        {/* Any larger, and "commented" would break in two beside a photo. */}
        <Text variant="small" maxFontSizeMultiplier={1.8}>
          {deed}
        </Text>
        {subject ? (
          <Text variant="small" color="secondary" numberOfLines={thumbUrl ? 1 : 2}>
            {subject}
          </Text>
        ) : null}
        {text ? (
          <Text variant="small" numberOfLines={2}>
            “{text}”
          </Text>
        ) : null}
        <Text variant="caption" color="secondary" style={styles.age}>
          {age}
        </Text>
      </View>
      {thumbUrl ? (
        <Image
          source={thumbUrl}
          recyclingKey={thumbUrl}
          accessibilityLabel=""
          style={styles.photo}
        />
      ) : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    ...cardLook,
    padding: spacing.md,
    flexDirection: "row",
    gap: spacing.md,
    overflow: "hidden",
  },
  disc: { ...centered, width: 40, height: 40 },
  tint: { borderRadius: radii.pill, opacity: 0.12 },
  words: { flex: 1 },
  age: { marginTop: spacing.xs },
  photo: { width: 52, height: 52, borderRadius: radii.control, backgroundColor: colors.field },
});
