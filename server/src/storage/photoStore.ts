import type { PhotoFile } from "@shelfpark/contract";

export interface PhotoStore {
  /** Resolves once the bytes would outlast a power cut. */
  put(key: string, file: PhotoFile, bytes: Buffer): Promise<void>;
  get(key: string, file: PhotoFile): Promise<Buffer | undefined>;
  /** Removes every file of a photo. One that is already gone is no error. */
  remove(key: string): Promise<void>;
}

export class StoreError extends Error {
  constructor(cause: unknown) {
    super(`The photo store failed: ${String(cause)}`, { cause });
  }
}

/** The same in every store, so that a plain copy moves photos. Subfolders keep directories small. */
export function photoPath(key: string, file: PhotoFile): string {
  return `${key.slice(0, 2)}/${key}-${file}`;
}
