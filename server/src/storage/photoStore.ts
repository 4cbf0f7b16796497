import type { PhotoFile } from "@shelfpark/contract";

export interface PhotoStore {
  /** Resolves once the bytes would outlast a power cut. */
  put(key: string, file: PhotoFile, bytes: Buffer): Promise<void>;
  get(key: string, file: PhotoFile): Promise<Buffer | undefined>;
  /** Removes every file of a photo. One that is already gone is no error. */
  remove(key: string): Promise<void>;
}
