import type { Page } from "@playwright/test";
import { routes } from "@shelfpark/contract";
import { signUp } from "../support/collectors";
import { expectAccessible } from "./support/accessibility";
import {
  addUnposted,
  card,
  cards,
  choose,
  expectGrid,
  restartOffline,
  sell,
} from "./support/collection";
import { button, expect, field, openTab, test } from "./support/fixtures";

function titlesOnScreen(page: Page) {
  return cards(page).evaluateAll((elements) =>
    elements.flatMap((element) => {
      const { top, bottom } = element.getBoundingClientRect();
      return bottom > 0 && top < innerHeight ? [element.ariaLabel!.split(", ")[0]] : [];
    }),
  );
}

test("acceptance 1: a new account has no cars and three empty albums", async ({
  site,
  openApp,
}) => {
  const page = await openApp(await signUp(site));
  await expect(page.getByText("No cars yet — tap + to add your first")).toBeVisible();
  await expect(button(page, "Import a spreadsheet")).toBeVisible();

  await button(page, "Albums").click();
  for (const name of ["Wishlist", "Favorites", "Display"]) {
    await expect(button(page, `${name}, 0 cars`)).toBeVisible();
  }
  await button(page, "Back").click();
  await button(page, "Add").click();
  await expect(field(page, "Model")).toBeVisible();
});

test("acceptance 4: sorting reorders the grid, and is remembered", async ({ site, openApp }) => {
  const ann = await signUp(site);
  for (const [model, manufacturer, scale] of [
    ["GT", "Matchbox", "1:64"],
    ["Capri", "AUTOart", "1:8"],
    ["Bronco", "Solido", "1:18"],
  ] as const) {
    await ann.addCar({
      make: "Ford",
      model,
      manufacturerId: ann.manufacturerId(manufacturer),
      scaleId: ann.scaleId(scale),
    });
  }
  const page = await openApp(ann);
  await expectGrid(page, ["Ford Bronco", "Ford Capri", "Ford GT"]);
  await expect(page.getByText("3 cars")).toBeVisible();

  await button(page, "Sort: Date added, descending").click();
  await choose(page, "Manufacturer");
  await expectGrid(page, ["Ford Capri", "Ford GT", "Ford Bronco"]);
  await choose(page, "Scale");
  await choose(page, "Descending");
  await button(page, "Done").click();
  await expectGrid(page, ["Ford GT", "Ford Bronco", "Ford Capri"]);

  await restartOffline(page, ann);
  await expectGrid(page, ["Ford GT", "Ford Bronco", "Ford Capri"]);
});

test("search and filters cover every car, offline after a restart", async ({ site, openApp }) => {
  const ann = await signUp(site);
  await sell(ann, await ann.addCar({ make: "Chevy", model: "Camaro Z28" }), "9");
  await ann.addCar({ make: "Chevy", model: "Camaro SS", owned: false });
  await addUnposted(ann, { model: "'67 Camaro", itemNumber: "HKG34", packaging: "loose" });
  await ann.addCar({ chaseKind: "chase", forSale: true, askingPrice: "40" });
  const page = await openApp(ann);
  await restartOffline(page, ann);
  await expectGrid(page, ["Nissan Skyline GT-R", "'67 Camaro", "Chevy Camaro SS"]);
  await expect(card(page, "Skyline")).toHaveAccessibleName(/\$40.00, For sale, Chase$/);

  await choose(page, "To photograph");
  await expectGrid(page, ["'67 Camaro"]);
  await expect(button(page, "Photograph next")).toBeVisible();

  const search = page.getByRole("searchbox", { name: "Do I have this?" });
  await search.fill("gtr");
  await expectGrid(page, ["Nissan Skyline GT-R"]);
  const notFound = page.getByRole("heading", { name: "Not in your collection" });
  await expect(notFound).toBeHidden();
  await search.fill("hkg35");
  await expect(notFound).toBeVisible();
  await expectGrid(page, []);
  await search.fill("camero");
  await expect(page.getByText("No exact match")).toBeVisible();
  await expect(card(page, "'67 Camaro")).toContainText("Owned");
  await expect(card(page, "Camaro SS")).toContainText("Wishlist");
  await expect(card(page, "Camaro Z28")).toContainText("Sold");

  await button(page, "Filters").click();
  await page.getByRole("dialog").getByText("Loose").click();
  await button(page, "Apply").click();
  await expectGrid(page, ["'67 Camaro"]);
  await search.fill("chevy");
  await expect(page.getByText("They are hiding 2 cars.")).toBeVisible();
  await button(page, "Clear filters").click();
  await expectGrid(page, ["Chevy Camaro SS", "Chevy Camaro Z28"]);
});

