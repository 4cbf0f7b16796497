import { isPosted } from "@shelfpark/contract";
import type { ShelfCar } from "../../../services/collection/types";

export function deletionWarning(car: ShelfCar, isSubscribed: boolean): string {
  // A car that is still waiting to upload has used no post, and nobody has seen it.
  const wasPosted = isPosted(car) && !car.pending?.isNew;
  const sentences = [
    wasPosted && "Its photos, likes and comments go with it.",
    car.sales.length > 0 && "Its sales leave your Sold list.",
    wasPosted && !isSubscribed && "You don't get the free post back.",
    "This can't be undone.",
  ];
  return sentences.filter(Boolean).join(" ");
}
