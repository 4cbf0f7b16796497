import type { Context } from "@shelfpark/server/context";
import { promoteToAdmin } from "@shelfpark/server/services/moderation/admins";
import { createProfile } from "@shelfpark/server/services/accounts/profile";
import { createAccount } from "@shelfpark/server/services/accounts/signIn";
import { grantSubscription } from "@shelfpark/server/services/billing/subscriptions";
import { FREE_POSTS } from "@shelfpark/contract";

const YEAR_MS = 365 * 24 * 60 * 60 * 1000;

export const COLLECTORS = [
  { handle: "peg_hunter", country: "US", currency: "USD", cars: 110, about: "a subscriber" },
  { handle: "vitrine43", country: "DE", currency: "EUR", cars: 49, about: "one free post left" },
  { handle: "kei_garage", country: "JP", currency: "USD", cars: 40 },
  { handle: "rallye_lea", country: "FR", currency: "EUR", cars: 32 },
  { handle: "loose_wheels", country: "GB", currency: "GBP", cars: 28 },
  { handle: "ute_muster", country: "AU", currency: "AUD", cars: 20 },
  { handle: "marshal", country: "CA", currency: "CAD", cars: 12, about: "an admin", admin: true },
  { handle: "first_shelf", country: "PT", currency: "EUR", cars: 1 },
].map((collector) => ({ ...collector, email: `${collector.handle}@example.test` }));

export type SampleCollector = (typeof COLLECTORS)[number] & { id: string };

export async function addCollectors(ctx: Context): Promise<SampleCollector[]> {
  const added: SampleCollector[] = [];
  for (const collector of COLLECTORS) {
    const { email, handle, country, currency } = collector;
    const { id } = await ctx.db.transaction().execute((tx) => createAccount(tx, email));
    await createProfile(ctx, id, { handle, country, defaultCurrency: currency });
    if (collector.admin) await promoteToAdmin(ctx.db, email);
    if (collector.cars > FREE_POSTS) {
      await grantSubscription(ctx.db, email, new Date(Date.now() + YEAR_MS));
    }
    added.push({ ...collector, id });
  }
  return added;
}
