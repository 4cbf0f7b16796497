import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radii, spacing } from "../constants/theme";
import { Text } from "./Text";

export interface RibbonProps {
  label: string;
  tone: keyof typeof tones;
}

/** One ribbon, on a line among other content unless it is in a card's `corner`. */
export const Tag = memo(function Tag({
  label,
  tone,
  corner,
}: RibbonProps & { corner?: boolean }): ReactElement {
  return (
    <Text
      variant="badge"
      maxFontSizeMultiplier={1.4}
      style={[styles.ribbon, corner ? styles.flag : styles.tag, tones[tone]]}
    >
      {label}
    </Text>
  );
});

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
      {ribbons.map((ribbon, place) => (
        <Tag key={place} {...ribbon} corner={!inline} />
      ))}
    </View>
  );
}

const tones = StyleSheet.create({
  yellow: { backgroundColor: colors.ribbon, color: colors.text },
  red: { backgroundColor: colors.accent, color: colors.onAccent },
  grey: { backgroundColor: colors.secondary, color: colors.onAccent },
  green: { backgroundColor: colors.successTint, color: colors.text },
});

const styles = StyleSheet.create({
  corner: {
    position: "absolute",
    top: 0,
    left: 0,
    maxWidth: "100%",
    alignItems: "flex-start",
    gap: 2,
  },
  ribbon: { maxWidth: "100%", paddingHorizontal: 10, paddingVertical: spacing.xs },
  flag: { borderBottomRightRadius: radii.control },
  line: { flexDirection: "row", flexWrap: "wrap", gap: spacing.xs },
  tag: { borderRadius: radii.tag },
});
