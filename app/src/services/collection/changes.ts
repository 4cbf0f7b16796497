import {
  applySale,
  undoSale,
  type AlbumInfo,
  type CarPatch,
  type OwnCar,
  type Sale,
} from "@shelfpark/contract";

/**
 * One thing that the collector did to the car, album or request named by `id`. Making a change
 * twice in a row is the same as making it once, both here and on the server.
 * `car` is the car as they saw it, to show if another device deletes it meanwhile.
 */
export type Change = { id: string } & (
  | { kind: "addCar"; car: OwnCar }
  | { kind: "editCar"; car: OwnCar; patch: CarPatch }
  | { kind: "recordSale"; car: OwnCar; sale: Sale }
  | { kind: "undoSale"; car: OwnCar; saleId: string }
  | { kind: "deleteCar" }
  | { kind: "createAlbum"; album: AlbumInfo }
  | { kind: "renameAlbum"; name: string }
  | { kind: "deleteAlbum" }
  | { kind: "requestManufacturer"; name: string }
);

export function isAboutCar(change: Change): boolean {
  return "car" in change || change.kind === "deleteCar";
}

export function isDeletion({ kind }: Change): boolean {
  return kind === "deleteCar" || kind === "deleteAlbum";
}

export function applyToCar(car: OwnCar | undefined, change: Change): OwnCar | undefined {
  switch (change.kind) {
    case "addCar":
      return car ?? change.car;
    case "editCar":
      return car && { ...car, ...change.patch };
    case "recordSale":
      return car && applySale(car, change.sale);
    case "undoSale":
      return car && undoSale(car, change.saleId);
    case "deleteCar":
      return undefined;
    default:
      return car;
  }
}

export function applyToAlbums(albums: AlbumInfo[], change: Change): AlbumInfo[] {
  switch (change.kind) {
    case "createAlbum":
      return albums.some(({ id }) => id === change.id) ? albums : [...albums, change.album];
    case "renameAlbum":
      return albums.map((one) => (one.id === change.id ? { ...one, name: change.name } : one));
    case "deleteAlbum":
      return albums.filter(({ id }) => id !== change.id);
    default:
      return albums;
  }
}
