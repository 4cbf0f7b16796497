import { randomUUID } from "node:crypto";
import type { Locator, Page } from "@playwright/test";
import { PHOTO_FILES, routes } from "@shelfpark/contract";
import sharp from "sharp";
import { signUp } from "../support/collectors";
import { cameraPhoto, smallPhoto, topAndBottom } from "../support/photos";
import {
  addPhotos,
  answerWithPhotos,
  chooseCarAction,
  expectCar,
  fillCarForm,
  pick,
  searchPicker,
  shownCarId,
} from "./support/carForm";
import { storedRecords } from "./support/device";
import { button, expect, field, openTab, test } from "./support/fixtures";

function expectUpright(picture: Locator) {
  return expect.poll(async () => topAndBottom(await picture.screenshot())).toEqual(["red", "blue"]);
}

async function changePhoto(page: Page, tile: string, action: string) {
  await button(page, tile).click();
  await button(page, action).click();
  await expect(page.getByRole("dialog")).toHaveCount(0);
}

test("a first car: errors block the save, and a camera's photo is upright and bare", async ({
  site,
  openApp,
}) => {
  const ann = await signUp(site);
  const page = await openApp(ann);
  await openTab(page, "Add");
  await pick(page, "Manufacturer", "Hot Wheels", "hot weels");
  const scales = await searchPicker(page, "Scale", "1/16");
  await scales.getByRole("button", { name: /^1:/ }).first().click();
  await field(page, "Make").fill("pors");
  await button(page, "Porsche").click();
  await expect(field(page, "Model")).toBeFocused();
  await field(page, "Model").fill("911 GT3");
  await field(page, "Current value").fill("12,50");
  await field(page, "Year").fill("1800");
  await button(page, "More details").click();
  await field(page, "Quantity").fill("0");
  await button(page, "More details").click();

  await button(page, "Save").click();
  const errors = page.getByRole("alert");
  await expect(errors).toHaveText(["Add at least one photo.", /year from 1900/, /whole number/]);
  await expect(errors.first()).toBeInViewport();
  await field(page, "Year").fill("2022");
  await field(page, "Quantity").fill("1");
  await addPhotos(page, [await cameraPhoto()]);
  await expect(errors).toHaveCount(0);
  await expectUpright(button(page, "Photo 1 of 1"));
  await button(page, "Save").click();

  const id = await shownCarId(page, "Porsche 911 GT3");
  await expectCar(ann, id).toMatchObject({
    scaleId: ann.scaleId("1:16"),
    year: 2022,
    currentValue: "12.50",
  });
  await expect(button(page, "Share")).toBeVisible();
  await expectUpright(button(page, "View photo 1"));
  await button(page, "View photo 1").click();
  await expectUpright(page.getByRole("img", { name: "Photo", exact: true }));
  await button(page, "Close").click();
  await button(page, "Back").click();
  await expectUpright(button(page, /^Porsche 911 GT3/).locator("img"));
  await expect(button(page, /^Car owned: 1\./)).toBeVisible();
  await button(page, /^Total value: \$12\.50/).click();
  await expect(page.getByRole("heading", { name: "Stats" })).toBeVisible();
  await expect(page.getByText("$12.50").filter({ visible: true }).first()).toBeVisible();

  const { photoKeys } = await ann.call(routes.getCar, { params: { id } });
  for (const file of PHOTO_FILES) {
    const stored = (await site.ctx.photos.get(photoKeys[0]!, file))!;
    const { exif, xmp, iptc, orientation, height } = await sharp(stored).metadata();
    expect([exif, xmp, iptc, orientation].filter(Boolean)).toEqual([]);
    expect(height).toBeLessThanOrEqual(1600);
    expect(await topAndBottom(stored)).toEqual(["red", "blue"]);
  }
});

