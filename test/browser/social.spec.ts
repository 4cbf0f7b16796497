import type { Page } from "@playwright/test";
import { routes } from "@shelfpark/contract";
import { signUp } from "../support/collectors";
import { button, expect, field, test } from "./support/fixtures";
import { signInOnScreen } from "./support/signIn";

const text = (page: Page, words: string) => page.getByText(words).filter({ visible: true });

test("a like and a comment survive failures and reach the owner live", async ({
  site,
  openApp,
}) => {
  const [ann, bob] = await Promise.all([signUp(site), signUp(site)]);
  const car = await ann.addCar();
  const [owner, fan] = await Promise.all([openApp(ann, "explore"), openApp(bob, `cars/${car.id}`)]);

  const refusal = { status: 503, json: { error: { code: "busy", message: "Try again soon." } } };
  const likeRequest = new Promise<() => Promise<void>>((resolve) =>
    fan.route("**/like", (route) => resolve(() => route.fulfill(refusal)), { times: 1 }),
  );
  await button(fan, "Like, 0 likes").click();
  await expect(button(fan, "Unlike, 1 like")).toBeVisible();
  await likeRequest.then((refuse) => refuse());
  await expect(text(fan, "Try again soon.")).toBeVisible();
  await button(fan, "Like, 0 likes").click({ clickCount: 3 });
  await expect(button(owner, "Notifications, 1 unread")).toBeVisible();

  // The comment arrives, but its answer is lost.
  await expect(text(fan, "No comments yet")).toBeVisible();
  await fan.route("**/comments", (route) => route.fetch().then(() => route.fulfill(refusal)), {
    times: 1,
  });
  await field(fan, "Add a comment").fill("What a find!");
  await button(fan, "Send").click();
  await expect(fan.getByRole("alert")).toHaveText("Not sent. Try again soon.");
  await fan.reload();
  await expect(field(fan, "Add a comment")).toHaveValue("What a find!");
  await button(fan, "Send").click();
  await expect(field(fan, "Add a comment")).toBeEmpty();
  await expect(text(fan, "What a find!")).toHaveCount(1);
  expect(await ann.call(routes.getCar, { params: car })).toMatchObject({
    likeCount: 1,
    commentCount: 1,
  });

  await button(owner, "Notifications, 2 unread").click();
  await button(owner, /^Unread.*commented on your car.*What a find!/).click();
  await button(owner, `Options for ${bob.handle}'s comment`).click();
  await button(owner, "Report comment").click();
  await text(owner, "Spam").click();
  await button(owner, "Send report").click();
  await expect(text(owner, "Report sent")).toBeVisible();
  await button(owner, `Options for ${bob.handle}'s comment`).click();
  await button(owner, "Delete comment").click();
  await button(owner, "Delete").click();
  await expect(text(owner, "No comments yet")).toBeVisible();

  await button(owner, "Back").click();
  await ann.call(routes.deleteCar, { params: car });
  await bob.call(routes.followUser, { params: ann });
  await expect(button(owner, /^Unread.*started following you/)).toBeVisible();
  await button(owner, /liked your car, This car is no longer available/).click();
  await expect(owner.getByRole("status")).toHaveText("This car is no longer available.");
  await button(owner, "Mark all as read").click();
  await expect(button(owner, /^Unread/)).toHaveCount(0);
  await button(owner, "Back").click();
  await expect(button(owner, "Notifications")).toBeVisible();
});

test("a collector is sorted through, followed, blocked and unblocked", async ({
  site,
  openApp,
}) => {
  const [ann, bob] = await Promise.all([signUp(site), signUp(site)]);
  for (const make of ["Audi", "Volvo"]) await ann.addCar({ make });
  await ann.addCar({ make: "Secret", private: true });
  const profile = `collectors/${ann.id}`;
  const [own, fan] = await Promise.all([openApp(ann, profile), openApp(bob, profile)]);
  const cars = (page: Page) => button(page, /Skyline GT-R/);
  const leftOf = async (make: RegExp) => (await button(fan, make).boundingBox())!.x;
  const isAudiFirst = async () => (await leftOf(/Audi/)) < (await leftOf(/Volvo/));

  await expect(cars(own)).toHaveCount(2);
  await expect(cars(fan)).toHaveCount(2);
  expect(await isAudiFirst()).toBe(false);
  await button(fan, /^Sort/).click();
  await fan.getByRole("radio", { name: "Make" }).click();
  await button(fan, "Done").click();
  await expect.poll(isAudiFirst).toBe(true);

  await button(fan, "Follow").click();
  await expect(button(fan, "1 Follower")).toBeVisible();
  await expect(button(own, "Follow")).toBeHidden();
  await button(own, "1 Follower").click();
  await button(own, bob.handle).click();
  await expect(button(own, "Follow back")).toBeVisible();

  await button(fan, "More options").click();
  await button(fan, "Block collector").click();
  await button(fan, "Block").click();
  await expect(text(fan, `${ann.handle} is blocked`)).toBeVisible();
  await own.reload();
  await expect(text(own, "This collector is no longer available.")).toBeVisible();

  await fan.goto(`${site.url}/app/blocked`);
  await button(fan, /^Unblock /).click();
  await fan.getByRole("dialog").getByRole("button", { name: "Unblock" }).click();
  await expect(text(fan, "You haven't blocked anyone")).toBeVisible();

  await fan.goto(`${site.url}/app/${profile}`);
  await expect(button(fan, "0 Followers")).toBeVisible();
});

test("a shared link opens the car after sign-in, until it is gone", async ({
  site,
  openApp,
  page,
}) => {
  const [ann, bob] = await Promise.all([signUp(site), signUp(site)]);
  const car = await ann.addCar({ model: "Silvia S15" });
  const owner = await openApp(ann, `cars/${car.id}`);
  await owner.context().grantPermissions(["clipboard-read", "clipboard-write"]);
  await button(owner, "Share").click();
  await expect(text(owner, "Link copied")).toBeVisible();
  const link = await owner.evaluate<string>("navigator.clipboard.readText()");
  expect(link).toBe(`${site.url}/app/cars/${car.id}`);

  await page.goto(link);
  await signInOnScreen(page, site, bob.email);
  await expect(page.getByRole("heading", { name: "Nissan Silvia S15" })).toBeVisible();

  await ann.call(routes.deleteCar, { params: car });
  await page.reload();
  await expect(text(page, "This car is no longer available.")).toBeVisible();
});
