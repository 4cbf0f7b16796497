import { isToPhotograph } from "@shelfpark/contract";
import { memo, useDeferredValue, useMemo, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useValueHistory } from "../../api/stats";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { Text } from "../../components/Text";
import { spacing } from "../../constants/theme";
import { useAppNavigation } from "../../navigation/types";
import { useShelf } from "../../services/collection/hooks";
import { useTotals } from "../../services/stats/useTotals";
import { ShelfChips, type ShelfChoice } from "./ShelfChips";
import { TO_PHOTOGRAPH } from "./shelves";
import { StatTiles } from "./StatTiles";

interface OverviewProps extends ShelfChoice {
  /** Under filters, the whole collection's totals would be read as those of the cars shown. */
  isFiltered: boolean;
}

/** The totals and shelves above the grid. */
export const Overview = memo(function Overview({
  isFiltered,
  ...choice
}: OverviewProps): ReactElement {
  const navigation = useAppNavigation();
  const latest = useShelf();
  // A car that was just saved shows first, and the whole collection is read after that.
  const { cars, isComplete } = useDeferredValue(latest);
  const hasUnposted = useMemo(() => cars.some(isToPhotograph), [cars]);
  const hasSales = useMemo(() => cars.some(({ sales }) => sales.length > 0), [cars]);
  const { totals } = useTotals(cars);
  // Fetched here, so that Stats has its graphs even if it is first opened offline.
  useValueHistory();
  return (
    <>
      {latest.cars.length > 0 && !isFiltered && (
        <StatTiles totals={totals} isComplete={isComplete} hasUnposted={hasUnposted} />
      )}
      <ShelfChips {...choice} hasUnposted={hasUnposted} hasSales={hasSales} />
      {choice.shelf === TO_PHOTOGRAPH && hasUnposted && (
        <Card style={styles.prompt}>
          <Text variant="small" color="secondary">
            Only you can see these cars. A photo posts a car and adds it to your totals.
          </Text>
          <Button
            icon="camera-outline"
            label="Photograph next"
            onPress={() => navigation.navigate("PhotographNext")}
          />
        </Card>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  prompt: { marginHorizontal: spacing.lg, marginTop: spacing.sm },
});
