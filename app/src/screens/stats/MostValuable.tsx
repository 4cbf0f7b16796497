import { carTitle, pieceWorth, type OwnCar } from "@shelfpark/contract";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useOpenCar } from "../../api/cars";
import { useCatalog } from "../../api/catalog";
import { CarPhoto } from "../../components/CarPhoto";
import { makerLine } from "../../components/cars/makerLine";
import { Text } from "../../components/Text";
import { Touchable } from "../../components/Touchable";
import { useIsCramped } from "../../components/useIsCramped";
import { radii, spacing } from "../../constants/theme";
import { formatMoney } from "../../utils/format";
import { StatsCard } from "./StatsCard";

export function MostValuable({ cars }: { cars: OwnCar[] }): ReactElement {
  const openCar = useOpenCar();
  const catalog = useCatalog();
  const isStacked = useIsCramped();
  return (
    <StatsCard
      title="Most valuable"
      note={cars.length === 0 ? "Give your cars a value to see the top ten." : undefined}
    >
      {cars.map((car) => (
        <Touchable key={car.id} onPress={() => openCar(car)} style={styles.row}>
          <CarPhoto photoKey={car.photoKeys[0]} size="thumb" iconSize={24} style={styles.photo} />
          <View style={[styles.fill, !isStacked && styles.row]}>
            <View style={!isStacked && styles.fill}>
              <Text variant="label" color="heading" numberOfLines={2}>
                {carTitle(car)}
              </Text>
              <Text variant="caption" color="secondary" numberOfLines={1}>
                {makerLine(car, catalog)}
              </Text>
            </View>
            <Text variant="smallStrong" color="accent">
              {formatMoney(pieceWorth(car) ?? "0.00", car.currency)}
            </Text>
          </View>
        </Touchable>
      ))}
    </StatsCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  photo: { width: 56, height: 44, borderRadius: radii.control },
  fill: { flex: 1 },
});
