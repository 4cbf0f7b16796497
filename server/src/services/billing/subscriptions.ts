import type { Me } from "@shelfpark/contract";
import type { Context } from "../../context";
import type { Database, Transaction } from "../../db/database";
import { ApiError, InputError, RuleError } from "../../errors";
import {
  findBestPurchase,
  savePurchase,
  selectDuePurchases,
  updateDuePurchase,
  type PurchaseRow,
} from "../../models/billing/purchases";
import { lockUser, updateUser, type UserRow } from "../../models/accounts/users";
import { accountNamedByOperator } from "../moderation/admins";
import type { Purchase } from "./billingProvider";
import { lockAccount } from "../accounts/profile";
import { toMe } from "../accounts/userViews";

const RENEWAL_BATCH = 200;
const ENDED = { status: "canceled", renewsAt: null } as const;

async function verify({ billing, log }: Context, proof: string): Promise<Purchase | null> {
  if (!billing) throw new RuleError("billing_unavailable", "Subscribing isn't available here.");
  return billing.verify(proof).catch((err: unknown) => {
    log.warn({ err }, "The billing provider gave no answer");
    throw new ApiError(
      503,
      "billing_down",
      "The store can't confirm purchases right now. Try again soon.",
    );
  });
}

/** The user's row must be locked. */
async function restateSubscription(tx: Transaction, userId: string): Promise<UserRow> {
  const best = await findBestPurchase(tx, userId);
  return updateUser(tx, userId, {
    subscriptionStatus: best?.status ?? "none",
    subscriptionRenewsAt: best && best.status !== "canceled" ? best.renewsAt : null,
  });
}

function addPurchase(db: Database, purchase: PurchaseRow): Promise<UserRow> {
  return db.transaction().execute(async (tx) => {
    await lockAccount(tx, purchase.userId);
    if (!(await savePurchase(tx, purchase))) {
      const message =
        "That subscription belongs to another Shelfpark account. Sign in to that one.";
      throw new ApiError(409, "purchase_taken", message);
    }
    return restateSubscription(tx, purchase.userId);
  });
}

export async function claimPurchase(ctx: Context, userId: string, proof: string): Promise<Me> {
  const purchase = await verify(ctx, proof);
  if (!purchase) throw new InputError({ proof: "The store doesn't know that purchase." });
  const { id, status, renewsAt } = purchase;
  return toMe(ctx, await addPurchase(ctx.db, { id, status, renewsAt, userId, proof }));
}

/** Replaces the account's earlier grant, so a date in the past takes that back. */
export async function grantSubscription(db: Database, email: string, until: Date): Promise<void> {
  const user = await accountNamedByOperator(db, email);
  const standing = until > new Date() ? ({ status: "active", renewsAt: until } as const) : ENDED;
  await addPurchase(db, { id: `grant:${user.id}`, userId: user.id, proof: null, ...standing });
}

async function renew(ctx: Context, due: PurchaseRow): Promise<void> {
  const standing = due.proof === null ? null : await verify(ctx, due.proof).catch(() => due);
  await ctx.db.transaction().execute(async (tx) => {
    const user = await lockUser(tx, due.userId);
    await updateDuePurchase(tx, due, standing ?? ENDED);
    if (user) await restateSubscription(tx, user.id);
  });
}

/** A purchase that the provider can't answer for stays as it is until the next run. */
export async function renewSubscriptions(ctx: Context): Promise<void> {
  let batch: PurchaseRow[] = [];
  do {
    batch = await selectDuePurchases(ctx.db, batch.at(-1), RENEWAL_BATCH);
    for (const due of batch) await renew(ctx, due);
  } while (batch.length === RENEWAL_BATCH);
}
