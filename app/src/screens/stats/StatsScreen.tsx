import { STATS_RANGES, type StatsRange } from "@shelfpark/contract";
import { useMemo, useState, type ReactElement } from "react";
import { useValueHistory } from "../../api/stats";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { Notice } from "../../components/Notice";
import { OfflineNotice } from "../../components/OfflineNotice";
import { Screen } from "../../components/Screen";
import { ScrollBody } from "../../components/ScrollBody";
import { Bone, Skeleton } from "../../components/Skeleton";
import { Text } from "../../components/Text";
import { TextTabs } from "../../components/TextTabs";
import { usePullToRefresh } from "../../components/usePullToRefresh";
import type { ScreenProps } from "../../navigation/types";
import { useCollection, useShelf } from "../../services/collection/hooks";
import { salesOf } from "../../services/stats/sales";
import { useTotals } from "../../services/stats/useTotals";
import { WhenDownloaded } from "../collection/WhenDownloaded";
import { Breakdowns } from "./Breakdowns";
import { PLOT_HEIGHT } from "./chartGeometry";
import { Graphs } from "./Graphs";
import { NotConverted, UnpostedLine } from "./LeftOut";
import { SalesSummary } from "./SalesSummary";

const RANGE_TABS = STATS_RANGES.map((range) => ({ key: range, label: range }));

function GraphsSkeleton(): ReactElement {
  return (
    <Skeleton count={2}>
      <Card>
        <Bone width="40%" height={16} />
        <Bone width="55%" height={28} />
        <Bone height={PLOT_HEIGHT} />
      </Card>
    </Skeleton>
  );
}

export function StatsScreen({ navigation }: ScreenProps<"Stats">): ReactElement {
  const collection = useCollection();
  const { cars } = useShelf();
  const { counted, totals } = useTotals(cars);
  const sales = useMemo(() => salesOf(cars), [cars]);
  const history = useValueHistory();
  const [range, setRange] = useState<StatsRange>("All");
  const refreshControl = usePullToRefresh(() =>
    Promise.all([history.refetch(), collection.sync()]),
  );

  return (
    <Screen
      title="Stats"
      subheader={
        <>
          <TextTabs<StatsRange> tabs={RANGE_TABS} active={range} onChange={setRange} />
          <OfflineNotice />
        </>
      }
    >
      <ScrollBody refreshControl={refreshControl}>
        <WhenDownloaded skeleton={<GraphsSkeleton />}>
          {counted.length === 0 && (
            <Card title="Nothing to chart yet">
              <Text variant="small" color="secondary">
                Add a car with a photo and a value, and watch your collection grow here.
              </Text>
              <Button label="Add a car" onPress={() => navigation.navigate("AddCar")} />
            </Card>
          )}
          {history.isError && !history.data && (
            <Notice
              message="Earlier days didn't load, so the graphs show only today."
              action={<Button variant="link" label="Retry" onPress={history.refetch} />}
            />
          )}
          <Graphs history={history.data} totals={totals} range={range} />
          <NotConverted totals={totals} />
          <UnpostedLine cars={cars} />
          {counted.length > 0 && <Breakdowns counted={counted} currency={totals.currency} />}
          {sales.length > 0 && (
            <SalesSummary
              sales={sales}
              action={
                <Button
                  variant="outlined"
                  label="See sold cars"
                  onPress={() => navigation.navigate("Sold")}
                />
              }
            />
          )}
        </WhenDownloaded>
      </ScrollBody>
    </Screen>
  );
}
