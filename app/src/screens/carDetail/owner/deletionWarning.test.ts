import { expect, test } from "vitest";
import { deletionWarning } from "./deletionWarning";

const posted = { photoKeys: ["key"], sales: [] };

test.each([
  ["a posted car", {}, false, ["photos", "post"]],
  ["a subscriber's car", {}, true, ["photos"]],
  ["a car with sales", { sales: [{}] }, true, ["photos", "sales"]],
  ["an unposted car", { photoKeys: [] }, false, []],
  ["a car that is yet to upload", { pending: { isNew: true } }, false, []],
])("deleting %s warns only of what is lost", (_, fields, isSubscribed, losses) => {
  const warning = deletionWarning({ ...posted, ...fields }, isSubscribed);
  expect(warning.match(/photos|sales|post/g) ?? []).toEqual(losses);
});
