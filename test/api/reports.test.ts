import { randomUUID } from "node:crypto";
import { MAX_REPORTS_PER_DAY, routes } from "@shelfpark/contract";
import { sweepUploads } from "@shelfpark/server/services/media/media";
import { sql } from "kysely";
import { expect, test } from "vitest";
import { signUpAdmin } from "../support/admins";
import { signUp, type Collector } from "../support/collectors";
import { haggle, report, threadWithReply } from "../support/reportable";
import { siteForTests } from "../support/siteForTests";

const site = await siteForTests();
const [ann, bob, admin] = await Promise.all([signUp(site), signUp(site), signUpAdmin(site)]);

async function groupsOf(target: { id: string }) {
  const { items } = await admin.call(routes.listReports, { query: { limit: 100 } });
  return items.filter(({ targetId }) => targetId === target.id);
}

async function refusalOf(
  reporter: Collector,
  targetType: string,
  { id }: { id: string },
  reason = "Spam",
) {
  return (
    await reporter.refusal(routes.createReport, { body: { targetType, targetId: id, reason } })
  ).status;
}

async function sweepAll() {
  await site.db
    .updateTable("media")
    .set({ createdAt: new Date(0) })
    .execute();
  await sweepUploads(site.ctx);
}

test("reports are grouped by target, with copies that outlive edits and deletion", async () => {
  const cheat = await signUp(site);
  const car = await cheat.addCar({ notes: "Visit my shop", privateNote: "Secret" });
  const first = await report(ann, "car", car);
  expect(first).toMatchObject({ reporterId: ann.id, status: "open" });
  expect(await report(ann, "car", car, "Scam")).toMatchObject({ id: first.id });
  await cheat.call(routes.updateCar, { params: car, body: { notes: "Nothing to see" } });
  await report(bob, "car", car);
  await cheat.call(routes.deleteCar, { params: car });
  await sweepAll();

  const groups = await groupsOf(car);
  expect(groups).toMatchObject([
    {
      id: first.id,
      author: { handle: cheat.handle },
      targetDeleted: true,
      copies: [{ title: "Nissan Skyline GT-R", text: "Visit my shop" }, { text: "Nothing to see" }],
      reportCount: 2,
      reports: [{ reporterHandle: ann.handle, reason: "Scam" }, { reporterHandle: bob.handle }],
    },
  ]);
  const { url } = groups[0]!.copies[0]!.photos[0]!;
  expect((await fetch(url)).status).toBe(200);
  expect((await fetch(url.split("?")[0]!)).status).toBe(404);

  await admin.call(routes.removeReported, { params: first });
  await sweepAll();
  expect((await fetch(url)).status).toBe(404);
});

test("a moderator sees each target in its context, across blocks", async () => {
  const cheat = await signUp(site);
  const comment = await cheat.call(routes.createComment, {
    params: await ann.addCar(),
    body: { text: "Junk" },
  });
  const { reply } = await threadWithReply(cheat);
  const message = await haggle(site, ann, cheat);
  await report(ann, "comment", comment);
  await report(ann, "reply", reply);
  await report(ann, "message", message);
  await cheat.call(routes.blockUser, { params: admin });

  expect(await groupsOf(comment)).toMatchObject([
    { parentTitle: "Nissan Skyline GT-R", copies: [{ text: "Junk" }], targetDeleted: false },
  ]);
  expect(await groupsOf(reply)).toMatchObject([
    { parentTitle: "Cheap chases", copies: [{ text: "Gift cards only" }] },
  ]);
  expect(await groupsOf(message)).toMatchObject([
    {
      earlierMessages: [{ handle: ann.handle, text: "Is it still for sale?" }],
      copies: [{ text: "Wire the money first", photos: [{}] }],
    },
  ]);
});

