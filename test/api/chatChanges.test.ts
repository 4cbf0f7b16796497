import { randomUUID } from "node:crypto";
import { routes } from "@shelfpark/contract";
import { expect, test } from "vitest";
import { signUpAdmin } from "../support/admins";
import { startChat } from "../support/chat";
import { report } from "../support/reportable";
import { siteForTests } from "../support/siteForTests";

const site = await siteForTests();
const admin = await signUpAdmin(site);
const remove = async (reporter, type, target) =>
  admin.call(routes.removeReported, { params: await report(reporter, type, target) });

/** Waits until Bob's open chat is told of a change, and gives what it then fetches. */
async function refetched({ bob, params }) {
  expect(await bob.socket.next("conversation.changed")).toMatchObject({
    conversationId: params.id,
  });
  return bob.call(routes.getConversation, { params });
}

test("an open chat is told when its car goes out of sight or changes price", async () => {
  const chat = await startChat(site);
  const sale = { id: randomUUID(), price: "5", currency: "USD", soldOn: "2026-01-01" };
  for (const [route, body, card] of [
    [routes.updateCar, { private: true }, null],
    [routes.updateCar, { askingPrice: "7" }, { askingPrice: "7.00" }],
    [routes.recordSale, sale, null],
    [routes.deleteCar, undefined, null],
  ]) {
    const car = await chat.ann.addCar({ forSale: true, askingPrice: "9" });
    await chat.bob.socket.say(chat.id, { text: "Is it mint?", carId: car.id });
    await chat.ann.call(route, { params: car, body });
    expect((await refetched(chat)).lastMessage).toMatchObject({ car: card });
  }
});

test("it is told nothing of an edit that only the owner can see", async () => {
  const { ann, bob, id } = await startChat(site);
  const car = await ann.addCar();
  await bob.socket.say(id, { text: "Is it mint?", carId: car.id });
  await ann.call(routes.updateCar, { params: car, body: { purchasePrice: "3" } });
  await bob.socket.say(id, "Well?");
  expect(bob.socket.frames.map(({ type }) => type)).not.toContain("conversation.changed");
});

test("it is told of a removed message, and whenever writing ends or resumes", async () => {
  const chat = await startChat(site);
  const { ann, bob } = chat;
  await remove(bob, "message", await ann.socket.say(chat.id, "Wire the money first"));
  expect((await refetched(chat)).lastMessage).toMatchObject({ removed: true, text: null });

  for (const [change, readOnly] of [
    [() => ann.call(routes.blockUser, { params: bob }), true],
    [() => ann.call(routes.unblockUser, { params: bob }), false],
    [() => remove(bob, "user", ann), true],
    [() => admin.call(routes.liftSuspension, { params: ann }), false],
    [() => ann.call(routes.deleteMe), true],
  ]) {
    await change();
    expect(await refetched(chat)).toMatchObject({ readOnly });
  }
});
