import type { AlbumInfo, OwnCar } from "@shelfpark/contract";
import type { Change } from "./changes";

/** Why a change is set aside until the collector acts. */
export interface Parking {
  state: "failed" | "needsSubscription" | "refused";
  reason: string;
}

export interface Pending {
  state: "waiting" | "uploading" | Parking["state"];
  /** From 0 to 1, while uploading. */
  progress: number;
  /** The car itself is unsent, not only a change to it. */
  isNew: boolean;
  reason?: string;
}

/** One's own car, with its unsent changes applied. */
export type ShelfCar = OwnCar & { pending?: Pending };

export interface Shelf {
  /** Newest first. A car that hasn't changed stays the same object. */
  cars: ShelfCar[];
  albums: AlbumInfo[];
  /** False until every car has been read from the device or, the first time, downloaded. */
  isComplete: boolean;
}

/** A parked change to an album or a request. A car's shows on the car. */
export interface Refusal {
  change: Change;
  reason: string;
}

export type CollectionEvent =
  | { type: "synced" }
  | { type: "quotaReached"; carId: string }
  /** Something to tell the collector that belongs to no car. */
  | { type: "problem"; message: string };
