import type { StackScreens } from "../../navigation/types";
import { AddToAlbumScreen } from "./AddToAlbumScreen";
import { AlbumScreen } from "./AlbumScreen";
import { AlbumsScreen } from "./AlbumsScreen";

export type AlbumParams = {
  Albums: undefined;
  Album: { id: string };
  AddToAlbum: { id: string };
};

export const albumScreens: StackScreens<AlbumParams> = {
  Albums: { component: AlbumsScreen, path: "albums" },
  Album: { component: AlbumScreen, path: "albums/:id" },
  AddToAlbum: { component: AddToAlbumScreen, path: "albums/:id/add" },
};
