import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "../../components/Text";
import { Touchable } from "../../components/Touchable";
import { centered, colors, spacing, TOUCH_TARGET } from "../../constants/theme";

interface SegmentsProps<Value extends string> {
  label: string;
  choices: Record<Value, string>;
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

/** One pill that its choices share. On a narrow phone their words wrap, so that none is hidden. */
export function Segments<Value extends string>({
  label,
  choices,
  value,
  onChange,
}: SegmentsProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {(Object.entries(choices) as [Value, string][]).map(([choice, words]) => (
        <Touchable
          key={choice}
          role="radio"
          aria-checked={choice === value}
          onPress={() => onChange(choice)}
          style={[styles.segment, choice === value && styles.chosen]}
        >
          <Text
            centered
            variant="label"
            color={choice === value ? "onAccent" : "text"}
            maxFontSizeMultiplier={1.3}
            style={styles.words}
          >
            {words}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: "row",
    borderRadius: TOUCH_TARGET,
    borderWidth: 1,
    borderColor: colors.skeleton,
    backgroundColor: colors.hairline,
  },
  segment: {
    ...centered,
    flexGrow: 1,
    flexShrink: 1,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: TOUCH_TARGET,
  },
  words: { lineHeight: 17 },
  chosen: { backgroundColor: colors.accent },
});
