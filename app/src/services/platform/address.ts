import { Linking, Platform } from "react-native";

const isBrowser = Platform.OS === "web";

/** The server's address: the build's setting or, in a browser, where the page came from. */
export function serverAddress(setting: string | undefined): string {
  if (setting) return setting.replace(/\/+$/, "");
  if (isBrowser) return window.location.origin;
  throw new Error("Set EXPO_PUBLIC_API_URL to the server's address when building for a phone.");
}

let waitingLink: Promise<string | null> | undefined;

/** Keeps a link that arrives before sign-in. A browser keeps it in its address bar. */
export function keepLinks(): () => void {
  const subscription = Linking.addEventListener("url", ({ url }) => {
    waitingLink = Promise.resolve(url);
  });
  return () => subscription.remove();
}

export function keptLink(): Promise<string | null> {
  return waitingLink ?? Linking.getInitialURL();
}

/** So that the next account doesn't open on the screen where the last one left off. */
export function forgetLink(): void {
  waitingLink = Promise.resolve(null);
  if (isBrowser) window.history.replaceState(null, "", "/app/");
}
