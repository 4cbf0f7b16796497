import type { Page } from "@playwright/test";
import { routes } from "@shelfpark/contract";
import { signUpAdmin } from "../support/admins";
import { signIn, signUp, uniqueHandle } from "../support/collectors";
import { smallPhoto } from "../support/photos";
import { report } from "../support/reportable";
import { answerWithPhotos } from "./support/carForm";
import { cutNetwork, restoreNetwork, storedRecords } from "./support/device";
import { button, expect, field, openTab, test } from "./support/fixtures";

const toggle = (page: Page, name: string) => page.getByRole("switch", { name, exact: true });
const confirm = (page: Page, name: string) =>
  page.getByRole("dialog").getByRole("button", { name, exact: true }).click();

test("a collector edits their profile and settings", async ({ site, openApp }) => {
  const [ann, bob] = await Promise.all([signUp(site), signUp(site)]);
  const car = await ann.addCar({ currentValue: "25" });
  await bob.call(routes.followUser, { params: ann });
  const page = await openApp(ann, "profile");
  await expect(button(page, "1 Follower")).toBeVisible();
  await expect(button(page, "Admin")).toBeHidden();

  const handle = uniqueHandle();
  await button(page, "Settings").click();
  await expect(button(page, /^Subscription/)).toContainText("1 of 50 posts used");
  await button(page, /^Edit profile/).click();
  await button(page, "Add a photo").click();
  await answerWithPhotos(page, "Choose from library", [await smallPhoto()]);
  await button(page, "Remove").waitFor();
  await field(page, "Handle").fill(bob.handle);
  await button(page, "Save").click();
  await expect(page.getByRole("alert")).toHaveText("That handle is taken. Try another.");
  await field(page, "Handle").fill(handle);
  await button(page, "Back").click();
  await confirm(page, "Keep editing");
  await button(page, "Save").click();

  for (const name of ["Likes", "Comments", "Messages", "Comments", "Hide my values"]) {
    await toggle(page, name).click();
  }
  await button(page, "Default currency: USD").click();
  await page.getByRole("searchbox").fill("euro");
  await button(page, /^EUR/).click();
  await expect
    .poll(() => ann.call(routes.getMe))
    .toMatchObject({
      handle,
      avatarUrl: expect.any(String),
      defaultCurrency: "EUR",
      mutedNotifications: ["like", "message"],
    });
  expect(await bob.call(routes.getCar, { params: car })).toMatchObject({ currentValue: null });

  await cutNetwork(page);
  await toggle(page, "Hide my values").click();
  await expect(page.getByRole("status")).toContainText("You're offline");
  await expect(toggle(page, "Hide my values")).toBeChecked();
});

test("signing out warns of unsent changes, and reaches other devices", async ({
  site,
  openApp,
}) => {
  const ann = await signUp(site);
  const [laptop, lostPhone] = [await signIn(site, ann.email), await signIn(site, ann.email)];
  const page = await openApp(ann, "albums");
  await button(page, /^Wishlist/).waitFor();
  await cutNetwork(page);
  await button(page, "New album").click();
  await page.getByRole("textbox").fill("Rally");
  await confirm(page, "Create");
  await page.getByRole("dialog").waitFor({ state: "hidden" });
  await page.goto(`${site.url}/app/profile`);
  await button(page, "Sign out").click();
  await expect(page.getByRole("dialog")).toContainText("You have 1 change still to send");
  await confirm(page, "Cancel");
  await restoreNetwork(page);

  await button(page, "Settings").click();
  await button(page, "Signed-in devices").click();
  await expect(page.getByText("This device")).toBeVisible();
  await button(page, "Sign out").first().click();
  await confirm(page, "Sign out");
  await expect(page.getByText("Unknown device")).toHaveCount(2);
  expect((await lostPhone.send(routes.getMe)).status).toBe(401);
  expect((await laptop.send(routes.getMe)).status).toBe(200);

  await button(page, "Sign out everywhere").click();
  await confirm(page, "Sign out");
  await expect(button(page, "Sign in")).toBeVisible();
  expect((await laptop.send(routes.getMe)).status).toBe(401);
});

test("deleting an account offers an export, and wipes every device", async ({ site, openApp }) => {
  const ann = await signUp(site);
  await ann.addCar();
  const onTablet = { ...ann, ...(await signIn(site, ann.email)) };
  const [phone, tablet] = await Promise.all([openApp(ann, "settings"), openApp(onTablet)]);
  await expect.poll(async () => (await storedRecords(tablet, ann.id)).size).toBeGreaterThan(0);

  await button(phone, "Delete account").click();
  await expect(button(phone, "Export first")).toBeVisible();
  await button(phone, "Delete my account").click();
  await confirm(phone, "Delete");
  for (const device of [phone, tablet]) {
    await expect(device.getByText("Your account has been deleted.")).toBeVisible();
    expect((await storedRecords(device, ann.id)).size).toBe(0);
  }
});

test("a suspension interrupts the app, and leaves a way out", async ({ site, openApp }) => {
  const [ann, admin] = await Promise.all([signUp(site), signUpAdmin(site)]);
  const suspend = async () =>
    admin.call(routes.removeReported, { params: await report(admin, "user", ann) });
  const page = await openApp(ann);
  await openTab(page, "Profile");

  await suspend();
  await expect(page.getByRole("heading", { name: "Your account is suspended" })).toBeVisible();
  await admin.call(routes.liftSuspension, { params: ann });
  await button(page, "Check again").click();
  await openTab(page, "Collection");

  await suspend();
  await button(page, "Delete account").click();
  await button(page, "Delete my account").click();
  await confirm(page, "Delete");
  await expect(page.getByText("Your account has been deleted.")).toBeVisible();
});
