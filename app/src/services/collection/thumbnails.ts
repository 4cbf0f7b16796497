import { photoAt, type OwnCar } from "@shelfpark/contract";
import type { FileStore } from "../storage/device";

// That many mean no signal or no room, not a bad photo. The next sync tries again.
const MAX_FAILURES_IN_A_ROW = 3;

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

  return async (cars, signal) => {
    const stored = await (listing ??= files.names().then((names) => new Set(names)));
    const wanted = new Set(cars.flatMap(({ photoKeys }) => photoKeys.map(thumbnailName)));
    const unwanted = [...stored].filter((name) => !wanted.has(name));
    for (const name of unwanted) stored.delete(name);
    await files.remove(unwanted);

    let failures = 0;
    // One at a time, to leave the connection to what is on screen.
    for (const key of coversFirst(cars)) {
      if (signal.aborted || failures === MAX_FAILURES_IN_A_ROW) return;
      const name = thumbnailName(key);
      if (stored.has(name)) continue;
      try {
        await files.download(name, photoAt(serverUrl, key).thumbUrl);
        stored.add(name);
        failures = 0;
      } catch {
        failures += 1;
      }
    }
  };
}
