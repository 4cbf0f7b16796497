import { signUp, uniqueHandle } from "../support/collectors";
import { cameraPhoto } from "../support/photos";
import { button, expect, field, test } from "./support/fixtures";
import { askForCode } from "./support/signIn";

test.use({ locale: "de-DE" });

test("a newcomer signs in by mail, makes a profile and stays signed in", async ({ page, site }) => {
  const taken = await signUp(site);
  const handle = uniqueHandle();
  const email = `${handle}@example.test`;
  await page.goto(site.url);
  await askForCode(page, ` ${email.toUpperCase()} `);

  const code = site.codeFor(email);
  await field(page, "Code").fill(code === "00000000" ? "11111111" : "00000000");
  await button(page, "Continue").click();
  await expect(page.getByRole("alert")).toContainText("That code isn't right");
  await field(page, "Code").fill(`${code.slice(0, 4)} ${code.slice(4)}`);
  await button(page, "Continue").click();

  await expect(button(page, "Currency: EUR")).toBeVisible();
  await button(page, "Add a photo").click();
  const chooser = page.waitForEvent("filechooser");
  await button(page, "Choose from library").click();
  await (
    await chooser
  ).setFiles({ name: "me.jpg", mimeType: "image/jpeg", buffer: await cameraPhoto() });
  await expect(button(page, "Remove")).toBeVisible();
  await button(page, /^Country/).click();
  await page.getByRole("searchbox").fill("germny");
  await button(page, "Germany").click();

  await field(page, "Handle").fill(taken.handle.toUpperCase());
  await button(page, "Start collecting").click();
  await expect(page.getByRole("alert")).toHaveText("That handle is taken. Try another.");
  await field(page, "Handle").fill(handle);
  await button(page, "Start collecting").click();
  await expect(page.getByRole("tab", { name: "Collection", selected: true })).toBeVisible();

  await page.reload();
  await expect(page.getByRole("tab", { name: "Collection", selected: true })).toBeVisible();
  const user = await site.db
    .selectFrom("users")
    .selectAll()
    .where("email", "=", email)
    .executeTakeFirst();
  expect(user).toMatchObject({
    handle,
    country: "DE",
    defaultCurrency: "EUR",
    avatarKey: expect.any(String),
  });
});
