import type { Page } from "@playwright/test";
import { routes } from "@shelfpark/contract";
import { signUp } from "../support/collectors";
import { addCarOnScreen, chooseCarAction, expectCar, shownCarId } from "./support/carForm";
import { cutNetwork } from "./support/device";
import { button, expect, field, openTab, test } from "./support/fixtures";

function shown(page: Page, text: string) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

test("an owner lists a car, sells it, takes that back, hides it and deletes it", async ({
  site,
  openApp,
}) => {
  const [ann, bob] = await Promise.all([signUp(site), signUp(site)]);
  const { id } = await ann.addCar({ model: "Fairlady", quantity: 2 });
  const expectOffer = () =>
    expect.poll(async () => {
      const { items } = await bob.call(routes.searchCars, {
        query: { q: "Fairlady", forSale: "true" },
      });
      return items.find((car) => car.id === id);
    });
  const page = await openApp(ann, `cars/${id}`);

  await button(page, "Mark for sale").click();
  await button(page, "List for sale").click();
  await expect(page.getByRole("alert")).toHaveText("Enter an asking price.");
  await field(page, "Asking price").fill("40");
  await page.getByRole("switch", { name: "Open to trades" }).click();
  await button(page, "List for sale").click();
  await expect(shown(page, "$40.00")).toBeVisible();
  await expectOffer().toMatchObject({ askingPrice: "40.00", openToTrades: true });

  await button(page, "Mark as sold").click();
  await button(page, "Record sale").click();
  await expectOffer().toMatchObject({ quantity: 1 });
  await button(page, "Mark as sold").click();
  await field(page, "Sale price").fill("35,5");
  await field(page, "Sale date").fill("2025-06-01");
  await button(page, "Record sale").click();
  await expect(shown(page, "Sold")).toBeVisible();
  await expect(shown(page, "$35.50")).toBeVisible();
  await expectOffer().toBeUndefined();
  await expectCar(ann, id).toMatchObject({
    sales: [{ price: "40.00" }, { price: "35.50", currency: "USD", soldOn: "2025-06-01" }],
  });
  await button(page, "Undo").first().click();
  await button(page, "Undo sale").click();
  await expectCar(ann, id).toMatchObject({ quantity: 1, sales: [{ price: "40.00" }] });

  for (const ending of ["End listing", "Make private"]) {
    await chooseCarAction(page, "Mark for sale");
    await button(page, "List for sale").click();
    await expectOffer().toBeDefined();
    await chooseCarAction(page, ending);
    await expectOffer().toBeUndefined();
  }
  await expectCar(ann, id).toMatchObject({ private: true, forSale: false });
  await expectCar(bob, id).toMatchObject({ error: { code: "not_found" } });

  await chooseCarAction(page, "Add to album");
  await page.getByRole("checkbox", { name: "Display" }).click();
  await button(page, "Done").click();
  await expectCar(ann, id).toMatchObject({ albumIds: [expect.any(String)] });

  await chooseCarAction(page, "Delete");
  await button(page, "Delete car").click();
  await expect(page.getByText("No cars yet")).toBeVisible();
  await expectCar(ann, id).toMatchObject({ error: { code: "not_found" } });
  await page.goto(`${site.url}/app/cars/${id}`);
  await expect(shown(page, "This car is no longer available.")).toBeVisible();
});

test("another's car opens from the list's data, goes on the wishlist, and is got", async ({
  site,
  openApp,
}) => {
  const [ann, bob] = await Promise.all([signUp(site), signUp(site)]);
  const car = await ann.addCar({
    model: "Silvia S15",
    photoKeys: [await ann.upload(), await ann.upload()],
    itemNumber: "HCT12",
    currentValue: "25",
    purchasePrice: "3.33",
    storagePlace: "Attic",
    notes: "Short card",
  });
  const page = await openApp(bob, "explore");
  // The car's own request is left unanswered.
  await page.route(`${site.url}/cars/${car.id}`, () => undefined);
  await button(page, /Nissan Silvia S15/).click();
  for (const text of ["$25.00", "HCT12", "Short card", "1 / 2", ann.handle]) {
    await expect(shown(page, text)).toBeVisible();
  }
  await expect(page.getByText(/3\.33|Attic/)).toHaveCount(0);
  await button(page, "View photo 1").click();
  await button(page, "Next photo").click();
  await expect(shown(page, "2 / 2")).toBeVisible();
  await button(page, "Close").click();

  await page.setViewportSize({ width: 1024, height: 768 });
  await expect
    .poll(() => button(page, "Back").locator("../..").boundingBox(), "the top bar on a tablet")
    .toMatchObject({ x: 0, width: 1024 });

  await chooseCarAction(page, "Add to wishlist");
  await chooseCarAction(page, "On your Wishlist");
  await expect(page).not.toHaveURL(new RegExp(car.id));
  await expect(page.getByRole("dialog")).toHaveCount(0);
  const wishId = await shownCarId(page, "Nissan Silvia S15");
  await expectCar(bob, wishId).toMatchObject({
    owned: false,
    itemNumber: "HCT12",
    albumIds: [expect.any(String)],
    photoKeys: [],
    currentValue: null,
    notes: null,
  });
  await button(page, "Got it").click();
  await expectCar(bob, wishId).toMatchObject({ owned: true, albumIds: [], photoKeys: [] });
  expect(await bob.call(routes.getMe)).toMatchObject({ postCount: 0, carCount: 0 });
});

test("one's own cars show fresh likes, a removal, and a queued car that can be discarded", async ({
  site,
  openApp,
}) => {
  const [ann, bob] = await Promise.all([signUp(site), signUp(site)]);
  const liked = await ann.addCar({ model: "Pulsar", purchasePrice: "3.33" });
  const removed = await ann.addCar({ model: "Micra" });
  await site.db
    .updateTable("cars")
    .set({ removed: true, listed: false })
    .where("id", "=", removed.id)
    .execute();
  await site.db
    .updateTable("media")
    .set({ hidden: true })
    .where("key", "in", removed.photoKeys)
    .execute();
  const page = await openApp(ann);

  await expect(button(page, /^Nissan Micra/).locator("img")).toHaveJSProperty("naturalWidth", 64);
  await button(page, /^Nissan Micra/).click();
  const fullPhoto = button(page, "View photo 1").locator("img[src*='full.jpg']");
  await expect(fullPhoto).toHaveJSProperty("naturalWidth", 64);
  await expect(button(page, "Delete")).toBeVisible();
  await expect(shown(page, "Removed by moderator")).toBeVisible();
  await expect(button(page, "Edit")).toHaveCount(0);
  await button(page, "Back").click();

  for (const name of ["Select cars", "Select all", "Add to album"])
    await button(page, name).click();
  await page.getByRole("checkbox", { name: "Display" }).click();
  await button(page, "Done").click();
  await expect(page.getByRole("status")).toHaveText(
    "1 car added to 1 album. Skipped 1 that a moderator removed.",
  );

  await bob.call(routes.likeCar, { params: { id: liked.id } });
  await button(page, /^Nissan Pulsar/).click();
  await expect(page.getByRole("img", { name: "1 like" })).toBeVisible();
  await expect(shown(page, "$3.33")).toBeVisible();
  await button(page, "Back").click();

  await cutNetwork(page);
  await addCarOnScreen(page, { model: "Cube" });
  await expect(page.getByText("Saved on this device.")).toBeVisible();
  await button(page, "Discard").click();
  await button(page, "Discard car").click();
  await openTab(page, "Collection");
  await expect(page.getByTestId("car-card")).toHaveCount(2);
});
