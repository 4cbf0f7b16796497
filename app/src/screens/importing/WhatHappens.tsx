import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Card } from "../../components/Card";
import { Icon, type IconName } from "../../components/Icon";
import { Text } from "../../components/Text";
import { spacing } from "../../constants/theme";
import { usePostsLeft } from "../../services/collection/hooks";
import { plural } from "../../utils/format";

function Point({ icon, children }: { icon: IconName; children: string }): ReactElement {
  return (
    <View style={styles.point}>
      <Icon name={icon} size={20} color="accent" />
      <Text variant="small" style={styles.words}>
        {children}
      </Text>
    </View>
  );
}

export function WhatHappens(): ReactElement {
  const postsLeft = usePostsLeft();
  const allowance =
    postsLeft === Infinity
      ? ""
      : ` You have ${plural(postsLeft, "free post")} left; more need a subscription.`;
  return (
    <Card title="What happens to imported cars">
      <Point icon="lock-closed-outline">
        They wait under “To photograph”, where only you see them. They use no posts, and aren't in
        your totals or graphs yet.
      </Point>
      <Point icon="camera-outline">
        {`Adding a photo posts a car for others to see, and uses a post.${allowance}`}
      </Point>
      <Point icon="document-text-outline">
        What you paid, your notes and any unmatched columns always stay private.
      </Point>
      <Point icon="arrow-undo-outline">
        You can undo an import. Importing the same file again adds only its new rows.
      </Point>
    </Card>
  );
}

const styles = StyleSheet.create({
  point: { flexDirection: "row", gap: spacing.md },
  words: { flex: 1 },
});
