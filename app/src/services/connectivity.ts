import { focusManager, onlineManager } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";
import { AppState } from "react-native";
import { watchReachability } from "../api/reachability";
import { watchNetwork } from "./platform/network";

/** Tells react-query when the network and the app come and go. Gives the function that stops. */
export function watchConnectivity(serverUrl: string): () => void {
  watchNetwork(serverUrl);
  const stopChecking = watchReachability(serverUrl);
  const subscription = AppState.addEventListener("change", (state) =>
    focusManager.setFocused(state === "active"),
  );
  return () => {
    subscription.remove();
    stopChecking();
  };
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}
