import type { ExportFormat } from "@shelfpark/contract";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { cardLook } from "../../components/Card";
import { Icon } from "../../components/Icon";
import { Text } from "../../components/Text";
import { Touchable } from "../../components/Touchable";
import { colors, spacing } from "../../constants/theme";
import { FORMATS } from "./formats";

interface FormatCardProps {
  format: ExportFormat;
  chosen: boolean;
  disabled: boolean;
  onPress(): void;
}

export function FormatCard({ format, chosen, disabled, onPress }: FormatCardProps): ReactElement {
  const { icon, title, detail } = FORMATS[format];
  const tint = chosen ? "accent" : "secondary";
  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      disabled={disabled}
      onPress={onPress}
      style={[cardLook, styles.card, chosen ? styles.chosen : disabled && styles.disabled]}
    >
      <Icon name={icon} size={26} color={tint} />
      <View style={styles.words}>
        <Text variant="strong" color="heading">
          {title}
        </Text>
        <Text variant="small" color="secondary">
          {detail}
        </Text>
      </View>
      <Icon name={chosen ? "radio-button-on" : "radio-button-off"} color={tint} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.md,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    borderWidth: 1.5,
    borderColor: colors.card,
  },
  chosen: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  disabled: { opacity: 0.45 },
  words: { flex: 1 },
});
