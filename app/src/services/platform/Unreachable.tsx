import { useDeferredValue, type ReactElement, type ReactNode } from "react";
import { Platform, StyleSheet, View } from "react-native";

interface UnreachableProps {
  when: boolean;
  children: ReactNode;
}

function OnPhone({ when, children }: UnreachableProps): ReactElement {
  return (
    <View aria-hidden={when} style={StyleSheet.absoluteFill}>
      {children}
    </View>
  );
}

const FILL = { position: "absolute", inset: 0, display: "flex", contain: "strict" } as const;

function InBrowser({ when, children }: UnreachableProps): ReactElement {
  // Keeping the Tab key out restyles all that is inside, which can wait for a frame.
  const inert = useDeferredValue(when);
  return (
    <div inert={inert} aria-hidden={when} style={FILL}>
      {children}
    </div>
  );
}

/** Fills its parent, and keeps screen readers and the keyboard away from what is covered. */
export const Unreachable = Platform.OS === "web" ? InBrowser : OnPhone;
