import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Card } from "../../components/Card";
import { Text } from "../../components/Text";
import { colors, spacing } from "../../constants/theme";

interface StepCardProps {
  number: number;
  title: string;
  hint?: string;
  children?: ReactNode;
}

export function StepCard({ number, title, hint, children }: StepCardProps): ReactElement {
  return (
    <Card>
      <View style={styles.top}>
        <View style={styles.disc}>
          <Text variant="smallStrong" color="onAccent" maxFontSizeMultiplier={1.2}>
            {number}
          </Text>
        </View>
        <Text role="heading" variant="subtitle" color="heading" style={styles.title}>
          {title}
        </Text>
      </View>
      {hint ? (
        <Text variant="small" color="secondary">
          {hint}
        </Text>
      ) : null}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  disc: {
    width: 28,
    height: 28,
    borderRadius: 14,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.accent,
  },
  title: { flex: 1 },
});
