import { randomUUID } from "node:crypto";
import { RANKING_SIZE, routes } from "@shelfpark/contract";
import { jobs } from "@shelfpark/server/jobs/index";
import { selectRankedUsers } from "@shelfpark/server/models/community/rankings";
import { recomputeRankings } from "@shelfpark/server/services/community/rankings";
import { sql } from "kysely";
import { beforeEach, expect, test, vi } from "vitest";
import { signUpAdmin } from "../support/admins";
import { signUp } from "../support/collectors";
import { report } from "../support/reportable";
import { siteForTests } from "../support/siteForTests";

const site = await siteForTests();
const admin = await signUpAdmin(site);
const ranking = (viewer, query = {}) => viewer.call(routes.getRanking, { query });
const atFirstStart = await vi.waitUntil(
  () => ranking(admin).then((first) => first.computedAt && first),
  { timeout: 60_000 },
);

const RECENT = { type: "liked_30_days" };
const ALL_TIME = { type: "liked_all_time" };
const HOT_WHEELS = { type: "manufacturer", manufacturer: admin.manufacturerId("Hot Wheels") };

const follow = (fan, user) => fan.call(routes.followUser, { params: user });
const like = (car, ...fans) =>
  Promise.all(fans.map((fan) => fan.call(routes.likeCar, { params: car })));

/** Takes each car or collector with its score, from the first place down. */
async function expectRanked(viewer, query, ...expected) {
  const { items } = await ranking(viewer, query);
  expect(items.map(({ place, car, user, score }) => [place, (car ?? user).id, score])).toEqual(
    expected.map(([{ id }, score], index) => [index + 1, id, score]),
  );
}

let ann, bob, cat;
beforeEach(async () => {
  // This takes the collectors of earlier tests out of every ranking.
  const suspension = { suspendedAt: new Date() };
  await site.db.updateTable("users").set(suspension).where("role", "=", "user").execute();
  [ann, bob, cat] = [await signUp(site), await signUp(site), await signUp(site)];
});

test("rankings are computed at the first start, and then every hour", () => {
  expect(atFirstStart).toMatchObject({ items: [], own: null });
  expect(jobs.find(({ run }) => run === recomputeRankings).schedule).toBe("0 * * * *");
});

test("the higher score leads, ties go to the earlier account, and scores wait for a run", async () => {
  const cars = [await cat.addCar(), await cat.addCar(), await bob.addCar(), await ann.addCar()];
  await bob.addCar({ manufacturerId: bob.manufacturerId("Matchbox") });
  for (const car of cars) await like(car, admin);
  for (const user of [cat, bob, ann]) await follow(admin, user);
  await Promise.all([like(cars[1], ann), follow(ann, cat)]);
  await expectRanked(bob, {});
  await recomputeRankings(site);

  await expectRanked(bob, {}, [cat, 2], [ann, 1], [bob, 1]);
  await expectRanked(bob, HOT_WHEELS, [cat, 2], [ann, 1], [bob, 1]);
  for (const query of [RECENT, ALL_TIME]) {
    await expectRanked(bob, query, [cars[1], 2], [cars[3], 1], [cars[2], 1], [cars[0], 1]);
  }
  const { own, computedAt } = await ranking(cat, ALL_TIME);
  expect(own).toMatchObject({ place: 1, car: { id: cars[1].id } });
  expect(Date.parse(computedAt)).toBeGreaterThan(Date.parse(atFirstStart.computedAt));
  expect(await ranking(admin)).toMatchObject({ own: null });
});

test("a like counts for exactly 30 days, and for all time after that", async () => {
  const [inside, outside] = [await ann.addCar(), await ann.addCar()];
  await Promise.all([like(inside, bob), like(outside, bob, cat)]);
  await sql`
    update likes set "createdAt" = now() - interval '720 hours'
      + interval '5 minutes' * case "carId" when ${inside.id} then 1 else -1 end
  `.execute(site.db);
  await recomputeRankings(site);
  await expectRanked(bob, RECENT, [inside, 1]);
  await expectRanked(bob, ALL_TIME, [outside, 2], [inside, 1]);
});

const sale = { id: randomUUID(), price: "5", currency: "USD", soldOn: "2026-01-01" };
const remove = async (type, target) =>
  admin.call(routes.removeReported, { params: await report(admin, type, target) });

