import type { StackScreens } from "../../navigation/types";
import { RequestsScreen } from "./RequestsScreen";

export type RequestParams = {
  ManufacturerRequests: undefined;
};

export const requestScreens: StackScreens<RequestParams> = {
  ManufacturerRequests: { component: RequestsScreen, path: "requests" },
};
