import { setStringAsync } from "expo-clipboard";
import { Platform, Share } from "react-native";

/** Opens the phone's share sheet. Most browsers have none, so there the link is copied. */
export async function shareLink(title: string, url: string): Promise<"offered" | "copied"> {
  if (Platform.OS === "web") {
    if (!(await setStringAsync(url))) throw new Error("The browser refused the clipboard.");
    return "copied";
  }
  // Android shares only the message.
  await Share.share(
    Platform.OS === "ios" ? { message: title, url } : { message: `${title}\n${url}` },
  );
  return "offered";
}
