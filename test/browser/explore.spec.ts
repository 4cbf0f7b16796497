import type { Locator, Page } from "@playwright/test";
import { routes } from "@shelfpark/contract";
import { signUp, uniqueHandle } from "../support/collectors";
import { expectAccessible } from "./support/accessibility";
import { addCarOnScreen, chooseCarAction, searchPicker } from "./support/carForm";
import { button, expect, field, openTab, test } from "./support/fixtures";

const cards = (page: Page) => page.getByRole("article");
const card = (page: Page, hasText: string | RegExp) => cards(page).filter({ hasText });
const chip = (page: Page, name: string) => page.getByRole("checkbox", { name, exact: true });
const ads = (page: Page) => page.getByRole("group", { name: "Ad", exact: true });
const feed = (page: Page) => page.getByTestId("feed").filter({ visible: true });
const search = (page: Page, words: string) =>
  page.getByRole("searchbox", { name: /Search cars/ }).fill(words);
const topOf = async (element: Locator) => (await element.boundingBox())!.y;

async function scrollDownTo(page: Page, target: Locator) {
  await expect(async () => {
    if ((await target.count()) === 0) await feed(page).evaluate((list) => (list.scrollTop += 600));
    expect(await target.count()).toBe(1);
  }).toPass({ intervals: [50] });
  await target.evaluate((element) => element.scrollIntoView());
}

test("acceptance 7 and 8: a priced car is for sale to a second user, who filters for it and likes it", async ({
  site,
  openApp,
}) => {
  const [ann, bob] = await Promise.all([signUp(site), signUp(site)]);
  const car = await ann.addCar({ model: "Fairlady", manufacturerId: ann.manufacturerId("Tomica") });
  await ann.addCar({ model: "Not for sale", manufacturerId: ann.manufacturerId("Tomica") });
  const [seller, buyer] = await Promise.all([
    openApp(ann, `cars/${car.id}`),
    openApp(bob, "explore"),
  ]);

  await chooseCarAction(seller, "Mark for sale");
  await button(seller, "List for sale").click();
  await expect(seller.getByText("Enter an asking price.")).toBeVisible();
  await field(seller, "Asking price").fill("40");
  await button(seller, "List for sale").click();
  await expect
    .poll(async () => (await bob.call(routes.getCar, { params: car })).forSale)
    .toBe(true);

  await button(buyer, "For Sale").click();
  const listing = card(buyer, ann.handle);
  await expect(listing).toHaveText([/Fairlady.*\$40\.00/]);
  await listing.getByRole("button", { name: "Contact seller" }).click();
  await expect(buyer).toHaveURL(new RegExp(`chat.*${car.id}`));
  await button(buyer, "Back").click();
  await button(buyer, "Back").click();

  await button(buyer, "Filters").click();
  await (
    await searchPicker(buyer, "Manufacturer", "tomica")
  )
    .getByText("Tomica", { exact: true })
    .click();
  await buyer.getByRole("switch", { name: "For sale only" }).click();
  await button(buyer, "Apply").click();
  await expect(listing).toHaveText([/Fairlady/]);
  await listing.getByRole("button", { name: "Like, 0 likes" }).click();
  await expect(listing.getByRole("button", { name: "Unlike, 1 like" })).toBeVisible();

  await button(seller, "Back").click();
  await openTab(seller, "Explore");
  await button(seller, "Notifications, 1 unread").click();
  await expect(button(seller, new RegExp(`${bob.handle} liked your car`))).toBeVisible();
  expect(await bob.call(routes.getCar, { params: car })).toMatchObject({ likeCount: 1 });
});