test.each([
  ["planned", (car) => ann.call(routes.updateCar, { params: car, body: { owned: false } })],
  ["private", (car) => ann.call(routes.updateCar, { params: car, body: { private: true } })],
  ["sold", (car) => ann.call(routes.recordSale, { params: car, body: sale })],
  ["deleted", (car) => ann.call(routes.deleteCar, { params: car })],
  ["removed", (car) => remove("car", car)],
])("a %s car leaves at once, for its owner too, and isn't counted again", async (_, unlist) => {
  const [first, second] = [await ann.addCar(), await ann.addCar()];
  await Promise.all([like(first, bob, cat), like(second, bob)]);
  await recomputeRankings(site);
  await unlist(first);
  for (const viewer of [ann, bob]) {
    for (const query of [RECENT, ALL_TIME]) await expectRanked(viewer, query, [second, 1]);
  }
  expect((await ranking(ann, RECENT)).own).toMatchObject({ place: 1, car: { id: second.id } });
  await expectRanked(bob, HOT_WHEELS, [ann, 1]);
  await recomputeRankings(site);
  await expectRanked(bob, HOT_WHEELS, [ann, 1]);
});

test.each([
  ["blocked by the viewer", () => cat.call(routes.blockUser, { params: ann })],
  ["who blocks the viewer", () => ann.call(routes.blockUser, { params: cat })],
  ["who is suspended", () => remove("user", ann)],
  [
    "who has left",
    () => sql`update users set "deletedAt" = now() where id = ${ann.id}`.execute(site.db),
  ],
])("a collector %s is gone before the next run, and leaves no gap", async (_, hide) => {
  const [anns, bobs] = [await ann.addCar(), await bob.addCar()];
  await Promise.all([like(anns, admin), like(bobs, admin), follow(admin, ann), follow(admin, bob)]);
  await recomputeRankings(site);
  await hide();
  for (const query of [{}, HOT_WHEELS]) await expectRanked(cat, query, [bob, 1]);
  for (const query of [RECENT, ALL_TIME]) await expectRanked(cat, query, [bobs, 1]);
});

test("a collection that turns private sinks, and then leaves, before the next run", async () => {
  const cars = await Promise.all([ann.addCar(), ann.addCar(), bob.addCar(), bob.addCar()]);
  await recomputeRankings(site);
  await ann.call(routes.updateCar, { params: cars[0], body: { private: true } });
  await expectRanked(cat, HOT_WHEELS, [bob, 2], [ann, 1]);
  await ann.call(routes.updateCar, { params: cars[1], body: { private: true } });
  await expectRanked(cat, HOT_WHEELS, [bob, 2]);
});

const addStars = () =>
  sql`
    insert into users (email, handle, "followerCount")
    select n || '@example.test', 'star_' || n, n + 1 from generate_series(1, 400) as n
  `.execute(site.db);
const deleteStars = () => site.db.deleteFrom("users").where("handle", "like", "star%").execute();

test("a read looks up only the collectors it shows, even under a plan that has to sort", async () => {
  await addStars();
  await recomputeRankings(site);
  const lookups = await site.db.transaction().execute(async (tx) => {
    const scans = sql`select seq_scan + idx_scan as n from pg_stat_xact_user_tables where relname = 'users'`;
    const count = async () => (await scans.execute(tx)).rows[0].n;
    await sql`set local enable_indexscan = off; discard plans`.execute(tx);
    const before = await count();
    await selectRankedUsers(tx, { viewerId: ann.id, list: "accounts" });
    return (await count()) - before;
  });
  await deleteStars();
  expect(lookups).toBe(RANKING_SIZE);
});

test("one's own place is known far below the top, and a purged user's rows go with them", async () => {
  await follow(bob, ann);
  await addStars();
  await Promise.all([recomputeRankings(site), recomputeRankings(site)]);
  const { items, own } = await ranking(ann);
  expect([items.length, own.place, own.score]).toEqual([RANKING_SIZE, 401, 1]);

  await deleteStars();
  const left = await site.db.selectFrom("rankings").select("userId").execute();
  expect(left).toEqual([{ userId: ann.id }]);
});

test("a run doesn't wait for a car that is being deleted, and a stalled run holds up no read", async () => {
  const [doomed, kept] = [await ann.addCar(), await bob.addCar()];
  await Promise.all([like(doomed, cat), like(kept, cat)]);
  await recomputeRankings(site);
  await site.db.transaction().execute(async (tx) => {
    await tx.deleteFrom("cars").where("id", "=", doomed.id).execute();
    await recomputeRankings(site);
  });

  await like(kept, ann);
  const { stalled } = await site.db.transaction().execute(async (tx) => {
    await sql`lock table rankings in share mode`.execute(tx);
    const stalled = recomputeRankings(site);
    await expectRanked(cat, ALL_TIME, [kept, 1]);
    return { stalled };
  });
  await stalled;
  await expectRanked(cat, ALL_TIME, [kept, 2]);
});

test.each([{ type: "richest" }, { type: "manufacturer" }, { ...HOT_WHEELS, type: "accounts" }])(
  "a malformed query for $type is refused",
  async (query) => {
    expect(await ann.refusal(routes.getRanking, { query })).toMatchObject({ status: 400 });
  },
);
