import { routes } from "@shelfpark/contract";
import { createDatabase, createPool } from "@shelfpark/server/db/database";
import { createLog } from "@shelfpark/server/log";
import { BATCH_ROWS, takePurgeTurn } from "@shelfpark/server/models/purge/batches";
import { keyedHash } from "@shelfpark/server/services/accounts/tokens";
import { sql } from "kysely";
import { expect, onTestFinished, test } from "vitest";
import { signUpAdmin } from "../support/admins";
import { busyCollector } from "../support/busyCollector";
import { messagesAfter } from "../support/chat";
import { addUnpostedCars } from "../support/collections";
import { signIn, signUp } from "../support/collectors";
import { driftedCounters } from "../support/drift";
import { haggle, report } from "../support/reportable";
import { startServerProcess } from "../support/serverProcess";
import { prepareSurroundings } from "../support/site";
import { siteForTests } from "../support/siteForTests";
import { openSocket } from "../support/socket";
import { tracesOf } from "../support/traces";

const site = await siteForTests();

async function expectPurged(site, marks) {
  await expect.poll(() => tracesOf(site, marks)).toEqual([]);
  expect(await driftedCounters(site.db)).toEqual([]);
}

async function expectBobToKeepWhatIsHis({ bob, bobsCar, thread, bobsThread, message }) {
  expect(await bob.call(routes.getMe)).toMatchObject({ followerCount: 0, followingCount: 0 });
  expect(await bob.call(routes.getCar, { params: bobsCar })).toMatchObject({
    likeCount: 1,
    commentCount: 0,
  });
  expect((await fetch(bobsCar.photos[0].url)).status).toBe(200);
  expect(await bob.call(routes.getThread, { params: bobsThread })).toEqual(bobsThread);
  expect((await bob.call(routes.listReplies, { params: thread })).items).toMatchObject([
    { body: "Count me in" },
  ]);

  const params = { id: message.conversationId };
  expect(await bob.call(routes.getConversation, { params })).toMatchObject({
    title: "Deleted user",
  });
  expect(await messagesAfter(bob, params.id, 0)).toMatchObject([
    { senderId: bob.id },
    { senderId: null, text: message.text, image: null },
  ]);
}

test("deletion hides everything at once, and the purge then leaves nothing", async () => {
  const scene = await busyCollector(site);
  const { ann, bob, admin, car, bobsCar, thread, bobsThread, marks, photoUrls } = scene;
  const photoStatuses = () => Promise.all(photoUrls.map(async (url) => (await fetch(url)).status));
  expect(await photoStatuses()).toEqual([200, 200, 200]);

  await site.db.transaction().execute(async (holdingOffThePurge) => {
    await takePurgeTurn(holdingOffThePurge);
    await ann.call(routes.deleteMe);

    expect(await photoStatuses()).toEqual([404, 404, 404]);
    expect(await bob.refusal(routes.getUser, { params: ann })).toMatchObject({ status: 404 });
    expect(await bob.refusal(routes.getCar, { params: car })).toMatchObject({ status: 404 });
    for (const [reader, route, request] of [
      [bob, routes.searchCars],
      [bob, routes.searchUsers, { query: { q: ann.handle } }],
      [bob, routes.listComments, { params: bobsCar }],
      [bob, routes.listFollowers, { params: bob }],
      [bob, routes.listFollowing, { params: bob }],
      [bob, routes.listNotifications],
      [bob, routes.listConversations],
      [bob, routes.listThreads, { params: { id: thread.boardId } }],
      [bob, routes.getThread, { params: thread }],
      [bob, routes.listReplies, { params: bobsThread }],
      [bob, routes.getRanking],
      [admin, routes.listReports],
      [admin, routes.listAdminLog],
    ]) {
      const reply = JSON.stringify(await reader.call(route, request));
      expect(
        marks.filter((mark) => reply.includes(mark)),
        route.path,
      ).toEqual([]);
    }
    expect(await tracesOf(site, marks)).toEqual(
      expect.arrayContaining([
        "cars",
        "reports",
        "adminLog",
        expect.stringContaining(car.photoKeys[0]),
      ]),
    );
  });

  const emailHash = keyedHash(site.ctx.secret, "email", ann.email);
  await expectPurged(site, [...marks, emailHash, scene.unanswered.id]);
  await expectBobToKeepWhatIsHis(scene);
  expect((await admin.call(routes.listAdminLog)).items.length).toBeGreaterThanOrEqual(3);
});

