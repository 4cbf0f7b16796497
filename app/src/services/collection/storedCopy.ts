import type { AlbumInfo, OwnCar } from "@shelfpark/contract";
import type { Storage } from "../storage/storage";
import type { Chunk } from "./chunks";

export const INDEX_KEY = "collection/index";
const CHUNK_PREFIX = "collection/chunk/";

/** The collection as the server had it at `cursor`. It holds nothing that exists only here. */
export interface Copy {
  cursor?: string;
  albums: AlbumInfo[];
  chunks: Chunk[];
  isComplete: boolean;
}

export const EMPTY_COPY: Copy = { albums: [], chunks: [], isComplete: false };

type Index = Omit<Copy, "chunks"> & { chunkIds: string[] };

/**
 * Reads the chunks that aren't `held` already, and fails if one can't be read. `onNewest` gets the
 * newest cars ahead of the rest.
 */
export function readCopy(
  storage: Storage,
  held: Chunk[],
  onNewest?: (part: Copy) => void,
): Promise<Copy> {
  return storage.lock("copy")(async () => {
    const index = await storage.readOne<Index>(INDEX_KEY);
    if (!index) return EMPTY_COPY;
    const { chunkIds, ...rest } = index;
    const chunks: Chunk[] = [];
    for (const id of chunkIds) {
      if (chunks.length === 1)
        onNewest?.({ ...EMPTY_COPY, albums: rest.albums, chunks: [...chunks] });
      const cars =
        held.find((chunk) => chunk.id === id)?.cars ??
        (await storage.readOne<OwnCar[]>(CHUNK_PREFIX + id));
      if (!cars) throw new Error(`Chunk ${id} can't be read.`);
      chunks.push({ id, cars });
    }
    return { ...rest, chunks };
  });
}

/** New chunks first and old ones last, so that wherever this stops, the index names a whole copy. */
export function writeCopy(storage: Storage, { chunks, ...rest }: Copy): Promise<void> {
  return storage.lock("copy")(async () => {
    const stored = new Set(await storage.keys(CHUNK_PREFIX));
    const wanted = new Map(chunks.map(({ id, cars }) => [CHUNK_PREFIX + id, cars]));
    const index: Index = { ...rest, chunkIds: chunks.map(({ id }) => id) };
    await storage.write([...wanted].filter(([key]) => !stored.has(key)));
    await storage.write([[INDEX_KEY, index]]);
    await storage.remove([...stored].filter((key) => !wanted.has(key)));
  });
}
