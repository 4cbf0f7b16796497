import { useIsFocused } from "@react-navigation/native";
import type { ReactElement } from "react";
import { Platform } from "react-native";

interface Covered {
  children: ReactElement;
}

function HiddenWhileCovered({ children }: Covered): ReactElement {
  const visibility = useIsFocused() ? "visible" : "hidden";
  return (
    <div style={{ position: "absolute", inset: 0, display: "flex", contain: "strict", visibility }}>
      {children}
    </div>
  );
}

/**
 * In a browser the stack gives a screen `display: none` unless what covers it is transparent. Its
 * list then measures every row as empty, mounts them all and loses its place. So there a covered
 * screen keeps its size, as on a phone, and is hidden from the eye and the keyboard instead.
 */
export const coveredScreens: {
  presentation?: "transparentModal";
  layout?(screen: Covered): ReactElement;
} =
  Platform.OS === "web"
    ? {
        presentation: "transparentModal",
        layout: ({ children }) => <HiddenWhileCovered>{children}</HiddenWhileCovered>,
      }
    : {};
