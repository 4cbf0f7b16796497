import type { CarFields, ChaseKind, Condition, Packaging } from "./fields";
import type { CarState } from "./standing";

export const CONDITION_LABELS: Record<Condition, string> = {
  mint: "Mint",
  near_mint: "Near mint",
  good: "Good",
  played: "Played",
};

export const PACKAGING_LABELS: Record<Packaging, string> = {
  carded: "Carded",
  boxed: "Boxed",
  loose: "Loose",
};

export const CHASE_LABELS: Record<ChaseKind, string> = {
  treasure_hunt: "Treasure Hunt",
  super_treasure_hunt: "Super Treasure Hunt",
  chase: "Chase",
  limited: "Limited",
};

export const STATE_LABELS: Record<CarState, string> = {
  owned: "Owned",
  planned: "Wishlist",
  sold: "Sold",
};

export function carTitle(car: Pick<CarFields, "make" | "model">): string {
  return car.make ? `${car.make} ${car.model}` : car.model;
}
