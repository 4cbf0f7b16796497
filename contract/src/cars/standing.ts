import { toCents, type Money } from "../core/money";
import type { Me } from "../routes/profile";
import type { CarFields } from "./fields";

export const FREE_POSTS = 50;
export const MAX_UNPOSTED_CARS = 100_000;

export type CarState = "owned" | "planned" | "sold";

export type CarStanding = Pick<CarFields, "owned" | "quantity" | "photoKeys" | "private"> & {
  removed: boolean;
};

export function carState(car: Pick<CarFields, "owned" | "quantity">): CarState {
  if (car.quantity === 0) return "sold";
  return car.owned ? "owned" : "planned";
}

/** A car is posted with its first photo, and that is what uses a post. */
export function isPosted(car: Pick<CarFields, "photoKeys">): boolean {
  return car.photoKeys.length > 0;
}

/** A car in hand that waits for its first photo, as imported ones do. */
export function isToPhotograph(car: Pick<CarFields, "owned" | "quantity" | "photoKeys">): boolean {
  return !isPosted(car) && carState(car) === "owned";
}

/** Whether a car is in its owner's totals, graphs and counts. */
export function isCounted(car: CarStanding): boolean {
  return isPosted(car) && carState(car) === "owned" && !car.removed;
}

/** Whether other collectors may see a car, in any feed, count or ranking. */
export function isListed(car: CarStanding): boolean {
  return isCounted(car) && !car.private;
}

/** Whether a car is in For Sale. */
export function isOffered(car: CarStanding & Pick<CarFields, "forSale">): boolean {
  return isListed(car) && car.forSale;
}

type Priced = Pick<CarFields, "currentValue" | "purchasePrice">;

/** What one piece is worth to its owner. Never shown to others: it may be the purchase price. */
export function pieceWorth(car: Priced): Money | null {
  return car.currentValue ?? car.purchasePrice;
}

export function worthInCents(car: Priced & Pick<CarFields, "quantity">): bigint {
  return toCents(pieceWorth(car) ?? "0.00") * BigInt(car.quantity);
}

/** How many more cars may be posted: Infinity for a subscriber. */
export function postsLeft(user: Pick<Me, "postCount" | "subscriptionStatus">): number {
  return user.subscriptionStatus === "active" ? Infinity : Math.max(0, FREE_POSTS - user.postCount);
}
