import { expect, test } from "vitest";
import { findScales } from "./findScales";

const scales = [160, 116, 16, 1, 43.5, 43, 6].map((ratio) => ({
  id: String(ratio),
  label: `1:${ratio}`,
  ratio,
  sortOrder: 0,
  common: false,
}));
const found = (typed: string) => findScales(scales, typed).map((scale) => scale.label);

test.each(["16", "1/16", "1:16", "1 : 16", "1-16", "1 16", "1/16th"])(
  "%s finds 1:16 first",
  (typed) => {
    expect(found(typed)).toEqual(["1:16", "1:160"]);
  },
);

test("a decimal comma is read, and a word finds nothing", () => {
  expect(found("43,5")).toEqual(["1:43.5"]);
  expect(found("big")).toEqual([]);
});
