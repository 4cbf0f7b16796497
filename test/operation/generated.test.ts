import { randomUUID } from "node:crypto";
import { routes } from "@shelfpark/contract";
import fc from "fast-check";
import { expect, test } from "vitest";
import { z } from "zod";
import { signUpAdmin } from "../support/admins";
import { signUp } from "../support/collectors";
import { driftedCounters } from "../support/drift";
import { generatedInput } from "../support/generatedInput";
import { smallPhoto } from "../support/photos";
import { report, threadWithReply } from "../support/reportable";
import { siteForTests } from "../support/siteForTests";

const INPUTS = 10_000;
const AT_ONCE = 8;

const site = await siteForTests();
const files = [
  await smallPhoto(),
  "",
  "Make,Model\nFord,GT40\n",
  '"\n"",\0',
  "PK\x03\x04junk",
  Buffer.from([0xff, 0xd8, 0xff, 0]),
];
const [caller, other] = [await signUpAdmin(site), await signUp(site)];
await site.db.updateTable("users").set({ subscriptionStatus: "active" }).execute();

const ids = (...things) => [...things.map(({ id }) => id), randomUUID()];
const cars = [await caller.addCar({ quantity: 99 }), await other.addCar()];
const { thread, reply } = await threadWithReply(other);
const comment = await other.call(routes.createComment, { params: cars[0], body: { text: "Nice" } });
const conversation = await caller.call(routes.startConversation, { body: { userId: other.id } });
const manufacturerIds = [caller.manufacturerId("Norev"), randomUUID()];

/** Real ids, by the word that stands before them in a route's path. */
const idsAfter = {
  cars: ids(...cars),
  users: ids(caller, other),
  albums: ids(
    ...(await caller.call(routes.listAlbums)).items,
    await caller.call(routes.createAlbum, { body: { name: "Rally" } }),
  ),
  boards: ids({ id: thread.boardId }),
  threads: ids(thread),
  replies: ids(reply),
  conversations: ids(conversation),
  manufacturers: manufacturerIds,
  reports: ids(await report(caller, "comment", comment)),
  "manufacturer-requests": ids(
    await other.call(routes.requestManufacturer, { body: { name: "Shed Models" } }),
  ),
};

const known = {
  id: Array.from({ length: 40 }, () => randomUUID()),
  userId: idsAfter.users,
  carId: idsAfter.cars,
  commentId: ids(comment),
  replyId: idsAfter.replies,
  albumIds: idsAfter.albums,
  targetId: ids(...cars, other, thread, reply, comment),
  manufacturerId: manufacturerIds,
  manufacturer: manufacturerIds,
  scaleId: [caller.scaleId("1:16")],
  photoKeys: [await caller.upload(), await caller.upload("board"), await other.upload()],
  avatarKey: [await caller.upload("avatar")],
  key: [cars[0].photoKeys[0], await caller.upload()],
  year: [1967],
  releaseYear: [2020],
  currency: ["EUR", "jpy"],
  defaultCurrency: ["EUR"],
  country: ["DE"],
  email: ["someone@example.test"],
  code: ["12345678"],
};

/** As text, the way that an address or a multipart field carries any value. */
const asText = (values) =>
  values &&
  Object.fromEntries(
    Object.entries(values)
      .filter(([, value]) => value !== undefined)
      .map(([name, value]) => [
        name,
        (typeof value === "string" ? value : JSON.stringify(value)).toWellFormed(),
      ]),
  );

function requestsFor(route, count) {
  const part = (schema, values = known) =>
    schema
      ? generatedInput(z.toJSONSchema(schema, { io: "input", unrepresentable: "any" }), values)
      : fc.constant(undefined);
  const id = idsAfter[route.path.match(/([\w-]+)\/:id/)?.[1]] ?? idsAfter.users;
  const request = fc.record({
    params: part(route.params, { ...known, id }).map(asText),
    query: part(route.query).map(asText),
    body: route.upload ? part(route.body).map(asText) : part(route.body),
    file: fc.constantFrom(...files),
  });
  return fc.sample(request, count);
}

// What takes things away comes last, so that the other routes meet real rows.
const isDestructive = (route) => route.method === "DELETE" || /block|remove/.test(route.path);
const takesInput = Object.values(routes).filter(
  (route) => route.params || route.query || route.body,
);

test.each(takesInput.toSorted((a, b) => isDestructive(a) - isDestructive(b)))(
  "$method $path answers any input without a server error",
  async (route) => {
    const waiting = requestsFor(route, Math.ceil(INPUTS / takesInput.length));
    const failures = [];
    async function sendAll() {
      for (let request; (request = waiting.pop());) {
        const response = await caller.send(route, request);
        await response.arrayBuffer();
        if (response.status >= 500) failures.push({ ...request, file: undefined });
      }
    }
    await Promise.all(Array.from({ length: AT_ONCE }, sendAll));
    expect(failures.slice(0, 3)).toEqual([]);
  },
);

test("afterwards the caller is still signed in, and every counter equals its rows", async () => {
  expect(await caller.call(routes.getMe)).toMatchObject({ role: "admin", suspended: false });
  expect(await driftedCounters(site.db)).toEqual([]);
});
