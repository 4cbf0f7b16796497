import { randomUUID } from "node:crypto";
import { routes } from "@shelfpark/contract";
import { expect, test } from "vitest";
import { signUpAdmin } from "../support/admins";
import { boardNamed, replyTo, startThread } from "../support/boards";
import { setPostCount } from "../support/collections";
import { signUp } from "../support/collectors";
import { driftedCounters } from "../support/drift";
import { report, threadWithReply } from "../support/reportable";
import { siteForTests } from "../support/siteForTests";

const site = await siteForTests();
const [ann, bob, admin] = await Promise.all([signUp(site), signUp(site), signUpAdmin(site)]);
const NOTHING_SHOWN = { body: null, photoKeys: [], photos: [] };

const idsOf = (things) => things.map(({ id }) => id);
const statusOf = async (photo) => (await fetch(photo.thumbUrl)).status;
const read = (reader, thread) => reader.call(routes.getThread, { params: thread });
const pathOf = (reply) => ({ params: { id: reply.threadId, replyId: reply.id } });
const notificationsOf = async (user) => (await user.call(routes.listNotifications)).items;

async function everyItem(reader, route, id, query = {}) {
  const page = await reader.call(route, { params: { id }, query: { limit: 2, ...query } });
  const rest =
    page.nextCursor && everyItem(reader, route, id, { ...query, cursor: page.nextCursor });
  return [...page.items, ...((await rest) || [])];
}
const threadsBeside = (reader, thread) => everyItem(reader, routes.listThreads, thread.boardId);
const repliesIn = (reader, thread, query?) =>
  everyItem(reader, routes.listReplies, thread.id, query);

async function remove(type, target) {
  await admin.call(routes.removeReported, { params: await report(admin, type, target) });
}

test("acceptance 10: a reply in Trading is counted and notifies the author, and uses no post", async () => {
  const author = await signUp(site);
  await setPostCount(site, author, 50);
  const { items } = await author.call(routes.listBoards);
  expect(items.map(({ name }) => name)).toEqual(["General", "Finds", "Customs", "Trading"]);

  const thread = await startThread(author, { board: "Trading", title: " WTB: 510 wagon " });
  await replyTo(bob, thread, { body: "I have one 🚗" });
  expect(await read(bob, thread)).toMatchObject({ title: "WTB: 510 wagon", replyCount: 1 });
  await replyTo(author, thread);
  expect(await notificationsOf(author)).toMatchObject([
    { type: "reply", actorId: bob.id, targetId: thread.id, text: "I have one 🚗" },
  ]);
  expect(await boardNamed(bob, "Trading")).toMatchObject({ latestTitle: "WTB: 510 wagon" });
  expect(await author.call(routes.getMe)).toMatchObject({ postCount: 50 });
});

test("threads page by last activity, ties included, and a deleted reply bumps nothing", async () => {
  const started = await Promise.all(
    [1, 2, 3, 4, 5].map(() => startThread(ann, { board: "Finds" })),
  );
  const moment = new Date("2026-01-01");
  await site.db
    .updateTable("threads")
    .set({ createdAt: moment, lastActivityAt: moment })
    .where("boardId", "=", started[0].boardId)
    .execute();
  const listed = async () => idsOf(await threadsBeside(bob, started[0]));
  const tied = idsOf(started).sort().reverse();
  expect(await listed()).toEqual(tied);

  const reply = await replyTo(bob, { id: tied[4] });
  expect(await listed()).toEqual([tied[4], ...tied.slice(0, 4)]);
  await bob.call(routes.deleteReply, pathOf(reply));
  expect(await listed()).toEqual(tied);
});

test("replies page from either end", async () => {
  const thread = await startThread(ann);
  const sent = [];
  for (const author of [ann, bob, bob, ann, bob]) sent.push(await replyTo(author, thread));
  expect(await repliesIn(bob, thread)).toEqual(sent);
  expect(await repliesIn(bob, thread, { order: "desc" })).toEqual(sent.toReversed());
});

