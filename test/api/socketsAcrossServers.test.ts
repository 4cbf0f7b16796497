import { randomUUID } from "node:crypto";
import { routes, type Message } from "@shelfpark/contract";
import fc from "fast-check";
import { afterAll, expect, test } from "vitest";
import { messagesAfter, startChat } from "../support/chat";
import type { Collector } from "../support/collectors";
import { startServerProcess } from "../support/serverProcess";
import { freePort, prepareSurroundings } from "../support/site";
import { openSocket } from "../support/socket";

const EACH = 500;

const site = await prepareSurroundings();
const servers = await Promise.all([
  startServerProcess(site.env),
  startServerProcess({ ...site.env, PORT: String(await freePort()) }),
]);
afterAll(async () => {
  await Promise.all(servers.map((server) => server.stop()));
  await site.remove();
});

function framesFor(conversationId: string, count: number) {
  return Array.from({ length: count }, (_, index) => ({
    type: "message.send",
    id: randomUUID(),
    conversationId,
    // Some are too long to travel in their event, and must still keep their place.
    text: `${index} ${"🚗".repeat(index % 50 === 0 ? 1900 : 1)}`,
  }));
}

/** A client on a bad line: each socket goes to either server and is cut after a few messages. */
async function chatThroughCuts(member: Collector, conversationId: string, seed: number) {
  const outgoing = framesFor(conversationId, EACH);
  const received: Message[] = [];
  const lines = fc.record({ server: fc.constantFrom(...servers), lasts: fc.nat(40) });

  for (const { server, lasts } of fc.sample(lines, { seed, numRuns: 2 * EACH })) {
    const socket = await openSocket(server.url, member.accessToken);
    const acknowledged = received.filter(({ senderId }) => senderId === member.id).length;
    const unsent = outgoing.slice(acknowledged);
    for (const frame of unsent.splice(0, 10)) socket.send(frame);
    received.push(...(await messagesAfter(member, conversationId, received.length)));

    let lastHeard = 0;
    for (let count = 0; count < lasts && received.length < 2 * EACH; count++) {
      const { message } = await socket.next("message.new");
      if (message.senderId === member.id) {
        for (const frame of unsent.splice(0, 1)) socket.send(frame);
      } else {
        expect(message.seq).toBeGreaterThan(lastHeard);
        lastHeard = message.seq;
      }
      if (message.seq > received.length) received.push(message);
    }
    socket.raw.terminate();
    if (received.length === 2 * EACH) break;
  }
  const ownIds = received.flatMap(({ id, senderId }) => (senderId === member.id ? id : []));
  expect(ownIds).toEqual(outgoing.map(({ id }) => id));
  return received;
}

test("1,000 messages from both sides arrive once each and in one order, whatever is cut", async () => {
  const { ann, bob, id } = await startChat(site);
  const [annSaw, bobSaw] = await Promise.all([
    chatThroughCuts(ann, id, 1),
    chatThroughCuts(bob, id, 2),
  ]);
  expect(annSaw.map(({ seq }) => seq)).toEqual(Array.from({ length: 2 * EACH }, (_, at) => at + 1));
  expect(bobSaw).toEqual(annSaw);

  // Bob's first socket was never cut, and so needs no help to see each of them once.
  for (const message of annSaw) {
    expect((await bob.socket.next("message.new")).message).toEqual(message);
  }
  expect(await bob.call(routes.countUnreadMessages)).toEqual({ count: EACH });
  expect((await bob.call(routes.listNotifications)).items).toHaveLength(1);
});

test("a burst of 1,000 is not refused", async () => {
  const { ann, bob, id } = await startChat(site);
  const frames = framesFor(id, 1000);
  frames.forEach(ann.socket.send);
  for (const frame of frames) {
    expect((await bob.socket.next("message.new")).message.id).toBe(frame.id);
  }
});

test("a server that is stopped acknowledges all that it stored, then closes", async () => {
  const { ann, id } = await startChat(site);
  const socket = await openSocket(servers[1].url, ann.accessToken);
  framesFor(id, 100).forEach(socket.send);
  const { message: first } = await socket.next("message.new");

  expect(await servers[1].stop()).toBe(0);
  expect(await socket.closed).toBe(1001);
  const rest = socket.frames.flatMap((frame) =>
    frame.type === "message.new" ? frame.message : [],
  );
  expect(await messagesAfter(ann, id, 0)).toEqual([first, ...rest]);
});
