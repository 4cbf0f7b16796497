import type { PressableProps } from "react-native";
import type { Catalog } from "../../api/catalog";
import type { RibbonProps } from "../Ribbons";

/** How a list of cars answers taps. Keep the handlers stable: a new one redraws every car. */
export interface CarTaps<Item> {
  onPress(car: Item): void;
  onLongPress?(car: Item): void;
  /** Given, the cars are checkboxes. */
  selectedIds?: ReadonlySet<string>;
}

export interface CarItemProps<Item> extends CarTaps<Item> {
  car: Item;
  catalog: Catalog;
}

/** What makes a car's card or row a button, or a checkbox while cars are being selected. */
export function carButton<Item extends { id: string }>(
  { car, selectedIds, onPress, onLongPress }: CarItemProps<Item>,
  words: string[],
  ribbons: RibbonProps[],
): Omit<PressableProps, "style"> {
  return {
    testID: "car-card",
    role: selectedIds ? "checkbox" : "button",
    "aria-checked": selectedIds?.has(car.id),
    "aria-label": [...words, ...ribbons.map(({ label }) => label)].filter(Boolean).join(", "),
    onPress: () => onPress(car),
    onLongPress: onLongPress && (() => onLongPress(car)),
  };
}
