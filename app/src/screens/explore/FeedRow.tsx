import { Children, type ReactElement, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { spacing } from "../../constants/theme";

const MIN_CARD_WIDTH = 300;
/** Twelve cars fill whole rows of one, two or three, so an ad never splits a row. */
const MAX_COLUMNS = 3;

/** One on a phone. A tablet gains columns, or one card would fill its display. */
export function useFeedColumns(): number {
  const fitting = Math.floor(useWindowDimensions().width / MIN_CARD_WIDTH);
  return Math.max(1, Math.min(fitting, MAX_COLUMNS));
}

/** Cards side by side. Those of a short last row keep their width. */
export function FeedRow({
  columns,
  children,
}: {
  columns: number;
  children: ReactNode;
}): ReactElement {
  const cards = Children.toArray(children);
  return (
    <View style={styles.row}>
      {Array.from({ length: columns }, (_, place) => (
        <View key={place} style={styles.cell}>
          {cards[place]}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.md },
  cell: { flex: 1 },
});
