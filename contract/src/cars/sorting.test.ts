import { expect, test } from "vitest";
import { CAR_DEFAULTS } from "./fields";
import { sortCars, type CarSort } from "./sorting";

const catalog = {
  manufacturersById: new Map(["Tomica", "AUTOart", "Élicor"].map((name) => [name, { name }])),
  scalesById: new Map([8, 16, 64, 100].map((ratio) => [`1:${ratio}`, { ratio }])),
};

/** The values of cars that were added in the given order, sorted up and then down. */
function bothWays(sort: CarSort, field: string, values: unknown[]) {
  const cars = values.toReversed().map((value) => ({ ...CAR_DEFAULTS, [field]: value, value }));
  return (["asc", "desc"] as const).map((order) =>
    sortCars(cars, { sort, order }, catalog).map((car) => car.value),
  );
}

test("text ignores case and accents; empty values go last and ties to the newer car", () => {
  expect(bothWays("make", "make", ["Skoda", null, "audi", "Škoda", "Volvo", "SKODA"])).toEqual([
    ["audi", "SKODA", "Škoda", "Skoda", "Volvo", null],
    ["Volvo", "SKODA", "Škoda", "Skoda", "audi", null],
  ]);
});

test.each([
  ["manufacturer", "manufacturerId", ["AUTOart", "Élicor", "Tomica"]],
  ["scale", "scaleId", ["1:8", "1:16", "1:64", "1:100"]],
  ["year", "year", [1900, 1967, 2020]],
  ["value", "currentValue", ["0.00", "9.99", "10.00"]],
  ["value", "purchasePrice", ["0.00", "9.99", "10.00"]],
] as const)("%s follows %s", (sort, field, rising) => {
  const [least, ...others] = rising;
  expect(bothWays(sort, field, [null, ...others, least])).toEqual([
    [...rising, null],
    [...rising.toReversed(), null],
  ]);
});

test("the date added runs from the oldest car to the newest, and back", () => {
  expect(bothWays("createdAt", "model", ["b", "c", "a"])).toEqual([
    ["b", "c", "a"],
    ["a", "c", "b"],
  ]);
});
