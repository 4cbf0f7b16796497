import { RANKING_SIZE } from "@shelfpark/contract";
import { sql, type AliasedRawBuilder } from "kysely";
import type { Database } from "../db/database";
import type { Tables } from "../db/tables";
import { selectVisibleCars, type ViewedCarRow } from "./carReads";
import { currentRun } from "./rankingRuns";
import type { UserRow } from "./users";
import { userVisibleTo } from "./visibility";

type Entry = Tables["rankings"];
type Placed<Row> = Row & Pick<Entry, "place" | "score">;

/** The head of a list, or the viewer's own best entry in it. */
export interface RankingPart {
  viewerId: string;
  list: string;
  part: "top" | "own";
}

const LIMITS = { top: RANKING_SIZE, own: 1 };

function entriesOf({ viewerId, list, part }: RankingPart): AliasedRawBuilder<Entry, "entries"> {
  const isWanted = part === "top" ? sql`top` : sql`"userId" = ${viewerId}`;
  return sql<Entry>`(
    select * from rankings where run = ${currentRun} and list = ${list} and ${isWanted}
  )`.as("entries");
}

export function selectRankedUsers(
  db: Database,
  wanted: RankingPart,
): Promise<Placed<Pick<UserRow, "id" | "handle" | "avatarKey" | "country">>[]> {
  return db
    .selectFrom("users")
    .innerJoin(entriesOf(wanted), "entries.userId", "users.id")
    .select(["id", "handle", "avatarKey", "country", "place", "score"])
    .where(userVisibleTo(wanted.viewerId, "users"))
    .orderBy("place")
    .limit(LIMITS[wanted.part])
    .execute();
}

export function selectRankedCars(
  db: Database,
  wanted: RankingPart,
): Promise<Placed<ViewedCarRow>[]> {
  return selectVisibleCars(db, wanted.viewerId)
    .innerJoin(entriesOf(wanted), "entries.carId", "cars.id")
    .select(["place", "score"])
    .where("cars.listed", "=", true)
    .orderBy("place")
    .limit(LIMITS[wanted.part])
    .execute();
}

export async function findComputedAt(db: Database): Promise<Date | undefined> {
  const run = db.selectFrom("rankingRuns").select("computedAt").where("id", "=", currentRun);
  return (await run.executeTakeFirst())?.computedAt;
}