test("a resend doubles nothing, and another's id is refused", async () => {
  const author = await signUp(site);
  const post = { id: randomUUID(), photoKeys: [await author.upload("board")] };
  const [thread, again] = await Promise.all([startThread(author, post), startThread(author, post)]);
  expect(again).toEqual(thread);
  const answer = { id: randomUUID(), photoKeys: [await bob.upload("board")] };
  const [reply] = await Promise.all([1, 2, 3].map(() => replyTo(bob, thread, answer)));
  expect(await read(bob, thread)).toMatchObject({ replyCount: 1 });
  expect(await notificationsOf(author)).toHaveLength(1);

  await expect(startThread(bob, { id: post.id })).rejects.toThrow(/409.*id_taken/);
  await expect(replyTo(ann, thread, { id: answer.id })).rejects.toThrow(/409.*id_taken/);
  await author.call(routes.deleteThread, { params: thread });
  expect(await replyTo(bob, thread, answer)).toEqual(reply);
});

test("bad input is refused by field, and leaves nothing behind", async () => {
  const thread = await startThread(ann, { board: "Customs", title: "🚗".repeat(120) });
  const own = await Promise.all([1, 2, 3, 4, 5].map(() => ann.upload("board")));
  const badKeys = [own, [own[0], own[0]], [await bob.upload("board")], [await ann.upload("car")]];
  const shared = [{ body: " " }, { body: "\0" }, ...badKeys.map((photoKeys) => ({ photoKeys }))];

  async function expectRefused(route, id, valid, wrong) {
    const refusal = await ann.refusal(route, { params: { id }, body: { ...valid, ...wrong } });
    expect([refusal.status, Object.keys(refusal.fields)]).toEqual([400, Object.keys(wrong)]);
  }
  const lengths = [{ title: "ab" }, { title: "x".repeat(121) }, { body: "x".repeat(4001) }];
  for (const wrong of [...shared, ...lengths]) {
    await expectRefused(routes.createThread, thread.boardId, { title: "Hello", body: "Hi" }, wrong);
  }
  for (const wrong of [...shared, { body: "x".repeat(2001) }]) {
    await expectRefused(routes.createReply, thread.id, { body: "Hi" }, wrong);
  }
  expect(await threadsBeside(ann, thread)).toEqual([thread]);
  expect(await ann.refusal(routes.listThreads, { params: thread })).toMatchObject({ status: 404 });

  const { photos } = await replyTo(ann, thread, { photoKeys: own.slice(0, 4) });
  expect(await Promise.all(photos.map(statusOf))).toEqual([200, 200, 200, 200]);
});

test("only authors delete, and other people's replies outlast a thread", async () => {
  const author = await signUp(site);
  const thread = await startThread(author, { photoKeys: [await author.upload("board")] });
  const reply = await replyTo(bob, thread, { photoKeys: [await bob.upload("board")] });
  expect(await bob.refusal(routes.deleteThread, { params: thread })).toMatchObject({ status: 403 });
  expect(await author.refusal(routes.deleteReply, pathOf(reply))).toMatchObject({ status: 403 });

  await author.call(routes.deleteThread, { params: thread });
  expect(await read(bob, thread)).toMatchObject({ ...NOTHING_SHOWN, title: null, deleted: true });
  expect(await repliesIn(bob, thread)).toEqual([reply]);
  await expect(replyTo(bob, thread)).rejects.toThrow(/403.*read_only/);

  await bob.call(routes.deleteReply, pathOf(reply));
  expect(await notificationsOf(author)).toEqual([]);
  expect(await Promise.all([...thread.photos, ...reply.photos].map(statusOf))).toEqual([404, 404]);
  await expect(read(bob, thread)).rejects.toThrow("404");
});

test("a thread that no one else replied to goes whole, and deleting it again succeeds", async () => {
  const { thread, reply } = await threadWithReply(ann);
  await ann.call(routes.deleteThread, { params: thread });
  await ann.call(routes.deleteThread, { params: thread });
  await expect(read(ann, thread)).rejects.toThrow("404");
  expect(await Promise.all([...thread.photos, ...reply.photos].map(statusOf))).toEqual([404, 404]);
});

