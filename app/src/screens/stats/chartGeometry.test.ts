import fc from "fast-check";
import { expect, test } from "vitest";
import { nearestIndex, PLOT_HEIGHT, PLOT_INSET, plotOf } from "./chartGeometry";

const day = (number: number) => new Date(Date.UTC(2020, 0, 1 + number)).toISOString().slice(0, 10);

test("points are as far apart as their dates, and a tap takes the nearest", () => {
  const points = [0, 10, 100].map((number) => ({ date: day(number), value: 1 }));
  const { spots } = plotOf(points, day(0), 100 + 2 * PLOT_INSET);
  expect(spots.map(({ x }) => x - PLOT_INSET)).toEqual([0, 10, 100]);
  expect([-20, 50, 60].map((x) => nearestIndex(spots, x + PLOT_INSET))).toEqual([0, 1, 2]);
});

test.each([
  [[0], [1, 0]],
  [[12.5], [15, 10, 5, 0]],
  [
    [2, 3],
    [3, 2, 1],
  ],
  [
    [2950, 3120],
    [3150, 3100, 3050, 3000, 2950, 2900],
  ],
])("the axis for %j is %j", (values, levels) => {
  const points = values.map((value, index) => ({ date: day(index + 1), value }));
  expect(plotOf(points, day(0), 300).levels.map(({ value }) => value)).toEqual(levels);
});

test("any series of 1 to 2,000 points fits its plot, under 2 to 6 labels", () => {
  const series = fc.array(
    fc.nat().map((cents) => cents / 100),
    { minLength: 1, maxLength: 2000, size: "max" },
  );
  fc.assert(
    fc.property(series, (values) => {
      const points = values.map((value, index) => ({ date: day(index + 1), value }));
      const { spots, levels } = plotOf(points, day(0), 300);
      expect(spots.every(({ x, y }) => x > 0 && x < 300 && y > 0 && y < PLOT_HEIGHT)).toBe(true);
      expect(levels.length).toBeGreaterThanOrEqual(2);
      expect(levels.length).toBeLessThanOrEqual(6);
    }),
  );
});
