import {
  applyCarPatch,
  CAR_DEFAULTS,
  carProblems,
  isPosted,
  type Car,
  type CarPatch,
  type NewCar,
  type Page,
  type UserCarsQuery,
} from "@shelfpark/contract";
import type { Context } from "../../context";
import { violates, type Database } from "../../db/database";
import { toPage } from "../../db/paging";
import type { CarRecord } from "../../db/tables/collections";
import { IdTakenError, InputError, NotFoundError, RuleError } from "../../errors";
import { findVisibleCar, type ViewedCarRow } from "../../models/cars/carReads";
import { findOwnCars, wasDeleted, type CarRow } from "../../models/cars/cars";
import { selectSortedCars } from "../../models/cars/carSorts";
import { toCar } from "./carViews";
import { writeCars } from "./carWrites";
import { changeCollection, wishlistIdOf, type OpenCollection } from "./collection";
import { requireVisibleUser } from "../accounts/profile";

export async function requireVisibleCar(
  db: Database,
  viewerId: string,
  carId: string,
): Promise<ViewedCarRow> {
  const car = await findVisibleCar(db, viewerId, carId);
  if (!car) throw new NotFoundError("car");
  return car;
}

export async function getCar(ctx: Context, viewerId: string, carId: string): Promise<Car> {
  return toCar(ctx, viewerId, await requireVisibleCar(ctx.db, viewerId, carId));
}

export async function listUserCars(
  ctx: Context,
  viewerId: string,
  ownerId: string,
  asked: UserCarsQuery,
): Promise<Page<Car>> {
  const owner = await requireVisibleUser(ctx.db, viewerId, ownerId);
  // Hidden values are all empty to this viewer, and so all ties.
  const hidesOrder = asked.sort === "value" && owner.hideValues && ownerId !== viewerId;
  const query: UserCarsQuery = hidesOrder ? { ...asked, sort: "createdAt", order: "desc" } : asked;
  const rows = await selectSortedCars(ctx.db, viewerId, ownerId, query);
  return toPage(
    rows,
    query.limit,
    (row) => row.position,
    (row) => toCar(ctx, viewerId, row),
  );
}

export function newCarRecord(collection: OpenCollection, { id, ...fields }: NewCar): CarRecord {
  const blank: CarRecord = {
    ...CAR_DEFAULTS,
    currency: collection.owner.defaultCurrency,
    id,
    sales: [],
    removed: false,
    createdAt: new Date(),
  };
  return applyCarPatch(blank, fields, wishlistIdOf(collection));
}

function refuseTakenId(error: unknown): never {
  if (!violates(error, "cars_pkey")) throw error;
  throw new IdTakenError("car");
}

export function createCar(ctx: Context, ownerId: string, car: NewCar): Promise<Car> {
  return changeCollection(ctx.db, ownerId, async (collection) => {
    const { tx } = collection;
    // A resend must neither meet the quota nor bring a deleted car back.
    const [sentBefore] = await findOwnCars(tx, ownerId, [car.id]);
    if (!sentBefore && !(await wasDeleted(tx, ownerId, car.id))) {
      await writeCars(collection, [{ after: newCarRecord(collection, car) }]).catch(refuseTakenId);
    }
    return getCar({ ...ctx, db: tx }, ownerId, car.id);
  });
}

/** Replaces one of the owner's cars with what `edit` makes of it. */
export function editOwnCar(
  ctx: Context,
  ownerId: string,
  carId: string,
  edit: (car: CarRow, collection: OpenCollection) => CarRecord,
): Promise<Car> {
  return changeCollection(ctx.db, ownerId, async (collection) => {
    const [before] = await findOwnCars(collection.tx, ownerId, [carId]);
    if (!before) throw new NotFoundError("car");
    if (before.removed) {
      throw new RuleError("car_removed", "A moderator removed this car. It can only be deleted.");
    }
    await writeCars(collection, [{ before, after: edit(before, collection) }]);
    return getCar({ ...ctx, db: collection.tx }, ownerId, carId);
  });
}

export function updateCar(
  ctx: Context,
  ownerId: string,
  carId: string,
  patch: CarPatch,
): Promise<Car> {
  return editOwnCar(ctx, ownerId, carId, (before, collection) => {
    const after = applyCarPatch(before, patch, wishlistIdOf(collection));
    const problems = carProblems(after, isPosted(before) || isPosted(after));
    if (Object.keys(problems).length > 0) throw new InputError(problems);
    return after;
  });
}

export function deleteCar({ db }: Context, ownerId: string, carId: string): Promise<void> {
  return changeCollection(db, ownerId, async (collection) => {
    const [before] = await findOwnCars(collection.tx, ownerId, [carId]);
    if (before) await writeCars(collection, [{ before }]);
    else if (!(await wasDeleted(collection.tx, ownerId, carId))) throw new NotFoundError("car");
  });
}