test("a purge whose process is killed halfway is finished by the next", async () => {
  const surroundings = await prepareSurroundings();
  const db = createDatabase(createPool(surroundings.env.DATABASE_URL, createLog("silent")));
  const site = { ...surroundings, db };
  let server = await startServerProcess(site.env);
  onTestFinished(async () => {
    await Promise.all([server.stop(), db.destroy()]);
    await surroundings.remove();
  });
  const scene = await busyCollector(site);

  await db.transaction().execute(async (holdingOneCar) => {
    await sql`select from cars where id = ${scene.car.id} for key share`.execute(holdingOneCar);
    await scene.ann.call(routes.deleteMe);
    await expect.poll(() => tracesOf(site, scene.marks)).not.toContain("messages");
    await server.stop("SIGKILL");
  });
  expect(await tracesOf(site, scene.marks)).toContain("cars");

  server = await startServerProcess(site.env);
  await expectPurged(site, scene.marks);
  await expectBobToKeepWhatIsHis(scene);
});

test("every device is told, and the address and handle are free at once", async () => {
  const ann = await signUp(site);
  const tablet = await signIn(site, ann.email);
  const socket = await openSocket(site.url, tablet.accessToken);
  expect(await ann.call(routes.deleteMe)).toMatchObject({ id: ann.id });
  await socket.closed;

  const newcomer = await signUp(site, { handle: ann.handle });
  expect(newcomer).toMatchObject({ email: ann.email, id: expect.not.stringContaining(ann.id) });

  await expectPurged(site, [ann.id]);
  const deleted = { status: 401, code: "account_deleted" };
  const { refreshToken } = tablet;
  expect(await tablet.refusal(routes.getMe)).toMatchObject(deleted);
  expect(await tablet.refusal(routes.refresh, { body: { refreshToken } })).toMatchObject(deleted);
  expect(await newcomer.call(routes.getMe)).toMatchObject({ handle: ann.handle });
});

test("an account that the database lacks, as after a restore, is signed out but not wiped", async () => {
  const ann = await signUp(site);
  await site.db.deleteFrom("users").where("id", "=", ann.id).execute();
  const signedOut = { status: 401, code: "signed_out" };
  const body = { refreshToken: ann.refreshToken };
  expect(await ann.refusal(routes.getMe)).toMatchObject(signedOut);
  expect(await ann.refusal(routes.refresh, { body })).toMatchObject(signedOut);
});

test("a suspended account, and one with no profile, can be deleted", async () => {
  const [cheat, admin] = await Promise.all([signUp(site), signUpAdmin(site)]);
  await admin.call(routes.removeReported, { params: await report(admin, "user", cheat) });
  const undecided = await signIn(site, "undecided@example.test");
  const gone = [await cheat.call(routes.deleteMe), await undecided.call(routes.deleteMe)];
  expect(gone).toMatchObject([{ suspended: true }, { handle: null }]);
  await expectPurged(
    site,
    gone.map(({ id }) => id),
  );
});

test("two friends who leave at once take their conversation along", async () => {
  const [ann, bob] = await Promise.all([signUp(site), signUp(site)]);
  for (const [one, other] of [
    [ann, bob],
    [bob, ann],
  ]) {
    await one.call(routes.followUser, { params: other });
    await one.call(routes.likeCar, { params: await other.addCar() });
  }
  const { conversationId } = await haggle(site, ann, bob);
  await Promise.all([ann.call(routes.deleteMe), bob.call(routes.deleteMe)]);
  await expectPurged(site, [ann.id, bob.id, conversationId]);
});

test("an account of many batches is purged whole", async () => {
  const [ann, bob] = await Promise.all([signUp(site), signUp(site)]);
  await addUnpostedCars(site, ann, BATCH_ROWS + 1);
  await addUnpostedCars(site, bob, BATCH_ROWS + 1);
  await sql`
    with liked as (update cars set "likeCount" = 1 where "ownerId" = ${bob.id} returning id)
    insert into likes ("userId", "carId") select ${ann.id}, id from liked
  `.execute(site.db);
  await ann.call(routes.deleteMe);
  await expectPurged(site, [ann.id]);
});
