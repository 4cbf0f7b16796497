import {
  routes,
  type Car,
  type CarOrdering,
  type CollectorProfile,
  type UserSummary,
} from "@shelfpark/contract";
import { keepPreviousData, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useAccount, useApi } from "../services/account";
import { meKey } from "./me";
import { usePages, type PagedQuery } from "./pages";
import { flip } from "./toggles";

export type FollowSide = "Followers" | "Following";

export function collectorKey(id: string): readonly ["collector", string] {
  return ["collector", id];
}

export function useCollector(id: string): UseQueryResult<CollectorProfile> {
  const api = useApi();
  return useQuery({
    queryKey: collectorKey(id),
    queryFn: ({ signal }) => api.call(routes.getUser, { params: { id }, signal }),
    staleTime: 0,
  });
}

export function useCollectorCars(
  id: string,
  ordering: CarOrdering,
  { enabled }: { enabled: boolean },
): PagedQuery<Car> {
  const api = useApi();
  return usePages(
    ["cars", "of", id, ordering],
    (cursor, signal) =>
      api.call(routes.listUserCars, { params: { id }, query: { ...ordering, cursor }, signal }),
    { enabled, staleTime: 0, placeholderData: keepPreviousData },
  );
}

export function useFollowList(id: string, side: FollowSide): PagedQuery<UserSummary> {
  const api = useApi();
  const route = side === "Followers" ? routes.listFollowers : routes.listFollowing;
  return usePages(
    ["follows", id, side],
    (cursor, signal) => api.call(route, { params: { id }, query: { cursor }, signal }),
    { staleTime: 0 },
  );
}

function withFollow(user: CollectorProfile, followed: boolean): CollectorProfile {
  if (user.followed === followed) return user;
  return { ...user, followed, followerCount: user.followerCount + (followed ? 1 : -1) };
}

export function useFlipFollow(): (user: CollectorProfile) => Promise<void> {
  const { api, queryClient, userId } = useAccount();
  return ({ id, followed }) =>
    flip(queryClient, {
      key: `follow ${id}`,
      isOn: followed,
      show: (isOn) =>
        queryClient.setQueryData<CollectorProfile>(
          collectorKey(id),
          (user) => user && withFollow(user, isOn),
        ),
      async send(isOn) {
        await api.call(isOn ? routes.followUser : routes.unfollowUser, { params: { id } });
        for (const queryKey of [meKey, collectorKey(userId), ["follows"], ["cars", "following"]]) {
          void queryClient.invalidateQueries({ queryKey });
        }
      },
    });
}
