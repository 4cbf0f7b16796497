import type { OwnCar } from "@shelfpark/contract";
import { memo, type ReactElement } from "react";
import { useCatalog } from "../../api/catalog";
import { mostValuable, tally } from "../../services/stats/breakdowns";
import { paidAgainstWorth } from "../../services/stats/totals";
import { BarChart } from "./BarChart";
import { MostValuable } from "./MostValuable";
import { PaidAgainstWorth } from "./PaidAgainstWorth";

/** What the collection is made of today, which no change of range redraws. */
export const Breakdowns = memo(function Breakdowns({
  counted,
  currency,
}: {
  counted: OwnCar[];
  currency: string;
}): ReactElement {
  const { manufacturersById, scalesById } = useCatalog();
  return (
    <>
      <BarChart
        title="Cars by manufacturer"
        tallies={tally(counted, (car) => manufacturersById.get(car.manufacturerId ?? "")?.name)}
      />
      <BarChart
        title="Cars by scale"
        tallies={tally(counted, (car) => scalesById.get(car.scaleId ?? "")?.label)}
      />
      <MostValuable cars={mostValuable(counted, currency)} />
      <PaidAgainstWorth sums={paidAgainstWorth(counted, currency)} currency={currency} />
    </>
  );
});
