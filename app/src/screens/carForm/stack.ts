import type { StackScreens } from "../../navigation/types";
import { AddCarScreen } from "./AddCarScreen";
import { EditCarScreen } from "./EditCarScreen";
import { PhotographNextScreen } from "./PhotographNextScreen";

export type CarFormParams = {
  /** `likeId` starts from one of the user's own cars. */
  AddCar: { likeId?: string; albumId?: string } | undefined;
  EditCar: { id: string };
  PhotographNext: undefined;
};

export const carFormScreens: StackScreens<CarFormParams> = {
  AddCar: { component: AddCarScreen, path: "add" },
  EditCar: { component: EditCarScreen, path: "cars/:id/edit" },
  PhotographNext: { component: PhotographNextScreen, path: "photograph" },
};
