import { routes } from "@shelfpark/contract";
import { jobs } from "@shelfpark/server/jobs/index";
import { alertWishersJob } from "@shelfpark/server/services/search/wishes";
import { DefaultQueryExecutor, sql } from "kysely";
import { expect, test, vi } from "vitest";
import { signUpAdmin } from "../support/admins";
import { replyTo, startThread } from "../support/boards";
import { signUp } from "../support/collectors";
import { jobFinished } from "../support/jobs";
import { report } from "../support/reportable";
import { siteForTests } from "../support/siteForTests";
import { openSocket } from "../support/socket";

const site = await siteForTests();
const admin = await signUpAdmin(site);

const times = (count, make) => Promise.all(Array.from({ length: count }, (_, n) => make(n)));
const OFFER = { forSale: true, askingPrice: "5" };

/** A collector with `size` of everything, and as many fans who are tied to her in every way. */
async function collectorWithFans(size) {
  const ann = await signUp(site);
  const album = await ann.call(routes.createAlbum, { body: { name: "Shelf" } });
  const cars = await times(size, () => ann.addCar({ albumIds: [album.id], model: ann.handle }));
  const waiting = {
    manufacturerId: ann.manufacturerId("Other"),
    requestedManufacturer: ann.handle,
  };
  await times(size, () => ann.addCar({ ...waiting, ...OFFER }));
  const thread = await startThread(ann);
  await times(size, async () => replyTo(ann, thread, { photoKeys: [await ann.upload("board")] }));

  const fans = await times(size, async () => {
    const fan = await signUp(site);
    await fan.addCar({ owned: false, model: ann.handle });
    await fan.upload();
    for (const [one, other, car] of [
      [ann, fan, await fan.addCar()],
      [fan, ann, cars[0]],
    ]) {
      await one.call(routes.followUser, { params: other });
      await one.call(routes.likeCar, { params: car });
      await one.call(routes.createComment, { params: car, body: { text: "Nice" } });
      await replyTo(one, await startThread(other));
    }
    const socket = await openSocket(site.url, fan.accessToken);
    const chat = await fan.call(routes.startConversation, { body: { userId: ann.id } });
    for (const car of cars) await socket.say(chat.id, { text: "This one?", carId: car.id });
    return {
      ...fan,
      socket,
      chat,
      request: await fan.call(routes.requestManufacturer, { body: { name: ann.handle } }),
      carReport: await report(fan, "car", cars[0]),
      threadReport: await report(fan, "thread", thread),
      userReport: await report(fan, "user", ann),
    };
  });
  return { ann, album, car: cars[0], thread, fans };
}

async function wishlistAlert({ socket }) {
  const { notification } = await socket.next("notification.new");
  if (notification.type !== "wishlist") await wishlistAlert({ socket });
}

async function queriesByWrite(size) {
  const { ann, album, car, thread, fans } = await collectorWithFans(size);
  const [fan] = fans;
  const photoKeys = await times(size, () => ann.upload());
  const file = ["Model,Albums", ...(await times(size, (n) => `Car ${n},Box ${n}`))].join("\n");

  const counts = [];
  async function count(name, write) {
    const executed = vi.spyOn(DefaultQueryExecutor.prototype, "executeQuery");
    const result = await write();
    // The job runner's heartbeat goes by the clock.
    const queries = executed.mock.calls.filter(([query]) => !query.sql.includes("jobRunners"));
    counts.push(`${name}: ${queries.length}`);
    executed.mockRestore();
    return result;
  }
  const call = (who, route, request?) =>
    count(`${route.method} ${route.path}`, () => who.call(route, request));

  await call(ann, routes.previewImport, { body: {}, file });
  const imported = await call(ann, routes.createImport, { body: {}, file });
  await call(ann, routes.undoImport, { params: imported });
  const pictured = await count("a car's photos", () => ann.addCar({ photoKeys }));
  await count("a report's photos", () => report(fan, "car", pictured));
  await call(ann, routes.updateCar, { params: car, body: OFFER });
  await count("wishlist alerts", async () => {
    await alertWishersJob.run(site.ctx, { sellerId: ann.id, carId: car.id });
    await Promise.all(fans.map(wishlistAlert));
  });
  await count("a read frame", async () => {
    fan.socket.send({ type: "read", conversationId: fan.chat.id });
    await fan.socket.settle();
  });
  await call(ann, routes.readAllNotifications);
  await call(ann, routes.updateMe, { body: { country: "DE" } });
  await call(ann, routes.deleteAlbum, { params: album });
  await call(admin, routes.approveRequest, { params: fan.request, body: {} });
  await call(admin, routes.dismissReport, { params: fan.threadReport });
  await call(ann, routes.deleteThread, { params: thread });
  await call(admin, routes.removeReported, { params: fan.carReport });
  await call(ann, routes.deleteCar, { params: car });
  await call(ann, routes.blockUser, { params: fan });
  await call(admin, routes.removeReported, { params: fan.userReport });
  await call(admin, routes.liftSuspension, { params: ann });
  await call(ann, routes.deleteMe);
  await sql`update media set "createdAt" = now() - interval '2 days'`.execute(site.db);
  for (const job of jobs.filter(({ schedule }) => schedule)) {
    await count(job.name, () => job.run(site.ctx, {}));
  }
  return counts;
}

test("no write, frame or job makes more queries for more rows", async () => {
  // The runner, which has a context of its own, would else add its queries to a write's count.
  for (const job of jobs) {
    const { run } = job;
    vi.spyOn(job, "run").mockImplementation(async (ctx, payload) => {
      if (ctx === site.ctx) await run(ctx, payload);
    });
    await jobFinished(site.db, job);
  }
  const few = await queriesByWrite(2);
  expect(few.filter((count) => count.endsWith(": 0"))).toEqual([]);
  expect(await queriesByWrite(4)).toEqual(few);
});
