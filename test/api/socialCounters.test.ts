import { randomUUID } from "node:crypto";
import { routes } from "@shelfpark/contract";
import fc from "fast-check";
import { sql } from "kysely";
import { expect, test } from "vitest";
import { signUp, type Collector } from "../support/collectors";
import { siteForTests } from "../support/siteForTests";

const site = await siteForTests();
const crowd = await Promise.all([1, 2, 3, 4].map(() => signUp(site)));

interface Target {
  owner: Collector;
  params: { id: string; commentId: string };
}

const MOVES: Record<string, (actor: Collector, target: Target) => Promise<Response>> = {
  like: (actor, { params }) => actor.send(routes.likeCar, { params }),
  unlike: (actor, { params }) => actor.send(routes.unlikeCar, { params }),
  comment: (actor, { params }) =>
    actor.send(routes.createComment, { params, body: { text: "Wow" } }),
  resend: (actor, { params }) =>
    actor.send(routes.createComment, { params, body: { id: params.commentId, text: "Again" } }),
  uncomment: (actor, { params }) => actor.send(routes.deleteComment, { params }),
  follow: (actor, { owner }) => actor.send(routes.followUser, { params: owner }),
  unfollow: (actor, { owner }) => actor.send(routes.unfollowUser, { params: owner }),
  edit: (actor, { owner, params }) =>
    owner.send(routes.updateCar, { params, body: { notes: actor.handle } }),
  block: (actor, { owner }) => actor.send(routes.blockUser, { params: owner }),
  unblock: (actor, { owner }) => actor.send(routes.unblockUser, { params: owner }),
  deleteCar: (_, { owner, params }) => owner.send(routes.deleteCar, { params }),
};
// Any more of these, and most other moves would find nothing left to act on.
const RARE = ["block", "deleteCar"];

async function inconsistencies() {
  const { rows } = await sql`
    select 'car counter' as what, id from cars
    where "likeCount" <> (select count(*) from likes where "carId" = cars.id)
      or "commentCount" <> (select count(*) from comments where "carId" = cars.id)
    union all
    select 'user counter', id from users
    where "followerCount" <> (select count(*) from follows where "followeeId" = users.id)
      or "followingCount" <> (select count(*) from follows where "followerId" = users.id)
    union all
    select 'follow across a block', "followerId" from follows join blocks
      on ("followerId", "followeeId") in (("blockerId", "blockedId"), ("blockedId", "blockerId"))
  `.execute(site.db);
  return rows;
}

test("collectors who all follow each other at once all succeed", async () => {
  await Promise.all(
    crowd.flatMap((one, index) =>
      crowd
        .slice(index + 1)
        .flatMap((other) => [
          one.call(routes.followUser, { params: other }),
          other.call(routes.followUser, { params: one }),
        ]),
    ),
  );
  for (const collector of crowd) {
    expect(await collector.call(routes.getMe)).toMatchObject({
      followerCount: 3,
      followingCount: 3,
    });
  }
});

test("counters equal their rows after any moves in parallel, and nothing deadlocks", () => {
  const member = fc.nat(crowd.length - 1);
  const name = fc.oneof(
    ...Object.keys(MOVES).map((move) => ({
      arbitrary: fc.constant(move),
      weight: RARE.includes(move) ? 1 : 4,
    })),
  );
  const moves = fc.array(fc.noBias(fc.tuple(name, member, member)), {
    minLength: 70,
    maxLength: 70,
  });
  return fc.assert(
    fc.asyncProperty(moves, async (chosen) => {
      await site.db.deleteFrom("blocks").execute();
      const targets = await Promise.all(
        crowd.map(async (owner) => ({
          owner,
          params: { id: (await owner.addCar()).id, commentId: randomUUID() },
        })),
      );
      const replies = await Promise.all(
        chosen.map(([move, actor, target]) => MOVES[move]!(crowd[actor]!, targets[target]!)),
      );
      expect(replies.filter(({ status }) => status >= 500)).toEqual([]);
      expect(replies.filter(({ ok }) => ok).length).toBeGreaterThan(10);
      expect(await inconsistencies()).toEqual([]);
    }),
    { numRuns: 8, endOnFailure: true },
  );
});
