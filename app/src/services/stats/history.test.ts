import { expect, test } from "vitest";
import { timelineOf } from "./history";

const on = (date: string, carCount = 1) => ({ date, carCount, totalValue: `${carCount}.00` });
const today = on("2026-03-31", 2);
const past = ["2024-01-01", "2025-03-31", "2026-02-27", "2026-02-28"].map((date) => on(date));

test.each([
  ["1M", "2026-02-28", 3],
  ["6M", "2025-09-30", 2],
  ["1Y", "2025-03-31", 1],
  ["All", "2024-01-01", 0],
] as const)("%s runs from %s to the device's own totals", (range, from, firstShown) => {
  expect(timelineOf([...past, on(today.date)], today, range)).toEqual({
    from,
    snapshots: [...past.slice(firstShown), today],
  });
});

test("a first day is shown within a week", () => {
  expect(timelineOf([], today, "All")).toEqual({ from: "2026-03-25", snapshots: [today] });
});