test("what a moderator removed keeps its place, without words or photos", async () => {
  const author = await signUp(site);
  const thread = await startThread(author, {
    title: "Fake chases",
    photoKeys: [await author.upload("board")],
  });
  await remove("reply", await replyTo(bob, thread, { photoKeys: [await bob.upload("board")] }));
  await remove("thread", thread);

  const removed = { ...NOTHING_SHOWN, removed: true };
  expect(await read(author, thread)).toMatchObject({ ...removed, title: null, replyCount: 1 });
  expect((await threadsBeside(bob, thread))[0]).toEqual(await read(bob, thread));
  expect(await repliesIn(bob, thread)).toMatchObject([removed]);
  expect(await notificationsOf(author)).toMatchObject([{ title: null, text: null }]);
  expect((await boardNamed(bob, "General")).latestTitle).not.toBe("Fake chases");
  await expect(replyTo(bob, thread)).rejects.toThrow(/403.*read_only/);
});

test.each([
  ["blocked by the reader", (user) => ann.call(routes.blockUser, { params: user })],
  ["who blocks the reader", (user) => user.call(routes.blockUser, { params: ann })],
  ["who is suspended", (user) => remove("user", user)],
])("nothing shows of an author %s", async (title, hide) => {
  const author = await signUp(site);
  const open = await startThread(bob);
  await replyTo(author, open);
  const hidden = await startThread(author, { title });
  const inHidden = await replyTo(bob, hidden);
  await hide(author);

  expect(await repliesIn(ann, open)).toEqual([]);
  expect(idsOf(await threadsBeside(ann, hidden))).not.toContain(hidden.id);
  expect(await boardNamed(ann, "General")).toMatchObject({ latestTitle: open.title });
  for (const attempt of [read, repliesIn, replyTo]) {
    await expect(attempt(ann, hidden)).rejects.toThrow("404");
  }
  await expect(report(ann, "reply", inHidden)).rejects.toThrow("404");
});

test("a deleted account's thread keeps only other people's replies, even before the purge", async () => {
  const leaver = await signUp(site);
  const lonely = await startThread(leaver);
  const { thread } = await threadWithReply(leaver);
  const kept = await replyTo(bob, thread);
  const deletion = { deletedAt: new Date() };
  await site.db.updateTable("users").set(deletion).where("id", "=", leaver.id).execute();

  const nameless = { ...NOTHING_SHOWN, title: null, author: null, authorId: null, deleted: true };
  expect(await read(ann, thread)).toMatchObject(nameless);
  expect(await repliesIn(ann, thread)).toEqual([kept]);
  await expect(read(ann, lonely)).rejects.toThrow("404");
});

test("counters stay exact under parallel replies and deletes", async () => {
  const [kept, doomed] = [await startThread(ann), await startThread(ann)];
  async function churn(thread, turn) {
    const author = turn % 2 ? ann : bob;
    if (thread === doomed && turn === 15) return ann.send(routes.deleteThread, { params: thread });
    const sent = await author.send(routes.createReply, { params: thread, body: { body: "Bump" } });
    if (!sent.ok || turn % 3 === 0) return sent;
    const path = pathOf(await sent.json());
    return Promise.all([1, 2].map(() => author.send(routes.deleteReply, path)));
  }
  const turns = Array.from({ length: 30 }, (_, turn) => [churn(kept, turn), churn(doomed, turn)]);
  const answers = (await Promise.all(turns.flat())).flat();

  expect(answers.filter(({ status }) => status >= 500)).toEqual([]);
  expect(await read(bob, kept)).toMatchObject({
    replyCount: 10,
    lastActivityAt: (await repliesIn(bob, kept)).at(-1).createdAt,
  });
  expect(await driftedCounters(site.db)).toEqual([]);
});

test("no resend brings a deleted reply or thread back", async () => {
  const dan = await signUp(site);
  const thread = await startThread(dan);
  const reply = await replyTo(dan, thread);
  await dan.call(routes.deleteReply, { params: { id: thread.id, replyId: reply.id } });
  await expect(replyTo(dan, thread, { id: reply.id })).rejects.toThrow("404");
  await dan.call(routes.deleteThread, { params: thread });
  await expect(startThread(dan, { id: thread.id })).rejects.toThrow("404");
});
