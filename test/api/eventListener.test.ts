import { once } from "node:events";
import { connect, createServer, type AddressInfo, type Socket } from "node:net";
import { publish, type ServerEvent } from "@shelfpark/server/realtime/events";
import { listenForEvents } from "@shelfpark/server/realtime/listener";
import { expect, onTestFinished, test, vi } from "vitest";
import { siteForTests } from "../support/siteForTests";

const site = await siteForTests();

/** A way to the test's database whose open connections can go mute, as behind a failed router. */
async function startUnreliableLink() {
  const url = new URL(site.env.DATABASE_URL);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const ends: Socket[] = [];
  const link = createServer((near) => {
    const far = connect(target);
    ends.push(near, far);
    near.pipe(far).pipe(near);
    for (const end of [near, far]) end.on("error", () => end.destroy());
  });
  await once(link.listen(0, "127.0.0.1"), "listening");
  onTestFinished(() => {
    link.close();
    for (const end of ends) end.destroy();
  });
  url.host = `127.0.0.1:${(link.address() as AddressInfo).port}`;
  return { url: url.href, mute: () => ends.forEach((end) => end.unpipe()) };
}

test("a listening connection that goes mute is noticed and replaced", async () => {
  const link = await startUnreliableLink();
  const events: ServerEvent[] = [];
  const onLost = vi.fn();
  vi.useFakeTimers({ toFake: ["setInterval", "clearInterval", "setTimeout", "clearTimeout"] });
  const listener = await listenForEvents({
    databaseUrl: link.url,
    log: site.ctx.log,
    onEvent: (event) => events.push(event),
    onLost,
  });

  link.mute();
  vi.advanceTimersByTime(20_000);
  vi.useRealTimers();
  await expect.poll(() => onLost.mock.calls.length === 1 && listener.isListening()).toBe(true);

  const event = { kind: "accessEnded", userId: "ann" } as const;
  await publish(site.db, event);
  await listener.stop();
  expect(events).toEqual([event]);
});
