import { useEffect } from "react";
import { useAppNavigation } from "../../navigation/types";
import { useAccount } from "../../services/account";

// Someone who closed the Paywall for a car isn't sent back when the server refuses that same car.
const offeredFor = new Set<string>();

export function useNoteOffer(): void {
  const { collection } = useAccount();
  useEffect(() => {
    for (const id of collection.queue.lines().keys()) offeredFor.add(id);
  }, [collection]);
}

/** Opens the Paywall when a queued car turns out to be over the quota. */
export function useQuotaPrompt(): void {
  const { collection } = useAccount();
  const navigation = useAppNavigation();
  useEffect(
    () =>
      collection.onEvent((event) => {
        if (event.type === "quotaReached" && !offeredFor.has(event.carId))
          navigation.navigate("Paywall");
      }),
    [collection, navigation],
  );
}
