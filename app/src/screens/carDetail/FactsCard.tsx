import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Card } from "../../components/Card";
import { Text } from "../../components/Text";
import { colors, spacing } from "../../constants/theme";
import type { Fact } from "./facts";

interface FactsCardProps {
  title: string;
  facts: Fact[];
  /** Longer text, set under its label at the table's foot. */
  note: { label: string; text: string | null };
}

export function FactsCard({ title, facts, note }: FactsCardProps): ReactElement | null {
  if (facts.length === 0 && !note.text) return null;
  return (
    <Card title={title}>
      {facts.map(({ label, value }) => (
        <View key={label} accessible style={[styles.entry, styles.row]}>
          <Text variant="small" color="secondary" style={styles.label}>
            {label}
          </Text>
          <Text selectable variant="label" color="heading" style={styles.value}>
            {value}
          </Text>
        </View>
      ))}
      {note.text ? (
        <View style={styles.entry}>
          <Text variant="small" color="secondary">
            {note.label}
          </Text>
          <Text selectable color="heading">
            {note.text}
          </Text>
        </View>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  entry: {
    paddingTop: spacing.md,
    rowGap: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
  row: { flexDirection: "row", columnGap: spacing.lg },
  label: { maxWidth: "50%" },
  value: { flex: 1, textAlign: "right" },
});
