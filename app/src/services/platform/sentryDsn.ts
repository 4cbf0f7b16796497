import { SENTRY_DSN_META } from "@shelfpark/contract";
import { Platform } from "react-native";

/** Where crash reports go: the build's setting on a phone, and the server's in a browser. */
export function sentryDsn(setting: string | undefined): string | undefined {
  if (Platform.OS !== "web") return setting;
  return document.querySelector<HTMLMetaElement>(`meta[name="${SENTRY_DSN_META}"]`)?.content;
}
