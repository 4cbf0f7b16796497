import { carTitle, fromCents } from "@shelfpark/contract";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useOpenCar } from "../../api/cars";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { CarPhoto } from "../../components/CarPhoto";
import { Text } from "../../components/Text";
import { Touchable } from "../../components/Touchable";
import { useIsCramped } from "../../components/useIsCramped";
import { radii, spacing } from "../../constants/theme";
import { gainInCents, type CarSale } from "../../services/stats/sales";
import { formatCount, formatDate, formatMoney } from "../../utils/format";

export function SaleCard({ sale, onUndo }: { sale: CarSale; onUndo(): void }): ReactElement {
  const openCar = useOpenCar();
  const isCramped = useIsCramped();
  const { car, price, currency, soldOn } = sale;
  const gain = gainInCents(sale);
  return (
    <Card flush style={styles.card}>
      <Touchable onPress={() => openCar(car)} style={[styles.car, isCramped && styles.aboveUndo]}>
        <CarPhoto photoKey={car.photoKeys[0]} size="thumb" style={styles.photo} />
        <View style={styles.words}>
          <Text variant="smallStrong" color="heading" numberOfLines={2}>
            {carTitle(car)}
          </Text>
          <Text variant="caption" color="secondary">
            {formatDate(soldOn)}
            {car.quantity > 0 && ` · ${formatCount(car.quantity)} left`}
          </Text>
          <View style={styles.amounts}>
            <Text variant="strong" color="accent">
              {formatMoney(price, currency)}
            </Text>
            {gain !== null && (
              <Text variant="caption" color="secondary">
                {formatMoney(fromCents(gain < 0n ? -gain : gain), currency)}{" "}
                {gain < 0n ? "loss" : "gain"}
              </Text>
            )}
          </View>
        </View>
      </Touchable>
      <Button
        variant="link"
        label="Undo"
        spokenLabel={`Undo the sale of ${carTitle(car)}`}
        onPress={onUndo}
        style={styles.undo}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    alignItems: "center",
  },
  car: {
    flex: 1,
    padding: spacing.md,
    paddingRight: 0,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
  },
  aboveUndo: { minWidth: "100%", paddingRight: spacing.md, paddingBottom: 0 },
  photo: { width: 80, height: 64, borderRadius: radii.control },
  undo: { alignSelf: "stretch", paddingHorizontal: spacing.lg },
  words: { flex: 1, gap: 2 },
  amounts: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: spacing.sm,
  },
});
