const VALUE_STEPS = 4;
const ROUND_STEPS = [1, 2, 5];

export const PLOT_HEIGHT = 160;
/** Keeps the dots at a plot's edges whole. */
export const PLOT_INSET = 8;

export interface ChartPoint {
  date: string;
  value: number;
}

export interface Spot {
  x: number;
  y: number;
}

export interface Plot {
  width: number;
  spots: Spot[];
  /** The labelled levels of the value axis, highest first. */
  levels: { value: number; y: number }[];
}

/** Round whole numbers that enclose the values, highest first. */
function roundLevels(values: readonly number[]): number[] {
  const highest = Math.max(1, ...values);
  const lowest = Math.min(...values);
  // A flat line has no spread to show, so it is measured from zero.
  const floor = lowest === highest ? 0 : lowest;
  const rough = Math.max(1, (highest - floor) / VALUE_STEPS);
  const magnitude = 10 ** Math.floor(Math.log10(rough));
  const step = magnitude * (ROUND_STEPS.find((round) => round * magnitude >= rough) ?? 10);
  const top = Math.ceil(highest / step);
  // Only zero may lie on the baseline, where anything else would be read as nothing.
  const bottom = Math.max(0, Math.ceil(floor / step) - 1);
  return Array.from({ length: top - bottom + 1 }, (_, index) => (top - index) * step);
}

function scale(start: number, end: number, length: number): (value: number) => number {
  return (value) => PLOT_INSET + ((value - start) / (end - start)) * (length - 2 * PLOT_INSET);
}

/** Places points by their dates, so that a gap in time is as wide as it was long. */
export function plotOf(points: readonly ChartPoint[], from: string, width: number): Plot {
  const levels = roundLevels(points.map(({ value }) => value));
  const xOf = scale(Date.parse(from), Date.parse(points.at(-1)?.date ?? from), width);
  const yOf = scale(Math.max(...levels), Math.min(...levels), PLOT_HEIGHT);
  return {
    width,
    spots: points.map(({ date, value }) => ({ x: xOf(Date.parse(date)), y: yOf(value) })),
    levels: levels.map((value) => ({ value, y: yOf(value) })),
  };
}

export function nearestIndex(spots: readonly Spot[], x: number): number {
  const distances = spots.map((spot) => Math.abs(spot.x - x));
  return distances.indexOf(Math.min(...distances));
}
