import { carTitle, type Money } from "@shelfpark/contract";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radii, spacing, typography } from "../../constants/theme";
import { formatMoney } from "../../utils/format";
import { cardLook } from "../Card";
import { CarPhoto } from "../CarPhoto";
import { ProgressBar } from "../ProgressBar";
import { Ribbons } from "../Ribbons";
import { Text } from "../Text";
import { Touchable } from "../Touchable";
import { carButton, type CarItemProps } from "./carButton";
import { gridStyles, PHOTO_ASPECT } from "./gridLayout";
import { makerLine } from "./makerLine";
import { ribbonsOf, type ShownCar } from "./ribbonsOf";
import { Tick, TICK_SIZE } from "./Tick";

const INSET = 10;

/** A longer price would not fit a small phone's card in the larger type. */
const LONG_PRICE = 12;

function priceOf(car: ShownCar): Money | null {
  return car.forSale ? car.askingPrice : (car.currentValue ?? car.purchasePrice ?? null);
}

export function GridCard<Item extends ShownCar>(props: CarItemProps<Item>): ReactElement {
  const { car, catalog, selectedIds } = props;
  const selected = selectedIds?.has(car.id);
  const title = carTitle(car);
  const maker = makerLine(car, catalog);
  const amount = priceOf(car);
  const price = amount ? formatMoney(amount, car.currency) : "";
  const detail = [car.year, car.quantity > 1 && `×${car.quantity}`].filter(Boolean).join(" ");
  const ribbons = ribbonsOf(car);

  return (
    <Touchable
      {...carButton(props, [title, maker, price, detail], ribbons)}
      style={[gridStyles.cell, styles.card]}
    >
      <CarPhoto photoKey={car.photoKeys[0]} size="thumb" style={styles.photo} />
      {selected !== undefined && <Tick on={selected} style={styles.tick} />}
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
        <Text
          variant={price.length > LONG_PRICE ? "smallStrong" : "strong"}
          color="accent"
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
          style={styles.price}
        >
          {price}
        </Text>
        <Text variant="caption" color="secondary" numberOfLines={1} style={styles.detail}>
          {detail}
        </Text>
      </View>
      <Ribbons ribbons={ribbons} />
      {selected && <View style={styles.chosen} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { ...cardLook, overflow: "hidden" },
  photo: { aspectRatio: PHOTO_ASPECT },
  maker: { minHeight: typography.caption.lineHeight, marginTop: INSET, marginHorizontal: INSET },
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
    alignContent: "center",
    columnGap: spacing.xs,
  },
  price: { flexShrink: 1, fontWeight: "700" },
  detail: { marginLeft: "auto" },
  progress: { height: spacing.lg, marginTop: -spacing.lg, marginHorizontal: INSET },
  chosen: {
    position: "absolute",
    inset: 0,
    borderWidth: 2,
    borderColor: colors.accent,
    borderRadius: radii.card,
  },
  tick: { alignSelf: "flex-end", margin: spacing.sm, marginTop: -TICK_SIZE - spacing.sm },
});
