import type { ReactElement } from "react";
import { ExplainedError, OfflineError } from "../../api/errors";
import { Button } from "../../components/Button";
import { ButtonRow } from "../../components/ButtonRow";
import { useToast } from "../../components/Toast";
import { useAppNavigation } from "../../navigation/types";
import type { SubscriptionService } from "../../services/appServices";
import { useClaimPurchase } from "./usePurchase";

function reassureIfOffline(error: unknown): never {
  if (!(error instanceof OfflineError)) throw error;
  throw new ExplainedError("Your purchase is safe. It starts as soon as you're back online.");
}

export function Checkout({ store }: { store: SubscriptionService }): ReactElement {
  const navigation = useAppNavigation();
  const toast = useToast();
  const claim = useClaimPurchase();

  async function activate(proof: string): Promise<void> {
    const { subscriptionStatus } = await claim(proof).catch(reassureIfOffline);
    if (subscriptionStatus !== "active")
      return toast.show("That subscription is no longer active.");
    toast.show("You're subscribed. Post as many cars as you like.");
    if (navigation.isFocused()) navigation.goBack();
  }

  async function subscribe(): Promise<void> {
    const proof = await store.subscribe();
    if (proof) await activate(proof);
  }

  async function restore(): Promise<void> {
    const proof = await store.restore();
    return proof ? activate(proof) : toast.show("There's no earlier purchase to restore.");
  }

  return (
    <ButtonRow>
      <Button label="Restore" variant="outlined" onPress={restore} />
      <Button label="Subscribe" onPress={subscribe} />
    </ButtonRow>
  );
}
