import type { ReactElement } from "react";
import { useFollowList, type FollowSide } from "../../api/profiles";
import { EmptyState } from "../../components/EmptyState";
import { QueryList } from "../../components/QueryList";
import { Screen } from "../../components/Screen";
import { CollectorRow } from "../../components/social/CollectorRow";
import type { ScreenProps } from "../../navigation/types";
import { useAccount } from "../../services/account";

const WHEN_EMPTY: Record<FollowSide, { title: string; own: string; other: string }> = {
  Followers: {
    title: "No followers yet",
    own: "Post your cars and join the boards, and collectors will find you.",
    other: "Tap Follow on their profile to be the first.",
  },
  Following: {
    title: "Not following anyone yet",
    own: "Find collectors in Explore, and tap Follow on their profiles.",
    other: "The collectors they follow will show up here.",
  },
};

export function FollowListScreen({ route }: Pick<ScreenProps<FollowSide>, "route">): ReactElement {
  const { userId } = useAccount();
  const collectors = useFollowList(route.params.id, route.name);
  const { title, own, other } = WHEN_EMPTY[route.name];
  return (
    <Screen title={route.name}>
      <QueryList
        query={collectors}
        renderItem={(user) => <CollectorRow user={user} />}
        empty={
          <EmptyState
            icon="people-outline"
            title={title}
            hint={route.params.id === userId ? own : other}
          />
        }
      />
    </Screen>
  );
}
