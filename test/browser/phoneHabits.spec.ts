import { routes } from "@shelfpark/contract";
import { signUp } from "../support/collectors";
import { cutNetwork, restoreNetwork } from "./support/device";
import { button, expect, field, test } from "./support/fixtures";

test("a sheet waits behind a tapped push, and a field stays in sight above a keyboard", async ({
  site,
  openApp,
}) => {
  const [ann, bob] = await Promise.all([signUp(site), signUp(site)]);
  const car = await ann.addCar({ model: "W".repeat(60) });
  await bob.call(routes.followUser, { params: { id: ann.id } });
  const { items } = await ann.call(routes.listNotifications);
  const page = await openApp(ann, `cars/${car.id}`);

  // One long word stays inside its row, and a sheet's title shows whole lines only.
  await button(page, "More actions").click();
  const title = page.getByRole("dialog").getByRole("heading");
  await expect(title).toBeInViewport({ ratio: 1 });
  const lines = (text: Element) =>
    text.clientHeight / parseFloat(getComputedStyle(text).lineHeight);
  expect(await title.evaluate(lines)).toBe(2);
  await button(page, "Close").click();
  await expect(title).toBeHidden();

  await button(page, "Mark for sale").click();
  await field(page, "Asking price").fill("40");
  await page.evaluate(`deliverPush(${JSON.stringify({ ...items[0], opened: true })})`);
  await expect(button(page, "Follow back")).toBeVisible();
  await expect.poll(() => ann.call(routes.countUnreadNotifications)).toEqual({ count: 0 });
  await button(page, "Back").click();
  await expect(field(page, "Asking price")).toHaveValue("40");
  await button(page, "Close").click();

  await button(page, "Edit").click();
  await field(page, "Model").focus();
  await page.setViewportSize({ width: 390, height: 320 });
  await expect(field(page, "Model")).toBeInViewport({ ratio: 1 });
});

test("a first message can be written offline, and a draft outlasts the reconnect", async ({
  site,
  openApp,
}) => {
  const [ann, bob] = await Promise.all([signUp(site), signUp(site)]);
  const car = await ann.addCar();
  const page = await openApp(bob, `cars/${car.id}`);
  await button(page, "Message owner").waitFor();

  await cutNetwork(page);
  await button(page, "Message owner").click();
  await field(page, "Message").fill("Would you trade it?");
  await button(page, "Send").click();
  await expect(page.getByRole("log")).toContainText("Sending");
  await field(page, "Message").fill("I have a");

  await restoreNetwork(page);
  await expect(page.getByRole("log")).toContainText(/Would you trade it\?.*Sent/);
  await expect(field(page, "Message")).toHaveValue("I have a");
  expect((await ann.call(routes.listConversations)).items).toMatchObject([
    { unreadCount: 1, lastMessage: { text: "Would you trade it?" } },
  ]);
});
