import { photoUrl, type PhotoFile } from "@shelfpark/contract";
import type { ReactElement } from "react";
import { useServices } from "../../services/appServices";
import { PhotoFrame, type FramedPhoto } from "../PhotoFrame";

interface PublicPhotoProps extends FramedPhoto {
  /** As wide as a phone, which a thumbnail is too soft for. */
  wide?: boolean;
}

/** Anyone's posted photo. Unlike CarPhoto, it waits for no search of the device. */
export function PublicPhoto({ wide, ...photo }: PublicPhotoProps): ReactElement {
  const { serverUrl } = useServices();
  const addressOf = (file: PhotoFile): string | undefined =>
    photo.photoKey && photoUrl(serverUrl, photo.photoKey, file);
  return (
    <PhotoFrame
      {...photo}
      uri={addressOf(wide ? "medium.webp" : "thumb.webp")}
      standIn={wide ? addressOf("thumb.webp") : undefined}
    />
  );
}
