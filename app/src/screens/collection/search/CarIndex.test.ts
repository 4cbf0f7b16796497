import { CAR_DEFAULTS, matchesSearch, searchableWords, searchTerms } from "@shelfpark/contract";
import fc from "fast-check";
import { expect, test } from "vitest";
import { CarIndex, SEARCHED_FIELDS } from "./CarIndex";
import { beginsNearly, hasEnoughLetters, letterBits } from "./nearMatch";

const cars = [
  { make: "Nissan", model: "GT-R", itemNumber: "HKG34", color: "Bayside Blue" },
  { make: "Citroën", model: "DS", series: "Car Culture", privateNote: "attic" },
  { make: "Chevrolet", model: "Z28", castingName: "'67 Camaro", color: "Gold" },
  { make: "Volkswagen", model: "Golf" },
  { make: "Lamborghini", model: "Miura" },
].map((fields) => ({ ...CAR_DEFAULTS, ...fields }));

function search(query: string) {
  const hits = new CarIndex().search(cars, query)!;
  return { models: hits.cars.map((car) => car.model), areNear: hits.areNear };
}

test.each([
  ["gtr", "GT-R"],
  ["blue NISSAN", "GT-R"],
  ["hkg3", "GT-R"],
  ["citroen", "DS"],
  ["culture", "DS"],
  ["’67 cam", "Z28"],
  ["gold", "Z28"],
])("%s finds only the %s", (query, model) => {
  expect(search(query)).toEqual({ models: [model], areNear: false });
});

test.each([
  ["camero", "Z28"],
  ["nisan gtr", "GT-R"],
  ["muira", "Miura"],
  ["miuura", "Miura"],
  ["wolkswagon", "Golf"],
  ["lambourgini", "Miura"],
])("%s is near the %s", (query, model) => {
  expect(search(query)).toEqual({ models: [model], areNear: true });
});

test.each(["hkg35", "gts", "gold volkswagen", "porsche", "attic"])("%s finds nothing", (query) => {
  expect(search(query).models).toEqual([]);
});

test("a query without a word is no search", () => {
  expect(new CarIndex().search(cars, " ’ - ")).toBeUndefined();
});

test("a word that was edited away counts as a typo again", () => {
  const index = new CarIndex();
  const misspelled = { ...CAR_DEFAULTS, model: "Camero" };
  const corrected = { ...misspelled, model: "Camaro" };
  expect(index.search([misspelled], "camero")).toEqual({ cars: [misspelled], areNear: false });
  expect(index.search([corrected], "camero")).toEqual({ cars: [corrected], areNear: true });
});

test("a typo finds a car that was added since it was last typed", () => {
  const index = new CarIndex();
  expect(index.search([], "muira")?.cars).toEqual([]);
  expect(index.search(cars, "muira")?.cars).toMatchObject([{ model: "Miura" }]);
});

test("exact hits are those of Explore's matching rule", () => {
  const text = fc.string({ unit: fc.constantFrom(..."abÉé1 -'車"), maxLength: 8 });
  const car = fc.record(Object.fromEntries(SEARCHED_FIELDS.map((field) => [field, text])));
  fc.assert(
    fc.property(fc.array(car), text, (drawn, query) => {
      const shelf = drawn.map((fields) => ({ ...CAR_DEFAULTS, ...fields }));
      const hits = new CarIndex().search(shelf, query);
      const expected = shelf.filter((one) =>
        matchesSearch(
          searchableWords(SEARCHED_FIELDS.map((field) => one[field])),
          searchTerms(query),
        ),
      );
      expect(hits?.areNear ? [] : (hits?.cars ?? shelf)).toEqual(expected);
    }),
  );
});

test("the quick check by letters rules out no word that is near", () => {
  const word = fc.string({ unit: fc.constantFrom(..."abcdя1"), minLength: 3, maxLength: 6 });
  fc.assert(
    fc.property(word, word, fc.constantFrom(1, 2), (text, term, typos) => {
      fc.pre(beginsNearly(text, term, typos));
      expect(hasEnoughLetters(letterBits(text), letterBits(term), typos)).toBe(true);
    }),
  );
  expect(hasEnoughLetters(letterBits("golf"), letterBits("gtro"), 1)).toBe(false);
});
