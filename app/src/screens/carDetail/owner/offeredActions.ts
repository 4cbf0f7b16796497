import {
  carState,
  isCounted,
  isToPhotograph,
  type CarFields,
  type CarStanding,
} from "@shelfpark/contract";

type Car = CarStanding & Pick<CarFields, "forSale">;

const isEditable = (car: Car): boolean => !car.removed;
const isOnSale = (car: Car): boolean => isCounted(car) && car.forSale;

/** When each action applies, in the menu's order. */
const APPLIES = {
  edit: isEditable,
  addPhoto: isToPhotograph,
  gotIt: (car) => isEditable(car) && carState(car) === "planned",
  albums: isEditable,
  list: (car) => isCounted(car) && !car.forSale,
  editListing: isOnSale,
  endListing: isOnSale,
  sell: (car) => isEditable(car) && carState(car) === "owned",
  hide: (car) => isCounted(car) && !car.private,
  show: (car) => isCounted(car) && car.private,
  copy: isEditable,
  delete: () => true,
} satisfies Record<string, (car: Car) => boolean>;

export type ActionName = keyof typeof APPLIES;

/** The first of these that applies is the likeliest next step in a car's life. */
const NEXT_STEPS: ActionName[] = ["gotIt", "addPhoto", "list", "sell"];

/** What an owner can do with a car: everything in the menu, and the likeliest in the sticky bar. */
export function offeredActions(car: Car): { bar: ActionName[]; menu: ActionName[] } {
  const menu = (Object.keys(APPLIES) as ActionName[]).filter((name) => APPLIES[name](car));
  const nextStep = NEXT_STEPS.filter((name) => menu.includes(name)).slice(0, 1);
  return { menu, bar: car.removed ? ["delete"] : ["edit", ...nextStep] };
}
