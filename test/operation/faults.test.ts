import { randomUUID } from "node:crypto";
import { renameSync, symlinkSync, mkdirSync } from "node:fs";
import { setTimeout as sleep } from "node:timers/promises";
import { routes } from "@shelfpark/contract";
import { sql } from "kysely";
import { expect, onTestFinished, test } from "vitest";
import { messagesAfter } from "../support/chat";
import { apiClient } from "../support/client";
import { clusterForTest } from "../support/cluster";
import { signIn, signUp } from "../support/collectors";
import { driftedCounters } from "../support/drift";
import { smallPhoto } from "../support/photos";
import { startRelay } from "../support/relay";
import { openSocket } from "../support/socket";
import { hasS3, newBucketSettings } from "../support/stores";

const file = await smallPhoto();

async function relayTo(url) {
  const relay = await startRelay(url);
  onTestFinished(relay.stop);
  return relay;
}

const breakableStores = {
  async "a folder"({ MEDIA_DIR }) {
    function pointAt(target) {
      symlinkSync(target, `${MEDIA_DIR}/next`);
      renameSync(`${MEDIA_DIR}/next`, `${MEDIA_DIR}/mounted`);
    }
    mkdirSync(`${MEDIA_DIR}/disk`);
    pointAt("disk");
    return {
      env: { MEDIA_DIR: `${MEDIA_DIR}/mounted` },
      cut: () => pointAt("/dev/null"),
      mend: () => pointAt("disk"),
    };
  },
  async S3() {
    const settings = await newBucketSettings();
    const relay = await relayTo(settings.S3_ENDPOINT);
    return { ...relay, env: { ...settings, S3_ENDPOINT: relay.url } };
  },
};

/** Writes of every kind, each resent to one server after the other until it is acknowledged. */
async function keepWriting({ urls, collector, partner, conversationId, acknowledged, isOver }) {
  let turn = 0;
  async function insist(attempt) {
    for (;;) {
      try {
        return await attempt(urls[turn++ % urls.length]);
      } catch (error) {
        if (/: 4\d\d /.test(error.message)) throw error;
        await sleep(20);
      }
    }
  }
  const call = (who, route, request) =>
    insist((url) => apiClient(url, who.accessToken).call(route, request));

  while (!isOver()) {
    const { key } = await call(collector, routes.uploadMedia, { body: { purpose: "car" }, file });
    const car = await call(collector, routes.createCar, {
      body: await collector.carInput({ photoKeys: [key] }),
    });
    const id = randomUUID();
    await Promise.all([
      call(collector, routes.updateCar, { params: car, body: { currentValue: "2.50" } }),
      call(partner, routes.likeCar, { params: car }),
      call(partner, routes.createComment, { params: car, body: { id, text: "Nice" } }),
      call(partner, turn % 3 ? routes.followUser : routes.unfollowUser, { params: collector }),
      insist(async (url) => {
        const socket = await openSocket(url, collector.accessToken);
        await socket.say(conversationId, { id, text: car.id }).finally(socket.close);
      }),
    ]);
    acknowledged.push(car.id);
  }
}

for (const [name, makeStore] of Object.entries(breakableStores)) {
  test.skipIf(name === "S3" && !hasS3)(
    `with photos in ${name}, no fault loses or doubles an acknowledged write`,
    async () => {
      const site = await clusterForTest();
      const [store, mail] = [await makeStore(site.env), await relayTo(site.env.SMTP_URL)];
      const env = { ...store.env, SMTP_URL: mail.url };
      const servers = await site.startTwo(env);
      const urls = servers.map(({ url }) => url);
      const [ann, bob] = [await signUp(site), await signUp(site)];
      await site.db.updateTable("users").set({ subscriptionStatus: "active" }).execute();
      const { id: conversationId } = await ann.call(routes.startConversation, {
        body: { userId: bob.id },
      });

      const acknowledged = [];
      let over = false;
      const load = Promise.all(
        [
          [ann, bob],
          [ann, bob],
          [bob, ann],
          [bob, ann],
        ].map(([collector, partner]) =>
          keepWriting({
            urls,
            collector,
            partner,
            conversationId,
            acknowledged,
            isOver: () => over,
          }),
        ),
      );
      const writesGoOn = () =>
        Promise.race([
          load,
          expect.poll(() => acknowledged.length).toBeGreaterThan(acknowledged.length + 4),
        ]);

      await writesGoOn();
      for (const server of servers) {
        await server.stop("SIGKILL");
        await writesGoOn();
        await site.start({ ...env, PORT: new URL(server.url).port });
      }

      for (let round = 0; round < 3; round++) {
        await sql`select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and usename = current_user and pid <> pg_backend_pid()`.execute(
          site.db,
        );
        await writesGoOn();
      }

      store.cut();
      mail.cut();
      const refusalOf = (route, request) => expect.poll(() => ann.refusal(route, request));
      await refusalOf(routes.uploadMedia, { body: { purpose: "car" }, file }).toMatchObject({
        status: 503,
      });
      await refusalOf(routes.requestCode, { body: { email: ann.email } }).toMatchObject({
        status: 503,
        message: expect.stringContaining("can't send e-mail"),
      });
      store.mend();
      mail.mend();
      await writesGoOn();
      over = true;
      await load;

      for (const url of urls) await signIn({ ...site, url }, ann.email);
      expect(await driftedCounters(site.db)).toEqual([]);
      const profiles = await Promise.all(
        [ann, bob].map((collector) => collector.call(routes.getMe)),
      );
      expect(profiles[0].postCount + profiles[1].postCount).toBe(acknowledged.length);
      expect((await messagesAfter(ann, conversationId, 0)).map(({ text }) => text).sort()).toEqual(
        acknowledged.sort(),
      );
      for (const id of acknowledged) {
        const car = await ann.call(routes.getCar, { params: { id } });
        expect(car).toMatchObject({ currentValue: "2.50", likeCount: 1, commentCount: 1 });
        expect((await fetch(car.photos[0].url)).status).toBe(200);
      }

      // Jobs run again too.
      await sql`select graphile_worker.add_job('sweepUploads', job_key := 'after')`.execute(
        site.db,
      );
      await expect
        .poll(
          async () =>
            (await sql`select from graphile_worker.jobs where key = 'after'`.execute(site.db)).rows,
        )
        .toEqual([]);
    },
  );
}
