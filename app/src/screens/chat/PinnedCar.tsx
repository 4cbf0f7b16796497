import { carTitle, type CarCard } from "@shelfpark/contract";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useCar, useOpenCar } from "../../api/cars";
import { isNotFound } from "../../api/errors";
import { Icon } from "../../components/Icon";
import { PublicPhoto } from "../../components/social/PublicPhoto";
import { Text } from "../../components/Text";
import { Touchable } from "../../components/Touchable";
import { colors, column, radii, spacing } from "../../constants/theme";
import { formatMoney } from "../../utils/format";

/** The band never scrolls away, and must leave room for messages above the keyboard. */
const MAX_TEXT_SCALE = 1.4;

/** The car under discussion. */
export function PinnedCar({ car }: { car: CarCard }): ReactElement {
  const openCar = useOpenCar();
  return (
    <View style={styles.band}>
      <View style={styles.inset}>
        <Touchable onPress={() => openCar(car)} style={styles.card}>
          <PublicPhoto photoKey={car.photoKey ?? undefined} iconSize={24} style={styles.photo} />
          <View style={styles.words}>
            <Text
              variant="smallStrong"
              color="heading"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_TEXT_SCALE}
            >
              {car.title}
            </Text>
            {car.askingPrice === null ? (
              <Text variant="small" color="secondary" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
                Not for sale
              </Text>
            ) : (
              <Text variant="strong" color="accent" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
                {formatMoney(car.askingPrice, car.currency)}
              </Text>
            )}
          </View>
          <Icon name="chevron-forward" size={18} color="secondary" />
        </Touchable>
      </View>
    </View>
  );
}

/** The car that the chat was opened from, which no message may have named yet. */
export function OpenedCar({ id }: { id: string }): ReactElement | null {
  const { data: car, error } = useCar(id);
  if (!car || isNotFound(error)) return null;
  const card = {
    id,
    title: carTitle(car),
    photoKey: car.photoKeys[0] ?? null,
    askingPrice: car.forSale ? car.askingPrice : null,
    currency: car.currency,
  };
  return <PinnedCar car={card} />;
}

const styles = StyleSheet.create({
  band: {
    paddingVertical: spacing.sm,
    backgroundColor: colors.card,
    borderBottomWidth: 1,
    borderBottomColor: colors.skeleton,
  },
  inset: { ...column, paddingHorizontal: spacing.lg },
  card: {
    padding: spacing.xs,
    paddingRight: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.field,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
  },
  photo: { width: 64, height: 48, borderRadius: radii.control },
  words: { flex: 1 },
});
