import { photoAt, type Photo } from "@shelfpark/contract";
import { useEffect, useState } from "react";
import { useAccount, type Account } from "../account";
import type { OpenFile } from "../storage/device";
import type { Storage } from "../storage/storage";
import { isLocalKey, keptPhotoName } from "./localKeys";
import { removedCarWith, signedPhoto } from "./removedPhotos";
import { thumbnailName } from "./thumbnails";

export type PhotoSize = "thumb" | "full";

function openOnDevice(storage: Storage, key: string): Promise<OpenFile | undefined> {
  const opening = isLocalKey(key)
    ? storage.photos.open(keptPhotoName(key))
    : storage.thumbnails.open(thumbnailName(key));
  return opening.catch(() => undefined);
}

function mayBeOnDevice(key: string, size: PhotoSize): boolean {
  return size === "thumb" || isLocalKey(key);
}

function addressOf({ url, thumbUrl }: Photo, size: PhotoSize): string {
  return size === "thumb" ? thumbUrl : url;
}

/** Nothing, for a photo that is to be loaded from its public address. */
async function seek(account: Account, key: string, size: PhotoSize): Promise<OpenFile | undefined> {
  const file = mayBeOnDevice(key, size) && (await openOnDevice(account.storage, key));
  if (file) return file;
  const signed = await signedPhoto(account, key).catch(() => undefined);
  return signed && { uri: addressOf(signed, size), close: () => undefined };
}

/** Where to load each photo from: the device if it is there. Undefined until that is known. */
export function usePhotoUris(keys: readonly string[], size: PhotoSize): (string | undefined)[] {
  const account = useAccount();
  const isSought = (key: string): boolean =>
    mayBeOnDevice(key, size) || removedCarWith(account.collection.cache.copy(), key) !== undefined;
  const sought = keys.filter(isSought).join();
  const [found, setFound] = useState<ReadonlyMap<string, OpenFile | undefined>>();

  useEffect(() => {
    if (!sought) return;
    let isWanted = true;
    const opening = Promise.all(
      sought
        .split(",")
        .map(async (key) => [`${key} ${size}`, await seek(account, key, size)] as const),
    );
    void opening.then((files) => isWanted && setFound(new Map(files)));
    return () => {
      isWanted = false;
      void opening.then((files) => files.forEach(([, file]) => file?.close()));
    };
  }, [account, sought, size]);

  return keys.map((key) => {
    if (isSought(key) && !found?.has(`${key} ${size}`)) return undefined;
    return (
      found?.get(`${key} ${size}`)?.uri ?? addressOf(photoAt(account.api.serverUrl, key), size)
    );
  });
}

export function usePhotoUri(key: string | undefined, size: PhotoSize): string | undefined {
  return usePhotoUris(key ? [key] : [], size)[0];
}
