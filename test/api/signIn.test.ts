import { routes } from "@shelfpark/contract";
import { createLog } from "@shelfpark/server/log";
import { requestCode } from "@shelfpark/server/services/accounts/signIn";
import jwt from "jsonwebtoken";
import { sql } from "kysely";
import { describe, expect, test } from "vitest";
import { apiClient } from "../support/client";
import { signIn, signUp, uniqueHandle } from "../support/collectors";
import { siteForTests } from "../support/siteForTests";

const site = await siteForTests();
const guest = apiClient(site.url);
const newAddress = () => `${uniqueHandle()}@example.test`;
const ageCodes = (interval) =>
  sql`update "signInCodes" set "createdAt" = "createdAt" - ${interval}::interval`.execute(site.db);
const refresh = ({ refreshToken }) => guest.call(routes.refresh, { body: { refreshToken } });

async function askForCode(email = newAddress()) {
  await guest.call(routes.requestCode, { body: { email } });
  return { email, code: site.codeFor(email) };
}

describe("a code", () => {
  test("works once, whatever the address's case and the code's spaces", async () => {
    const { email, code } = await askForCode();
    const body = { email: ` ${email.toUpperCase()} `, code: code.replace(/..../, " $& ") };
    const { accessToken } = await guest.call(routes.signIn, { body });
    expect(await apiClient(site.url, accessToken).call(routes.getMe)).toMatchObject({
      email,
      handle: null,
      role: "user",
      defaultCurrency: "USD",
    });
    expect(await guest.refusal(routes.signIn, { body })).toMatchObject({ status: 401 });
  });

  test("is not stored, and nor is its address", async () => {
    const { email, code } = await askForCode();
    const stored = JSON.stringify(await site.db.selectFrom("signInCodes").selectAll().execute());
    expect(stored).not.toContain(code);
    expect(stored).not.toContain(email);
  });

  test("expires after ten minutes", async () => {
    const body = await askForCode();
    await ageCodes("10 minutes");
    expect(await guest.refusal(routes.signIn, { body })).toMatchObject({ status: 401 });
  });

  test("allows five guesses, also in parallel", async () => {
    const body = await askForCode();
    const wrong = { ...body, code: body.code === "00000000" ? "11111111" : "00000000" };
    const refusals = await Promise.all(
      Array.from({ length: 20 }, () => guest.refusal(routes.signIn, { body: wrong })),
    );
    expect(refusals.filter(({ message }) => message.includes("isn't right"))).toHaveLength(5);
    expect(await guest.refusal(routes.signIn, { body })).toMatchObject({ status: 401 });
  });

  test("that could not be mailed is forgotten, unless it has been guessed at", async () => {
    const email = newAddress();
    const askWhileMailFails = (meanwhile) => {
      const send = () => meanwhile().then(() => Promise.reject(new Error("Mailbox full")));
      return requestCode({ ...site.ctx, mailer: { send }, log: createLog("silent") }, email, "a");
    };
    const guess = () => guest.refusal(routes.signIn, { body: { email, code: "00000000" } });
    for (const meanwhile of [async () => {}, guess]) {
      await expect(askWhileMailFails(meanwhile)).rejects.toMatchObject({ status: 503 });
    }
    await expect(askWhileMailFails(guess)).rejects.toMatchObject({ status: 429 });
  });

  test("comes once a minute while the last is unused", async () => {
    const body = await askForCode();
    const again = await guest.send(routes.requestCode, { body: { email: body.email } });
    expect(again.status).toBe(429);
    expect(Number(again.headers.get("retry-after"))).toBeGreaterThan(0);
    await guest.call(routes.signIn, { body });
    await askForCode(body.email);
  });

  test("comes 20 times a day for one client, and 100 in all", async () => {
    const email = newAddress();
    const ctx = { ...site.ctx, mailer: { send: async () => undefined } };
    const sent = [];
    for (const client of "abcdef") {
      let count = 0;
      while (
        await requestCode(ctx, email, client).then(
          () => true,
          () => false,
        )
      ) {
        count += 1;
        await ageCodes("1 minute");
      }
      sent.push(count);
    }
    expect(sent).toEqual([20, 20, 20, 20, 20, 0]);
  });
});

describe("tokens", () => {
  test("an access token lasts 15 minutes, and no other token stands in for it", async () => {
    const { accessToken, refreshToken } = await signIn(site, newAddress());
    const claims = jwt.decode(accessToken);
    expect(claims.exp - claims.iat).toBe(15 * 60);
    const expired = jwt.sign({ ...claims, exp: claims.iat - 1 }, site.ctx.secret);
    for (const token of [expired, refreshToken, jwt.sign(claims, "another secret")]) {
      expect(await apiClient(site.url, token).refusal(routes.getMe)).toMatchObject({ status: 401 });
    }
  });

  test("a client that lost the reply can refresh again, but an older token ends the sign-in", async () => {
    const first = await signIn(site, newAddress());
    const [second, repeated] = await Promise.all([refresh(first), refresh(first)]);
    expect(second.refreshToken).not.toBe(first.refreshToken);
    expect(repeated.refreshToken).toBe(second.refreshToken);
    const third = await refresh(second);
    expect(
      JSON.stringify(await site.db.selectFrom("sessions").selectAll().execute()),
    ).not.toContain(third.refreshToken);

    await expect(refresh(first)).rejects.toThrow("401");
    await expect(refresh(third)).rejects.toThrow("401");
    expect(await apiClient(site.url, third.accessToken).refusal(routes.getMe)).toMatchObject({
      status: 401,
    });
  });

  test("signing out holds from the next request, on that device alone", async () => {
    const phone = await signUp(site);
    const tablet = await signIn(site, phone.email);
    await phone.call(routes.signOut);
    const replies = await Promise.all(
      [phone, tablet, phone].map((device) => device.send(routes.getMe)),
    );
    expect(replies.map(({ status }) => status)).toEqual([401, 200, 401]);
  });
});

describe("a profile", () => {
  test("is needed first, and its handle is unique whatever the case", async () => {
    const { handle } = await signUp(site);
    const newcomer = await signIn(site, newAddress());
    expect(await newcomer.refusal(routes.listAlbums)).toMatchObject({ status: 403 });
    expect(
      await newcomer.refusal(routes.createProfile, {
        body: { handle: ` ${handle.toUpperCase()}` },
      }),
    ).toMatchObject({ status: 409, fields: { handle: expect.any(String) } });
  });

  test.each([
    { role: "admin" },
    { postCount: 0 },
    { subscriptionStatus: "active" },
    { handle: "ab" },
    { handle: "a b c" },
    { country: "XX" },
    { defaultCurrency: "ABC" },
  ])("can't be given %j", async (body) => {
    const ann = await signUp(site);
    const { status, fields } = await ann.refusal(routes.updateMe, { body });
    expect([status, Object.keys(fields)]).toEqual([400, Object.keys(body)]);
  });
});
