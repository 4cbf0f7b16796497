import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Card } from "../../components/Card";
import { Icon, type IconName } from "../../components/Icon";
import { Text } from "../../components/Text";
import { spacing } from "../../constants/theme";
import { usePostsLeft } from "../../services/collection/hooks";
import { plural } from "../../utils/format";

function Point({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <View style={styles.point}>
      <Icon name={icon} size={20} color="accent" />
      <Text variant="small" style={styles.words}>
        {text}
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
      <Point
        icon="lock-closed-outline"
        text="They wait under “To photograph”, where only you see them. They use no posts, and aren't in your totals or graphs yet."
      />
      <Point
        icon="camera-outline"
        text={`Adding a photo posts a car for others to see, and uses a post.${allowance}`}
      />
      <Point
        icon="document-text-outline"
        text="What you paid, your notes and any unmatched columns always stay private."
      />
      <Point
        icon="arrow-undo-outline"
        text="You can undo an import. Importing the same file again adds only its new rows."
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  point: { flexDirection: "row", gap: spacing.md },
  words: { flex: 1 },
});