test("after a block, only a conversation and its other member can be reported", async () => {
  const cheat = await signUp(site);
  const car = await cheat.addCar();
  const comment = await admin.call(routes.createComment, { params: car, body: { text: "Nice" } });
  const { thread, reply } = await threadWithReply(cheat);
  const message = await haggle(site, ann, cheat);
  await cheat.call(routes.blockUser, { params: ann });
  await cheat.call(routes.blockUser, { params: bob });

  for (const [type, target] of Object.entries({
    car,
    comment,
    thread,
    reply,
    message,
    user: cheat,
  })) {
    expect(await refusalOf(bob, type, target), type).toBe(404);
  }
  expect(await report(ann, "message", message)).toMatchObject({ status: "open" });
  expect(await report(ann, "user", cheat)).toMatchObject({ status: "open" });
});

test("a private car, one's own car and bad input can't be reported", async () => {
  const car = await ann.addCar({ private: true });
  expect(await refusalOf(bob, "car", car)).toBe(404);
  expect(await refusalOf(ann, "car", car)).toBe(400);
  expect(await refusalOf(bob, "album", car)).toBe(400);
  expect(await refusalOf(bob, "user", ann, " ")).toBe(400);
});

test("a day's reports have a limit, also when they are sent in parallel", async () => {
  const dan = await signUp(site);
  const sent = {
    reporterId: dan.id,
    authorId: bob.id,
    targetType: "car",
    reason: "Spam",
    status: "dismissed",
  } as const;
  const rows = Array.from({ length: MAX_REPORTS_PER_DAY - 1 }, () => ({
    ...sent,
    targetId: randomUUID(),
    photoKeys: [],
  }));
  await site.db.insertInto("reports").values(rows).execute();
  const cars = await Promise.all([1, 2, 3, 4, 5].map(() => bob.addCar()));
  const outcomes = await Promise.allSettled(cars.map((car) => report(dan, "car", car)));
  expect(outcomes.filter(({ status }) => status === "fulfilled")).toHaveLength(1);
  expect(await refusalOf(dan, "user", bob)).toBe(429);
});

test("the copies that reports hold use up none of their author's uploads", async () => {
  const dan = await signUp(site);
  await report(ann, "car", await dan.addCar());
  await sql`
    insert into media (key, "ownerId", purpose, hidden)
    select md5(n::text), "ownerId", purpose, hidden from media, generate_series(1, 3000) as n
    where "ownerId" = ${dan.id} and "attachedTo" is null
  `.execute(site.db);
  await expect(dan.upload()).resolves.toHaveLength(32);
});

test("a deleted account leaves the queue at once, and its row takes every trace with it", async () => {
  const leaver = await signUpAdmin(site);
  await leaver.call(routes.dismissReport, { params: await report(ann, "user", leaver) });
  const request = await leaver.call(routes.requestManufacturer, { body: { name: leaver.handle } });
  await admin.call(routes.rejectRequest, { params: request });
  await report(ann, "user", leaver);
  await report(leaver, "user", bob);

  await site.db
    .updateTable("users")
    .set({ deletedAt: new Date() })
    .where("id", "=", leaver.id)
    .execute();
  expect([...(await groupsOf(leaver)), ...(await groupsOf(bob))]).toEqual([]);

  await site.db.deleteFrom("users").where("id", "=", leaver.id).execute();
  for (const table of ["reports", "adminLog", "manufacturerRequests"] as const) {
    const rows = await site.db.selectFrom(table).selectAll().execute();
    expect(JSON.stringify(rows)).not.toMatch(new RegExp(`${leaver.id}|${leaver.handle}`));
  }
  expect((await admin.call(routes.listAdminLog, { query: { limit: 2 } })).items).toMatchObject([
    { action: "reject_request", adminHandle: admin.handle, userHandle: null, name: null },
    { action: "dismiss", adminHandle: null, userHandle: null },
  ]);
});

test("the count of a long queue stops where its badge does", async () => {
  await sql`
    insert into reports ("reporterId", "authorId", "targetType", "targetId", reason, "photoKeys")
    select ${ann.id}, ${bob.id}, 'car', gen_random_uuid(), 'Spam', '{}' from generate_series(1, 150)
  `.execute(site.db);
  expect(await admin.call(routes.getQueueCounts)).toMatchObject({ reports: 100 });
});
