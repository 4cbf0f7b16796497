import { carTitle } from "@shelfpark/contract";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useCatalogCovering } from "../../api/catalog";
import { ribbonsOf, type ShownCar } from "../../components/cars/ribbonsOf";
import { IconDisc } from "../../components/IconDisc";
import { Ribbons, type RibbonProps } from "../../components/Ribbons";
import { Text } from "../../components/Text";
import { useIsCramped } from "../../components/useIsCramped";
import { colors, spacing } from "../../constants/theme";
import { keyFacts, leadingPrice } from "./facts";

/** The queue and a removal are left out: each gets a notice that says more. */
function tagsOf({ pending, removed, ...car }: ShownCar): RibbonProps[] {
  const forSale = car.forSale && !removed;
  const tags = ribbonsOf({ ...car, forSale });
  return forSale && car.openToTrades ? [...tags, { label: "Open to trades", tone: "grey" }] : tags;
}

function KeyFacts({ car }: { car: ShownCar }): ReactElement {
  const isStacked = useIsCramped();

  return (
    <View style={styles.facts}>
      {keyFacts(car, useCatalogCovering([car])).map(({ icon, label, value }) => (
        <View key={label} accessible style={[styles.fact, isStacked && styles.stacked]}>
          <IconDisc icon={icon} size={36} />
          <View style={styles.words}>
            <Text variant="caption" color="secondary">
              {label}
            </Text>
            <Text variant="smallStrong" color="heading">
              {value}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

/** What stands under the photos: price, name and the four key facts. */
export function CarSummary({ car }: { car: ShownCar }): ReactElement {
  const price = leadingPrice(car);
  return (
    <View style={styles.summary}>
      <Ribbons inline ribbons={tagsOf(car)} />
      <Text selectable role="heading" variant="figure" color="heading">
        {carTitle(car)}
      </Text>
      {price && (
        <View accessible style={styles.price}>
          <Text variant="headline" color="accent">
            {price.value}
          </Text>
          <Text variant="small" color="secondary">
            {price.label}
          </Text>
        </View>
      )}
      <KeyFacts car={car} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    padding: spacing.lg,
    gap: spacing.sm,
    backgroundColor: colors.card,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
  price: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: spacing.sm },
  facts: { marginTop: spacing.sm, flexDirection: "row", flexWrap: "wrap", rowGap: spacing.md },
  fact: { width: "50%", paddingRight: spacing.sm, flexDirection: "row", gap: spacing.sm },

  stacked: { width: "100%" },
  words: { flex: 1 },
});
