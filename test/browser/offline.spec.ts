import type { Locator, Page } from "@playwright/test";
import { routes } from "@shelfpark/contract";
import { markDeleted } from "@shelfpark/server/models/purge/users";
import { endSessions } from "@shelfpark/server/services/accounts/sessions";
import { signUpAdmin } from "../support/admins";
import { signUp, type Collector } from "../support/collectors";
import { addCarOnScreen, fillCarForm } from "./support/carForm";
import { card, expectGrid, restartOffline } from "./support/collection";
import { restoreNetwork, storedKeys } from "./support/device";
import { button, expect, field, openTab, test } from "./support/fixtures";
import { signInOnScreen } from "./support/signIn";

const notice = (page: Page) => page.getByText(/^Offline\./).filter({ visible: true });

function expectPhoto(shown: Locator) {
  return expect(shown.locator("img").last()).not.toHaveJSProperty("naturalWidth", 0);
}

async function modelsOnServer(owner: Collector) {
  return (await owner.call(routes.sync, { query: {} })).cars.map(({ model }) => model).sort();
}

test("with no signal the collection opens and takes cars from two tabs, then sends them unaided", async ({
  site,
  openApp,
}) => {
  const ann = await signUp(site);
  await ann.addCar({ model: "Micra" });
  const page = await openApp(ann);
  await expect.poll(() => storedKeys(page, `shelfpark/${ann.id}/thumbnails`)).toHaveLength(1);

  await page.context().setOffline(true);
  await openTab(page, "Explore");
  await expect(page.getByRole("heading", { name: "You're offline" })).toBeVisible();
  await expect(button(page, "Retry")).toBeVisible();
  await openTab(page, "Collection");
  await expect(card(page, "Micra")).toBeVisible();
  await page.context().setOffline(false);

  await restartOffline(page, ann);
  await expect(card(page, "Micra")).toContainText("Hot Wheels");
  await expectPhoto(card(page, "Micra"));
  await expect(notice(page)).toContainText("Showing what's saved on this device");

  const otherTab = await page.context().newPage();
  await otherTab.goto(page.url());
  for (const [tab, model] of [
    [page, "Silvia"],
    [otherTab, "Patrol"],
  ] as const) {
    await tab.bringToFront();
    await addCarOnScreen(tab, { model });
    await expect(tab.getByRole("heading", { name: `Nissan ${model}` })).toBeVisible();
  }
  await button(page, "Back").click();
  await expectGrid(page, ["Nissan Patrol", "Nissan Silvia", "Nissan Micra"]);
  await page.reload();
  await expect(card(page, "Silvia")).toContainText("Waiting to upload");
  await expectPhoto(card(page, "Silvia"));
  await expect(notice(page)).toContainText("2 changes will be sent");

  await restoreNetwork(page);
  await expect.poll(() => modelsOnServer(ann)).toEqual(["Micra", "Patrol", "Silvia"]);
  await expect(card(page, "Patrol")).not.toContainText(/upload/i);
  await expect(notice(page)).toBeHidden();
  expect((await ann.call(routes.getMe)).postCount).toBe(3);
});

test("a full device keeps the form, and an upload that fails 4 times waits for a tap", async ({
  site,
  openApp,
}) => {
  const ann = await signUp(site);
  const page = await openApp(ann, "add");
  await fillCarForm(page);
  const freeSpace = await page.evaluateHandle(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = () => {
      throw new DOMException("Full", "QuotaExceededError");
    };
    return () => (IDBObjectStore.prototype.put = put);
  });
  await button(page, "Save").click();
  await expect(page.getByText("There's no room to save on this device").first()).toBeVisible();
  await freeSpace.evaluate((free) => void free());

  await page.route("**/media", (route) => route.fulfill({ status: 500 }), { times: 4 });
  await button(page, "Save").click();
  await expect(page.getByRole("heading", { name: "Nissan Skyline GT-R" })).toBeVisible();
  await button(page, "Back").click();
  await expect(card(page, "Skyline")).toContainText("Upload failed — tap to retry");

  // The sync after the retry brings a car of a maker that this device's catalog lacks.
  const admin = await signUpAdmin(site);
  const maker = await admin.call(routes.addManufacturer, { body: { name: "Brand New Models" } });
  await ann.addCar({ model: "Figaro", manufacturerId: maker.id });
  await card(page, "Skyline").click();
  await expect.poll(() => modelsOnServer(ann)).toEqual(["Figaro", "Skyline GT-R"]);
  await expect(card(page, "Figaro")).toContainText("Brand New Models");
});

test("an account's unsent car awaits its return, unseen by the next, and a deleted one is wiped", async ({
  site,
  openApp,
}) => {
  const [ann, bob] = [await signUp(site), await signUp(site)];
  await ann.addCar({ model: "Micra" });
  await bob.addCar({ make: "Ford", model: "Bronco" });
  const page = await openApp(ann, "add");
  await fillCarForm(page, { model: "Silvia" });
  await page.context().setOffline(true);
  await button(page, "Save").click();
  await expect(page.getByRole("heading", { name: "Nissan Silvia" })).toBeVisible();
  await button(page, "Back").click();
  await openTab(page, "Add");
  await field(page, "Model").fill("Half typed");
  await endSessions(site.db, ann.id);
  await page.context().setOffline(false);

  await signInOnScreen(page, site, bob.email);
  await expectGrid(page, ["Ford Bronco"]);
  await openTab(page, "Add");
  await expect(field(page, "Model")).toHaveValue("");
  await site.db.transaction().execute((tx) => markDeleted(tx, bob.id));
  await page.reload();

  await signInOnScreen(page, site, ann.email);
  await expectGrid(page, ["Nissan Silvia", "Nissan Micra"]);
  await expect(card(page, "Silvia")).not.toContainText(/upload/i);
  await openTab(page, "Add");
  await expect(field(page, "Model")).toHaveValue("Half typed");
  for (const part of ["", "/thumbnails"]) {
    expect(await storedKeys(page, `shelfpark/${bob.id}${part}`)).toEqual([]);
  }
});
