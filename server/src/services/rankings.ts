import { ranksCars, type Ranking, type RankingEntry, type RankingQuery } from "@shelfpark/contract";
import type { Context } from "../context";
import { deleteOlderRuns, fillRun, finishRun, startRun } from "../models/rankingRuns";
import {
  findComputedAt,
  selectRankedCars,
  selectRankedUsers,
  type RankingPart,
} from "../models/rankings";
import { toCar } from "./carViews";
import { toUserSummary } from "./userViews";

/** Builds a new run beside the one being read, and then switches over, so that no read waits. */
export async function recomputeRankings({ db }: Pick<Context, "db">): Promise<void> {
  const run = await startRun(db);
  await fillRun(db, run);
  await finishRun(db, run);
  await deleteOlderRuns(db);
}

async function userEntries(ctx: Context, wanted: RankingPart): Promise<RankingEntry[]> {
  return (await selectRankedUsers(ctx.db, wanted)).map((row) => ({
    place: row.place,
    score: row.score,
    user: toUserSummary(ctx, row),
    car: null,
  }));
}

async function carEntries(ctx: Context, wanted: RankingPart): Promise<RankingEntry[]> {
  return (await selectRankedCars(ctx.db, wanted)).map((row) => {
    const car = toCar(ctx, wanted.viewerId, row);
    return { place: row.place, score: row.score, user: car.owner, car };
  });
}

export async function getRanking(
  ctx: Context,
  viewerId: string,
  { type, manufacturer }: RankingQuery,
): Promise<Ranking> {
  const list = manufacturer ?? type;
  const entries = ranksCars(type) ? carEntries : userEntries;
  const [top, [best], computedAt] = await Promise.all([
    entries(ctx, { viewerId, list, part: "top" }),
    entries(ctx, { viewerId, list, part: "own" }),
    findComputedAt(ctx.db),
  ]);
  // Numbered afresh, as a gap would tell of a block or of a car made private.
  const items = top.map((entry, index) => ({ ...entry, place: index + 1 }));
  return {
    items,
    nextCursor: null,
    computedAt: computedAt?.toISOString() ?? null,
    own: items.find(({ user }) => user.id === viewerId) ?? best ?? null,
  };
}
