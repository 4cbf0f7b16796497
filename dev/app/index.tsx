import { App } from "@shelfpark/app/App";
import type { AppServices } from "@shelfpark/app/src/services/appServices";
import { serverAddress } from "@shelfpark/app/src/services/platform/address";
import { registerRootComponent } from "expo";
import { HouseAd } from "./HouseAd";
import { localPush } from "./localPush";
import { localSubscriptions } from "./subscriptions";

const services: AppServices = {
  serverUrl: serverAddress(process.env.EXPO_PUBLIC_API_URL),
  push: localPush,
  subscriptions: localSubscriptions,
  AdSlot: HouseAd,
};

registerRootComponent(() => <App services={services} />);
