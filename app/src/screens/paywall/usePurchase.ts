import { routes, type Me } from "@shelfpark/contract";
import { skipToken, useQuery } from "@tanstack/react-query";
import { ApiError } from "../../api/errors";
import { meKey, useMe } from "../../api/me";
import { useAccount } from "../../services/account";
import { useServices } from "../../services/appServices";
import { useStoredState } from "../../services/storage/useStoredState";

const UNSENT_PROOF = "unsentProof";
const RECOVERY_INTERVAL_MS = 60_000;

/** Sends a proof of purchase, and keeps it on the device until the server has ruled on it. */
export function useClaimPurchase(): (proof: string) => Promise<Me> {
  const { api, queryClient } = useAccount();
  const [, setUnsent] = useStoredState<string | undefined>(UNSENT_PROOF, undefined);

  return async (proof) => {
    await setUnsent(proof);
    try {
      const me = await api.call(routes.claimPurchase, { body: { proof } });
      // A read that set out before the purchase would undo it on screen.
      await queryClient.cancelQueries({ queryKey: meKey, exact: true });
      queryClient.setQueryData(meKey, me);
      await setUnsent(undefined);
      return me;
    } catch (error) {
      if (error instanceof ApiError && [400, 409].includes(error.status))
        await setUnsent(undefined);
      throw error;
    }
  };
}

/** Tells the server of what it missed: a checkout cut off from it, or a payment put right. */
export function usePurchaseRecovery(): void {
  const { subscriptions } = useServices();
  const { subscriptionStatus } = useMe();
  const claim = useClaimPurchase();
  const [unsent] = useStoredState<string | undefined>(UNSENT_PROOF, undefined);

  useQuery({
    queryKey: ["purchaseRecovery", subscriptionStatus],
    refetchInterval: RECOVERY_INTERVAL_MS,
    queryFn: subscriptions
      ? async () => {
          const isPaidUp =
            subscriptionStatus === "past_due" && (await subscriptions.getStatus()) === "active";
          const proof = unsent ?? (isPaidUp ? await subscriptions.restore() : null);
          return proof && claim(proof);
        }
      : skipToken,
  });
}
