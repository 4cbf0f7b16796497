import type { ReactElement, ReactNode } from "react";
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet } from "react-native";
import { colors } from "../constants/theme";
import { ToastHost } from "./Toast";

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
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      visible={visible}
      onRequestClose={onClose}
      onDismiss={onDismiss}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.layer, { justifyContent: place }]}>
        <Pressable accessible={false} tabIndex={-1} onPress={onClose} style={styles.backdrop} />
        {children}
      </KeyboardAvoidingView>
      {visible && <ToastHost />}
    </Modal>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1, backgroundColor: colors.scrim },
  backdrop: { position: "absolute", inset: 0, outlineStyle: "solid", outlineWidth: 0 },
});
