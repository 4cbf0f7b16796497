import Ionicons from "@expo/vector-icons/Ionicons";
import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { useEffect, type ReactElement } from "react";
import { AccountProvider } from "../services/AccountProvider";
import { useServices } from "../services/appServices";
import { watchConnectivity } from "../services/connectivity";
import { keepLinks } from "../services/platform/address";
import { useSession } from "../services/useSession";
import { AccountGate } from "./AccountGate";
import { GuestNavigator } from "./GuestNavigator";

void SplashScreen.preventAutoHideAsync();

export function Root(): ReactElement | null {
  const { serverUrl } = useServices();
  useEffect(() => watchConnectivity(serverUrl), [serverUrl]);
  useEffect(() => keepLinks(), []);

  const { state, signIn } = useSession(serverUrl);
  const [iconsLoaded, iconsFailure] = useFonts(Ionicons.font);
  const isReady = state.status !== "loading" && (iconsLoaded || iconsFailure !== null);
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  if (state.status === "guest")
    return <GuestNavigator departure={state.departure} signIn={signIn} />;
  return (
    <AccountProvider account={state.account}>
      <AccountGate />
    </AccountProvider>
  );
}
