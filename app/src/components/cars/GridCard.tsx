import { carState, carTitle, STATE_LABELS, type Money } from "@shelfpark/contract";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { Catalog } from "../../api/catalog";
import { colors, radii, spacing, typography } from "../../constants/theme";
import { formatMoney } from "../../utils/format";
import { cardLook } from "../Card";
import { Icon } from "../Icon";
import { ProgressBar } from "../ProgressBar";
import { Ribbons } from "../Ribbons";
import { Text } from "../Text";
import { Touchable } from "../Touchable";
import { CardPhoto } from "./CardPhoto";
import { gridStyles } from "./gridLayout";
import { makerLine } from "./makerLine";
import { ribbonsOf, type ShownCar } from "./ribbonsOf";
import { Tick } from "./Tick";

const INSET = 10;

const STATE_ICONS = {
  owned: { name: "checkmark-circle", color: "success" },
  planned: { name: "bookmark", color: "warning" },
  sold: { name: "pricetag", color: "secondary" },
} as const;

export interface GridCardProps<Item> {
  car: Item;
  catalog: Catalog;
  onPress(car: Item): void;
  onLongPress?(car: Item): void;
  /** Given, the card is a checkbox. */
  selected?: boolean;
  /** For a search hit: says Owned, Wishlist or Sold where the price would be. */
  showsState?: boolean;
}

function priceOf(car: ShownCar): Money | null {
  return car.forSale ? car.askingPrice : (car.currentValue ?? car.purchasePrice ?? null);
}

export function GridCard<Item extends ShownCar>({
  car,
  catalog,
  onPress,
  onLongPress,
  selected,
  showsState,
}: GridCardProps<Item>): ReactElement {
  const title = carTitle(car);
  const maker = makerLine(car, catalog);
  const state = carState(car);
  const price = priceOf(car);
  const headline = showsState ? STATE_LABELS[state] : price && formatMoney(price, car.currency);
  // Among hits for one casting, the colour is what tells them apart.
  const detail = [showsState ? car.color : car.year, car.quantity > 1 && `×${car.quantity}`]
    .filter(Boolean)
    .join(" ");
  const ribbons = ribbonsOf(car).filter(({ label }) => label !== headline);
  const spoken = [title, maker, headline, detail, ...ribbons.map(({ label }) => label)];

  return (
    <Touchable
      testID="car-card"
      role={selected === undefined ? "button" : "checkbox"}
      aria-checked={selected}
      aria-label={spoken.filter(Boolean).join(", ")}
      onPress={() => onPress(car)}
      onLongPress={onLongPress && (() => onLongPress(car))}
      style={[gridStyles.cell, styles.card]}
    >
      <CardPhoto photoKey={car.photoKeys[0]} />
      {car.pending?.state === "uploading" && (
        <View style={styles.progress}>
          <ProgressBar label="Uploading" fraction={car.pending.progress} />
        </View>
      )}
      <Text variant="caption" color="secondary" numberOfLines={1} style={styles.maker}>
        {maker}
      </Text>
      <Text variant="smallStrong" color="heading" numberOfLines={2} style={styles.title}>
        {title}
      </Text>
      <View style={styles.foot}>
        {showsState && <Icon size={18} {...STATE_ICONS[state]} />}
        <Text
          variant="strong"
          color={showsState ? "heading" : "accent"}
          numberOfLines={1}
          style={styles.headline}
        >
          {headline}
        </Text>
        <Text
          variant="caption"
          color="secondary"
          numberOfLines={1}
          style={showsState ? styles.color : styles.year}
        >
          {detail}
        </Text>
      </View>
      <Ribbons ribbons={ribbons} />
      {selected && <View style={styles.chosen} />}
      {selected !== undefined && <Tick on={selected} style={styles.tick} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { ...cardLook, overflow: "hidden" },
  maker: { marginTop: INSET, marginHorizontal: INSET },
  // With room for two lines every card is as tall, and a new order needs no new layout.
  title: {
    minHeight: 2 * typography.smallStrong.lineHeight,
    marginVertical: 2,
    marginHorizontal: INSET,
  },
  foot: {
    minHeight: typography.strong.lineHeight,
    margin: INSET,
    marginTop: "auto",
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.xs,
  },
  headline: { flexShrink: 1, fontWeight: "700" },
  color: { flex: 1, textAlign: "right" },
  year: { marginLeft: "auto" },
  progress: { height: spacing.lg, marginTop: -spacing.lg, marginHorizontal: INSET },
  chosen: {
    position: "absolute",
    inset: 0,
    borderWidth: 2,
    borderColor: colors.accent,
    borderRadius: radii.card,
  },
  tick: { position: "absolute", top: spacing.sm, right: spacing.sm },
});
