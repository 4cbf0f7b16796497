import type { StackScreens } from "../../navigation/types";

export type CarFormParams = {
  /** `likeId` starts from one of the user's own cars. */
  AddCar: { likeId?: string; albumId?: string } | undefined;
  EditCar: { id: string };
  PhotographNext: undefined;
};

export const carFormScreens: Partial<StackScreens<CarFormParams>> = {};
