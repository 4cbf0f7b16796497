import type { BillingProvider } from "@shelfpark/server/services/billing/billingProvider";

const PERIOD_MS = 30 * 24 * 60 * 60_000;

/** Takes the proofs of dev/app/subscriptions.ts, and renews them for ever. */
export const localBilling: BillingProvider = {
  async verify(proof) {
    if (!/^local-\w{1,40}$/.test(proof)) return null;
    return { id: proof, status: "active", renewsAt: new Date(Date.now() + PERIOD_MS) };
  },
};
