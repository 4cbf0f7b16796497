import { useEffect, useState, type ReactElement, type ReactNode } from "react";
import { Animated, Platform, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, column, radii, spacing } from "../constants/theme";
import { Button } from "./Button";
import { IconButton } from "./IconButton";
import { Overlay } from "./Overlay";
import { ScrollBody } from "./ScrollBody";
import { Text } from "./Text";
import { useReducedMotion } from "./useReducedMotion";

interface SheetProps {
  title: string;
  /** Leave it out to show the sheet for as long as it is mounted. */
  visible?: boolean;
  onClose(): void;
  onDismiss?(): void;
  /** For a second step: an arrow takes the place of the cross. */
  onBack?(): void;
  onReset?(): void;
  /** The main button, fixed at the foot. */
  footer?: ReactNode;
  /** No padding, for rows. */
  flush?: boolean;
  children: ReactNode;
}

const RISE = 80;

export function Sheet({
  title,
  visible = true,
  onClose,
  onDismiss,
  onBack,
  onReset,
  footer,
  flush,
  children,
}: SheetProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const [translateY] = useState(() => new Animated.Value(RISE));
  const rises = !useReducedMotion();
  useEffect(() => {
    const useNativeDriver = Platform.OS !== "web";
    if (visible && rises)
      Animated.timing(translateY, { toValue: 0, duration: 180, useNativeDriver }).start();
    return () => translateY.setValue(RISE);
  }, [visible, rises, translateY]);

  return (
    <Overlay
      label={title}
      visible={visible}
      place="flex-end"
      onClose={onClose}
      onDismiss={onDismiss}
    >
      <Animated.View
        style={[styles.sheet, { paddingBottom: bottom }, rises && { transform: [{ translateY }] }]}
      >
        <View style={styles.top}>
          <View style={styles.side}>
            {onBack ? (
              <IconButton icon="arrow-back" label="Back" onPress={onBack} />
            ) : (
              <IconButton icon="close" label="Close" onPress={onClose} />
            )}
          </View>
          <Text
            role="heading"
            variant="title"
            color="heading"
            centered
            numberOfLines={2}
            maxFontSizeMultiplier={1.4}
            style={styles.title}
          >
            {title}
          </Text>
          <View style={styles.side}>
            {onReset && (
              <Button variant="link" label="Reset" maxTextScale={1.4} onPress={onReset} />
            )}
          </View>
        </View>
        <ScrollBody contentContainerStyle={flush && styles.flush}>{children}</ScrollBody>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </Animated.View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  sheet: {
    ...column,
    maxHeight: "90%",
    backgroundColor: colors.card,
    borderTopLeftRadius: radii.pill,
    borderTopRightRadius: radii.pill,
  },
  top: {
    padding: spacing.xs,
    flexDirection: "row",
    alignItems: "center",
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
  side: { width: 64 },
  // In a browser, padding would show the top of a line that is cut off.
  title: { flex: 1, marginVertical: spacing.sm },
  flush: { padding: 0, paddingBottom: spacing.sm, gap: 0 },
  footer: {
    padding: spacing.lg,
    gap: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
});
