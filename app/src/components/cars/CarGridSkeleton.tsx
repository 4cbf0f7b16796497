import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../constants/theme";
import { Card } from "../Card";
import { Bone, Skeleton } from "../Skeleton";
import { gridStyles, PHOTO_ASPECT, useColumnCount } from "./gridLayout";

export function CarGridSkeleton(): ReactElement {
  const columns = useColumnCount();
  return (
    <Skeleton count={3}>
      <View style={styles.row}>
        {Array.from({ length: columns }, (_, column) => (
          <Card key={column} flush style={[gridStyles.cell, styles.card]}>
            <Bone aspectRatio={PHOTO_ASPECT} borderRadius={0} />
            <View style={styles.lines}>
              <Bone width="60%" height={10} />
              <Bone width="90%" height={14} />
              <Bone width="40%" height={16} marginTop={spacing.xl} />
            </View>
          </Card>
        ))}
      </View>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  card: { flexBasis: 0, marginVertical: 0 },
  lines: { padding: spacing.md, gap: spacing.sm },
});
