import {
  carState,
  hasFilters,
  isToPhotograph,
  matchesFilters,
  type CarFilters,
  type OwnCar,
} from "@shelfpark/contract";

/** A shelf is an album's id, this, or undefined for the whole collection. */
export const TO_PHOTOGRAPH = "unposted";

/** A sold car is on no shelf. It keeps its albums, and returns to them if the sale is undone. */
export function isOnShelf(car: OwnCar, shelf?: string): boolean {
  if (shelf === TO_PHOTOGRAPH) return isToPhotograph(car);
  return carState(car) !== "sold" && (shelf === undefined || car.albumIds.includes(shelf));
}

export function withinFilters<Car extends OwnCar>(cars: Car[], filters: CarFilters): Car[] {
  return hasFilters(filters) ? cars.filter((car) => matchesFilters(car, filters)) : cars;
}
