import { registerRootComponent } from "expo";
import { createElement } from "react";
import { App } from "./App";
import type { AppServices } from "./src/services/appServices";
import { serverAddress } from "./src/services/platform/address";

const services: AppServices = { serverUrl: serverAddress(process.env.EXPO_PUBLIC_API_URL) };

registerRootComponent(() => createElement(App, { services }));
