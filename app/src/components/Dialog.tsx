import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radii, spacing } from "../constants/theme";
import { Button } from "./Button";
import { Overlay } from "./Overlay";
import { ScrollBody } from "./ScrollBody";
import { Text } from "./Text";

interface DialogProps {
  title: string;
  message?: string;
  /** Leave it out to show the dialog for as long as it is mounted. */
  visible?: boolean;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  onConfirm(): unknown;
  onCancel(): void;
  children?: ReactNode;
}

export function Dialog({
  title,
  message,
  visible = true,
  confirmLabel,
  cancelLabel = "Cancel",
  destructive,
  onConfirm,
  onCancel,
  children,
}: DialogProps): ReactElement {
  return (
    <Overlay label={title} visible={visible} place="center" onClose={onCancel}>
      <View style={styles.dialog}>
        <ScrollBody contentContainerStyle={styles.content}>
          <Text role="heading" variant="title" color="heading" centered>
            {title}
          </Text>
          {message ? (
            <Text color="secondary" centered>
              {message}
            </Text>
          ) : null}
          {children}
          <View style={styles.buttons}>
            <Button
              variant="neutral"
              label={cancelLabel}
              onPress={onCancel}
              style={styles.button}
            />
            <Button
              variant={destructive ? "danger" : "filled"}
              label={confirmLabel}
              onPress={onConfirm}
              style={styles.button}
            />
          </View>
        </ScrollBody>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    width: "88%",
    maxWidth: 400,
    maxHeight: "90%",
    alignSelf: "center",
    borderRadius: radii.dialog,
    backgroundColor: colors.card,
  },
  content: { padding: spacing.xl, gap: spacing.md },
  buttons: {
    marginTop: spacing.sm,
    flexDirection: "row",
    flexWrap: "wrap-reverse",
    gap: spacing.md,
  },
  button: { flexGrow: 1, minWidth: 110 },
});
