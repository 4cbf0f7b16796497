import { CAR_FIELD_NAMES } from "@shelfpark/contract";
import { sql, type SelectQueryBuilder } from "kysely";
import type { Database } from "../../db/database";
import type { Tables } from "../../db/tables";
import type { CarRow } from "./cars";
import { carVisibleTo } from "../visibility";

// Reading a page's cells is the largest part of serving it, so the sort keys stay behind.
const SHOWN_COLUMNS = [
  ...CAR_FIELD_NAMES,
  "id",
  "ownerId",
  "sales",
  "removed",
  "listed",
  "likeCount",
  "commentCount",
  "createdAt",
  "updatedAt",
] as const;

export type ShownCarRow = Pick<CarRow, (typeof SHOWN_COLUMNS)[number]>;

export interface ViewedCarRow extends ShownCarRow {
  ownerHandle: string | null;
  ownerAvatarKey: string | null;
  ownerCountry: string | null;
  ownerHidesValues: boolean;
  liked: boolean;
}

type ViewedCarQuery = SelectQueryBuilder<
  Tables & { owner: Tables["users"] },
  "cars" | "owner",
  ViewedCarRow
>;

/** The cars that a viewer may see, with what `toCar` needs. Every read of cars starts here. */
export function selectVisibleCars(db: Database, viewerId: string): ViewedCarQuery {
  // A scalar subquery probes one like. As `exists`, the planner may hash all of the viewer's.
  const liked = sql<boolean>`(
    select true from likes where likes."userId" = ${viewerId} and likes."carId" = cars.id
  ) is true`;
  return db
    .selectFrom("cars")
    .innerJoin("users as owner", "owner.id", "cars.ownerId")
    .select(SHOWN_COLUMNS.map((column) => `cars.${column}` as const))
    .select([
      "owner.handle as ownerHandle",
      "owner.avatarKey as ownerAvatarKey",
      "owner.country as ownerCountry",
      "owner.hideValues as ownerHidesValues",
      liked.as("liked"),
    ])
    .where(carVisibleTo(viewerId));
}

export function findVisibleCar(
  db: Database,
  viewerId: string,
  id: string,
): Promise<ViewedCarRow | undefined> {
  return selectVisibleCars(db, viewerId).where("cars.id", "=", id).executeTakeFirst();
}
