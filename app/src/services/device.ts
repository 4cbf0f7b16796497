import { currencyOfCountry, currencySchema, DEFAULT_CURRENCY } from "@shelfpark/contract";
import { modelName, osName } from "expo-device";
import { getLocales } from "expo-localization";
import { Platform } from "react-native";

/** How this device appears in the list of signed-in ones. */
export const deviceName =
  Platform.OS === "web" ? `Browser on ${osName ?? "a computer"}` : modelName;

export function deviceCurrency(): string {
  const [{ currencyCode, regionCode }] = getLocales();
  // A browser names only the region.
  const offered = currencyCode ?? currencyOfCountry(regionCode);
  return currencySchema.safeParse(offered).data ?? DEFAULT_CURRENCY;
}
