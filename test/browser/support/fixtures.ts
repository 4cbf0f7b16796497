import { test as base, expect, type BrowserContext, type Page } from "@playwright/test";
import { localBilling } from "../../../dev/server/billing";
import { signedInState } from "../../support/chromium";
import type { Collector } from "../../support/collectors";
import { startSite, type Site } from "../../support/site";
import { browserBuild } from "./buildApp";

export { expect };

/** Opens the app on a device of its own, signed in as the collector, at an address under /app/. */
type OpenApp = (collector: Collector, path?: string) => Promise<Page>;

/** Chromium logs every refused or failed request, which tests cause on purpose. */
const NETWORK_NOISE = /^Failed to load resource|^WebSocket connection to/;

function watchConsole(context: BrowserContext, complaints: string[]) {
  context.on("weberror", (error) => complaints.push(String(error.error().stack)));
  context.on("console", (message) => {
    const isComplaint = message.type() === "error" || message.type() === "warning";
    if (isComplaint && !NETWORK_NOISE.test(message.text())) complaints.push(message.text());
  });
}

export const test = base.extend<{ openApp: OpenApp; complaints: string[] }, { site: Site }>({
  site: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from here.
    async ({}, provide) => {
      const site = await startSite({ browserBuild, billing: localBilling });
      await provide(site);
      await site.stop();
    },
    { scope: "worker" },
  ],

  /** Every test also shows that the console stayed clean. */
  complaints: [
    async ({ context }, provide) => {
      const complaints: string[] = [];
      watchConsole(context, complaints);
      await provide(complaints);
      expect(complaints).toEqual([]);
    },
    { auto: true },
  ],

  async openApp({ browser, site, complaints }, provide) {
    const devices: BrowserContext[] = [];
    await provide(async (collector, path = "") => {
      const device = await browser.newContext({ storageState: signedInState(site.url, collector) });
      devices.push(device);
      watchConsole(device, complaints);
      const page = await device.newPage();
      await page.goto(`${site.url}/app/${path}`);
      return page;
    });
    await Promise.all(devices.map((device) => device.close()));
  },
});

export function button(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name, exact: true });
}

export function field(page: Page, name: string | RegExp) {
  return page.getByRole("textbox", { name, exact: true });
}

export function openTab(page: Page, name: string) {
  return page.getByRole("tab", { name }).click();
}
