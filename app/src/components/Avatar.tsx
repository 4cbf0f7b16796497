import { Image } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { colors } from "../constants/theme";
import { Icon } from "./Icon";
import { Text } from "./Text";

interface AvatarProps {
  /** Null for a deleted user. */
  user: { handle: string | null; avatarUrl: string | null } | null;
  size?: number;
  /** White on red, for one's own at the top of a screen. */
  solid?: boolean;
}

/** The picture lies over the initial, which so also stands in while it loads or if it can't. */
export function Avatar({ user, size = 40, solid }: AvatarProps): ReactElement {
  const initial = user?.handle?.[0]?.toUpperCase();
  return (
    <View
      aria-hidden
      style={[
        styles.disc,
        solid && styles.solid,
        { width: size, height: size, borderRadius: size / 2 },
      ]}
    >
      {initial ? (
        <Text
          variant="title"
          color={solid ? "onAccent" : "accent"}
          allowFontScaling={false}
          style={{ fontSize: size * 0.42, lineHeight: size * 0.56 }}
        >
          {initial}
        </Text>
      ) : (
        <Icon name="person" size={size / 2} color={solid ? "onAccent" : "secondary"} />
      )}
      {user?.avatarUrl ? (
        <Image
          source={user.avatarUrl}
          recyclingKey={user.avatarUrl}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.accentTint,
  },
  solid: { backgroundColor: colors.accent },
});
