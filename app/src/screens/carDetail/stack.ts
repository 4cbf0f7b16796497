import type { StackScreens } from "../../navigation/types";

export type CarDetailParams = {
  CarDetail: { id: string };
};

export const carDetailScreens: Partial<StackScreens<CarDetailParams>> = {};