test("many cars are put in an album, changed and deleted at once", async ({ site, openApp }) => {
  const ann = await signUp(site);
  for (const model of ["Micra", "Patrol", "Silvia"]) await ann.addCar({ model, series: "JDM" });
  const onServer = async () =>
    (await ann.call(routes.listUserCars, { params: { id: ann.id }, query: {} })).items;
  const page = await openApp(ann);

  await button(page, "Select cars").click();
  await card(page, "Micra").click();
  await card(page, "Silvia").click();
  await button(page, "Add to album").click();
  await button(page, "New album").click();
  await field(page, "Album name").fill("Traders");
  await button(page, "Create").click();
  await expect(page.getByRole("checkbox", { name: "Traders" })).toBeChecked();
  await button(page, "Done").click();
  await choose(page, "Traders");
  await expectGrid(page, ["Nissan Silvia", "Nissan Micra"]);

  async function withAll(...presses: string[]) {
    for (const name of ["Select cars", "Select all", ...presses]) await button(page, name).click();
  }
  await withAll("Change", "Current value");
  await field(page, "Current value").fill("a lot");
  await button(page, "Apply to 2 cars").click();
  await expect(page.getByRole("alert")).toHaveText("Enter an amount, such as 12.50.");
  await field(page, "Current value").fill("7,25");
  await button(page, "Apply to 2 cars").click();
  await expect(button(page, /^Total value: \$14.50/)).toBeVisible();
  await withAll("Change", "Series");
  await page.getByRole("switch", { name: "Clear the series" }).click();
  await button(page, "Apply to 2 cars").click();
  const changed = { currentValue: "7.25", series: null, albumIds: [expect.any(String)] };
  await expect
    .poll(onServer)
    .toMatchObject([changed, { currentValue: null, series: "JDM" }, changed]);

  await withAll("Delete");
  await page
    .getByRole("dialog", { name: "Delete 2 cars?" })
    .getByRole("button", { name: "Delete" })
    .click();
  await expect(page.getByText("Traders is empty")).toBeVisible();
  await expect.poll(onServer).toMatchObject([{ model: "Patrol" }]);
});

test("under a screen or a search, a grid keeps its place and mounts no more cards", async ({
  site,
  openApp,
}) => {
  const ann = await signUp(site);
  for (let number = 60; number > 0; number--) await addUnposted(ann, { model: `Car ${number}.` });
  const page = await openApp(ann);
  await card(page, "Car 1.").hover();
  await page.mouse.wheel(0, 3600);
  await card(page, "Car 30.").click();
  await button(page, "Back").click();
  await openTab(page, "Explore");
  await expect(cards(page)).toHaveCount(0);
  await openTab(page, "Collection");

  const search = page.getByRole("searchbox", { name: "Do I have this?" });
  await search.fill("car");
  await card(page, "Car 1.").hover();
  await expect(card(page, "Car 8.")).toHaveCount(1);
  await page.mouse.wheel(0, 9000);
  await expect(card(page, "Car 60.")).toBeInViewport();
  await search.fill("car 6");
  // Not polled: the last search's rows may not show even until typing pauses.
  expect(await titlesOnScreen(page)).toEqual(["Car 6.", "Car 60."]);
  await expectGrid(page, ["Car 6.", "Car 60."]);
  await button(page, "Select cars").click();
  await button(page, "Select all").click();
  await expect(page.getByRole("heading", { name: "2 selected" })).toBeVisible();
  await expectAccessible(page);
  await button(page, "Stop selecting").click();
  await button(page, "Clear search").click();

  await expect(card(page, "Car 30.")).toBeInViewport();
  expect(await cards(page).count()).toBeLessThan(30);

  await search.fill("car");
  await card(page, "Car 1.").hover();
  await expect(card(page, "Car 8.")).toHaveCount(1);
  await page.mouse.wheel(0, 2000);
  await expect(card(page, "Car 1.")).not.toBeInViewport();
  await button(page, "Filters").click();
  await page.getByRole("dialog").getByText("Carded").click();
  await button(page, "Apply").click();
  await expect(card(page, "Car 1.")).toBeInViewport();
});
