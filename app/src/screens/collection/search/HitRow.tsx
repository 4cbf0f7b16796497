import { carState, carTitle, STATE_LABELS } from "@shelfpark/contract";
import { memo, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { cardLook } from "../../../components/Card";
import { carButton, type CarItemProps } from "../../../components/cars/carButton";
import { tellingLine } from "../../../components/cars/makerLine";
import { ribbonsOf } from "../../../components/cars/ribbonsOf";
import { Tick } from "../../../components/cars/Tick";
import { Tag, type RibbonProps } from "../../../components/Ribbons";
import { Text } from "../../../components/Text";
import { Touchable } from "../../../components/Touchable";
import { spacing } from "../../../constants/theme";
import type { ShelfCar } from "../../../services/collection/types";
import { HIT_PHOTO, HitPhoto } from "./HitPhoto";

const HEIGHT = HIT_PHOTO.height + 2 * spacing.sm;
/** The least that a row takes of a list's length. */
export const ROW_PITCH = HEIGHT + spacing.sm;

function tagsOf(car: ShelfCar): RibbonProps[] {
  if (carState(car) !== "owned") return ribbonsOf(car);
  const label = car.quantity > 1 ? `${STATE_LABELS.owned} ×${car.quantity}` : STATE_LABELS.owned;
  return [{ label, tone: "green" }, ...ribbonsOf(car)];
}

interface HitRowProps extends CarItemProps<ShelfCar> {
  hidden?: boolean;
}

/** A car that a search found, with what tells it from other releases of its casting. */
export const HitRow = memo(function HitRow(props: HitRowProps): ReactElement {
  const { car, catalog, selectedIds, hidden } = props;
  const title = carTitle(car);
  const facts = tellingLine(car, catalog);
  const tags = tagsOf(car);
  return (
    <Touchable
      {...carButton(props, [title, facts], tags)}
      style={hidden ? styles.hidden : styles.row}
    >
      <HitPhoto photoKey={car.photoKeys[0]} />
      <Text variant="smallStrong" color="heading" style={styles.line}>
        {title}
      </Text>
      <Text variant="caption" color="secondary" style={styles.line}>
        {facts}
      </Text>
      {tags.map((tag, place) => (
        <Tag key={place} {...tag} />
      ))}
      {selectedIds && <Tick on={selectedIds.has(car.id)} style={styles.tick} />}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    ...cardLook,
    minHeight: HEIGHT,
    marginHorizontal: spacing.lg,
    marginBottom: ROW_PITCH - HEIGHT,
    padding: spacing.sm,
    paddingLeft: spacing.sm + HIT_PHOTO.width + spacing.md,
    flexDirection: "row",
    flexWrap: "wrap",
    alignContent: "center",
    gap: spacing.xs,
  },
  hidden: { display: "none" },
  line: { width: "100%" },
  tick: { position: "absolute", top: spacing.md, left: spacing.md },
});
