import { isPosted, photoAt, type OwnCar } from "@shelfpark/contract";
import { replaceEqualDeep } from "@tanstack/react-query";
import { applyToAlbums, applyToCar, isAboutCar, isDeletion } from "./changes";
import type { Line } from "./queue";
import type { Copy } from "./storedCopy";
import type { Pending, Refusal, Shelf, ShelfCar } from "./types";

/** What screens show: the server's copy with the queue laid over it. */
export interface View {
  shelf: Shelf;
  car(id: string): ShelfCar | undefined;
  unsentCount: number;
  queuedPosts: number;
  requestedNames: string[];
  refusals: Refusal[];
}

interface Sources {
  serverUrl: string;
  copy: Copy;
  lines: ReadonlyMap<string, Line>;
  /** By the id of a car whose photos are going up. */
  progress: ReadonlyMap<string, number>;
}

interface Cars {
  all: OwnCar[];
  byId: Map<string, OwnCar>;
}

const indexes = new WeakMap<Copy, Cars>();

export function carsOf(copy: Copy): Cars {
  const known = indexes.get(copy);
  if (known) return known;
  const all = copy.chunks.flatMap(({ cars }) => cars);
  const cars = { all, byId: new Map(all.map((car) => [car.id, car])) };
  indexes.set(copy, cars);
  return cars;
}

function pendingOf({ changes, parking }: Line, progress: number | undefined): Pending {
  const state = progress === undefined ? "waiting" : "uploading";
  return { state, progress: progress ?? 0, isNew: changes[0].kind === "addCar", ...parking };
}

function queuedCar({ serverUrl, copy, progress }: Sources, line: Line): ShelfCar | undefined {
  const [first] = line.changes;
  const synced = carsOf(copy).byId.get(line.id);
  // Whatever is parked must show, or the collector could neither retry nor discard it.
  const lastSeen = line.parking && (synced ?? ("car" in first ? first.car : undefined));
  const car = line.changes.reduce(applyToCar, synced ?? lastSeen) ?? lastSeen;
  if (!car) return undefined;
  const photos = car.photoKeys.map((key) => photoAt(serverUrl, key));
  return { ...car, photos, pending: pendingOf(line, progress.get(line.id)) };
}

function overlay({ all, byId }: Cars, queued: Map<string, ShelfCar | undefined>): ShelfCar[] {
  if (queued.size === 0) return all;
  const onlyHere = [...queued.values()].filter((car) => car && !byId.has(car.id)).reverse();
  const synced = all.map((car) => (queued.has(car.id) ? queued.get(car.id) : car));
  return [...onlyHere, ...synced].filter((car) => car !== undefined);
}

/** Added and deleted again before it was sent: nothing that the collector could miss. */
function cancelsOut({ changes }: Line): boolean {
  return ["addCar", "createAlbum"].includes(changes[0].kind) && changes.slice(-1).some(isDeletion);
}

function refusalOf({ changes: [change], parking }: Line): Refusal | [] {
  return parking?.state === "refused" && !isAboutCar(change)
    ? { change, reason: parking.reason }
    : [];
}

/** Whatever is equal to its counterpart in the view before stays the same object. */
export function buildView(sources: Sources, before: View | undefined): View {
  const { copy } = sources;
  const synced = carsOf(copy);
  const lines = [...sources.lines.values()];
  const changes = lines.flatMap((line) => line.changes);

  const queued = new Map<string, ShelfCar | undefined>();
  for (const line of lines.filter((one) => isAboutCar(one.changes[0]))) {
    queued.set(line.id, replaceEqualDeep(before?.car(line.id), queuedCar(sources, line)));
  }
  const hasPhotos = (car: OwnCar | undefined): boolean => car !== undefined && isPosted(car);
  const posts = [...queued].filter(
    ([id, car]) => hasPhotos(car) && !hasPhotos(synced.byId.get(id)),
  );
  const names = lines.flatMap(({ changes: [one], parking }) =>
    one.kind === "requestManufacturer" && parking?.state !== "refused" ? one.name : [],
  );

  return {
    shelf: {
      cars: overlay(synced, queued),
      albums: replaceEqualDeep(before?.shelf.albums, changes.reduce(applyToAlbums, copy.albums)),
      isComplete: copy.isComplete,
    },
    car: lookUpIn(queued, synced.byId),
    unsentCount: lines.filter((line) => !cancelsOut(line)).length,
    queuedPosts: posts.length,
    requestedNames: replaceEqualDeep(before?.requestedNames, names),
    refusals: replaceEqualDeep(before?.refusals, lines.flatMap(refusalOf)),
  };
}

// Made out here: a closure of `buildView` would keep every earlier view in memory.
function lookUpIn(queued: Map<string, ShelfCar | undefined>, synced: Cars["byId"]): View["car"] {
  return (id) => (queued.has(id) ? queued : synced).get(id);
}
