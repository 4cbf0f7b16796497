import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";
import { colors, radii, spacing } from "../constants/theme";
import { Card } from "./Card";

/** A grey block in the shape of what is coming. */
export function Bone(shape: ViewStyle): ReactElement {
  return <View style={[styles.bone, shape]} />;
}

/** Repeats a shape, and tells a screen reader that content is on its way. */
export function Skeleton({
  count = 1,
  children,
}: {
  count?: number;
  children: ReactNode;
}): ReactElement {
  return (
    // It can take the focus, as a keyboard couldn't else reach the list that it fills.
    <View accessible role="progressbar" aria-label="Loading" tabIndex={0} style={styles.list}>
      {Array.from({ length: count }, (_, index) => (
        <View key={index}>{children}</View>
      ))}
    </View>
  );
}

export function RowsSkeleton({ count = 6 }: { count?: number }): ReactElement {
  return (
    <Skeleton count={count}>
      <Card style={styles.row}>
        <Bone width={44} height={44} borderRadius={22} />
        <View style={styles.lines}>
          <Bone width="55%" height={14} />
          <Bone width="85%" height={12} />
        </View>
      </Card>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  bone: { backgroundColor: colors.skeleton, borderRadius: radii.tag },
  list: { gap: spacing.md },
  row: { flexDirection: "row", alignItems: "center" },
  lines: { flex: 1, gap: spacing.sm },
});
