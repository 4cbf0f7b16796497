import { sql } from "kysely";
import { lockInOrder, selectBatch, type PurgeStep } from "./batches";

export const deleteFollows: PurgeStep = async (tx, userId) => {
  const others = await selectBatch(
    tx,
    sql`select "followeeId" as id from follows where "followerId" = ${userId}
      union all select "followerId" from follows where "followeeId" = ${userId}`,
  );
  if (others.length === 0) return false;
  await lockInOrder(tx, "users", [userId, ...others]);
  await sql`
    with gone as (
      delete from follows
      where ("followerId" = ${userId} and "followeeId" = any(${others}))
        or ("followeeId" = ${userId} and "followerId" = any(${others}))
      returning *
    )
    update users set
      "followerCount" = "followerCount" - (select count(*) from gone where "followeeId" = id),
      "followingCount" = "followingCount" - (select count(*) from gone where "followerId" = id)
    where id = any(${[userId, ...others]})
  `.execute(tx);
  return true;
};

function reactionStep(table: string, author: string, counter: string): PurgeStep {
  return async (tx, userId) => {
    const theirs = sql`${sql.table(table)} where ${sql.ref(author)} = ${userId}`;
    const carIds = await selectBatch(tx, sql`select "carId" as id from ${theirs}`);
    if (carIds.length === 0) return false;
    // An owner's bulk edit takes its cars in any order, but only while it holds the owner.
    await lockInOrder(tx, "users", sql`select "ownerId" from cars where id = any(${carIds})`);
    await lockInOrder(tx, "cars", carIds);
    await sql`
      with gone as (delete from ${theirs} and "carId" = any(${carIds}) returning "carId")
      update cars
      set ${sql.ref(counter)} = ${sql.ref(counter)} - (select count(*) from gone where "carId" = id)
      where id = any(${carIds})
    `.execute(tx);
    return true;
  };
}

export const deleteLikes = reactionStep("likes", "userId", "likeCount");
export const deleteComments = reactionStep("comments", "authorId", "commentCount");
