import { COUNTRIES, type Money } from "@shelfpark/contract";
import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { formatDistanceToNowStrict } from "date-fns/formatDistanceToNowStrict";
import { parseISO } from "date-fns/parseISO";

const WEEK_MINUTES = 7 * 24 * 60;

// Making a formatter costs far more than using one.
const counts = new Intl.NumberFormat();
const dates = new Intl.DateTimeFormat(undefined, {
  year: "numeric",
  month: "short",
  day: "numeric",
});
const times = new Intl.DateTimeFormat(undefined, { hour: "numeric", minute: "2-digit" });
const moneyFormats = new Map<string, Intl.NumberFormat>();

export function formatMoney(amount: Money, currency: string): string {
  // Cents that were typed show even in a currency that has none.
  const minimumFractionDigits = amount.endsWith(".00") ? undefined : 2;
  const key = `${currency} ${minimumFractionDigits}`;
  const format =
    moneyFormats.get(key) ??
    new Intl.NumberFormat(undefined, { style: "currency", currency, minimumFractionDigits });
  moneyFormats.set(key, format);
  return format.format(Number(amount));
}

export function formatCount(count: number): string {
  return counts.format(count);
}

/** "1 car", "3,000 cars" */
export function plural(count: number, one: string, many = `${one}s`): string {
  return `${formatCount(count)} ${count === 1 ? one : many}`;
}

/** Takes a timestamp or a plain day, which stays that day in every time zone. */
export function formatDate(iso: string): string {
  return dates.format(parseISO(iso));
}

export function formatTime(iso: string): string {
  return times.format(parseISO(iso));
}

/** "Just now", "3 hours ago", and after a week the date. */
export function formatAge(iso: string): string {
  const minutes = differenceInMinutes(new Date(), iso);
  if (minutes < 1) return "Just now";
  return minutes < WEEK_MINUTES
    ? formatDistanceToNowStrict(iso, { addSuffix: true })
    : formatDate(iso);
}

export function countryName(code: string | null): string | undefined {
  return COUNTRIES.find((country) => country.code === code)?.name;
}
