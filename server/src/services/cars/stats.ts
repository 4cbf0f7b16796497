import type { Stats, StatsRange } from "@shelfpark/contract";
import type { Context } from "../../context";
import {
  lockCollectorsAfter,
  selectHistory,
  selectTotals,
  writeSnapshots,
} from "../../models/cars/totals";
import { requireAccount } from "../accounts/profile";

const SPANS: Record<StatsRange, string> = {
  "1M": "1 month",
  "6M": "6 months",
  "1Y": "1 year",
  All: "100 years",
};

// Small, because a batch holds up its collectors' saves.
const SNAPSHOT_BATCH = 200;

export async function getStats({ db }: Context, userId: string, range: StatsRange): Promise<Stats> {
  const { defaultCurrency: currency, carCount } = await requireAccount(db, userId);
  const [totals, history] = await Promise.all([
    selectTotals(db, userId),
    selectHistory(db, userId, currency, SPANS[range]),
  ]);
  return {
    totalValue: totals.find((total) => total.currency === currency)?.totalValue ?? "0.00",
    currency,
    carCount,
    notConverted: totals.filter((total) => total.currency !== currency),
    history,
  };
}

export async function snapshotEveryCollection({ db }: Context): Promise<void> {
  let batch: string[] = [];
  do {
    const afterId = batch.at(-1);
    batch = await db.transaction().execute(async (tx) => {
      const userIds = await lockCollectorsAfter(tx, afterId, SNAPSHOT_BATCH);
      await writeSnapshots(tx, userIds);
      return userIds;
    });
  } while (batch.length === SNAPSHOT_BATCH);
}
