import type { AlbumInfo } from "@shelfpark/contract";
import type { IconName } from "../Icon";

export const ALBUM_ICONS: Record<AlbumInfo["kind"], IconName> = {
  wishlist: "bookmark-outline",
  favorites: "star-outline",
  display: "easel-outline",
  custom: "albums-outline",
};
