import { routes, type Photo } from "@shelfpark/contract";
import type { Account } from "../account";
import type { Copy } from "./storedCopy";
import { carsOf } from "./view";

// Every photo on screen asks, and they all share one index.
const indexes = new WeakMap<Copy, ReadonlyMap<string, string>>();

/** The id of one's own removed car that a photo belongs to. */
export function removedCarWith(copy: Copy, photoKey: string): string | undefined {
  const index =
    indexes.get(copy) ??
    new Map(
      carsOf(copy)
        .all.filter(({ removed }) => removed)
        .flatMap(({ id, photoKeys }) => photoKeys.map((key) => [key, id] as const)),
    );
  indexes.set(copy, index);
  return index.get(photoKey);
}

/** A removed car's photos open only by signed addresses, and the stored ones have expired. */
export async function signedPhoto(
  { api, collection, queryClient }: Account,
  photoKey: string,
): Promise<Photo | undefined> {
  const id = removedCarWith(collection.cache.copy(), photoKey);
  if (!id) return undefined;
  const { photos } = await queryClient.fetchQuery({
    queryKey: ["removedCar", id],
    queryFn: () => api.call(routes.getCar, { params: { id } }),
  });
  return photos.find(({ key }) => key === photoKey);
}
