import type { OwnCar, SyncPage } from "@shelfpark/contract";

// A character takes at most three bytes, so that no stored chunk reaches 1 MB.
const MAX_CHUNK_CHARACTERS = 300_000;

/** A stretch of the collection, newest car first. Any change makes a new chunk with a new id. */
export interface Chunk {
  id: string;
  cars: OwnCar[];
}

function newestFirst(a: OwnCar, b: OwnCar): number {
  if (a.createdAt !== b.createdAt) return a.createdAt > b.createdAt ? -1 : 1;
  return a.id > b.id ? -1 : Number(a.id < b.id);
}

function split(cars: OwnCar[]): OwnCar[][] {
  if (cars.length === 0) return [];
  if (cars.length === 1 || JSON.stringify(cars).length <= MAX_CHUNK_CHARACTERS) return [cars];
  const middle = Math.floor(cars.length / 2);
  return [...split(cars.slice(0, middle)), ...split(cars.slice(middle))];
}

/** Chunks that the page doesn't touch are returned as they are. */
export function applyPage(
  chunks: Chunk[],
  page: Pick<SyncPage, "cars" | "deletedCarIds">,
  newId: () => string,
): Chunk[] {
  const toChunks = (cars: OwnCar[]): Chunk[] =>
    split(cars.sort(newestFirst)).map((part) => ({ id: newId(), cars: part }));
  const arriving = [...page.cars].sort(newestFirst);
  if (chunks.length === 0) return toChunks(arriving);

  const outdated = new Set([...page.deletedCarIds, ...page.cars.map(({ id }) => id)]);
  return chunks.flatMap((chunk, index) => {
    const startOfNext = chunks[index + 1]?.cars[0];
    const end = startOfNext ? arriving.findIndex((car) => newestFirst(car, startOfNext) >= 0) : -1;
    const added = arriving.splice(0, end < 0 ? arriving.length : end);
    const kept = chunk.cars.filter(({ id }) => !outdated.has(id));
    const isUntouched = added.length === 0 && kept.length === chunk.cars.length;
    return isUntouched ? chunk : toChunks([...kept, ...added]);
  });
}
