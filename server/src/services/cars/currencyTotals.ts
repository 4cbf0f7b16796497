import { pieceWorth, worthInCents, type CarFields } from "@shelfpark/contract";

/** Amounts are in cents. */
export interface Total {
  cars: number;
  pieces: number;
  /** How many of the cars have neither a value nor a purchase price. */
  unvalued: number;
  paid: bigint;
  worth: bigint;
}

export type TotalsByCurrency = Map<string, Total>;

export function addToTotal(
  totals: TotalsByCurrency,
  car: Pick<CarFields, "currency" | "purchasePrice" | "currentValue" | "quantity">,
): void {
  const { currency, purchasePrice, quantity } = car;
  const total = totals.get(currency) ?? { cars: 0, pieces: 0, unvalued: 0, paid: 0n, worth: 0n };
  total.cars++;
  total.pieces += quantity;
  if (pieceWorth(car) === null) total.unvalued++;
  total.paid += worthInCents({ currentValue: null, purchasePrice, quantity });
  total.worth += worthInCents(car);
  totals.set(currency, total);
}

export function countOf(totals: TotalsByCurrency, what: "cars" | "unvalued"): number {
  return [...totals.values()].reduce((sum, total) => sum + total[what], 0);
}
