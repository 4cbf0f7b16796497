import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { NavigationContext } from "@react-navigation/native";
import {
  createContext,
  use,
  useCallback,
  useEffect,
  useState,
  useSyncExternalStore,
  type ReactElement,
} from "react";
import { Modal, Platform, type ModalProps } from "react-native";
import { ToastHost } from "./Toast";
import { useReducedMotion } from "./useReducedMotion";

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

/** Tells a modal that another, from within it, lies on top. */
const CoverContext = createContext<((isCovered: boolean) => void) | undefined>(undefined);

/** A modal over the whole display, system bars and tab bar included. */
export function AppModal({
  visible = true,
  animationType,
  children,
  ...modal
}: Omit<ModalProps, "onShow">): ReactElement {
  // A link, a push or the Paywall can open a screen under a modal, which then waits for the return.
  // On iOS it stays up, as it may hold another, and two that close at once freeze the app.
  const isWaiting = useIsScreenCovered() && Platform.OS !== "ios";
  const isShown = visible && !isWaiting;
  const isStill = useReducedMotion();

  const [isCovered, setCovered] = useState(false);
  const coverOuter = use(CoverContext);
  useEffect(() => (isShown ? () => coverOuter?.(false) : undefined), [isShown, coverOuter]);

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      visible={isShown}
      animationType={isStill ? "none" : animationType}
      aria-hidden={isCovered}
      onShow={() => coverOuter?.(true)}
      {...modal}
    >
      <BottomTabBarHeightContext value={undefined}>
        <CoverContext value={setCovered}>{children}</CoverContext>
      </BottomTabBarHeightContext>
      {isShown && <ToastHost />}
    </Modal>
  );
}
