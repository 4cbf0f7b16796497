import type { Money } from "@shelfpark/contract";

const counts = new Intl.NumberFormat("en-US");
const amounts = new Intl.NumberFormat("en-US", { minimumFractionDigits: 2 });
const days = new Intl.DateTimeFormat("en-US", { dateStyle: "medium", timeZone: "UTC" });

export const formatCount = counts.format;
export const formatDay = days.format;

/** With a code, since a sign such as $ stands for many currencies. */
export function formatAmount(amount: Money | null, currency: string): string {
  // Given as text, an amount is formatted exactly.
  return amount === null ? "–" : `${amounts.format(amount as `${number}`)} ${currency}`;
}

export function joinFacts(...facts: (string | null | undefined)[]): string {
  return facts.filter(Boolean).join(" · ");
}
