import { routes } from "@shelfpark/contract";
import { recomputeRankings } from "@shelfpark/server/services/community/rankings";
import { signUpAdmin } from "../../support/admins";
import { signUp } from "../../support/collectors";
import { haggle, report, threadWithReply } from "../../support/reportable";
import type { Site } from "../../support/site";
import { openSocket } from "../../support/socket";
import { addUnposted, sell } from "./collection";

const LONGEST_MODEL = "300 SLR Uhlenhaut Coupé Mille Miglia Anniversary Edition 722";

/** Ann, an admin with something to see on every screen, under names and prices at their longest. */
export async function furnishedAccount(site: Site) {
  const [ann, bob, eve] = await Promise.all([
    signUpAdmin(site, { handle: "WAGONS_AND_MUSCLE_99" }),
    signUp(site, { handle: "MATCHBOX_MAN_OMAHA_1", country: "US" }),
    signUp(site),
  ]);
  const listing = { model: LONGEST_MODEL, year: 1955, forSale: true, askingPrice: "999999.99" };
  const album = await ann.call(routes.createAlbum, { body: { name: "Silver Arrows" } });
  const car = await ann.addCar({
    ...listing,
    purchasePrice: "999999.99",
    quantity: 3,
    albumIds: [album.id],
  });
  await sell(ann, car, "123456.78");
  await addUnposted(ann, { model: "Twin Mill" });
  const bobsCar = await bob.addCar(listing);

  await ann.call(routes.followUser, { params: bob });
  await bob.call(routes.followUser, { params: ann });
  await bob.call(routes.createComment, { params: car, body: { text: "Stunning" } });
  await ann.call(routes.blockUser, { params: eve });
  const { thread } = await threadWithReply(bob);
  const offer = await haggle(site, ann, bob);
  await report(ann, "message", offer);
  const socket = await openSocket(site.url, bob.accessToken);
  await socket.say(offer.conversationId, "w".repeat(80)).finally(socket.close);
  await ann.call(routes.requestManufacturer, { body: { name: "Atelier Miniatures" } });
  await recomputeRankings(site.ctx);
  return { ann, bob, eve, album, car, bobsCar, thread };
}
