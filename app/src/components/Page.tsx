import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { use, type ReactElement, type ReactNode } from "react";
import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, column, spacing, wideColumn } from "../constants/theme";

export interface PageProps {
  header?: ReactNode;
  /** Under the header and as wide as it: text tabs, or a slim notice. */
  subheader?: ReactNode;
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
  subheader,
  footer,
  background = "page",
  wide,
  children,
}: PageProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isOverTabBar = use(BottomTabBarHeightContext) !== undefined;
  const bottom = isOverTabBar ? 0 : insets.bottom;
  const width = wide ? wideColumn : column;
  return (
    // The keyboard covers the home bar, so the room kept for that is taken off again.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      style={[styles.fill, { backgroundColor: colors[background] }]}
    >
      {header}
      {subheader}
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
  footer: { backgroundColor: colors.card, borderTopWidth: 1, borderTopColor: colors.hairline },
  footerContent: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md, gap: spacing.sm },
});
