import { postsLeft } from "@shelfpark/contract";
import { useEffect } from "react";
import { useMe } from "../../api/me";
import { useAppNavigation } from "../../navigation/types";
import { useAccount } from "../../services/account";
import { useQueuedPosts } from "../../services/collection/hooks";
import { useStoredState } from "../../services/storage/useStoredState";

// Someone who closed the Paywall for a car isn't sent back when the server refuses that same car.
const OFFERED_FOR = "paywallShownFor";

/** How many of the queued cars need a subscription. */
export function usePostsOverQuota(): number {
  return Math.max(0, useQueuedPosts() - postsLeft(useMe()));
}

export function useNoteOffer(): void {
  const isOverQuota = usePostsOverQuota() > 0;
  const { collection } = useAccount();
  const [, setOfferedFor] = useStoredState<string[]>(OFFERED_FOR, []);
  useEffect(() => {
    if (isOverQuota) void setOfferedFor([...collection.queue.lines().keys()]);
  }, [collection, isOverQuota, setOfferedFor]);
}

/** Opens the Paywall when a queued car turns out to be over the quota. */
export function useQuotaPrompt(): void {
  const { collection } = useAccount();
  const navigation = useAppNavigation();
  const [offeredFor] = useStoredState<string[]>(OFFERED_FOR, []);
  useEffect(
    () =>
      collection.onEvent((event) => {
        const isNews = event.type === "quotaReached" && !offeredFor.includes(event.carId);
        if (isNews) navigation.navigate("Paywall");
      }),
    [collection, navigation, offeredFor],
  );
}
