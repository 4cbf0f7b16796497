import { routes } from "@shelfpark/contract";
import type { Page } from "@playwright/test";
import { signUp } from "../support/collectors";
import { expectAccessible } from "./support/accessibility";
import { button, expect, field, test } from "./support/fixtures";

const SHEET = `Vitrine im Flur;;;;;
Hersteller;Marke;Modell;Kaufpreis;Kaufdatum;Fach
Norev;Renault;5 Turbo;29,90 €;03/04/2024;Oben
matchbox;Tatra;603;4,50 €;;Unten
Schuco;Opel;;12,00 €;;Oben
Summe;;;46,40 €;;`;

async function chooseFile(page: Page, buffer: Buffer) {
  const chooser = page.waitForEvent("filechooser");
  await button(page, "Choose a file").click();
  await (await chooser).setFiles({ name: "vitrine.csv", mimeType: "text/csv", buffer });
}

test("a collector checks a sheet's preview, imports it and finds the cars", async ({
  openApp,
  site,
}) => {
  const ann = await signUp(site);
  const page = await openApp(ann);
  await button(page, /^Import/).click();
  await chooseFile(page, Buffer.from("Citroën DS", "latin1"));
  await expect(page.getByText("CSV UTF-8")).toBeVisible();
  await button(page, "Choose another list").click();

  await chooseFile(page, Buffer.from(SHEET));
  await button(page, "Fach: Keep in note").click();
  await page.getByRole("searchbox").fill("storage");
  await button(page, "Storage place").click();
  await expect(button(page, "Import")).toBeDisabled();
  await page.getByRole("radio", { name: "Apr 3, 2024" }).click();
  await button(page, /^Scale/).click();
  await button(page, "1:43").click();
  await expect(page.getByText("Line 5: Schuco, Opel")).toBeVisible();
  await expect(button(page, "Import 2 cars")).toBeEnabled();
  await expectAccessible(page);

  await button(page, "Import 2 cars").click();
  await expect(page.getByText("2 cars imported")).toBeVisible();
  await button(page, "See your cars").click();
  await expect(button(page, /Renault 5 Turbo/)).toBeVisible();
  const { cars } = await ann.call(routes.sync, { query: {} });
  expect(cars.find(({ make }) => make === "Renault")).toMatchObject({
    scaleId: ann.scaleId("1:43"),
    purchasePrice: "29.90",
    currency: "EUR",
    purchaseDate: "2024-04-03",
    storagePlace: "Oben",
  });
});

test("a pasted list survives a restart, comes in once and can be undone", async ({
  openApp,
  site,
}) => {
  const page = await openApp(await signUp(site), "import");
  const list = "- ’69 Dodge Charger\n- Twin Mill";
  async function paste() {
    await page.getByRole("radio", { name: "Pasted text" }).click();
    await field(page, "Your cars").fill(list);
    await button(page, "Preview").click();
    await expect(page.getByText("Dodge Charger", { exact: true }).last()).toBeVisible();
  }
  await paste();
  await page.reload();
  await expect(field(page, "Your cars")).toHaveValue(list);
  await button(page, "Preview").click();
  await button(page, "Import 2 cars").click();
  await button(page, "Import more").click();

  await paste();
  await expect(button(page, "Nothing new to import")).toBeDisabled();
  await button(page, "Back").click();
  await button(page, "Undo Pasted list").click();
  await button(page, "Undo").click();
  await expect(page.getByText("Removed 2 cars.")).toBeVisible();
  await button(page, "Back").click();
  await expect(page.getByText("No cars yet")).toBeVisible();
});
