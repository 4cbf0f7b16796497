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

interface RibbonsProps {
  ribbons: RibbonProps[];
  /** As tags on a line among other content. */
  inline?: boolean;
}

/** Sits in the top left corner of a card that clips its content. Several stack downwards. */
export function Ribbons({ ribbons, inline }: RibbonsProps): ReactElement | null {
  if (ribbons.length === 0) return null;
  return (
    <View style={inline ? styles.line : styles.corner}>
      {ribbons.map(({ label, tone }) => (
        <View
          key={label}
          style={[
            styles.ribbon,
            inline ? styles.tag : styles.flag,
            { backgroundColor: colors[TONES[tone].fill] },
          ]}
        >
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
  },
  flag: { borderBottomRightRadius: radii.control },
  line: { flexDirection: "row", flexWrap: "wrap", gap: spacing.xs },
  tag: { borderRadius: radii.tag },
});
