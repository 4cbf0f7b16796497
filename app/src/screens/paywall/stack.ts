import type { StackScreens } from "../../navigation/types";
import { PaywallScreen } from "./PaywallScreen";

export type PaywallParams = {
  Paywall: undefined;
};

export const paywallScreens: StackScreens<PaywallParams> = {
  Paywall: { component: PaywallScreen, path: "subscribe" },
};
