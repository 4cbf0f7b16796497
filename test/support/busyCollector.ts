import { randomUUID } from "node:crypto";
import { routes } from "@shelfpark/contract";
import { jobs } from "@shelfpark/server/jobs/index";
import { enqueue } from "@shelfpark/server/jobs/job";
import { sql } from "kysely";
import { expect } from "vitest";
import { signUpAdmin } from "./admins";
import { replyTo, startThread } from "./boards";
import { signUp } from "./collectors";
import { haggle, report } from "./reportable";
import type { Site } from "./site";

async function runScheduledJobs({ db }: Site) {
  for (const job of jobs) if (job.schedule) await enqueue(db, job, {});
  await expect
    .poll(async () => (await sql`select from graphile_worker.jobs`.execute(db)).rows)
    .toEqual([]);
}

/** Ann, who has used every feature, mostly with Bob. `marks` are the texts that would betray her. */
export async function busyCollector(site: Site) {
  const [ann, bob, eve, admin] = await Promise.all([
    signUpAdmin(site),
    signUp(site),
    signUp(site),
    signUpAdmin(site),
  ]);
  const word = `w${randomUUID().slice(-12)}`;

  const me = await ann.call(routes.updateMe, { body: { avatarKey: await ann.upload("avatar") } });
  const album = await ann.call(routes.createAlbum, { body: { name: word } });
  await bob.addCar({ owned: false });
  await ann.addCar({ owned: false, model: word });
  const car = await ann.addCar({
    notes: word,
    albumIds: [album.id],
    forSale: true,
    askingPrice: "9",
  });
  await ann.call(routes.deleteCar, { params: await ann.addCar() });
  await ann.upload();
  await ann.call(routes.createImport, {
    body: {},
    file: `Make,Model\nFord,${word}\n`,
    fileName: `${word}.csv`,
  });
  await site.db
    .insertInto("purchases")
    .values({ id: word, userId: ann.id, status: "active" })
    .execute();

  const bobsCar = await bob.addCar();
  await eve.call(routes.likeCar, { params: bobsCar });
  for (const [one, other, liked] of [
    [ann, bob, bobsCar],
    [bob, ann, car],
  ] as const) {
    await one.call(routes.followUser, { params: other });
    await one.call(routes.likeCar, { params: liked });
    await one.call(routes.createComment, { params: liked, body: { text: word } });
  }
  await ann.call(routes.createComment, { params: bobsCar, body: { text: word } });
  await ann.call(routes.blockUser, { params: eve });
  const message = await haggle(site, bob, ann);

  const thread = await startThread(ann, { title: word, body: word });
  const [unanswered, bobsThread] = [
    await startThread(ann, { title: word }),
    await startThread(bob),
  ];
  await replyTo(bob, thread);
  for (const answered of [thread, unanswered, bobsThread]) {
    await replyTo(ann, answered, { body: word, photoKeys: [await ann.upload("board")] });
  }

  await report(bob, "car", car);
  await admin.call(routes.dismissReport, { params: await report(bob, "user", ann) });
  await ann.call(routes.dismissReport, { params: await report(ann, "car", bobsCar, word) });
  const request = await ann.call(routes.requestManufacturer, { body: { name: word } });
  await admin.call(routes.rejectRequest, { params: request });
  await runScheduledJobs(site);

  const { rows } = await sql<{ mark: string }>`
    select key as mark from media where "ownerId" = ${ann.id}
    union all select id::text from cars where "ownerId" = ${ann.id}
  `.execute(site.db);
  const marks = [ann.id, ann.handle, word, ...rows.map(({ mark }) => mark)];
  const photoUrls = [me.avatarUrl!, car.photos[0]!.url, message.image!.url];
  return {
    ann,
    bob,
    admin,
    car,
    bobsCar,
    thread,
    unanswered,
    bobsThread,
    message,
    marks,
    photoUrls,
  };
}
