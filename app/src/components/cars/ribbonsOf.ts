import { carState, isToPhotograph, STATE_LABELS, type Car } from "@shelfpark/contract";
import type { ShelfCar } from "../../services/collection/types";
import type { RibbonProps } from "../Ribbons";

/** Anyone's car from the server, or one's own from the device. */
export type ShownCar = Omit<Car, "owner" | "liked"> & Pick<ShelfCar, "pending">;

function queueRibbon({ state, isNew }: NonNullable<ShelfCar["pending"]>): RibbonProps {
  switch (state) {
    case "waiting":
      return { label: isNew ? "Waiting to upload" : "Waiting to sync", tone: "grey" };
    case "uploading":
      return { label: "Uploading", tone: "grey" };
    case "failed":
      return { label: "Upload failed — tap to retry", tone: "red" };
    case "needsSubscription":
      return { label: "Subscribe to post", tone: "red" };
    case "refused":
      return { label: "Not saved — tap to see why", tone: "red" };
  }
}

/** What a car's card says in its corner, the most pressing first. */
export function ribbonsOf(car: ShownCar): RibbonProps[] {
  const state = carState(car);
  const ribbons: (RibbonProps | false)[] = [
    car.pending !== undefined && queueRibbon(car.pending),
    car.removed === true && { label: "Removed by moderator", tone: "grey" },
    car.forSale && !car.removed && { label: "For sale", tone: "yellow" },
    car.chaseKind !== null && { label: "Chase", tone: "red" },
    state !== "owned" && { label: STATE_LABELS[state], tone: "grey" },
    isToPhotograph(car) && { label: "No photo", tone: "grey" },
    car.private === true && { label: "Private", tone: "grey" },
  ];
  return ribbons.filter((ribbon) => ribbon !== false);
}
