import { readFile } from "node:fs/promises";
import type { Page } from "@playwright/test";
import { updateUser } from "@shelfpark/server/models/accounts/users";
import { signUp } from "../support/collectors";
import { cutNetwork, restoreNetwork } from "./support/device";
import { button, expect, openTab, test } from "./support/fixtures";

const isExport = (url: URL) => url.pathname === "/export";

async function downloadWith(page: Page, action: string) {
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    button(page, action).click(),
  ]);
  return {
    name: download.suggestedFilename(),
    text: await readFile(await download.path(), "utf8"),
  };
}

test("a collector cancels an export, loses the connection, and at last downloads it", async ({
  openApp,
  site,
}) => {
  const ann = await signUp(site);
  await ann.addCar({ make: "Citroën", model: "DS" });
  const page = await openApp(ann);
  const addresses: string[] = [];
  page.on("request", (request) => addresses.push(request.url()));
  await openTab(page, "Profile");
  await button(page, "Export").click();
  await page.getByRole("radio", { name: "CSV" }).click();

  await page.route(isExport, () => undefined, { times: 1 });
  await button(page, "Export list").click();
  await expect(page.getByText("Making your export…")).toBeVisible();
  await button(page, "Cancel").click();

  await cutNetwork(page);
  await button(page, "Export list").click();
  await expect(page.getByText("You're offline. Connect to make an export.")).toBeVisible();
  await expect(button(page, "Try again")).toBeDisabled();
  await restoreNetwork(page);

  const file = await downloadWith(page, "Try again");
  expect(file.name).toMatch(new RegExp(`^shelfpark-${ann.handle}-.*\\.csv$`));
  expect(file.text).toContain("Hot Wheels,1:64,Citroën,DS");
  expect(await downloadWith(page, "Save again")).toEqual(file);
  expect(addresses.join()).not.toContain(ann.accessToken);
});

test("a suspended collector can still export, also on the way to deleting the account", async ({
  openApp,
  site,
}) => {
  const ann = await signUp(site);
  const car = await ann.addCar();
  await updateUser(site.db, ann.id, { suspendedAt: new Date() });
  const page = await openApp(ann);
  await button(page, /^Export/).click();
  await page.getByRole("radio", { name: "ZIP" }).click();
  const { text } = await downloadWith(page, "Export everything");
  expect(text).toContain(`photos/car/nissan-skyline-gt-r-${car.id}-1.jpg`);

  await button(page, "Back").click();
  await button(page, "Delete account").click();
  await button(page, /^Export first/).click();
  await page.getByRole("radio", { name: "PDF" }).click();
  expect((await downloadWith(page, "Export inventory")).text).toMatch(/^%PDF/);
});
