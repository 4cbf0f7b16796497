import {
  isListed,
  ranksCars,
  type Ranking,
  type RankingEntry,
  type RankingQuery,
} from "@shelfpark/contract";
import type { Context } from "../../context";
import type { CarRecord } from "../../db/tables/collections";
import { deleteOlderRuns, fillRun, finishRun, startRun } from "../../models/community/rankingRuns";
import {
  addToScores,
  findComputedAt,
  selectRankedCars,
  selectRankedUsers,
  type Placing,
  type WantedRanking,
} from "../../models/community/rankings";
import { toCar } from "../cars/carViews";
import type { CarChange, OpenCollection } from "../cars/collection";
import { toUserSummary } from "../accounts/userViews";

/** Builds a new run beside the one being read, and then switches over, so that no read waits. */
export async function recomputeRankings({ db }: Pick<Context, "db">): Promise<void> {
  const run = await startRun(db);
  await fillRun(db, run);
  await finishRun(db, run);
  await deleteOlderRuns(db);
}

/** A ranked collection's count follows its cars, so that one made private leaves it at once. */
export async function updateCollectionScores(
  { tx, owner }: OpenCollection,
  changes: CarChange[],
): Promise<void> {
  const net = new Map<string, number>();
  const add = (car: CarRecord | undefined, sign: 1 | -1): void => {
    const list = car && isListed(car) && car.manufacturerId;
    if (list) net.set(list, (net.get(list) ?? 0) + sign);
  };
  for (const { before, after } of changes) {
    add(before, -1);
    add(after, 1);
  }
  const changed = [...net].flatMap(([list, change]) => (change === 0 ? [] : { list, change }));
  await addToScores(tx, owner.id, changed);
}

type PlacedEntry = RankingEntry & Placing;

async function userEntries(ctx: Context, wanted: WantedRanking): Promise<PlacedEntry[]> {
  return (await selectRankedUsers(ctx.db, wanted)).map((row) => {
    const { part, place, score } = row;
    return { part, place, score, user: toUserSummary(ctx, row), car: null };
  });
}

async function carEntries(ctx: Context, wanted: WantedRanking): Promise<PlacedEntry[]> {
  return (await selectRankedCars(ctx.db, wanted)).map((row) => {
    const { part, place, score } = row;
    const car = toCar(ctx, wanted.viewerId, row);
    return { part, place, score, user: car.owner, car };
  });
}

export async function getRanking(
  ctx: Context,
  viewerId: string,
  { type, manufacturer }: RankingQuery,
): Promise<Ranking> {
  const readEntries = ranksCars(type) ? carEntries : userEntries;
  const [entries, computedAt] = await Promise.all([
    readEntries(ctx, { viewerId, list: manufacturer ?? type }),
    findComputedAt(ctx.db),
  ]);
  const entriesIn = (wanted: Placing["part"]): RankingEntry[] =>
    entries.flatMap(({ part, ...entry }) => (part === wanted ? entry : []));
  // Numbered afresh, as a gap would tell of a block or of a car made private.
  const items = entriesIn("top")
    .sort((a, b) => b.score - a.score)
    .map((entry, index) => ({ ...entry, place: index + 1 }));
  return {
    items,
    nextCursor: null,
    computedAt: computedAt?.toISOString() ?? null,
    own: items.find(({ user }) => user.id === viewerId) ?? entriesIn("own")[0] ?? null,
  };
}
