import { CAR_DEFAULTS, newCarSchema, type CarFields } from "@shelfpark/contract";
import { expect, test } from "vitest";
import { readCarForm, toFormValues, typedChanges, type CarFormValues } from "./formValues";

const ID = "11111111-1111-4111-8111-111111111111";
const blank: CarFields = { ...CAR_DEFAULTS, currency: "USD" };
const required = {
  photoKeys: ["a".repeat(32)],
  manufacturerId: ID,
  scaleId: ID,
  make: "Nissan",
  model: "Skyline",
};
const saved: CarFields = {
  ...blank,
  ...required,
  year: 1999,
  color: "Blue",
  currentValue: "12.50",
};

function read(car: CarFields, typed: Partial<CarFormValues>, needsPhoto = true) {
  return readCarForm({ ...toFormValues(car), ...typed }, car, needsPhoto);
}

test("an untouched form changes nothing", () => {
  expect(read(saved, {})).toEqual({ patch: {} });
});

test("a blank form names every missing field at once", () => {
  expect(read(blank, { make: "  " }).problems).toEqual({
    photoKeys: "Add at least one photo.",
    manufacturerId: "Choose a manufacturer.",
    scaleId: "Choose a scale.",
    make: "Make is required.",
    model: "Model is required.",
  });
});

test("what is typed becomes a car that the server's schema takes as it is", () => {
  const typed = {
    ...required,
    year: " 1967 ",
    purchasePrice: "1.234,56",
    currentValue: "0",
    quantity: "3",
  };
  const { patch, problems } = read(blank, typed);
  expect(problems).toBeUndefined();
  expect(patch).toEqual({
    ...required,
    year: 1967,
    purchasePrice: "1234.56",
    currentValue: "0.00",
    quantity: 3,
  });
  const car = { ...blank, ...patch, id: ID };
  expect(newCarSchema.parse(car)).toEqual(car);
});

test("an edit holds only what changed in meaning, and an emptied field is null", () => {
  const typed = {
    make: "Nissan ",
    currentValue: "$12,5",
    color: "",
    year: "",
    series: "Boulevard",
  };
  expect(read(saved, typed).patch).toEqual({ color: null, year: null, series: "Boulevard" });
});

test("a draft holds the changed fields as typed, mistakes included", () => {
  const typed = { year: "19x", currentValue: "12,5" };
  expect(typedChanges({ ...toFormValues(saved), ...typed }, saved)).toEqual(typed);
});

test.each([
  ["year", "1800", /^Enter a year from 1900/],
  ["year", "2e3", /^Enter a year from 1900/],
  ["quantity", "", /^Enter a whole number/],
  ["quantity", "1.5", /^Enter a whole number/],
  ["currentValue", "1,234", /two ways/],
  ["purchaseDate", "2026-02-30", /^Enter a date/],
  ["make", "x".repeat(61), /up to 60/],
])("%s refuses %j", (name, text, message) => {
  expect(read(saved, { [name]: text }).problems).toEqual({
    [name]: expect.stringMatching(message),
  });
});

test("an asking price is needed, and checked, only while the car is for sale", () => {
  expect(read(saved, { forSale: true }).problems).toEqual({
    askingPrice: "Enter an asking price.",
  });
  expect(read(saved, { forSale: true, askingPrice: "-4" }).problems).toEqual({
    askingPrice: "An amount can't be negative.",
  });
  expect(read(saved, { askingPrice: "-4" })).toEqual({ patch: {} });
});

test("an unposted car needs only its model, until it gets a photo", () => {
  const unposted = { ...blank, model: "Twin Mill" };
  expect(read(unposted, { color: "Red" }, false)).toEqual({ patch: { color: "Red" } });
  const { problems } = read(unposted, { photoKeys: required.photoKeys }, false);
  expect(Object.keys(problems!)).toEqual(["manufacturerId", "scaleId", "make"]);
});

test("a sold car can be edited, though its quantity is 0", () => {
  expect(read({ ...saved, quantity: 0 }, { notes: "Went to Sam" })).toEqual({
    patch: { notes: "Went to Sam" },
  });
});
