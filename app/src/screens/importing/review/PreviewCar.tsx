import { carTitle, type PreviewRow } from "@shelfpark/contract";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useCatalog } from "../../../api/catalog";
import { CarPhoto } from "../../../components/CarPhoto";
import { makerLine } from "../../../components/cars/makerLine";
import { Text } from "../../../components/Text";
import { radii, spacing } from "../../../constants/theme";
import { formatDate, formatMoney } from "../../../utils/format";

const OUTCOMES: Record<PreviewRow["outcome"], string> = {
  new: "",
  known: "Imported before.",
  deleted: "Imported before, and deleted since.",
  problem: "Skipped.",
};

export function PreviewCar({ row }: { row: PreviewRow }): ReactElement {
  const { car, outcome, problems, remarks } = row;
  const facts = [
    makerLine(car, useCatalog()),
    car.year,
    car.color,
    car.series,
    car.quantity > 1 && `${car.quantity} pieces`,
    car.purchasePrice && `paid ${formatMoney(car.purchasePrice, car.currency)}`,
    car.purchaseDate && `bought ${formatDate(car.purchaseDate)}`,
    car.currentValue && `worth ${formatMoney(car.currentValue, car.currency)}`,
  ].filter(Boolean);
  const caution = [OUTCOMES[outcome], problems[0] ?? remarks.join(" ")].join(" ").trim();
  return (
    <View accessible style={styles.row}>
      <CarPhoto photoKey={undefined} size="thumb" iconSize={24} style={styles.photo} />
      <View style={styles.words}>
        <Text variant="smallStrong" color="heading" numberOfLines={2}>
          {carTitle(car).trim() || `Line ${row.line}`}
        </Text>
        {facts.length > 0 && (
          <Text variant="caption" color="secondary">
            {facts.join(" · ")}
          </Text>
        )}
        {caution ? (
          <Text variant="caption" color="noticeText">
            {caution}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.md },
  photo: { width: 44, height: 44, borderRadius: radii.control },
  words: { flex: 1, justifyContent: "center" },
});
