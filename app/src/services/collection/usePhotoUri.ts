import { photoAt } from "@shelfpark/contract";
import { useEffect, useState } from "react";
import { useAccount } from "../account";
import type { OpenFile } from "../storage/device";
import type { Storage } from "../storage/storage";
import { isLocalKey, keptPhotoName } from "./keptPhotos";
import { thumbnailName } from "./thumbnails";

export type PhotoSize = "thumb" | "full";

function openOnDevice(storage: Storage, key: string): Promise<OpenFile | undefined> {
  const opening = isLocalKey(key)
    ? storage.photos.open(keptPhotoName(key))
    : storage.thumbnails.open(thumbnailName(key));
  return opening.catch(() => undefined);
}

/** Where to load each photo from: the device if it is there. Undefined until that is known. */
export function usePhotoUris(keys: readonly string[], size: PhotoSize): (string | undefined)[] {
  const { storage, api } = useAccount();
  const mayBeOnDevice = (key: string): boolean => size === "thumb" || isLocalKey(key);
  const sought = keys.filter(mayBeOnDevice).join();
  const [found, setFound] = useState<ReadonlyMap<string, OpenFile | undefined>>();

  useEffect(() => {
    if (!sought) return;
    let isWanted = true;
    const opening = Promise.all(
      sought.split(",").map(async (key) => [key, await openOnDevice(storage, key)] as const),
    );
    void opening.then((files) => isWanted && setFound(new Map(files)));
    return () => {
      isWanted = false;
      void opening.then((files) => files.forEach(([, file]) => file?.close()));
    };
  }, [storage, sought]);

  return keys.map((key) => {
    if (mayBeOnDevice(key) && !found?.has(key)) return undefined;
    const { url, thumbUrl } = photoAt(api.serverUrl, key);
    return found?.get(key)?.uri ?? (size === "thumb" ? thumbUrl : url);
  });
}

export function usePhotoUri(key: string | undefined, size: PhotoSize): string | undefined {
  return usePhotoUris(key ? [key] : [], size)[0];
}
