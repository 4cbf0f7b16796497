import { expect, test } from "vitest";
import { offeredActions } from "./offeredActions";

const posted = {
  owned: true,
  quantity: 1,
  photoKeys: ["key"],
  private: false,
  removed: false,
  forSale: false,
};

test.each([
  ["posted", {}, "edit list", "edit albums list sell hide copy delete"],
  [
    "for sale",
    { forSale: true },
    "edit sell",
    "edit albums editListing endListing sell hide copy delete",
  ],
  ["private", { private: true }, "edit list", "edit albums list sell show copy delete"],
  ["unposted", { photoKeys: [] }, "edit addPhoto", "edit addPhoto albums sell copy delete"],
  ["planned", { owned: false }, "edit gotIt", "edit gotIt albums copy delete"],
  ["sold", { quantity: 0 }, "edit", "edit albums copy delete"],
  ["removed", { removed: true, forSale: true }, "delete", "delete"],
])("a %s car is offered only what the server would take", (_, standing, bar, menu) => {
  expect(offeredActions({ ...posted, ...standing })).toEqual({
    bar: bar.split(" "),
    menu: menu.split(" "),
  });
});
