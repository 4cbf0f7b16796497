import { RANKING_SIZE, type RankingType } from "@shelfpark/contract";
import { sql, type RawBuilder } from "kysely";
import type { Database } from "../../db/database";
import { ago } from "../../db/expressions";
import { userOf } from "../accounts/users";
import { inGoodStanding } from "../visibility";

// Enough to fill a ranking after blocks, deletions and removals have thinned it.
const TOP_DEPTH = RANKING_SIZE * 5;

export const currentRun = sql<number>`(select max(id) from "rankingRuns" where finished)`;

/** Each selects a list, a user, a score, and for a car its id and its `seq`. */
const SCORES: Record<RankingType, RawBuilder<unknown>> = {
  accounts: sql`
    select 'accounts', id, "followerCount", null::uuid, 0 from users where "followerCount" > 0`,
  // In hours, as a day isn't always 24 of them in the database's time zone.
  liked_30_days: sql`
    select 'liked_30_days', "ownerId", recent.count, id, seq
    from cars join (
      select "carId", count(*) from likes where "createdAt" > ${ago("720 hours")} group by "carId"
    ) as recent on "carId" = id
    where listed`,
  liked_all_time: sql`
    select 'liked_all_time', "ownerId", "likeCount", id, seq
    from cars where listed and "likeCount" > 0`,
  manufacturer: sql`
    select "manufacturerId", "ownerId", count(*), null::uuid, 0
    from cars where listed group by "manufacturerId", "ownerId"`,
};

export async function startRun(db: Database): Promise<number> {
  const run = db.insertInto("rankingRuns").defaultValues().returning("id");
  return (await run.executeTakeFirstOrThrow()).id;
}

/**
 * Keeps the head of each list, and each user's best entry below it. A user or car that is being
 * deleted is skipped: waiting for it could deadlock, and would end in a broken foreign key.
 */
export async function fillRun(db: Database, run: number): Promise<void> {
  for (const scores of Object.values(SCORES)) {
    await sql`
      with placed as (
        select scores.*, row_number() over (
          partition by list order by score desc, users."createdAt", users.id, seq
        ) as place
        from (${scores}) as scores (list, "userId", score, "carId", seq)
        cross join lateral ${userOf("userId")} as users where ${inGoodStanding("users")}
      ), kept as materialized (
        select * from (
          select *, min(place) over (partition by list, "userId") as best from placed
        ) as entries where place <= ${TOP_DEPTH} or place = best
      )
      insert into rankings (run, list, place, top, score, "userId", "carId")
      select ${run}, list, place, place <= ${TOP_DEPTH}, score, "userId", "carId" from kept
      where exists (select from users where id = "userId" for key share skip locked)
        and ("carId" is null
          or exists (select from cars where id = "carId" for key share skip locked))
    `.execute(db);
  }
}

export async function finishRun(db: Database, run: number): Promise<void> {
  await db.updateTable("rankingRuns").set({ finished: true }).where("id", "=", run).execute();
}

/** Also clears what a run that died halfway has left. */
export async function deleteOlderRuns(db: Database): Promise<void> {
  await sql`
    delete from rankings where ctid = any(array(
      select ctid from rankings where run < ${currentRun} for update skip locked))
  `.execute(db);
  await db.deleteFrom("rankingRuns").where("id", "<", currentRun).execute();
}
