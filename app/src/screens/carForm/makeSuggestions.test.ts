import { expect, test } from "vitest";
import { knownMakes, suggestMakes } from "./makeSuggestions";

const makes = knownMakes(["Pontiac", "PORSCHE", "PORSCHE", null].map((make) => ({ make })));

test("one's most collected make comes first, in one's own spelling alone", () => {
  const suggested = suggestMakes(makes, "po");
  expect(suggested.slice(0, 2)).toEqual(["PORSCHE", "Pontiac"]);
  expect(suggested).not.toContain("Porsche");
});

test("any word's beginning matches, without its accents", () => {
  expect(suggestMakes(makes, "citroe")).toEqual(["Citroën"]);
  expect(suggestMakes(makes, "benz")).toContain("Mercedes-Benz");
});

test("nothing is suggested for an empty or a finished make", () => {
  expect(suggestMakes(makes, " ")).toEqual([]);
  expect(suggestMakes(makes, "Pontiac")).toEqual([]);
});
