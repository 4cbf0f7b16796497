import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { NavigationContext } from "@react-navigation/native";
import { use, useCallback, useSyncExternalStore, type ReactElement } from "react";
import { Modal, Platform, type ModalProps } from "react-native";
import { ToastHost } from "./Toast";

/** Unlike `useIsFocused`, this also works outside a navigator, as in Create Profile. */
function useIsScreenCovered(): boolean {
  const navigation = use(NavigationContext);
  const subscribe = useCallback(
    (onChange: () => void) => {
      const stops = (["focus", "blur"] as const).map((on) => navigation?.addListener(on, onChange));
      return () => stops.forEach((stop) => stop?.());
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() === false);
}

/** A modal over the whole display, system bars and tab bar included. */
export function AppModal({ visible = true, children, ...modal }: ModalProps): ReactElement {
  // A link, a push or the Paywall can open a screen under a modal, which then waits for the return.
  // On iOS it stays up, as it may hold another, and two that close at once freeze the app.
  const isWaiting = useIsScreenCovered() && Platform.OS !== "ios";
  const isShown = visible && !isWaiting;
  return (
    <Modal statusBarTranslucent navigationBarTranslucent visible={isShown} {...modal}>
      <BottomTabBarHeightContext value={undefined}>{children}</BottomTabBarHeightContext>
      {isShown && <ToastHost />}
    </Modal>
  );
}
