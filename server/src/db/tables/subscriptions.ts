import type { SubscriptionStatus } from "@shelfpark/contract";

export interface SubscriptionTables {
  purchases: {
    id: string;
    userId: string;
    /** Null for the operator's grant. */
    proof: string | null;
    status: Exclude<SubscriptionStatus, "none">;
    renewsAt: Date | null;
  };
}
