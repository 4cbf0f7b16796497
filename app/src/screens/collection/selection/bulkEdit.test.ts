import { OTHER_MANUFACTURER_ID } from "@shelfpark/contract";
import { expect, test } from "vitest";
import { readBulkEdit } from "./bulkEdit";

test.each([
  ["currentValue", "12,5", { currentValue: "12.50" }],
  ["series", " Boulevard ", { series: "Boulevard" }],
  ["private", "private", { private: true }],
  ["private", "public", { private: false }],
  [
    "manufacturerId",
    OTHER_MANUFACTURER_ID,
    { manufacturerId: OTHER_MANUFACTURER_ID, requestedManufacturer: null },
  ],
] as const)("%s takes %j", (name, value, patch) => {
  expect(readBulkEdit(name, value)).toEqual({ patch });
});

test.each(["manufacturerId", "scaleId", "private"] as const)("%s needs a choice", (name) => {
  expect(readBulkEdit(name, null)).toEqual({ problem: "Choose one first." });
});

test("a blank clears nothing", () => {
  expect(readBulkEdit("currentValue", " ")).toEqual({ problem: "Fill this in first." });
});
