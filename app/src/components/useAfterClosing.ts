import { useRef } from "react";
import { Platform } from "react-native";
import { useToast } from "./Toast";

interface AfterClosing {
  /** Call it while hiding the sheet. If the step fails, a toast says why. */
  run(step: () => unknown): void;
  /** For the sheet, which has to stay mounted until then. */
  onDismiss(): void;
}

/** While a modal is closing, iOS neither opens nor closes another, nor a picker or share sheet. */
export function useAfterClosing(): AfterClosing {
  const toast = useToast();
  const waiting = useRef<() => unknown>(undefined);

  async function onDismiss(): Promise<void> {
    const step = waiting.current;
    waiting.current = undefined;
    try {
      await step?.();
    } catch (error) {
      toast.showError(error);
    }
  }

  function run(step: () => unknown): void {
    waiting.current = step;
    if (Platform.OS !== "ios") void onDismiss();
  }

  return { run, onDismiss };
}
