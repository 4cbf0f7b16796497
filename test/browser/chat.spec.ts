import type { Page, WebSocketRoute } from "@playwright/test";
import { routes } from "@shelfpark/contract";
import { messagesAfter, startChat } from "../support/chat";
import { signUp } from "../support/collectors";
import { smallPhoto } from "../support/photos";
import { answerWithPhotos } from "./support/carForm";
import { cutNetwork, restoreNetwork, storedRecords } from "./support/device";
import { button, expect, field, openTab, test } from "./support/fixtures";

const chatOn = (page: Page) => page.getByRole("log", { name: "Messages" });
const tab = (page: Page, name: string) => page.getByRole("tab", { name, exact: true });

async function write(page: Page, text: string) {
  await field(page, "Message").fill(text);
  await button(page, "Send").click();
}

async function attachPhoto(page: Page) {
  await button(page, "Add a photo").click();
  await answerWithPhotos(page, "Choose from library", [await smallPhoto()]);
  await button(page, "Remove photo 1").waitFor();
}

/** Restarts the app with its socket on a switch. */
async function switchableSocket(page: Page) {
  let isUp = true;
  const lines: WebSocketRoute[] = [];
  await page.routeWebSocket("**/ws", (line) => {
    if (isUp) lines.push(line, line.connectToServer());
    else void line.close();
  });
  await page.reload();
  return async (up: boolean) => {
    isUp = up;
    await Promise.all(lines.splice(0).map((line) => line.close()));
  };
}

test("acceptance 9: B follows A and writes, and A sees it unread", async ({ site, openApp }) => {
  const [ann, bob] = await Promise.all([signUp(site), signUp(site)]);
  const [anns, bobs] = await Promise.all([openApp(ann), openApp(bob, `collectors/${ann.id}`)]);
  await button(bobs, "Follow").click();
  await button(bobs, "Message").click();
  await write(bobs, "<b>Nice</b> shelf 🚗");
  await expect(chatOn(bobs)).toContainText(/Today.*<b>Nice<\/b> shelf 🚗.*Sent/);
  await expect.poll(() => ann.call(routes.getMe)).toMatchObject({ followerCount: 1 });

  await tab(anns, "Community, 1 unread").click();
  await openTab(anns, "Messages");
  await button(anns, new RegExp(`^${bob.handle}, 1 unread, <b>Nice`)).click();
  await expect(chatOn(bobs)).toContainText("Read");

  await attachPhoto(anns);
  await write(anns, "Thanks, here's my latest");
  await expect(chatOn(bobs)).toContainText("Thanks, here's my latest");
  await expect(button(bobs, "View photo").locator("img")).toHaveJSProperty("naturalWidth", 64);
  await expect(button(bobs, "View photo").locator("img")).toHaveAttribute("src", /medium\.webp\?/);
  await button(bobs, ann.handle).click();
  await expect(button(bobs, "Unfollow")).toBeVisible();

  await button(anns, "Back").click();
  await expect(tab(anns, "Community")).toBeVisible();
});

test("a chat catches up after a cut, and unsent messages outlive a restart", async ({
  site,
  openApp,
}) => {
  const { ann, bob, id } = await startChat(site);
  const offer = async (from: number, to: number) => {
    for (let price = from; price <= to; price++) await ann.socket.say(id, `Offer ${price}.`);
  };
  await offer(1, 30);
  const page = await openApp({ ...bob, accessToken: "expired" }, `chat?conversationId=${id}`);
  const setSocket = await switchableSocket(page);
  await write(page, "No deal");
  await expect(chatOn(page)).toContainText("Sent");

  await setSocket(false);
  await offer(31, 60);
  await setSocket(true);
  await expect(chatOn(page)).toContainText("Offer 60.");
  // The first missed one is on neither newest page, and the first of all is on an older page.
  await chatOn(page).hover();
  for (const text of ["Offer 31.", "Offer 1."]) {
    const scrollBack = () => page.mouse.wheel(0, -800).then(() => chatOn(page).textContent());
    await expect.poll(scrollBack, { intervals: [100] }).toContain(text);
  }

  await Promise.all([cutNetwork(page), setSocket(false)]);
  await attachPhoto(page);
  await write(page, "From the swap meet");
  await write(page, "No signal in here");
  const stored = async () => [...(await storedRecords(page, bob.id)).values()].join();
  await expect.poll(stored).toMatch(/swap meet.*No signal/);
  await page.reload();
  await expect(chatOn(page).getByText("Sending")).toHaveCount(2);

  await button(page, "Back").click();
  await Promise.all([restoreNetwork(page), setSocket(true)]);
  await expect
    .poll(() => messagesAfter(ann, id, 61))
    .toMatchObject([
      { text: "From the swap meet", imageKey: expect.any(String) },
      { text: "No signal in here" },
    ]);
});

test("a buyer asks about a car, retries a photo, then blocks and reports", async ({
  site,
  openApp,
}) => {
  const { ann, bob, id } = await startChat(site);
  const car = await ann.addCar({ forSale: true, askingPrice: "40" });
  const page = await openApp(bob, `cars/${car.id}`);
  await button(page, "Contact seller").click();
  await expect(button(page, "Nissan Skyline GT-R $40.00")).toBeVisible();

  const error = { code: "bad_photo", message: "That photo can't be read." };
  await page.route("**/media", (route) => route.fulfill({ status: 400, json: { error } }));
  await attachPhoto(page);
  await write(page, "Trade for this?");
  await expect(chatOn(page)).toContainText(error.message);
  await page.unroute("**/media");
  await button(page, /^Not sent — tap to retry/).click();
  const { message } = await ann.socket.next("message.new");
  expect(message).toMatchObject({ text: "Trade for this?", car: { id: car.id } });

  const scam = await ann.socket.say(id, "Gift cards only");
  async function choose(action: string) {
    await button(page, "Chat options").click();
    await button(page, action).click();
  }
  async function sendReport() {
    await page.getByText("Scam or fake").click();
    await button(page, "Send report").click();
    await expect(page.getByRole("dialog")).toHaveCount(0);
  }
  await choose("Block collector");
  await button(page, "Block").click();
  await expect(page.getByText("no longer reply")).toBeVisible();
  await choose("Report collector");
  await sendReport();
  await choose("Report a message");
  await button(page, "Report: Gift cards only").click();
  await sendReport();
  const reports = site.db.selectFrom("reports").select("targetId").where("reporterId", "=", bob.id);
  expect(await reports.orderBy("seq").execute()).toEqual([
    { targetId: ann.id },
    { targetId: scam.id },
  ]);

  await site.db.updateTable("messages").set({ removed: true }).where("id", "=", scam.id).execute();
  await site.db
    .updateTable("users")
    .set({ deletedAt: new Date() })
    .where("id", "=", ann.id)
    .execute();
  await page.reload();
  await expect(page.getByRole("heading", { name: "Deleted user" })).toBeVisible();
  await expect(chatOn(page)).toContainText("Removed by moderator");
  await expect(button(page, /Skyline/)).toHaveCount(0);
});
