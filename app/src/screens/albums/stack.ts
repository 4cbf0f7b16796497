import type { StackScreens } from "../../navigation/types";

export type AlbumParams = {
  Albums: undefined;
  Album: { id: string };
};

export const albumScreens: Partial<StackScreens<AlbumParams>> = {};
