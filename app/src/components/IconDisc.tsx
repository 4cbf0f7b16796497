import type { ReactElement } from "react";
import { View } from "react-native";
import { centered, colors } from "../constants/theme";
import { Icon, type IconName } from "./Icon";

interface IconDiscProps {
  icon: IconName;
  size?: number;
  /** White on red, in place of red on its tint. */
  solid?: boolean;
}

export function IconDisc({ icon, size = 40, solid }: IconDiscProps): ReactElement {
  const backgroundColor = solid ? colors.accent : colors.accentTint;
  return (
    <View
      style={{ ...centered, width: size, height: size, borderRadius: size / 2, backgroundColor }}
    >
      <Icon name={icon} size={Math.round(size * 0.55)} color={solid ? "onAccent" : "accent"} />
    </View>
  );
}