test("search, filters and chips narrow the feed, and every dead end has a way out", async ({
  site,
  openApp,
}) => {
  const [ann, bob] = await Promise.all([signUp(site), signUp(site)]);
  const sale = { forSale: true, askingPrice: "9" };
  await ann.addCar({ make: "Citroën", model: "Méhari", itemNumber: "QZX-71", year: 1968, ...sale });
  await ann.addCar({ model: "Pao", chaseKind: "treasure_hunt", year: 1989, ...sale });
  const wish = await bob.addCar({ itemNumber: "qzx71", owned: false });
  await bob.addCar();
  await bob.call(routes.followUser, { params: ann });
  const page = await openApp(bob, "explore");

  await chip(page, "Following").click();
  await expect(cards(page)).toHaveCount(2);
  await search(page, "qzx7");
  await expect(cards(page)).toHaveText([/Méhari/]);
  await chip(page, "Chase").click();
  await button(page, "Clear filters").click();
  await expect(cards(page)).toHaveCount(2);

  await button(page, "Filters").click();
  await field(page, "Year from").fill("1980");
  await field(page, "Year to").fill("1970");
  await button(page, "Apply").click();
  await expect(page.getByText("The last year can't be before the first.")).toBeVisible();
  await field(page, "Year to").fill("1990");
  await button(page, "Apply").click();
  await expect(cards(page)).toHaveText([/Pao/]);
  await expectAccessible(page);
  await button(page, "Remove 1980–1990").click();
  await expect(cards(page)).toHaveCount(2);

  await search(page, `@${ann.handle.slice(0, -1)}`);
  await button(page, `${ann.handle} 2 cars`).click();
  await expect(page).toHaveURL(new RegExp(ann.id));
  await button(page, "Back").click();

  await button(page, "For Sale").click();
  await chip(page, "On my wishlist").click();
  await expect(cards(page)).toHaveText([/Méhari/]);

  await page.context().setOffline(true);
  await expect(page.getByRole("heading", { name: "You're offline" })).toBeVisible();
  await expect(button(page, "Retry")).toBeVisible();
  await bob.call(routes.deleteCar, { params: wish });
  await page.context().setOffline(false);
  await expect(page.getByText("Nothing on your wishlist is for sale")).toBeVisible();
  await button(page, "Show all for sale").click();
  await expect(chip(page, "On my wishlist")).not.toBeChecked();
});

test("a long feed has an ad after every 12 cars but for subscribers, and keeps its place", async ({
  site,
  openApp,
}) => {
  const ann = await signUp(site);
  const make = uniqueHandle();
  for (let place = 26; place >= 1; place--) await ann.addCar({ make, model: `#${place}.` });
  const page = await openApp(ann, "explore");
  await Promise.all([page.waitForResponse(/\/cars\?q=/), search(page, make)]);

  for (const place of [12, 24]) {
    await scrollDownTo(page, card(page, `#${place}.`));
    await expect(card(page, `#${place + 1}.`)).toBeInViewport();
    await expect(ads(page)).toHaveCount(1);
    expect(await topOf(ads(page))).toBeGreaterThan(await topOf(card(page, `#${place}.`)));
    expect(await topOf(ads(page))).toBeLessThan(await topOf(card(page, `#${place + 1}.`)));
  }

  const top = await topOf(card(page, "#24."));
  await card(page, "#24.").getByText(make).click();
  await button(page, "Back").click();
  await expect.poll(() => topOf(card(page, "#24."))).toBe(top);
  await expect(page.getByRole("searchbox")).toHaveValue(make);

  await page.setViewportSize({ width: 1024, height: 4000 });
  await expect(cards(page)).toHaveCount(26);
  await expect(ads(page)).toHaveCount(2);
  expect(await topOf(card(page, "#12."))).toBe(await topOf(card(page, "#10.")));

  await site.db
    .updateTable("users")
    .set({ subscriptionStatus: "active" })
    .where("id", "=", ann.id)
    .execute();
  const subscriber = await openApp(ann, "explore");
  await scrollDownTo(subscriber, card(subscriber, "#12."));
  await expect(card(subscriber, "#13.")).toBeInViewport();
  await expect(ads(subscriber)).toHaveCount(0);

  await subscriber.context().setOffline(true);
  await expect(cards(subscriber)).toHaveCount(0);
  await subscriber.context().setOffline(false);
  await expect(card(subscriber, "#12."), "after a spell offline").toBeInViewport();

  await subscriber.setViewportSize({ width: 768, height: 1024 });
  await expect
    .poll(async () => (await card(subscriber, "#12.").boundingBox())?.x)
    .toBeGreaterThan(768 / 2);
  await expect(card(subscriber, "#12."), "in two columns").toBeInViewport();
});

test("one's own new car is in Explore on coming back to it", async ({ site, openApp }) => {
  const ann = await signUp(site);
  await ann.addCar({ model: "Stagea" });
  const page = await openApp(ann, "explore");
  await expect(card(page, "Stagea")).toBeVisible();
  await addCarOnScreen(page, { model: "Leopard" });
  await button(page, "More actions").waitFor();
  await button(page, "Back").click();
  await expect(card(page, "Leopard")).toBeVisible();
});
