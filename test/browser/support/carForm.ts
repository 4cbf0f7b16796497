import type { Page } from "@playwright/test";
import { routes } from "@shelfpark/contract";
import type { Collector } from "../../support/collectors";
import { smallPhoto } from "../../support/photos";
import { button, expect, field, openTab } from "./fixtures";

interface CarEntry {
  /** By default, one small photo. */
  photos?: Buffer[];
  /** Null leaves a picker as it is. */
  manufacturer?: string | null;
  scale?: string | null;
  make?: string;
  model?: string;
  /** Other text fields by their labels, such as `{ "Current value": "12.50" }`. */
  typed?: Record<string, string>;
}

/** Presses a button that opens the camera or the library, and answers it with these photos. */
export async function answerWithPhotos(page: Page, buttonName: string, photos: Buffer[]) {
  const chooser = page.waitForEvent("filechooser");
  await button(page, buttonName).click();
  const files = photos.map((buffer, at) => ({ name: `${at}.jpg`, mimeType: "image/jpeg", buffer }));
  await (await chooser).setFiles(files);
}

export async function addPhotos(page: Page, photos: Buffer[]) {
  const tiles = button(page, /^Photo \d of \d$/);
  await button(page, "Add photo").waitFor();
  const before = await tiles.count();
  await button(page, "Add photo").click();
  await answerWithPhotos(page, "Choose from library", photos);
  await expect(tiles).toHaveCount(before + photos.length);
}

/** Opens the picker of the field with this label, and types into its search. */
export async function searchPicker(page: Page, label: string, typed: string) {
  await button(page, new RegExp(`^${label}: `)).click();
  const picker = page.getByRole("dialog", { name: label, exact: true });
  await picker.getByRole("searchbox").fill(typed);
  return picker;
}

export async function pick(page: Page, label: string, option: string, typed = option) {
  const picker = await searchPicker(page, label, typed);
  await picker.getByText(option, { exact: true }).click();
  await expect(button(page, `${label}: ${option}`)).toBeVisible();
}

/** Fills in the open form. */
export async function fillCarForm(page: Page, entry: CarEntry = {}) {
  const { manufacturer = "Hot Wheels", scale = "1:64" } = entry;
  const { make = "Nissan", model = "Skyline GT-R", photos = [await smallPhoto()] } = entry;
  if (photos.length > 0) await addPhotos(page, photos);
  if (manufacturer) await pick(page, "Manufacturer", manufacturer);
  if (scale) await pick(page, "Scale", scale);
  for (const [label, text] of Object.entries({ Make: make, Model: model, ...entry.typed })) {
    await field(page, label).fill(text);
  }
}

/** From any tab, through Add, to the press on Save. */
export async function addCarOnScreen(page: Page, entry?: CarEntry) {
  await openTab(page, "Add");
  await fillCarForm(page, entry);
  await button(page, "Save").click();
}

/** Chooses from Car Detail's menu. */
export async function chooseCarAction(page: Page, action: string) {
  await button(page, "More actions").click();
  await page.getByRole("dialog").getByRole("button", { name: action, exact: true }).click();
}

/** Polls a car on the server, which a change on screen reaches through the queue. */
export function expectCar(owner: Collector, id: string) {
  return expect.poll(async () => (await owner.send(routes.getCar, { params: { id } })).json());
}

/** Waits for Car Detail to show this car, and gives its id. */
export async function shownCarId(page: Page, title: string) {
  await expect(page.getByRole("heading", { name: title, exact: true })).toBeVisible();
  await expect(page).toHaveURL(/\/cars\/[\w-]+$/);
  return page.url().split("/").at(-1)!;
}
