import { FREE_POSTS, type Me } from "@shelfpark/contract";
import type { ReactElement } from "react";
import { useMe } from "../../api/me";
import { Row } from "../../components/Row";
import { useAppNavigation } from "../../navigation/types";
import { usePostsLeft } from "../../services/collection/hooks";
import { formatDate } from "../../utils/format";

function subscriptionLine(me: Me, postsLeft: number): string {
  const usage = `${FREE_POSTS - postsLeft} of ${FREE_POSTS} posts used`;
  const until = me.subscriptionRenewsAt && formatDate(me.subscriptionRenewsAt);
  return {
    none: `Free · ${usage}`,
    active: until ? `Active until ${until}` : "Active",
    past_due: "Your last payment failed",
    canceled: `Ended · ${usage}`,
  }[me.subscriptionStatus];
}

export function SubscriptionRow(): ReactElement {
  const { navigate } = useAppNavigation();
  const detail = subscriptionLine(useMe(), usePostsLeft());
  return (
    <Row
      icon="card-outline"
      title="Subscription"
      detail={detail}
      onPress={() => navigate("Paywall")}
    />
  );
}
