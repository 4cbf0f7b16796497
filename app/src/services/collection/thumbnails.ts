import { photoAt, type OwnCar } from "@shelfpark/contract";
import { createLock } from "../../utils/lock";
import type { FileStore } from "../storage/device";

// That many mean no signal or no room, not a bad photo. The next sync tries again.
const MAX_FAILURES_IN_A_ROW = 6;
// Few, to leave most of the connection to what is on screen.
const DOWNLOADS_AT_ONCE = 3;

export function thumbnailName(key: string): string {
  return `${key}.webp`;
}

/** Brings the stored thumbnails in line with a whole collection, until `signal` aborts. */
type ThumbnailKeeper = (cars: OwnCar[], signal: AbortSignal) => Promise<void>;

function coversFirst(cars: OwnCar[]): string[] {
  const lists = cars.filter(({ removed }) => !removed).map(({ photoKeys }) => photoKeys);
  return [...lists.flatMap((keys) => keys.slice(0, 1)), ...lists.flatMap((keys) => keys.slice(1))];
}

export function thumbnailKeeper(files: FileStore, serverUrl: string): ThumbnailKeeper {
  let listing: Promise<Set<string>> | undefined;
  const oneAtATime = createLock();

  const pass: ThumbnailKeeper = async (cars, signal) => {
    const stored = await (listing ??= files.names().then((names) => new Set(names)));
    const wanted = new Set(cars.flatMap(({ photoKeys }) => photoKeys.map(thumbnailName)));
    const unwanted = [...stored].filter((name) => !wanted.has(name));
    for (const name of unwanted) stored.delete(name);
    await files.remove(unwanted);

    const missing = coversFirst(cars)
      .filter((key) => !stored.has(thumbnailName(key)))
      .values();
    let failures = 0;
    async function fetchMissing(): Promise<void> {
      for (const key of missing) {
        if (signal.aborted || failures >= MAX_FAILURES_IN_A_ROW) return;
        try {
          await files.download(thumbnailName(key), photoAt(serverUrl, key).thumbUrl);
          stored.add(thumbnailName(key));
          failures = 0;
        } catch {
          failures += 1;
        }
      }
    }
    await Promise.all(Array.from({ length: DOWNLOADS_AT_ONCE }, fetchMissing));
  };

  return (cars, signal) => oneAtATime(() => pass(cars, signal));
}
