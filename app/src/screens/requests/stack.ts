import type { StackScreens } from "../../navigation/types";

export type RequestParams = {
  ManufacturerRequests: undefined;
};

export const requestScreens: Partial<StackScreens<RequestParams>> = {};
