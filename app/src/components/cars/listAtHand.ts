import type { FlashListProps } from "@shopify/flash-list";
import { Keyboard } from "react-native";

/** After a key or a new order, the cars that are off the screen wait for a pause this long. */
export const PAUSE_MS = 350;

/** How a list behaves whose cars are all on the device, and change with a key or a tap. */
export const LIST_AT_HAND = {
  keyExtractor: (car) => car.id,
  // As on a phone. A browser's default is twice that.
  drawDistance: 250,
  // Or else a new order would scroll to wherever the top car went.
  maintainVisibleContentPosition: { disabled: true },
  keyboardShouldPersistTaps: "handled",
  onScrollBeginDrag: Keyboard.dismiss,
} satisfies Partial<FlashListProps<{ id: string }>>;
