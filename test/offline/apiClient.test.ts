import { routes, type Tokens } from "@shelfpark/contract";
import { expect, test } from "vitest";
import { createApiClient } from "../../app/src/api/client";
import { OfflineError } from "../../app/src/api/errors";
import { signUp } from "../support/collectors";
import { siteForTests } from "../support/siteForTests";
import { startProxy } from "./support/proxy";

const site = await siteForTests();

async function clientWithExpiredToken() {
  const owner = await signUp(site);
  const network = await startProxy(site.url);
  const device = {
    tokens: { ...owner, accessToken: "expired" } as Tokens,
    refusals: [] as string[],
    isFull: false,
  };
  const open = () =>
    createApiClient({
      serverUrl: network.url,
      tokens: device.tokens,
      loadTokens: async () => device.tokens,
      async saveTokens(tokens) {
        if (device.isFull) throw new Error("No space left on device");
        device.tokens = tokens;
      },
      onRefused: ({ code }) => device.refusals.push(code),
    });
  const api = open();
  return { owner, network, device, open, api, getMe: () => api.call(routes.getMe, {}) };
}

test("parallel calls share one refresh, and each is retried once", async () => {
  const { owner, network, device, getMe } = await clientWithExpiredToken();
  const replies = await Promise.all([getMe(), getMe(), getMe()]);
  expect(replies.map(({ id }) => id)).toEqual([owner.id, owner.id, owner.id]);
  expect([network.count("POST /auth/refresh"), network.count("GET /me")]).toEqual([1, 6]);
  expect(device.tokens.refreshToken).not.toBe(owner.refreshToken);
});

test("a second 401 is not answered with a second refresh", async () => {
  const { network, getMe } = await clientWithExpiredToken();
  const refusal = { status: 401, body: '{"error":{"code":"signed_out","message":"No."}}' };
  network.next("GET /me", refusal, refusal);
  await expect(getMe()).rejects.toMatchObject({ status: 401 });
  expect(network.requests).toEqual(["GET /me", "POST /auth/refresh", "GET /me"]);
});

test("only the server's refusal signs the user out", async () => {
  const { owner, network, device, open, getMe } = await clientWithExpiredToken();
  const otherTab = open();
  const mishaps = [
    "cut",
    { status: 503 },
    { status: 401, body: "Proxy login" },
    "dropReply",
  ] as const;
  for (const mishap of mishaps) {
    network.next("POST /auth/refresh", mishap);
    await expect(getMe()).rejects.toThrow();
  }
  expect([(await getMe()).id, device.refusals]).toEqual([owner.id, []]);

  await owner.call(routes.signOut);
  await expect(otherTab.call(routes.getMe, {})).rejects.toMatchObject({ status: 401 });
  expect(device.refusals).toEqual(["signed_out"]);
});

test("a tab refreshes with the token that other tabs have renewed since it opened", async () => {
  const { owner, open } = await clientWithExpiredToken();
  for (const tab of [open(), open(), open()]) {
    expect((await tab.call(routes.getMe, {})).id).toBe(owner.id);
  }
});

test("a device with no room for new tokens stays signed in and keeps working", async () => {
  const { owner, device, open } = await clientWithExpiredToken();
  for (const isFull of [true, true, true, false]) {
    device.isFull = isFull;
    expect((await open().call(routes.getMe, {})).id).toBe(owner.id);
  }
});

test("a request that gets no answer in time counts as offline", async () => {
  const { api, network } = await clientWithExpiredToken();
  network.fate = () => new Promise(() => {});
  await expect(api.call(routes.getMe, { timeoutMs: 1 })).rejects.toThrow(OfflineError);
});
