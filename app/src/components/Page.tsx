import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { use, type ReactElement, type ReactNode } from "react";
import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, column, spacing, WIDE_COLUMN_WIDTH } from "../constants/theme";

export interface PageProps {
  header?: ReactNode;
  /** Stays at the foot, above the keyboard and the home bar. */
  footer?: ReactNode;
  background?: "page" | "card";
  /** For grids, which gain columns on a tablet. */
  wide?: boolean;
  children: ReactNode;
}

/** A whole display's frame: clear of the system's bars and the keyboard, centred when wide. */
export function Page({
  header,
  footer,
  background = "page",
  wide,
  children,
}: PageProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isOverTabBar = use(BottomTabBarHeightContext) !== undefined;
  const bottom = isOverTabBar ? 0 : insets.bottom;
  const width = [column, wide && styles.wide];
  return (
    // The keyboard covers the home bar, so the room kept for that is taken off again.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      style={[styles.fill, { backgroundColor: colors[background] }]}
    >
      {header}
      <View style={[styles.fill, width, !footer && { paddingBottom: bottom }]}>{children}</View>
      {footer ? (
        <View style={[styles.footer, { paddingBottom: bottom }]}>
          <View style={[column, styles.footerContent]}>{footer}</View>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  wide: { maxWidth: WIDE_COLUMN_WIDTH },
  footer: { backgroundColor: colors.card, borderTopWidth: 1, borderTopColor: colors.hairline },
  footerContent: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md, gap: spacing.sm },
});
