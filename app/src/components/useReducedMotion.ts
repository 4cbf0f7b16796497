import { useSyncExternalStore } from "react";
import { AccessibilityInfo } from "react-native";
import { createSignal } from "../utils/signal";

const changed = createSignal();
let isReduced = false;

function note(setting: boolean): void {
  isReduced = setting;
  changed.emit();
}

// Asked at the start, as a sheet must know before its first frame.
void AccessibilityInfo.isReduceMotionEnabled().then(note);
AccessibilityInfo.addEventListener("reduceMotionChanged", note);

/** Whether the device's settings ask for less motion. */
export function useReducedMotion(): boolean {
  return useSyncExternalStore(changed.subscribe, () => isReduced);
}
