import type { ReactElement } from "react";
import { usePhotoUri, type PhotoSize } from "../services/collection/usePhotoUri";
import { PhotoFrame, type FramedPhoto } from "./PhotoFrame";

/** A photo by a local key or the server's, from the device if it is there. */
export function CarPhoto({ size, ...photo }: FramedPhoto & { size: PhotoSize }): ReactElement {
  const uri = usePhotoUri(photo.photoKey, size);
  const standIn = usePhotoUri(size === "full" ? photo.photoKey : undefined, "thumb");
  return <PhotoFrame {...photo} uri={uri} standIn={standIn} />;
}
