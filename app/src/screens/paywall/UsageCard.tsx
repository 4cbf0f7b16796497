import { FREE_POSTS, type Me } from "@shelfpark/contract";
import type { ReactElement } from "react";
import { Card } from "../../components/Card";
import { ProgressBar } from "../../components/ProgressBar";
import { Text } from "../../components/Text";
import { usePostsLeft } from "../../services/collection/hooks";
import { plural } from "../../utils/format";

function explanation(me: Me, left: number): string {
  if (left > 0)
    return `You have ${plural(left, "free post")} left. Each new car with a photo uses one.`;
  return me.subscriptionStatus === "none"
    ? "You've used your free posts. Every car you've added stays yours."
    : "Every car you've added stays yours. New ones need an active subscription.";
}

export function UsageCard({ me }: { me: Me }): ReactElement {
  const left = usePostsLeft();
  const used = FREE_POSTS - left;
  return (
    <Card title={`${used} of ${FREE_POSTS} posts used`}>
      <ProgressBar label="Free posts used" fraction={used / FREE_POSTS} />
      <Text variant="small" color="secondary">
        {explanation(me, left)}
      </Text>
    </Card>
  );
}