test("a draft with every field outlives a restart, and an edit sends only its change", async ({
  site,
  openApp,
}) => {
  const ann = await signUp(site);
  const page = await openApp(ann, "add");
  await button(page, "More details").click();
  await fillCarForm(page, {
    photos: await Promise.all(["red", "green", "blue"].map(smallPhoto)),
    typed: {
      "Purchase price": "$5",
      Color: "Bayside Blue",
      Series: "Boulevard",
      "Casting name": "BNR34",
      Notes: "Unpunched card",
      "Item number": "HKC27",
      "Release year": "2023",
      Variation: "Gold wheels",
      Quantity: "2",
      "Purchase date": "2024-03-31",
      "Storage place": "Case B",
    },
  });
  await changePhoto(page, "Photo 3 of 3", "Move to front");
  await changePhoto(page, "Photo 3 of 3", "Remove");
  await changePhoto(page, "Photo 1 of 2", "Rotate");
  await expect(button(page, "Photo 1 of 2").locator("img")).toHaveJSProperty("naturalWidth", 48);
  for (const name of ["Near mint", "Boxed", "Super Treasure Hunt"])
    await page.getByRole("radio", { name }).click();
  await pick(page, "Currency", "EUR");
  await button(page, "Albums: None").click();
  await page.getByRole("checkbox", { name: "Favorites" }).click();
  await button(page, "Done").click();
  await page.getByRole("switch", { name: "For sale" }).click();
  await page.getByRole("switch", { name: "Open to trades" }).click();
  await field(page, "Private note").fill("From Sam");

  await expect
    .poll(async () => [...(await storedRecords(page, ann.id)).values()].join())
    .toContain("From Sam");
  await button(page, "Back").click();
  await expect(page).toHaveURL(/collection/);
  await page.reload();
  await openTab(page, "Add");
  await expect(page.getByText("Your unsaved draft is back")).toBeVisible();
  await button(page, "Save").click();
  await expect(page.getByRole("alert")).toHaveText("Enter an asking price.");
  await expect(page.getByRole("alert")).toBeInViewport();
  await field(page, "Asking price").fill("40");
  await button(page, "Save").click();

  const id = await shownCarId(page, "Nissan Skyline GT-R");
  await expectCar(ann, id).toMatchObject({
    purchasePrice: "5.00",
    currency: "EUR",
    color: "Bayside Blue",
    series: "Boulevard",
    castingName: "BNR34",
    condition: "near_mint",
    packaging: "boxed",
    notes: "Unpunched card",
    albumIds: [expect.any(String)],
    forSale: true,
    askingPrice: "40.00",
    openToTrades: true,
    itemNumber: "HKC27",
    releaseYear: 2023,
    chaseKind: "super_treasure_hunt",
    variation: "Gold wheels",
    quantity: 2,
    purchaseDate: "2024-03-31",
    storagePlace: "Case B",
    privateNote: "From Sam",
  });
  async function storedLooks() {
    const { photoKeys } = await ann.call(routes.getCar, { params: { id } });
    const looks = photoKeys.map(async (key) => {
      const photo = (await site.ctx.photos.get(key, "full.jpg"))!;
      return [(await topAndBottom(photo))[0], (await sharp(photo).metadata()).width];
    });
    return Promise.all(looks);
  }
  expect(await storedLooks()).toEqual([
    ["blue", 48],
    ["red", 64],
  ]);

  await expect(button(page, "Share")).toBeVisible();
  await button(page, "Edit").click();
  await field(page, "Color").fill("Midnight Purple");
  const edit = page.waitForRequest((request) => request.method() === "PATCH");
  await button(page, "Save").click();
  expect((await edit).postDataJSON()).toEqual({ color: "Midnight Purple" });
  await expect(page.getByText("Midnight Purple")).toBeVisible();

  await button(page, "Edit").click();
  const uploaded = button(page, "Photo 2 of 2").locator("img");
  await expect(uploaded).toHaveAttribute("src", /^http/);
  await changePhoto(page, "Photo 2 of 2", "Rotate");
  await expect(uploaded).toHaveJSProperty("naturalWidth", 48);
  const rotation = page.waitForResponse((reply) => /photoKeys/.test(reply.request().postData()!));
  await button(page, "Save").click();
  await rotation;
  expect((await storedLooks())[1]).toEqual(["red", 48]);
});

