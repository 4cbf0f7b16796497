import { routes } from "@shelfpark/contract";
import { sql } from "kysely";
import { expect, onTestFinished, test } from "vitest";
import { apiClient } from "../support/client";
import { signUp } from "../support/collectors";
import { startSite } from "../support/site";

async function siteWith(env) {
  const site = await startSite({ env });
  onTestFinished(site.stop);
  return site;
}

async function statusesOf(count, send) {
  const replies = await Promise.all(Array.from({ length: count }, (_, index) => send(index)));
  return new Set(replies.map(({ status }) => status));
}

const healthFrom = (site, index) =>
  fetch(`${site.url}/health`, { headers: { "x-forwarded-for": `198.51.100.${index}` } });

test("a flood from one account is told when to come back, and costs its neighbours nothing", async () => {
  const site = await siteWith({ REQUESTS_PER_MINUTE: "10" });
  const [ann, bob] = [await signUp(site), await signUp(site)];
  const replies = await Promise.all(Array.from({ length: 30 }, () => ann.send(routes.getMe)));
  const wait = Number(replies.find(({ status }) => status === 429).headers.get("retry-after"));
  expect(wait).toBeGreaterThan(0);
  expect(wait).toBeLessThanOrEqual(60);
  expect((await bob.send(routes.getMe)).status).toBe(200);
});

test.each([
  [undefined, [200, 429]],
  ["1", [200]],
])("with TRUST_PROXY=%s, forwarded addresses are answered %j", async (TRUST_PROXY, statuses) => {
  const site = await siteWith({ REQUESTS_PER_MINUTE: "1", TRUST_PROXY });
  expect(await statusesOf(30, (index) => healthFrom(site, index))).toEqual(new Set(statuses));
});

test("the default limits let a hall sign in, and stop only hoarding and mail floods", async () => {
  const site = await siteWith({ REQUESTS_PER_MINUTE: undefined });
  const [ann] = await Promise.all(Array.from({ length: 100 }, () => signUp(site)));

  await sql`insert into media (key, "ownerId", purpose) select md5(n::text), ${ann.id}, 'car' from generate_series(1, 2999) n`.execute(
    site.db,
  );
  await ann.upload();
  await expect(ann.upload()).rejects.toThrow("429");

  await sql`insert into "signInCodes" ("emailHash", "clientHash", "codeHash") select n, "clientHash", '' from "signInCodes", generate_series(1, 9) n`.execute(
    site.db,
  );
  const body = { email: "one.more@example.test" };
  expect(await apiClient(site.url).refusal(routes.requestCode, { body })).toMatchObject({
    status: 429,
  });
});
