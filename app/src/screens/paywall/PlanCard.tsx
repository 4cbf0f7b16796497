import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Card } from "../../components/Card";
import { Icon } from "../../components/Icon";
import { IconDisc } from "../../components/IconDisc";
import { Text } from "../../components/Text";
import { colors, spacing } from "../../constants/theme";
import { useServices, type Plan } from "../../services/appServices";
import { formatMoney } from "../../utils/format";

function Benefit({ text }: { text: string }): ReactElement {
  return (
    <View style={styles.benefit}>
      <Icon name="checkmark-circle" color="success" />
      <Text style={styles.fill}>{text}</Text>
    </View>
  );
}

export function PlanCard({ plan }: { plan: Plan }): ReactElement {
  const { AdSlot } = useServices();
  return (
    <Card flush style={styles.card}>
      <View style={styles.head}>
        <View style={styles.fill}>
          <Text role="heading" variant="title" color="heading">
            {plan.name}
          </Text>
          <Text variant="display" color="accent">
            {formatMoney(plan.price, plan.currency)}
            <Text variant="label" color="secondary">{` a ${plan.period}`}</Text>
          </Text>
        </View>
        <IconDisc solid icon="infinite" size={48} />
      </View>
      <View style={styles.benefits}>
        <Benefit text="Post as many cars as you own" />
        {AdSlot && <Benefit text="No ads in Explore or For Sale" />}
        <Benefit text="Keep every car if you cancel" />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderColor: colors.accent },
  fill: { flex: 1 },
  head: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    padding: spacing.lg,
    backgroundColor: colors.accentTint,
  },

  benefits: { padding: spacing.lg, gap: spacing.md },
  benefit: { flexDirection: "row", gap: spacing.sm },
});
