import { CAR_DEFAULTS, type OwnCar } from "@shelfpark/contract";
import { expect, test } from "vitest";
import { findDuplicates, indexForDuplicates, type Described } from "./duplicates";

const skyline = {
  ...CAR_DEFAULTS,
  manufacturerId: "hot-wheels",
  scaleId: "64",
  make: "Nissan",
  model: "Skyline GT-R",
  year: 1999,
  color: "Blue",
  itemNumber: "HKC-27",
  removed: false,
} as OwnCar;

function matches(typed: Partial<Described>, cars = [skyline]) {
  const named = { ...CAR_DEFAULTS, make: "nissan", model: "SKYLINE gtr", ...typed };
  return findDuplicates(indexForDuplicates(cars), named);
}

test.each<[string, Partial<Described>]>([
  ["the name alone, however it is spelled", {}],
  ["the make written into the model", { make: "", model: "Nissan Skyline GT-R" }],
  ["details that agree", { color: " blue", year: "1999", scaleId: "64" }],
  ["a detail that the car lacks", { series: "Boulevard" }],
  [
    "the maker's item number under another name",
    { model: "R34", manufacturerId: "hot-wheels", itemNumber: "hkc27" },
  ],
  ["both name and number, once", { manufacturerId: "hot-wheels", itemNumber: "HKC27" }],
])("a duplicate is found by %s", (_, typed) => {
  expect(matches(typed)).toEqual([skyline]);
});

test.each<Partial<Described>>([
  { model: "" },
  { model: "Skyline" },
  { color: "Red" },
  { scaleId: "18" },
  { manufacturerId: "tomica" },
  { itemNumber: "HKC28" },
  { model: "Supra", manufacturerId: "tomica", itemNumber: "HKC-27" },
])("%j is another car", (typed) => {
  expect(matches(typed)).toEqual([]);
});

test("a wishlist car is a duplicate, and a sold or removed one isn't", () => {
  const wish = { ...skyline, owned: false };
  expect(matches({}, [{ ...skyline, quantity: 0 }, { ...skyline, removed: true }, wish])).toEqual([
    wish,
  ]);
});
