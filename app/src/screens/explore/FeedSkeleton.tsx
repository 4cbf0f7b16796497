import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Card } from "../../components/Card";
import { Bone, Skeleton } from "../../components/Skeleton";
import { spacing } from "../../constants/theme";
import { PHOTO_ASPECT } from "./FeedCard";

export function FeedSkeleton(): ReactElement {
  return (
    <Skeleton count={3}>
      <Card flush>
        <Bone aspectRatio={PHOTO_ASPECT} borderRadius={0} />
        <View style={styles.lines}>
          <Bone width="60%" height={16} />
          <Bone width="80%" height={12} />
          <Bone width="35%" height={28} borderRadius={14} />
        </View>
      </Card>
    </Skeleton>
  );
}

const styles = StyleSheet.create({ lines: { padding: spacing.md, gap: spacing.md } });
