import {
  createContext,
  use,
  useEffect,
  useId,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { messageOf } from "../api/errors";
import { colors, radii, shadow, spacing } from "../constants/theme";
import { useProvided } from "../utils/useProvided";
import { Text } from "./Text";

const SHOWN_MS = 5000;

interface Toast {
  show(message: string): void;
  showError(error: unknown): void;
}

interface Controls extends Toast {
  addHost(id: string): () => void;
}

const ControlsContext = createContext<Controls | undefined>(undefined);
const ShownContext = createContext<{ message?: string; hostId?: string }>({});

export function useToast(): Toast {
  return useProvided(ControlsContext);
}

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<{ message: string }>();
  const [hostIds, setHostIds] = useState<string[]>([]);

  const controls = useMemo<Controls>(
    () => ({
      show: (message) => setToast({ message }),
      showError: (error) => setToast({ message: messageOf(error) }),
      addHost(id) {
        setHostIds((ids) => [...ids, id]);
        return () => setHostIds((ids) => ids.filter((other) => other !== id));
      },
    }),
    [],
  );

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(undefined), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ControlsContext value={controls}>
      <ShownContext value={{ message: toast?.message, hostId: hostIds.at(-1) }}>
        {children}
        <ToastHost />
      </ShownContext>
    </ControlsContext>
  );
}

/** A modal covers the app's own host, so it brings one, and the newest host shows the toast. */
export function ToastHost(): ReactElement | null {
  const id = useId();
  const { addHost } = useProvided(ControlsContext);
  const { message, hostId } = use(ShownContext);
  const { top } = useSafeAreaInsets();
  useEffect(() => addHost(id), [addHost, id]);

  if (!message || hostId !== id) return null;
  return (
    // Under the header, where no keyboard can cover it.
    <View style={[styles.place, { top: top + 60 }]}>
      <View style={styles.toast}>
        <Text role="status" variant="label" color="onAccent" centered>
          {message}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  place: {
    position: "absolute",
    left: spacing.lg,
    right: spacing.lg,
    alignItems: "center",
    pointerEvents: "none",
  },
  toast: {
    ...shadow,
    maxWidth: 480,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.text,
  },
});
