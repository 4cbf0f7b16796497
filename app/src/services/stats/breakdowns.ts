import { pieceWorth, type OwnCar } from "@shelfpark/contract";

const MOST_VALUABLE_COUNT = 10;

export interface Tally {
  label: string;
  count: number;
}

/** How many cars have each label, the commonest first. Cars without one are left out. */
export function tally(
  cars: readonly OwnCar[],
  labelOf: (car: OwnCar) => string | undefined,
): Tally[] {
  const counts = new Map<string, number>();
  for (const car of cars) {
    const label = labelOf(car);
    if (label !== undefined) counts.set(label, (counts.get(label) ?? 0) + 1);
  }
  return [...counts]
    .map(([label, count]) => ({ label, count }))
    .sort((a, b) => b.count - a.count || (a.label < b.label ? -1 : 1));
}

/** By the worth of one piece, among the cars in one currency. */
export function mostValuable(counted: readonly OwnCar[], currency: string): OwnCar[] {
  const best: { car: OwnCar; worth: number }[] = [];
  for (const car of counted) {
    const worth = Number(pieceWorth(car));
    const toBeat = best[MOST_VALUABLE_COUNT - 1]?.worth ?? 0;
    if (car.currency !== currency || worth <= toBeat) continue;
    best.push({ car, worth });
    best.sort((a, b) => b.worth - a.worth).splice(MOST_VALUABLE_COUNT);
  }
  return best.map(({ car }) => car);
}
