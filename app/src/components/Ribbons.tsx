import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radii, spacing } from "../constants/theme";
import { Text } from "./Text";

const TONES = {
  yellow: { fill: "ribbon", text: "text" },
  red: { fill: "accent", text: "onAccent" },
  grey: { fill: "secondary", text: "onAccent" },
} as const;

export interface RibbonProps {
  label: string;
  tone: keyof typeof TONES;
}

/** Sits in the top left corner of a card that clips its content. Several stack downwards. */
export function Ribbons({ ribbons }: { ribbons: RibbonProps[] }): ReactElement | null {
  if (ribbons.length === 0) return null;
  return (
    <View style={styles.corner}>
      {ribbons.map(({ label, tone }) => (
        <View key={label} style={[styles.ribbon, { backgroundColor: colors[TONES[tone].fill] }]}>
          <Text variant="badge" color={TONES[tone].text} maxFontSizeMultiplier={1.4}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  corner: {
    position: "absolute",
    top: 0,
    left: 0,
    maxWidth: "100%",
    alignItems: "flex-start",
    gap: 2,
  },
  ribbon: {
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderBottomRightRadius: radii.control,
  },
});
