import type { StackScreens } from "../../navigation/types";

export type PaywallParams = {
  Paywall: undefined;
};

export const paywallScreens: Partial<StackScreens<PaywallParams>> = {};
