import { carTitle, CONDITION_LABELS, PACKAGING_LABELS, type Car } from "@shelfpark/contract";
import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useOpenCar } from "../../api/cars";
import { useCatalog } from "../../api/catalog";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { makerLine } from "../../components/cars/makerLine";
import { ribbonsOf } from "../../components/cars/ribbonsOf";
import { Ribbons } from "../../components/Ribbons";
import { PublicPhoto } from "../../components/social/PublicPhoto";
import { Text } from "../../components/Text";
import { Touchable } from "../../components/Touchable";
import { spacing } from "../../constants/theme";
import { useAppNavigation } from "../../navigation/types";
import { useAccount } from "../../services/account";
import { formatMoney } from "../../utils/format";
import { Byline } from "./Byline";

export const PHOTO_ASPECT = 16 / 10;

interface FeedCardProps {
  car: Car;
  /** Adds the casting name and item number, as a search may have matched those. */
  isSearchHit?: boolean;
  offersContact?: boolean;
}

/** Memoized, so that a like redraws its own card alone. */
export const FeedCard = memo(function FeedCard({
  car,
  isSearchHit,
  offersContact,
}: FeedCardProps): ReactElement {
  const { userId } = useAccount();
  const navigation = useAppNavigation();
  const openCar = useOpenCar();
  const factLines = [
    [
      makerLine(car, useCatalog()),
      CONDITION_LABELS[car.condition],
      PACKAGING_LABELS[car.packaging],
    ],
    isSearchHit ? [car.itemNumber, car.castingName] : [],
  ].map((facts) => facts.filter(Boolean).join(" · "));
  return (
    <Card flush role="article" style={styles.grows}>
      <Touchable onPress={() => openCar(car)} style={styles.grows}>
        <PublicPhoto photoKey={car.photoKeys[0]} wide style={styles.photo} />
        <View style={styles.words}>
          <View style={styles.heading}>
            <Text variant="strong" color="heading" numberOfLines={2} style={styles.title}>
              {carTitle(car)}
            </Text>
            <Text variant="small" color="secondary">
              {car.year}
            </Text>
          </View>
          {factLines.filter(Boolean).map((line, index) => (
            <Text key={index} variant="small" color="secondary" numberOfLines={1}>
              {line}
            </Text>
          ))}
          {car.forSale && car.askingPrice !== null && (
            <View style={styles.offer}>
              <Text variant="title" color="accent">
                {formatMoney(car.askingPrice, car.currency)}
              </Text>
              {car.openToTrades && <Text variant="label">Open to trades</Text>}
            </View>
          )}
        </View>
        <Ribbons ribbons={ribbonsOf(car)} />
      </Touchable>
      <Byline car={car} />
      {offersContact && car.forSale && car.ownerId !== userId && (
        <Button
          variant="outlined"
          icon="chatbubble-outline"
          label="Contact seller"
          onPress={() => navigation.navigate("Chat", { userId: car.ownerId, carId: car.id })}
          style={styles.contact}
        />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  grows: { flexGrow: 1 },
  photo: { aspectRatio: PHOTO_ASPECT },
  words: { padding: spacing.md, paddingBottom: spacing.xs, gap: 2 },
  heading: { flexDirection: "row", alignItems: "baseline", gap: spacing.sm },
  title: { flex: 1 },
  offer: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: spacing.md },
  contact: { marginHorizontal: spacing.md, marginBottom: spacing.md },
});
