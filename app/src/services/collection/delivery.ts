import type { CarPatch } from "@shelfpark/contract";
import type { ApiClient } from "../../api/client";
import { ApiError } from "../../api/errors";
import type { Cache } from "./cache";
import type { KeptPhotos } from "./keptPhotos";
import { isLocalKey } from "./localKeys";
import type { Queue } from "./queue";
import { request } from "./requests";
import { fieldsOf, type Step } from "./steps";
import { carsOf } from "./view";

export interface DeliveryParts {
  api: ApiClient;
  cache: Cache;
  queue: Queue;
  photos: KeptPhotos;
  onProgress(carId: string, fraction: number): void;
}

async function withUploads(
  parts: DeliveryParts,
  carId: string,
  fields: CarPatch,
): Promise<CarPatch> {
  if (!fields.photoKeys) return fields;
  const local = fields.photoKeys.filter(isLocalKey);
  const uploaded = new Map<string, string>();
  for (const [index, key] of local.entries()) {
    const tell = (fraction: number): void =>
      parts.onProgress(carId, (index + fraction) / local.length);
    tell(0);
    uploaded.set(key, await parts.photos.upload(key, tell));
  }
  return { ...fields, photoKeys: fields.photoKeys.map((key) => uploaded.get(key) ?? key) };
}

/** Leaves out the albums and photos that another device has deleted. */
function withoutDeleted(cache: Cache, carId: string, fields: CarPatch): CarPatch {
  const copy = cache.copy();
  const onServer = carsOf(copy).byId.get(carId)?.photoKeys;
  return {
    ...fields,
    albumIds: fields.albumIds?.filter((id) => copy.albums.some((album) => album.id === id)),
    photoKeys: fields.photoKeys?.filter(
      (key) => isLocalKey(key) || !onServer || onServer.includes(key),
    ),
  };
}

/** Gives false, with nothing saved, if the collector has changed the line in the meantime. */
export async function deliver(parts: DeliveryParts, step: Step): Promise<boolean> {
  const { api, cache, queue, photos } = parts;
  const { id, keys } = step.line;
  const isCurrent = (): boolean => queue.lines().get(id)?.keys.at(-1) === keys.at(-1);

  async function send(fields: CarPatch): Promise<boolean> {
    const ready = isCurrent() && (await withUploads(parts, id, fields));
    if (!ready || !isCurrent()) return false;
    await request(api.call, step, ready);
    return true;
  }

  if (step.change.kind === "deleteCar") await photos.withdraw(step.line.changes);
  const fields = fieldsOf(step);
  try {
    return await send(fields);
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    if (error.code === "photo_missing") {
      for (const key of fields.photoKeys?.filter(isLocalKey) ?? []) await photos.forgetUpload(key);
    } else if (!error.fields.albumIds) {
      throw error;
    }
    await cache.pull();
    return send(withoutDeleted(cache, id, fields));
  }
}
