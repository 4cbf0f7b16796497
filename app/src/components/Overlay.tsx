import type { ReactElement, ReactNode } from "react";
import { Keyboard, KeyboardAvoidingView, Pressable, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors } from "../constants/theme";
import { AppModal } from "./AppModal";

interface OverlayProps {
  label: string;
  visible: boolean;
  place: "center" | "flex-end";
  onClose(): void;
  onDismiss?(): void;
  children: ReactNode;
}

/** The dimmed layer under sheets and dialogs. A tap on it, or Android's back button, closes it. */
export function Overlay({
  label,
  visible,
  place,
  onClose,
  onDismiss,
  children,
}: OverlayProps): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  // A tap beside a keypad is meant to put that away, and must not cost what was typed.
  const tapOutside = (): void => (Keyboard.isVisible() ? Keyboard.dismiss() : onClose());
  return (
    <AppModal
      transparent
      animationType="fade"
      aria-label={label}
      visible={visible}
      onRequestClose={onClose}
      onDismiss={onDismiss}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={place === "flex-end" ? -bottom : 0}
        style={[styles.layer, { justifyContent: place, paddingTop: top }]}
      >
        <Pressable accessible={false} tabIndex={-1} onPress={tapOutside} style={styles.backdrop} />
        {children}
      </KeyboardAvoidingView>
    </AppModal>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1, backgroundColor: colors.scrim },
  backdrop: { position: "absolute", inset: 0, outlineStyle: "solid", outlineWidth: 0 },
});
