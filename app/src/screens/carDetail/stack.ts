import type { StackScreens } from "../../navigation/types";
import { CarDetailScreen } from "./CarDetailScreen";

export type CarDetailParams = {
  CarDetail: { id: string };
};

export const carDetailScreens: StackScreens<CarDetailParams> = {
  CarDetail: { component: CarDetailScreen, path: "cars/:id" },
};
