import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { centered, colors, shadow, TOUCH_TARGET, type ColorName } from "../constants/theme";
import { Badge, withUnread } from "./Badge";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  color?: ColorName;
  /** Puts the icon on a disc of this colour, as over a photo. */
  disc?: ColorName;
  unread?: number;
  disabled?: boolean;
}

export const IconButton = memo(function IconButton({
  icon,
  label,
  onPress,
  color,
  disc,
  unread = 0,
  disabled,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={withUnread(label, unread)}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.target, disabled && styles.disabled]}
    >
      <View style={disc && [styles.disc, { backgroundColor: colors[disc] }]}>
        <Icon name={icon} size={disc ? 22 : 24} color={color} />
      </View>
      <Badge count={unread} style={styles.badge} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  target: { ...centered, width: TOUCH_TARGET, height: TOUCH_TARGET },
  disc: { ...centered, ...shadow, width: 40, height: 40, borderRadius: 20 },
  badge: { position: "absolute", top: 2, right: 0 },
  disabled: { opacity: 0.35 },
});
