import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { routes } from "@shelfpark/contract";
import { EVENT_CHANNEL, publish } from "@shelfpark/server/realtime/events";
import fc from "fast-check";
import { sql } from "kysely";
import { describe, expect, test } from "vitest";
import { WebSocket } from "ws";
import { messagesAfter, signUpOnline, startChat } from "../support/chat";
import { signIn } from "../support/collectors";
import { siteForTests } from "../support/siteForTests";
import { openSocket, socketUrl } from "../support/socket";

const site = await siteForTests();
const url = socketUrl(site.url);

describe("the handshake", () => {
  test("takes a browser's token as a subprotocol, and never from the URL", async () => {
    const { accessToken, refreshToken } = await signUpOnline(site);
    const browser = new WebSocket(url, ["bearer", accessToken]);
    await once(browser, "open");
    expect(browser.protocol).toBe("bearer");

    const open = (address: string) => once(new WebSocket(address), "open");
    await expect(open(`${url}?token=${accessToken}`)).rejects.toThrow("401");
    await expect(open(`${url}/other`)).rejects.toThrow("404");
    await expect(openSocket(site.url, refreshToken)).rejects.toThrow("401");
  });

  test("refuses a user's 101st socket until one closes", async () => {
    const ann = await signUpOnline(site);
    const open = () => openSocket(site.url, ann.accessToken);
    await Promise.all(Array.from({ length: 99 }, open));
    await expect(open()).rejects.toThrow("429");
    await ann.socket.close();
    await expect.poll(open).toBeDefined();
  });
});

describe("a socket closes", () => {
  test("when its own sign-in ends, and all do when the user's access ends", async () => {
    const ann = await signUpOnline(site);
    const { accessToken } = await signIn(site, ann.email);
    const tablet = await openSocket(site.url, accessToken);
    await ann.call(routes.signOut);
    expect(await ann.socket.closed).toBe(4401);
    await expect(openSocket(site.url, ann.accessToken)).rejects.toThrow("401");
    await tablet.settle();

    const suspension = site.db.updateTable("users").set({ suspendedAt: new Date() });
    await suspension.where("id", "=", ann.id).execute();
    await publish(site.db, { kind: "accessEnded", userId: ann.id });
    expect(await tablet.closed).toBe(4401);
    await expect(openSocket(site.url, accessToken)).rejects.toThrow("403");
  });

  test("when events may have been missed, and the server then listens again", async () => {
    const { ann, id } = await startChat(site);
    await sql`
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and application_name = ${EVENT_CHANNEL}
    `.execute(site.db);
    expect(await ann.socket.closed).toBe(1013);

    const sayAgain = async () => (await openSocket(site.url, ann.accessToken)).say(id, "Back");
    await expect.poll(sayAgain).toMatchObject({ seq: 1 });
  });

  test("on an oversized frame or broken text, and no other does", async () => {
    const { ann, bob, id } = await startChat(site);
    const second = await openSocket(site.url, ann.accessToken);
    ann.socket.raw.send("x".repeat(32 * 1024 + 1));
    second.raw.send(Buffer.from([0xff, 0xfe]), { binary: false });
    expect([await ann.socket.closed, await second.closed]).toEqual([1009, 1007]);
    expect((await bob.socket.say(id, "Still here")).seq).toBe(1);
  });
});

describe("a bad frame", () => {
  test("gets an error that says what is wrong, and the socket lives on", async () => {
    const { ann, id } = await startChat(site);
    for (const text of ["", "{", "null", "[]", '{"type":"dance"}', Buffer.from([0, 255])]) {
      ann.socket.raw.send(text);
      expect(await ann.socket.next("error")).toMatchObject({ status: 400 });
    }
    for (const [content, field] of [
      [{}, "text"],
      [{ text: " \n" }, "text"],
      [{ text: "x".repeat(2001) }, "text"],
      [{ text: "a\0b" }, "text"],
      [{ text: "\ud83d" }, "text"],
      [{ imageKey: "../x" }, "imageKey"],
      [{ text: "Hi", conversationId: "1" }, "conversationId"],
      [{ text: "Hi", senderId: randomUUID() }, "senderId"],
    ] as const) {
      expect(await ann.socket.attempt(id, content)).toMatchObject({
        status: 400,
        error: { fields: { [field]: expect.any(String) } },
      });
    }
    expect((await ann.socket.say(id, "Fine")).seq).toBe(1);
  });

  test("among 1,000 generated ones, none faults or hangs the server", async () => {
    const { ann, bob, id } = await startChat(site);
    const mostly = (good: fc.Arbitrary<unknown>) =>
      fc.oneof({ arbitrary: good, weight: 8 }, fc.uuid(), fc.jsonValue());
    const conversationId = mostly(fc.constant(id));
    const message = fc.record(
      {
        type: fc.constant("message.send"),
        id: mostly(fc.oneof(fc.uuid(), fc.constant(id))),
        conversationId,
        text: mostly(fc.oneof(fc.string({ unit: "grapheme" }), fc.string({ unit: "binary" }))),
        imageKey: mostly(fc.constantFrom(null, null, await ann.upload("chat"), "f".repeat(32))),
        carId: mostly(fc.constantFrom(null, (await bob.addCar()).id)),
      },
      { requiredKeys: ["type", "id", "conversationId"] },
    );
    const seq = mostly(fc.oneof(fc.nat(50), fc.maxSafeInteger(), fc.double()));
    const read = fc.record({ type: fc.constant("read"), conversationId, seq });
    const frame = fc.oneof(message, message, read, fc.jsonValue()).map((it) => JSON.stringify(it));

    for (const data of fc.sample(
      fc.oneof({ arbitrary: frame, weight: 9 }, fc.uint8Array()),
      1000,
    )) {
      ann.socket.raw.send(data);
    }
    const last = await ann.socket.say(id, "Done");

    const statuses = ann.socket.frames.flatMap((it) => (it.type === "error" ? it.status : []));
    expect(new Set(statuses)).toEqual(new Set([400, 404]));
    expect(last.seq).toBeGreaterThan(20);
    expect(await messagesAfter(bob, id, 0)).toHaveLength(last.seq);
  });
});
