import type { LinkingOptions } from "@react-navigation/native";
import { keptLink } from "../services/platform/address";
import { stackScreens } from "./stackScreens";
import type { StackParams } from "./types";

export function createLinking(serverUrl: string): LinkingOptions<StackParams> {
  const paths = Object.entries(stackScreens).map(([name, { path }]) => [name, path]);
  return {
    prefixes: ["shelfpark://", serverUrl],
    getInitialURL: keptLink,
    config: {
      path: "app",
      // A link opens over the tabs, so that Back has somewhere to go.
      initialRouteName: "Tabs",
      screens: {
        Tabs: {
          screens: {
            Explore: "explore",
            Collection: "collection",
            Community: "community",
            Profile: "profile",
          },
        },
        ...Object.fromEntries(paths),
      },
    },
  };
}
