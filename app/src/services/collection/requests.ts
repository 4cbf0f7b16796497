import { CAR_FIELD_NAMES, routes, type CarPatch, type NewCar } from "@shelfpark/contract";
import type { Call } from "../../api/http";
import type { Step } from "./steps";

function pick(fields: CarPatch, names: readonly string[]): CarPatch {
  return Object.fromEntries(Object.entries(fields).filter(([name]) => names.includes(name)));
}

/** Makes a step's calls. `fields` are its fields with the server's photo keys. */
export async function request(
  call: Call,
  { change, patch }: Step,
  fields: CarPatch,
): Promise<unknown> {
  const { id } = change;
  const params = { id };
  const edited = Object.keys(patch);
  const edit = (): Promise<unknown> =>
    call(routes.updateCar, { params, body: pick(fields, edited) });

  switch (change.kind) {
    case "addCar": {
      const body = { ...pick(fields, CAR_FIELD_NAMES), id } as NewCar;
      await call(body.photoKeys?.length ? routes.createCar : routes.createUnpostedCar, { body });
      // If an earlier try got through, the server has kept the car as it was before the edits.
      return edited.length > 0 && edit();
    }
    case "editCar":
      return edit();
    case "recordSale":
      return call(routes.recordSale, { params, body: change.sale });
    case "undoSale":
      return call(routes.undoSale, { params: { id, saleId: change.saleId } });
    case "deleteCar":
      return call(routes.deleteCar, { params });
    case "createAlbum":
      return call(routes.createAlbum, { body: { id, name: change.album.name } });
    case "renameAlbum":
      return call(routes.renameAlbum, { params, body: { name: change.name } });
    case "deleteAlbum":
      return call(routes.deleteAlbum, { params });
    case "requestManufacturer":
      return call(routes.requestManufacturer, { body: { id, name: change.name } });
  }
}
