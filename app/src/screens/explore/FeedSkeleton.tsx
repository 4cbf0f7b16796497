import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Card } from "../../components/Card";
import { Bone, Skeleton } from "../../components/Skeleton";
import { spacing } from "../../constants/theme";
import { PHOTO_ASPECT } from "./FeedCard";
import { FeedRow, useFeedColumns } from "./FeedRow";

function CardBones(): ReactElement {
  return (
    <Card flush>
      <Bone aspectRatio={PHOTO_ASPECT} borderRadius={0} />
      <View style={styles.lines}>
        <Bone width="60%" height={16} />
        <Bone width="80%" height={12} />
        <Bone width="35%" height={28} borderRadius={14} />
      </View>
    </Card>
  );
}

export function FeedSkeleton(): ReactElement {
  const columns = useFeedColumns();
  return (
    <Skeleton count={3}>
      <FeedRow columns={columns}>
        {Array.from({ length: columns }, (_, place) => (
          <CardBones key={place} />
        ))}
      </FeedRow>
    </Skeleton>
  );
}

const styles = StyleSheet.create({ lines: { padding: spacing.md, gap: spacing.md } });
