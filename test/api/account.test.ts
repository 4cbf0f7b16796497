import { routes } from "@shelfpark/contract";
import { expect, test } from "vitest";
import { apiClient } from "../support/client";
import { signIn, signUp } from "../support/collectors";
import { siteForTests } from "../support/siteForTests";
import { openSocket } from "../support/socket";

const site = await siteForTests({
  env: { TERMS_URL: "https://cars.test/terms", SUPPORT_URL: "mailto:help@cars.test" },
});
const signedOut = { status: 401, code: "signed_out" };

test("a guest reads the operator's links and minimum age", async () => {
  expect(await apiClient(site.url).call(routes.getPolicies)).toEqual({
    termsUrl: "https://cars.test/terms",
    privacyUrl: null,
    supportUrl: "mailto:help@cars.test",
    minimumAge: 13,
  });
});

test("a collector lists their devices, and nobody else can sign one out", async () => {
  const [ann, bob] = await Promise.all([signUp(site), signUp(site)]);
  const tablet = await signIn(site, ann.email);
  const socket = await openSocket(site.url, tablet.accessToken);
  const first = await ann.call(routes.listSessions, { query: { limit: 1 } });
  expect(first.items).toMatchObject([{ current: false }]);
  expect(
    await ann.call(routes.listSessions, { query: { cursor: first.nextCursor } }),
  ).toMatchObject({
    items: [{ current: true }],
    nextCursor: null,
  });

  await bob.call(routes.endSession, { params: first.items[0] });
  await socket.settle();
  expect(await tablet.call(routes.getMe)).toMatchObject({ id: ann.id });

  await ann.call(routes.endSession, { params: first.items[0] });
  await socket.closed;
  expect(await tablet.refusal(routes.getMe)).toMatchObject(signedOut);
  expect((await ann.call(routes.listSessions)).items).toMatchObject([{ current: true }]);
});

test("signing out everywhere ends all of one's own tokens", async () => {
  const [ann, bob] = await Promise.all([signUp(site), signUp(site)]);
  const tablet = await signIn(site, ann.email);
  await ann.call(routes.endAllSessions);
  for (const { refusal, refreshToken } of [ann, tablet]) {
    expect(await refusal(routes.getMe)).toMatchObject(signedOut);
    expect(await refusal(routes.refresh, { body: { refreshToken } })).toMatchObject(signedOut);
  }
  expect(await bob.call(routes.getMe)).toMatchObject({ id: bob.id });
});

test("a replaced avatar stops opening, and a refused edit changes nothing", async () => {
  const [ann, bob] = await Promise.all([signUp(site), signUp(site)]);
  const before = await ann.call(routes.updateMe, {
    body: { avatarKey: await ann.upload("avatar") },
  });
  const avatarKey = await ann.upload("avatar");

  const taken = { avatarKey, handle: bob.handle.toUpperCase() };
  expect(await ann.refusal(routes.updateMe, { body: taken })).toMatchObject({ status: 409 });
  expect(await ann.call(routes.getMe)).toEqual(before);

  const after = await ann.call(routes.updateMe, { body: { avatarKey } });
  expect((await fetch(after.avatarUrl)).status).toBe(200);
  expect((await fetch(before.avatarUrl)).status).toBe(404);
});
