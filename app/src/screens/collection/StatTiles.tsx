import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { cardLook } from "../../components/Card";
import { Icon } from "../../components/Icon";
import { Text } from "../../components/Text";
import { Touchable } from "../../components/Touchable";
import { spacing, typography } from "../../constants/theme";
import { useAppNavigation } from "../../navigation/types";
import type { Totals } from "../../services/stats/totals";
import { formatCount, formatMoney } from "../../utils/format";

/** The characters that fit half of a small phone at full size. */
const LONG_FIGURE = 11;

function Tile({ figure, label }: { figure: string | false; label: string }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Touchable
      aria-label={`${label}: ${figure || "not known yet"}. Open Stats`}
      onPress={() => navigation.navigate("Stats")}
      style={styles.tile}
    >
      <Text
        variant="figure"
        color="accent"
        style={figure && figure.length > LONG_FIGURE ? styles.long : undefined}
      >
        {figure || "…"}
      </Text>
      <View style={styles.caption}>
        <Text variant="caption" color="secondary">
          {label}
        </Text>
        <Icon name="chevron-forward" size={12} color="secondary" />
      </View>
    </Touchable>
  );
}

interface StatTilesProps {
  totals: Totals;
  /** Until then the totals are of a part of the collection. */
  isComplete: boolean;
  hasUnposted: boolean;
}

export function StatTiles({ totals, isComplete, hasUnposted }: StatTilesProps): ReactElement {
  const { carCount, totalValue, currency, notConverted } = totals;
  return (
    <View style={styles.tiles}>
      <Tile
        figure={isComplete && formatCount(carCount)}
        label={`${carCount === 1 ? "Car" : "Cars"} ${hasUnposted ? "posted" : "owned"}`}
      />
      <Tile
        figure={isComplete && formatMoney(totalValue, currency)}
        label={notConverted.length > 0 ? `Value in ${currency}` : "Total value"}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
    flexDirection: "row",
    flexWrap: "wrap",
    gap: spacing.md,
  },
  tile: {
    ...cardLook,
    flexGrow: 1,
    minWidth: "47%",
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xs,
    alignItems: "center",
  },
  long: { fontSize: typography.strong.fontSize },
  caption: { flexDirection: "row", alignItems: "center", gap: 2 },
});
