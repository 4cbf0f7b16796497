import { carTitle, type OwnCar } from "@shelfpark/contract";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useOpenCar } from "../../api/cars";
import { useCatalog } from "../../api/catalog";
import { CarPhoto } from "../../components/CarPhoto";
import { tellingLine } from "../../components/cars/makerLine";
import { Icon } from "../../components/Icon";
import { Text } from "../../components/Text";
import { Touchable } from "../../components/Touchable";
import { radii, spacing } from "../../constants/theme";

/** Enough of one's own car to know it and find it on the shelf. A tap opens it. */
export function CarGlance({ car }: { car: OwnCar }): ReactElement {
  const openCar = useOpenCar();
  const facts = tellingLine(car, useCatalog());
  return (
    <Touchable onPress={() => openCar(car)} style={styles.car}>
      <CarPhoto photoKey={car.photoKeys[0]} size="thumb" iconSize={28} style={styles.photo} />
      <View style={styles.words}>
        <Text variant="strong" color="heading" numberOfLines={2}>
          {carTitle(car)}
        </Text>
        <Text variant="small" numberOfLines={3}>
          {facts}
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} color="secondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  car: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  photo: { width: 64, height: 64, borderRadius: radii.control },
  words: { flex: 1 },
});
