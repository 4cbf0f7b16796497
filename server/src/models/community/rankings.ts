import { RANKING_SIZE } from "@shelfpark/contract";
import { sql, type Expression } from "kysely";
import type { Database, Transaction } from "../../db/database";
import { preparedQuery } from "../../db/prepared";
import { selectVisibleCars, type ViewedCarRow } from "../cars/carReads";
import { currentRun } from "./rankingRuns";
import type { UserSummaryRow } from "../accounts/users";
import { userVisibleTo } from "../visibility";

export interface WantedRanking {
  viewerId: string;
  list: string;
}

export interface Placing {
  /** The head of the list, in order, or the viewer's own best entry. */
  part: "top" | "own";
  place: number;
  score: number;
}

type RankingRead<Row> = (db: Database, wanted: WantedRanking) => Promise<(Row & Placing)[]>;

/** `shown` selects what the viewer may see of a row of `rankings`, which may be nothing. */
function rankingRead<Row>(
  shown: (db: Database, viewerId: string) => Expression<Row>,
): RankingRead<Row> {
  return preparedQuery((db, { viewerId, list }: WantedRanking) => {
    // Ordered before the look-ups, so that under any plan they stop once there are enough.
    const first = (count: number, among: Expression<unknown>): Expression<unknown> => sql`
      place, score, shown.* from (
        select * from rankings
        where run = ${currentRun} and list = ${list} and score > 0 and ${among} order by place
      ) as rankings, lateral ${shown(db, viewerId)} as shown
      order by place limit ${sql.lit(count)}`;
    return sql<Row & Placing>`
      (select 'top' as part, ${first(RANKING_SIZE, sql`top`)})
      union all
      (select 'own', ${first(1, sql`"userId" = ${viewerId}`)})
      order by place`;
  });
}

// The limits keep each a look-up by key, which costs the same on a site of any size.
export const selectRankedUsers = rankingRead<UserSummaryRow>((db, viewerId) =>
  db
    .selectFrom("users")
    .select(["id", "handle", "avatarKey", "country"])
    .where("id", "=", sql.ref<string>("rankings.userId"))
    .where(userVisibleTo(viewerId, "users"))
    .limit(sql.lit(1)),
);

export const selectRankedCars = rankingRead<ViewedCarRow>((db, viewerId) =>
  selectVisibleCars(db, viewerId)
    .where(sql<boolean>`cars.id = rankings."carId" and cars.listed`)
    .limit(sql.lit(1)),
);

export async function findComputedAt(db: Database): Promise<Date | undefined> {
  const run = db.selectFrom("rankingRuns").select("computedAt").where("id", "=", currentRun);
  return (await run.executeTakeFirst())?.computedAt;
}

/** `changes` says how much to add to the user's score in each list. */
export async function addToScores(
  tx: Transaction,
  userId: string,
  changes: { list: string; change: number }[],
): Promise<void> {
  if (changes.length === 0) return;
  await sql`
    update rankings set score = score + change
    from json_to_recordset(${JSON.stringify(changes)}) as given (list text, change integer)
    where "userId" = ${userId} and run >= ${currentRun} and rankings.list = given.list
  `.execute(tx);
}
