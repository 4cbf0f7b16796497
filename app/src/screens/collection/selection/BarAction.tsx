import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Icon, type IconName } from "../../../components/Icon";
import { Text } from "../../../components/Text";
import { Touchable } from "../../../components/Touchable";
import { TOUCH_TARGET, type ColorName } from "../../../constants/theme";

interface BarActionProps {
  icon: IconName;
  label: string;
  color?: ColorName;
  disabled?: boolean;
  onPress(): void;
}

export function BarAction({ icon, label, color, disabled, onPress }: BarActionProps): ReactElement {
  return (
    <Touchable
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.action, label.includes(" ") && styles.wrapping, disabled && styles.disabled]}
    >
      <Icon name={icon} color={color} />
      <Text variant="caption" color={color} centered maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: {
    flexGrow: 1,
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    alignItems: "center",
    gap: 2,
  },
  // With large text, a label of several words makes room, so that no single word is broken.
  wrapping: { flexShrink: 1 },
  disabled: { opacity: 0.35 },
});
