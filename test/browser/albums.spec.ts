import { routes } from "@shelfpark/contract";
import { signUp } from "../support/collectors";
import { card, expectGrid } from "./support/collection";
import { button, expect, field, test } from "./support/fixtures";

test("an album is made, filled, renamed and deleted, and its cars stay", async ({
  site,
  openApp,
}) => {
  const ann = await signUp(site);
  const micra = await ann.addCar({ model: "Micra" });
  await ann.addCar({ model: "Silvia" });
  const onServer = async () => (await ann.call(routes.listAlbums)).items;
  const page = await openApp(ann, "albums");
  async function chooseOption(name: string) {
    await button(page, "Album options").click();
    await button(page, name).click();
  }

  await button(page, "New album").click();
  await button(page, "Create").click();
  await expect(page.getByRole("alert")).toHaveText("Album name is required.");
  await field(page, "Album name").fill("JDM");
  await button(page, "Create").click();
  await button(page, "Add cars").click();
  await card(page, "Micra").click();
  await card(page, "Silvia").click();
  await button(page, "Add 2 cars").click();
  await expect(button(page, "Album options")).toBeVisible();
  await expectGrid(page, ["Nissan Silvia", "Nissan Micra"]);

  await chooseOption("Select or remove cars");
  await card(page, "Silvia").click();
  await button(page, "Remove").click();
  await expectGrid(page, ["Nissan Micra"]);
  await chooseOption("Rename album");
  await field(page, "Album name").fill("Kei cars");
  await button(page, "Rename").click();
  await expect
    .poll(async () => (await onServer())[3])
    .toMatchObject({ name: "Kei cars", carIds: [micra.id] });
  await button(page, "Back").click();
  await expect(button(page, "Kei cars, 1 car").locator("img")).toBeVisible();

  await button(page, "Kei cars, 1 car").click();
  await chooseOption("Delete album");
  await button(page, "Delete").click();
  await expect.poll(onServer).toHaveLength(3);
  expect(await ann.call(routes.getMe)).toMatchObject({ carCount: 2 });

  await button(page, "Favorites, 0 cars").click();
  await button(page, "Album options").click();
  await expect(button(page, "Rename album")).toBeVisible();
  await expect(button(page, "Delete album")).toBeHidden();
});
