import type { SubscriptionStatus } from "@shelfpark/contract";

export interface Purchase {
  /** The same for every proof and renewal of one subscription. */
  id: string;
  status: Exclude<SubscriptionStatus, "none">;
  /** When to ask again: the next renewal, or the end of the grace period. */
  renewsAt: Date | null;
}

export interface BillingProvider {
  /** What a proof of purchase means now, or null if it proves nothing. Throws if it can't tell. */
  verify(proof: string): Promise<Purchase | null>;
}
