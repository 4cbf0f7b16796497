import { randomUUID } from "node:crypto";
import type { Page } from "@playwright/test";
import { routes, type CarPatch } from "@shelfpark/contract";
import type { Collector } from "../../support/collectors";
import { cutNetwork, storedKeys } from "./device";
import { expect } from "./fixtures";

/** The cards of the screen on top, in no particular order. */
export function cards(page: Page) {
  return page.locator("[data-testid=car-card]:not([aria-hidden=true] *)").filter({ visible: true });
}

export function card(page: Page, title: string) {
  return cards(page).filter({ hasText: title });
}

/** Cards are recycled, so their order is that of their places on the screen. */
export function expectGrid(page: Page, titles: string[]) {
  const shownTitles = () =>
    cards(page).evaluateAll((elements) =>
      elements
        .map((element) => ({ label: element.ariaLabel!, box: element.getBoundingClientRect() }))
        .sort((a, b) => a.box.y - b.box.y || a.box.x - b.box.x)
        .map(({ label }) => label.split(", ")[0]),
    );
  return expect.poll(shownTitles).toEqual(titles);
}

export function choose(page: Page, chip: string) {
  return page.getByRole("radio", { name: chip, exact: true }).click();
}

export function addUnposted(owner: Collector, fields: CarPatch & { model: string }) {
  return owner.call(routes.createUnpostedCar, { body: { id: randomUUID(), ...fields } });
}

export function sell(owner: Collector, { id }: { id: string }, price: string, currency = "USD") {
  const body = { id: randomUUID(), price, currency, soldOn: "2026-03-01" };
  return owner.call(routes.recordSale, { params: { id }, body });
}

/** Once the cars, the catalog and the history are on the device. */
export async function restartOffline(page: Page, owner: Collector) {
  const wanted = ["collection/index", "catalog", "stats"].map((key) =>
    expect.stringContaining(key),
  );
  await expect
    .poll(() => storedKeys(page, `shelfpark/${owner.id}`))
    .toEqual(expect.arrayContaining(wanted));
  await cutNetwork(page);
  await page.reload();
}
