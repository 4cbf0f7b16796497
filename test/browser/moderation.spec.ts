import type { Page } from "@playwright/test";
import { routes } from "@shelfpark/contract";
import { signUpAdmin } from "../support/admins";
import { signUp } from "../support/collectors";
import { report } from "../support/reportable";
import { chooseCarAction, fillCarForm, pick, searchPicker } from "./support/carForm";
import { button, expect, field, openTab, test } from "./support/fixtures";

const card = (page: Page, name: string) => page.getByRole("group", { name, exact: true });

function decide(page: Page, cardName: string, verdict: string) {
  return card(page, cardName).getByRole("button", { name: verdict, exact: true }).click();
}

function confirm(page: Page, name: string) {
  return page.getByRole("dialog").getByRole("button", { name, exact: true }).click();
}

test("acceptance 11: a request made offline is approved, and the picker offers it", async ({
  site,
  openApp,
}) => {
  const [ann, admin] = await Promise.all([signUp(site), signUpAdmin(site)]);
  const phone = await openApp(ann);
  await openTab(phone, "Add");
  await fillCarForm(phone, { manufacturer: null });
  await phone.context().setOffline(true);
  await searchPicker(phone, "Manufacturer", "Zamak Wroks");
  await button(phone, "Request a manufacturer").click();
  await expect(field(phone, "Manufacturer name")).toHaveValue("Zamak Wroks");
  await button(phone, "Send request").click();
  await button(phone, "Save").click();
  await expect(phone.getByRole("heading", { name: "Nissan Skyline GT-R" })).toBeVisible();

  const sent = async () => (await ann.call(routes.listManufacturerRequests, { query: {} })).items;
  expect(await sent()).toEqual([]);
  await phone.context().setOffline(false);
  await expect.poll(sent).toMatchObject([{ name: "Zamak Wroks", status: "pending" }]);

  const desk = await openApp(admin, "admin");
  await decide(desk, "Request for Zamak Wroks", "Approve");
  await field(desk, "Name").fill("Zamak Works");
  await confirm(desk, "Approve");
  await expect(desk.getByText("No requests waiting")).toBeVisible();

  const { manufacturerId } = (await sent())[0]!;
  const cars = async () => (await ann.call(routes.listUserCars, { params: ann, query: {} })).items;
  await expect.poll(cars).toMatchObject([{ manufacturerId }]);
  await button(phone, "Back").click();
  await openTab(phone, "Add");
  await pick(phone, "Manufacturer", "Zamak Works");
  await phone.goto(`${site.url}/app/requests`);
  await expect(phone.getByText("Approved as Zamak Works")).toBeVisible();
});

test("a moderator removes, dismisses, suspends and tends the catalog", async ({
  site,
  openApp,
}) => {
  const [ann, cheat, admin] = await Promise.all([signUp(site), signUp(site), signUpAdmin(site)]);
  const car = await cheat.addCar({ notes: "Pay by gift card" });
  const comment = await cheat.call(routes.createComment, { params: car, body: { text: "Rare!" } });
  await report(ann, "comment", comment);
  await report(ann, "user", cheat);
  const insult = await ann.call(routes.createComment, { params: car, body: { text: "Crook" } });
  await report(cheat, "comment", insult);
  await ann.call(routes.deleteComment, { params: { id: car.id, commentId: insult.id } });

  const phone = await openApp(ann, `cars/${car.id}`);
  await chooseCarAction(phone, "Report");
  await button(phone, "Send report").click();
  await expect(phone.getByText("Choose what's wrong.")).toBeVisible();
  await phone.getByRole("radio", { name: "Something else" }).click();
  await button(phone, "Send report").click();
  await expect(phone.getByText("Reason is required.")).toBeVisible();
  await phone.getByRole("radio", { name: "Scam or fake" }).click();
  await expect(phone.getByText("Reason is required.")).toBeHidden();
  await field(phone, "Details").fill("Never shipped");
  await button(phone, "Close").click();
  await chooseCarAction(phone, "Report");
  await expect(field(phone, "Details")).toHaveValue("Never shipped");
  await button(phone, "Send report").click();
  await expect(phone.getByText("Report sent")).toBeVisible();
  await phone.goto(`${site.url}/app/admin`);
  await expect(phone.getByText("This page isn't available")).toBeVisible();

  const desk = await openApp(admin, "admin");
  await openTab(desk, "Reports");
  const deleted = `Reported comment, ${ann.handle}`;
  await expect(card(desk, deleted)).not.toContainText("Remove");
  await decide(desk, deleted, "Close report");
  await expect(card(desk, deleted)).toHaveCount(0);
  const reportedCar = `Reported car, ${cheat.handle}`;
  await expect(card(desk, reportedCar)).toContainText("Pay by gift card");
  await expect(card(desk, reportedCar)).toContainText("Scam or fake: Never shipped");
  await decide(desk, reportedCar, "Remove");
  await confirm(desk, "Remove");
  await expect(card(desk, reportedCar)).toHaveCount(0);
  await decide(desk, `Reported comment, ${cheat.handle}`, "Dismiss");
  await expect(desk.getByText("Rare!")).toHaveCount(0);
  await decide(desk, `Reported collector, ${cheat.handle}`, "Suspend");
  await confirm(desk, "Suspend");

  await openTab(desk, "Suspended");
  await button(desk, `Lift the suspension of ${cheat.handle}`).click();
  await expect(desk.getByText(`${cheat.handle} is no longer suspended.`)).toBeVisible();

  await openTab(desk, "Catalog");
  await button(desk, /^Add scale/).click();
  await field(desk, "Scale").fill("64");
  await confirm(desk, "Add");
  await expect(desk.getByText("That scale is already in the catalog.")).toBeVisible();
  await field(desk, "Scale").fill("1:220");
  await confirm(desk, "Add");
  await button(desk, /^Add manufacturer/).click();
  await field(desk, "Name").fill("Bygone Toys");
  await confirm(desk, "Add");
  await expect(desk.getByText("Added Bygone Toys.")).toBeVisible();
  await desk.getByRole("searchbox", { name: "Search manufacturers" }).fill("bygone");
  await button(desk, "Deactivate Bygone Toys").click();
  await expect(button(desk, "Reactivate Bygone Toys")).toBeVisible();

  await button(desk, "Admin log").click();
  await expect(desk.getByText("Added the scale 1:220")).toBeVisible();
  await expect(desk.getByText(`Removed a car by ${cheat.handle}`)).toBeVisible();

  const owner = await openApp(cheat, `cars/${car.id}`);
  await expect(owner.getByText("Removed by moderator").last()).toBeVisible();
});
