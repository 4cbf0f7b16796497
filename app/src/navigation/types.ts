import { useNavigation, type NavigatorScreenParams } from "@react-navigation/native";
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from "@react-navigation/native-stack";
import type { ComponentType } from "react";
import type { FeatureParams } from "./stackScreens";

export type TabParams = {
  Explore: undefined;
  /** `shelf` is an album's id, or "unposted". */
  Collection: { shelf?: string } | undefined;
  Community: { section?: "boards" | "messages" | "rankings" } | undefined;
  Profile: undefined;
};

export type StackParams = FeatureParams & { Tabs: NavigatorScreenParams<TabParams> | undefined };

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

/** A feature's screens, each with its address under /app/ for links and the browser. */
export type StackScreens<Params> = {
  [Name in keyof Params & keyof StackParams]: {
    component: ComponentType<ScreenProps<Name>>;
    path: string;
  };
};

/** The stack's navigation, for a tab or a part of a screen. */
export function useAppNavigation(): NativeStackNavigationProp<StackParams> {
  return useNavigation();
}
