import { z } from "zod";
import { CURRENCIES } from "./regions";

/** An exact amount with two decimals, such as "12.50". */
export type Money = string;

const MAX_PRICE_CENTS = 100_000_000n;

export function toCents(amount: Money): bigint {
  return BigInt(amount.replace(".", ""));
}

export function fromCents(cents: bigint): Money {
  const digits = (cents < 0n ? -cents : cents).toString().padStart(3, "0");
  return `${cents < 0n ? "-" : ""}${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

const CODES = CURRENCIES.map(({ code }) => code).join("|");
const CURRENCY_MARK = String.raw`(?:[a-z]{0,3}\p{Sc}|${CODES}|kr\.?|zł|kč|ft|fr\.?)`;
const OUTER_CURRENCY = new RegExp(String.raw`^${CURRENCY_MARK}\s*|\s*${CURRENCY_MARK}$`, "giu");
const AMBIGUOUS = /^[1-9]\d{0,2}[.,]\d{3}$/;
const UNGROUPED = /^(?=.*\d)(\d*)(?:[.,](\d*))?$/;
const GROUPED = /^([1-9]\d{0,2}([.,\s'’])(?:\d{2,3}\2)*\d{3})(?:(?!\2)[.,](\d*))?$/;

export type MoneyReading = { amount: Money } | { problem: string };

/** Reads an amount as people type it: `12,50`, `12.5`, `$12.50`, `1.234,56`. */
export function readMoney(typed: string): MoneyReading {
  const number = typed.trim().replace(OUTER_CURRENCY, "");
  if (/^[-−]/.test(number)) return { problem: "An amount can't be negative." };
  if (AMBIGUOUS.test(number)) {
    const plain = number.replace(/\D/, "");
    return { problem: `${number} can be read two ways. Write ${plain}, or at most 2 decimals.` };
  }

  const parts = UNGROUPED.exec(number) ?? GROUPED.exec(number);
  if (!parts) return { problem: "Enter an amount, such as 12.50." };
  const whole = (parts[1] ?? "").replace(/\D/g, "");
  const decimals = parts[parts.length - 1] ?? "";
  if (decimals.length > 2) return { problem: "Use at most 2 decimals." };

  const cents = BigInt(whole + decimals.padEnd(2, "0"));
  if (cents > MAX_PRICE_CENTS) return { problem: "An amount can be up to 1,000,000." };
  return { amount: fromCents(cents) };
}

function readOrReport(typed: string, context: z.RefinementCtx): Money {
  const reading = readMoney(typed);
  if ("amount" in reading) return reading.amount;
  context.addIssue({ code: "custom", message: reading.problem, continue: true });
  return typed;
}

const typedAmount = z.string('Give the amount as text, such as "12.50".').max(40, {
  error: "That is too long for an amount.",
  abort: true,
});

/** An amount in a reply. */
export const moneySchema = z.string().describe('An amount with two decimals, such as "12.50".');

export const priceSchema = typedAmount.transform(readOrReport).pipe(moneySchema);

export const optionalPriceSchema = typedAmount
  .nullable()
  .transform((typed, context) => (typed?.trim() ? readOrReport(typed, context) : null))
  .pipe(moneySchema.nullable());
