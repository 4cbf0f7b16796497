import NetInfo from "@react-native-community/netinfo";
import { routes } from "@shelfpark/contract";
import { onlineManager } from "@tanstack/react-query";
import { Platform } from "react-native";

function watchOnPhone(serverUrl: string): void {
  // Before the first listener, or NetInfo checks its reach against an address of Google's.
  NetInfo.configure({
    reachabilityUrl: serverUrl + routes.health.path,
    reachabilityTest: (response) => Promise.resolve(response.ok),
  });
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener(({ isConnected }) => setOnline(isConnected !== false)),
  );
}

/** react-query follows the browser's own events, but always starts out online. */
function watchInBrowser(): void {
  onlineManager.setOnline(navigator.onLine);
}

export const watchNetwork = Platform.OS === "web" ? watchInBrowser : watchOnPhone;
