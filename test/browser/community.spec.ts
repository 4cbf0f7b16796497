import type { Page } from "@playwright/test";
import { routes } from "@shelfpark/contract";
import { recomputeRankings } from "@shelfpark/server/services/community/rankings";
import { signUpAdmin } from "../support/admins";
import { addReplies, replyTo, startThread } from "../support/boards";
import { signUp } from "../support/collectors";
import { smallPhoto } from "../support/photos";
import { addPhotos, answerWithPhotos, pick, shownCarId } from "./support/carForm";
import { cutNetwork, restoreNetwork } from "./support/device";
import { button, expect, field, openTab, test } from "./support/fixtures";

const text = (page: Page, words: string) => page.getByText(words).filter({ visible: true });
const heading = (page: Page, name: string) => page.getByRole("heading", { name, exact: true });
const choose = (page: Page, name: string) => page.getByRole("radio", { name }).click();

async function reply(page: Page, words: string) {
  await field(page, "Write a reply").fill(words);
  await button(page, "Send").click();
  await expect(field(page, "Write a reply")).toBeEmpty();
  await expect(text(page, words)).toBeInViewport({ ratio: 1 });
}

test("acceptance 10: a thread in Trading gets a reply, and its author is notified", async ({
  site,
  openApp,
}) => {
  const [ann, bob, photo] = await Promise.all([signUp(site), signUp(site), smallPhoto()]);
  const [anns, bobs] = await Promise.all([openApp(ann, "community"), openApp(bob, "community")]);
  await button(anns, /^Trading/).click();
  await button(anns, "New thread").click();
  await field(anns, "Message").fill("Carded or loose.");
  await button(anns, "Post in Trading").click();
  await expect(anns.getByRole("alert")).toHaveText("A title needs at least 3 characters.");
  await field(anns, "Title").fill("Wanted: 510 wagon");
  await addPhotos(anns, [photo, photo]);
  await button(anns, "Back").click();
  await expect(heading(anns, "No threads yet")).toBeVisible();
  await anns.reload();
  await button(anns, "New thread").click();
  await button(anns, "Post in Trading").click();
  await expect(heading(anns, "Wanted: 510 wagon")).toBeVisible();
  await button(anns, "Back").click();

  await button(bobs, /^Trading/).click();
  await button(bobs, /Wanted: 510 wagon Carded or loose\. 0 replies/).click();
  await button(bobs, "View photo 2 of 2").click();
  await button(bobs, "Close").click();
  await button(bobs, "Add a photo").click();
  await answerWithPhotos(bobs, "Choose from library", [photo]);
  await expect(button(bobs, "Remove photo 1")).toBeVisible();
  await expect(bobs.getByLabel("Adding photos")).toBeHidden();

  // The reply arrives, but its answer is lost.
  const refusal = { status: 503, json: { error: { code: "busy", message: "Try again soon." } } };
  await bobs.route("**/replies", (route) => route.fetch().then(() => route.fulfill(refusal)), {
    times: 1,
  });
  await field(bobs, "Write a reply").fill("I have a spare");
  await button(bobs, "Send").click();
  await expect(bobs.getByRole("alert")).toHaveText("Not sent. Try again soon.");
  await button(bobs, "Send").click();
  await expect(heading(bobs, "1 reply")).toBeVisible();

  await expect(button(anns, /Wanted: 510 wagon.* 1 reply/)).toBeVisible();
  await button(anns, "Back").click();
  await openTab(anns, "Explore");
  await button(anns, "Notifications, 1 unread").click();
  await button(anns, /replied to your thread, Wanted: 510 wagon, I have a spare/).click();
  await expect(button(anns, "View photo 1 of 1")).toBeVisible();

  await button(anns, `Options for ${ann.handle}'s thread`).click();
  await button(anns, "Delete thread").click();
  await button(anns, "Delete").click();
  await expect(heading(anns, "Notifications")).toBeVisible();
  await bobs.reload();
  for (const words of ["This post was deleted", "I have a spare", "takes no more replies"]) {
    await expect(text(bobs, words)).toBeVisible();
  }
});

test("one's reply is in view at once, in a short thread and in one of 20,000", async ({
  site,
  openApp,
}) => {
  const [ann, bob, admin] = await Promise.all([signUp(site), signUp(site), signUpAdmin(site)]);
  const thread = await startThread(ann);
  await replyTo(ann, thread, { body: "Gift cards only" });
  const page = await openApp(bob, `threads/${thread.id}`);
  await button(page, `Options for ${ann.handle}'s reply`).click();
  await button(page, "Report reply").click();
  await choose(page, "Spam");
  await button(page, "Send report").click();
  await expect(text(page, "Report sent")).toBeVisible();
  const reported = site.db.selectFrom("reports").select("id").where("reporterId", "=", bob.id);
  await admin.call(routes.removeReported, { params: await reported.executeTakeFirstOrThrow() });

  await addReplies(site.db, thread, [ann.id], 19);
  await page.reload();
  await expect(text(page, "Removed by moderator")).toBeVisible();
  await reply(page, "At the end");
  await button(page, `Options for ${bob.handle}'s reply`).click();
  await button(page, "Delete reply").click();
  await button(page, "Delete").click();
  await expect(text(page, "At the end")).toBeHidden();

  await addReplies(site.db, thread, [ann.id], 19_980);
  await page.reload();
  await expect(heading(page, "20,000 replies")).toBeVisible();
  await reply(page, "Late to the party");
  await expect(heading(page, "20,001 replies")).toBeVisible();
  await expect(text(page, "Reply 19980")).toBeInViewport();
  await button(page, "Newest first").click();
  await expect(text(page, "Removed by moderator")).toBeInViewport();
});

test("rankings show one's place and open their rows, and both panes say when they're offline", async ({
  site,
  openApp,
}) => {
  const [ann, bob] = [await signUp(site), await signUp(site)];
  const manufacturerId = ann.manufacturerId("Schuco");
  const car = await ann.addCar({ manufacturerId, make: "BMW", model: "Isetta" });
  await bob.addCar({ manufacturerId });
  await bob.call(routes.likeCar, { params: car });
  await bob.call(routes.followUser, { params: ann });
  await recomputeRankings(site);

  const page = await openApp(bob, "community");
  await openTab(page, "Rankings");
  await expect(heading(page, "You're not ranked yet")).toBeVisible();
  await expect(text(page, "Updated every hour · ")).toBeVisible();
  await button(page, new RegExp(`${ann.handle}, 1 follower$`)).click();
  await expect(page).toHaveURL(new RegExp(ann.id));
  await button(page, "Back").click();

  await choose(page, "Largest collections");
  await expect(heading(page, "You're #2 with 1 car")).toBeVisible();
  await expect(button(page, `Place 1, ${ann.handle}, 1 car`)).toBeVisible();
  await pick(page, "Manufacturer", "Minichamps");
  await expect(heading(page, "First place is open")).toBeVisible();

  const likedCar = button(page, new RegExp(`BMW Isetta, ${ann.handle}, 1 like$`));
  await choose(page, "Most liked");
  await likedCar.click();
  expect(await shownCarId(page, "BMW Isetta")).toBe(car.id);
  await button(page, "Back").click();
  await choose(page, "All time");
  await expect(likedCar).toBeVisible();

  await cutNetwork(page);
  for (const pane of ["Boards", "Rankings"]) {
    await openTab(page, pane);
    await expect(heading(page, "You're offline")).toBeVisible();
    await expect(button(page, "Retry")).toBeVisible();
  }
  await restoreNetwork(page);
  await openTab(page, "Boards");
  await expect(button(page, /^Trading/)).toBeVisible();
});
