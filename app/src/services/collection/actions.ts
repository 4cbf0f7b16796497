import {
  applyCarPatch,
  CAR_DEFAULTS,
  CAR_FIELD_NAMES,
  type CarPatch,
  type NewCar,
  type OwnCar,
  type Sale,
} from "@shelfpark/contract";
import { ExplainedError } from "../../api/errors";
import type { Change } from "./changes";
import type { Collection } from "./collection";
import type { ShelfCar } from "./types";

/** Each resolves once the change is on the device, and fails with a message if it can't be. */
export interface CollectionActions {
  /** With no photos the car is unposted. Gives its id, which is new if another car has `car.id`. */
  addCar(car: NewCar): Promise<string>;
  editCars(ids: readonly string[], patch: CarPatch | ((car: ShelfCar) => CarPatch)): Promise<void>;
  deleteCars(ids: readonly string[]): Promise<void>;
  recordSale(id: string, sale: Sale): Promise<void>;
  undoSale(id: string, saleId: string): Promise<void>;
  createAlbum(name: string): Promise<string>;
  renameAlbum(id: string, name: string): Promise<void>;
  deleteAlbum(id: string): Promise<void>;
  requestManufacturer(name: string): Promise<void>;
  retry(carId: string): Promise<void>;
  /** Gives up a car's unsent changes, and so the car itself if it is new. */
  discard(carId: string): Promise<void>;
  /** Stores a picked photo, and gives the key to put in `photoKeys`. */
  keepPhoto(uri: string): Promise<string>;
  dropPhoto(key: string): Promise<void>;
}

function blankCar(id: string, ownerId: string, currency: string): OwnCar {
  const now = new Date().toISOString();
  const history = { sales: [], likeCount: 0, commentCount: 0, createdAt: now, updatedAt: now };
  return { ...CAR_DEFAULTS, ...history, id, ownerId, currency, photos: [], removed: false };
}

/** The fields that a patch really changes, with those that follow from it. */
function changedFields(car: OwnCar, patch: CarPatch, wishlistId: string | undefined): CarPatch {
  const given = Object.entries(patch).filter(([, value]) => value !== undefined);
  const after = applyCarPatch(car, Object.fromEntries(given), wishlistId);
  const changed = CAR_FIELD_NAMES.filter(
    (name) =>
      after[name] !== car[name] && JSON.stringify(after[name]) !== JSON.stringify(car[name]),
  );
  return Object.fromEntries(changed.map((name) => [name, after[name]]));
}

/** Photos and albums aside, which saving gives other keys and a place in Wishlist. */
function describes({ photoKeys, albumIds, ...fields }: CarPatch, car: OwnCar): boolean {
  return Object.keys(changedFields(car, fields, undefined)).length === 0;
}

export function actionsOn(collection: Collection, defaultCurrency: string): CollectionActions {
  const { ownerId, cache, queue, photos, view, newId } = collection;
  const wishlistId = (): string | undefined =>
    view().shelf.albums.find(({ kind }) => kind === "wishlist")?.id;

  async function changeCars(
    ids: readonly string[],
    change: (car: OwnCar) => Change | [],
  ): Promise<void> {
    await cache.restore();
    const cars = ids.flatMap((id) => view().car(id) ?? []);
    if (ids.length > 0 && cars.length === 0) {
      throw new ExplainedError("This car is no longer in your collection.");
    }
    await queue.append(cars.flatMap(({ pending, ...car }) => change(car)));
  }

  const editCars: CollectionActions["editCars"] = (ids, edit) =>
    changeCars(ids, (car) => {
      const patch = changedFields(car, typeof edit === "function" ? edit(car) : edit, wishlistId());
      return Object.keys(patch).length > 0 ? { kind: "editCar", id: car.id, car, patch } : [];
    });

  const deleteCars: CollectionActions["deleteCars"] = (ids) =>
    queue.append(ids.map((id) => ({ kind: "deleteCar", id })));

  return {
    async addCar({ id: draftId, ...fields }) {
      await cache.restore();
      // A draft can outlive its save, in another tab or after a kill, and be typed over.
      const saved = view().car(draftId);
      if (saved && describes(fields, saved)) return editCars([draftId], fields).then(() => draftId);
      const id = saved ? newId() : draftId;
      const blank = blankCar(id, ownerId, defaultCurrency);
      const car = { ...blank, ...changedFields(blank, fields, wishlistId()) };
      await queue.append([{ kind: "addCar", id, car }]);
      return id;
    },
    editCars,
    deleteCars,
    recordSale: (id, sale) => changeCars([id], (car) => ({ kind: "recordSale", id, car, sale })),
    undoSale: (id, saleId) => changeCars([id], (car) => ({ kind: "undoSale", id, car, saleId })),
    async createAlbum(name) {
      const id = newId();
      const album = {
        id,
        ownerId,
        name,
        kind: "custom",
        createdAt: new Date().toISOString(),
      } as const;
      await queue.append([{ kind: "createAlbum", id, album }]);
      return id;
    },
    renameAlbum: (id, name) => queue.append([{ kind: "renameAlbum", id, name }]),
    deleteAlbum: (id) => queue.append([{ kind: "deleteAlbum", id }]),
    requestManufacturer: (name) =>
      queue.append([{ kind: "requestManufacturer", id: newId(), name }]),
    retry: (carId) => queue.unpark(({ id }) => id === carId),
    discard: (carId) =>
      // A new car may have arrived without the reply getting back, so the server is told too.
      view().car(carId)?.pending?.isNew
        ? deleteCars([carId])
        : queue.remove(queue.lines().get(carId)?.keys ?? []),
    keepPhoto: photos.keep,
    dropPhoto: photos.drop,
  };
}
