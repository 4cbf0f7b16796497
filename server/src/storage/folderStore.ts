import { mkdir, readFile, rm, writeFile } from "node:fs/promises";
import path from "node:path";
import { PHOTO_FILES, type PhotoFile } from "@shelfpark/contract";
import { photoPath, type PhotoStore } from "./photoStore";

export function createFolderStore(root: string): PhotoStore {
  const pathOf = (key: string, file: PhotoFile): string => path.join(root, photoPath(key, file));

  return {
    async put(key, file, bytes) {
      await mkdir(path.dirname(pathOf(key, file)), { recursive: true });
      await writeFile(pathOf(key, file), bytes, { flush: true });
    },
    get: (key, file) =>
      readFile(pathOf(key, file)).catch((error: NodeJS.ErrnoException) => {
        if (error.code === "ENOENT") return undefined;
        throw error;
      }),
    async remove(key) {
      await Promise.all(PHOTO_FILES.map((file) => rm(pathOf(key, file), { force: true })));
    },
  };
}
