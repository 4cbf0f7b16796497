import { OTHER_MANUFACTURER_ID } from "@shelfpark/contract";
import { expect, test } from "vitest";
import { nearMatches } from "./nearMatches";

const manufacturers = ["Hot Wheels", "Matchbox", "Majorette", "IXO", "Other"].map((name) => ({
  id: name === "Other" ? OTHER_MANUFACTURER_ID : name,
  name,
  country: null,
  active: true,
}));

test.each([
  ["hotweels", ["Hot Wheels"]],
  ["Hot Wheels Premium Car Culture", ["Hot Wheels"]],
  ["Machbox", ["Matchbox"]],
  ["i.x.o.", ["IXO"]],
  ["Dixon Toys", []],
  ["Brother", []],
  ["?", []],
])("%s is near %j", (typed, names) => {
  expect(nearMatches(manufacturers, typed).map(({ name }) => name)).toEqual(names);
});
