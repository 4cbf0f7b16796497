import type { Money } from "@shelfpark/contract";
import { formatMoney } from "../../utils/format";

/** "+$4.00" for a gain, "-$4.00" for a loss. */
export function formatGain(amount: Money, currency: string): string {
  return `${Number(amount) > 0 ? "+" : ""}${formatMoney(amount, currency)}`;
}
