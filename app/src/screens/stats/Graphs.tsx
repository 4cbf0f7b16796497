import type { StatsRange } from "@shelfpark/contract";
import { useMemo, type ReactElement } from "react";
import { snapshotDay, timelineOf, type Snapshot } from "../../services/stats/history";
import type { Totals } from "../../services/stats/totals";
import { formatMoney, plural } from "../../utils/format";
import { LineChart } from "./LineChart";

interface GraphsProps {
  /** Undefined until the server has sent it once. */
  history: Snapshot[] | undefined;
  totals: Totals;
  range: StatsRange;
}

export function Graphs({ history, totals, range }: GraphsProps): ReactElement {
  const { currency, totalValue, carCount } = totals;
  const date = snapshotDay(new Date());
  const { from, values, counts } = useMemo(() => {
    const { from, snapshots } = timelineOf(history ?? [], { date, totalValue, carCount }, range);
    return {
      from,
      values: snapshots.map((day) => ({ date: day.date, value: Number(day.totalValue) })),
      counts: snapshots.map((day) => ({ date: day.date, value: day.carCount })),
    };
  }, [history, date, totalValue, carCount, range]);

  const isFirstDay = history !== undefined && values.length === 1;
  return (
    <>
      <LineChart
        title={`Total value in ${currency}`}
        note={
          isFirstDay && carCount > 0
            ? "Your graph starts today, and gains a point each day."
            : undefined
        }
        from={from}
        points={values}
        describe={(value) => formatMoney(value.toFixed(2), currency)}
      />
      <LineChart
        title="Number of cars"
        from={from}
        points={counts}
        describe={(count) => plural(count, "car")}
      />
    </>
  );
}
