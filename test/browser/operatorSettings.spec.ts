import { once } from "node:events";
import { createServer } from "node:http";
import { text } from "node:stream/consumers";
import { test as base, expect } from "@playwright/test";
import { signUp } from "../support/collectors";
import { freePort, startSite, type Site } from "../support/site";
import { browserBuild } from "./support/buildApp";
import { button, field, openTab } from "./support/fixtures";
import { signInOnScreen } from "./support/signIn";

/** A site whose operator has set everything. One local server is their website and their Sentry. */
const test = base.extend<{ site: Site & { envelopes: string[] } }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from here.
  async site({}, provide) {
    const envelopes: string[] = [];
    const outside = createServer(async (request, response) => {
      if (request.url?.startsWith("/api/1/envelope/")) envelopes.push(await text(request));
      response.setHeader("Access-Control-Allow-Origin", "*").end("{}");
    });
    const port = await freePort();
    await once(outside.listen(port, "127.0.0.1"), "listening");
    const env = {
      SENTRY_DSN: `http://key@127.0.0.1:${port}/1`,
      TERMS_URL: `http://127.0.0.1:${port}/terms`,
      PRIVACY_URL: `http://127.0.0.1:${port}/privacy`,
      SUPPORT_URL: `http://127.0.0.1:${port}/support`,
      MINIMUM_AGE: "16",
    };
    const site = await startSite({ browserBuild, env });
    await provide({ ...site, envelopes });
    await site.stop();
    outside.close().closeAllConnections();
  },
});

test("the operator's links and minimum age are on Welcome and in Settings", async ({
  site,
  page,
}) => {
  const ann = await signUp(site);
  await page.goto(`${site.url}/app/settings`);
  await expect(page.getByText("You must be 16 or older")).toBeVisible();
  await expect(page.getByRole("link")).toHaveText(["Terms", "Privacy", "Support"]);
  const terms = page.context().waitForEvent("page");
  await page.getByRole("link", { name: "Terms" }).click();
  await expect(await terms).toHaveURL(/\/terms$/);

  await signInOnScreen(page, site, ann.email);
  const support = page.context().waitForEvent("page");
  await button(page, "Support").click();
  await expect(await support).toHaveURL(/\/support$/);
});

test("errors reach Sentry scrubbed, and a crash offers a restart", async ({ site, page }) => {
  const [ann, bob] = await Promise.all([signUp(site), signUp(site)]);
  const words = "Meet me at six";
  await page.goto(`${site.url}/app/collectors/${bob.id}`);
  await signInOnScreen(page, site, ann.email);
  await button(page, "Message").click();
  await field(page, "Message").fill(words);
  await button(page, "Send").click();
  await page.waitForFunction("globalThis.__SENTRY__");

  await page.evaluate((message) => {
    console.log(message);
    setTimeout(() => {
      throw new Error(message);
    });
  }, `Lost ${ann.accessToken} of ${ann.email} with "${words}"`);
  await expect
    .poll(() => site.envelopes.join())
    .toContain("Lost [removed] of [removed] with [removed]");

  await page.route("**/sessions", (route) =>
    route.fulfill({ json: { items: [{ id: "1", current: true, createdAt: "never" }] } }),
  );
  await page.goto(`${site.url}/app/settings/devices`);
  await expect.poll(() => site.envelopes.join()).toMatch(/RangeError.*componentStack/);
  for (const secret of [words, ann.handle, ann.id, bob.id, "eyJ", 'breadcrumbs":']) {
    expect(site.envelopes.join()).not.toContain(secret);
  }

  await button(page, "Restart").click();
  await openTab(page, "Profile");
  await expect(page.getByText(ann.handle)).toBeVisible();
});