test("fast entry: another of the series, a duplicate's quantity, and a wish like this one", async ({
  site,
  openApp,
}) => {
  const ann = await signUp(site);
  await site.db.updateTable("users").set({ postCount: 38 }).where("id", "=", ann.id).execute();
  const page = await openApp(ann, "add");
  await fillCarForm(page, { typed: { Series: "Boulevard", Color: "Blue", "Current value": "9" } });
  await page.getByRole("radio", { name: "Loose" }).click();
  await expect(page.getByText("free posts left")).toHaveCount(0);
  await button(page, "Save and add another").click();

  await expect(field(page, "Model")).toHaveValue("");
  await expect(page.getByText("11 of 50 free posts left.")).toBeVisible();
  const picker = await searchPicker(page, "Manufacturer", "");
  await expect(picker.getByRole("heading", { name: "Recent" })).toBeVisible();
  await expect(picker.getByText("Hot Wheels").first()).toBeInViewport();
  await picker.getByRole("button", { name: "Back", exact: true }).click();
  await fillCarForm(page, { manufacturer: null, scale: null, make: "Mazda", model: "RX-7" });
  await button(page, "Save").click();
  const id = await shownCarId(page, "Mazda RX-7");
  await expectCar(ann, id).toMatchObject({
    manufacturerId: ann.manufacturerId("Hot Wheels"),
    scaleId: ann.scaleId("1:64"),
    series: "Boulevard",
    packaging: "loose",
    color: null,
    currentValue: null,
  });

  await chooseCarAction(page, "Add one like this");
  await expect(field(page, "Model")).toHaveValue("RX-7");
  await field(page, "Model").fill("Miata");
  await expect(page.getByText("You may have this one already.")).toHaveCount(0);
  await button(page, "Start over").click();
  await button(page, "Discard").click();
  await expect(page.getByText("You may have this one already.")).toBeVisible();
  await expect(button(page, /^Mazda RX-7/).locator("img")).toBeVisible();
  await button(page, "Raise quantity to 2").click();
  expect(await shownCarId(page, "Mazda RX-7")).toBe(id);
  await expectCar(ann, id).toMatchObject({ quantity: 2 });

  await chooseCarAction(page, "Add one like this");
  await field(page, "Model").fill("787B");
  await page.getByRole("switch", { name: "I own this" }).click();
  await button(page, "Save").click();
  await expect(page.getByRole("alert")).toHaveText(/photo/);
  await addPhotos(page, [await smallPhoto()]);
  await button(page, "Save").click();
  await expectCar(ann, await shownCarId(page, "Mazda 787B")).toMatchObject({
    owned: false,
    photoKeys: [expect.any(String)],
    albumIds: [expect.any(String)],
  });
  expect(await ann.call(routes.getMe)).toMatchObject({ postCount: 41, carCount: 2 });
});

test("Photograph next posts unposted cars one by one, up to the Paywall", async ({
  site,
  openApp,
}) => {
  const ann = await signUp(site);
  const keep = (model: string) =>
    ann.call(routes.createUnpostedCar, { body: { id: randomUUID(), model } });
  const last = await keep("Twin Mill");
  const second = await keep("Deora");
  await keep("Bone Shaker");
  await site.db.updateTable("users").set({ postCount: 49 }).where("id", "=", ann.id).execute();
  const page = await openApp(ann, "photograph");

  await expect(button(page, /^Bone Shaker/)).toBeVisible();
  await expect(page.getByRole("heading", { name: "What becomes public" })).toBeVisible();
  await button(page, "Skip").click();
  await expect(page.getByRole("heading", { name: "2 cars to go" })).toBeVisible();
  await answerWithPhotos(page, "Open camera", [await smallPhoto()]);
  await button(page, "Post and next").click();
  await expect(page.getByRole("alert")).toHaveText([/manufacturer/, /scale/, /^Make/]);
  await fillCarForm(page, { photos: [], make: "Dodge", model: "Deora" });
  await button(page, "Post and next").click();

  await expect(page.getByText("50 of 50 posts used")).toBeVisible();
  await expectCar(ann, second.id).toMatchObject({ make: "Dodge", photoKeys: [expect.any(String)] });
  await button(page, "Back").click();
  await expect(button(page, new RegExp(`^${last.model}`))).toBeVisible();
  await expect(button(page, "See the plan")).toBeVisible();
});
