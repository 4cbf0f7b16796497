import { CURRENCIES, fromCents, readMoney, toCents, type MoneyReading } from "@shelfpark/contract";
import { plainDigits } from "./numbers";

/** Where a sign is shared, the likeliest currency comes first. */
const SIGNS: Record<string, string> = {
  $: "USD CAD AUD NZD MXN SGD HKD TWD ARS CLP COP BRL",
  DOLLAR: "USD CAD AUD NZD SGD HKD TWD",
  PESO: "MXN ARS CLP COP PHP",
  KR: "SEK NOK DKK ISK",
  "¥": "JPY CNY",
  "€": "EUR",
  EURO: "EUR",
  "£": "GBP",
  POUND: "GBP",
  US$: "USD",
  C$: "CAD",
  CA$: "CAD",
  A$: "AUD",
  AU$: "AUD",
  NZ$: "NZD",
  MX$: "MXN",
  S$: "SGD",
  HK$: "HKD",
  NT$: "TWD",
  R$: "BRL",
  FR: "CHF",
  ZŁ: "PLN",
  KČ: "CZK",
  FT: "HUF",
  RM: "MYR",
  RP: "IDR",
  円: "JPY",
  "₹": "INR",
  "₩": "KRW",
  "₱": "PHP",
  "฿": "THB",
  "₺": "TRY",
  "₽": "RUB",
  "₴": "UAH",
  "₪": "ILS",
  "₫": "VND",
};

const currenciesBySign = new Map<string, string[]>([
  ...CURRENCIES.map(({ code }): [string, string[]] => [code, [code]]),
  ...Object.entries(SIGNS).map(([sign, codes]): [string, string[]] => [sign, codes.split(" ")]),
]);

/** A currency's sign or code in the one spelling that we keep it in, if it is one. */
export function readSign(text: string): string | undefined {
  const sign = text
    .normalize("NFKC")
    .toUpperCase()
    .replace(/[\s.]|(?<=\w{4})S$/g, "");
  return currenciesBySign.has(sign) ? sign : undefined;
}

export function currenciesSigned(sign: string): string[] {
  return currenciesBySign.get(sign) ?? [];
}

const USUAL_CODES = new Set(Object.values(SIGNS).join(" ").split(" "));

/** The sign in a title such as "Price (€)" or "value_usd". "(all in)" names no Albanian lek. */
export function signInTitle(title: string): string | undefined {
  const words = title.match(/\b[a-z]{1,2}\$|\p{Sc}|\p{L}+/giu) ?? [];
  const isPlainWord = (word: string): boolean =>
    /^\w[a-z]{2}$/.test(word) && !USUAL_CODES.has(word.toUpperCase());
  return words
    .filter((word) => !isPlainWord(word))
    .map(readSign)
    .findLast(Boolean);
}

const MAX_AMOUNT_LENGTH = 40;
const AMOUNT =
  /^([^\d.,−-]*(?:(?<=\p{L})\. ?)?)([−-]?[\d.,][\d.,\s'’]*?)(?:[.,][-–=]{1,2})?\s*([\p{L}\p{Sc}]*\.?)$/u;

/** The number of `1.250,00 €` apart from its sign. Anything else beside a number is no amount. */
export function splitAmount(text: string): { number: string; sign?: string } | undefined {
  if (text.length > MAX_AMOUNT_LENGTH) return undefined;
  // The French write 20€50, and the Spanish 12'50.
  const usual = plainDigits(text)
    .replace(/^(\d+) ?€ ?(\d\d)$/, "$1,$2€")
    .replace(/^(\d+)['’](\d\d)\b/, "$1,$2");
  const [, before = "", number, after = ""] = AMOUNT.exec(usual) ?? [];
  const signs = [before, after].filter(Boolean).map(readSign);
  return number && signs.every(Boolean) ? { number, sign: signs.at(-1) } : undefined;
}

/** The mark that an amount such as `19,99` shows its file to put before decimals. */
export function decimalMarkOf(number: string): string | undefined {
  return /([.,])\d\d?$/.exec(number)?.[1];
}

/** The mark in a number such as `1.250`, which may set off thousands or decimals. */
export function ambiguousMarkOf(number: string): string | undefined {
  return /^[1-9]\d{0,2}([.,])\d{3}$/.exec(number)?.[1];
}

/** Like `readMoney`, but for the result of a formula, such as 3.3333, which it rounds to cents. */
export function readRounded(number: string): MoneyReading & { rounded?: boolean } {
  const [, inCents, rest] = /^(\d+[.,]\d\d)(\d+)$/.exec(number) ?? [];
  if (!inCents || !rest) return readMoney(number);
  const reading = readMoney(inCents);
  if ("problem" in reading) return reading;
  const amount = fromCents(toCents(reading.amount) + BigInt(rest >= "5"));
  return { ...readMoney(amount), rounded: Number(rest) > 0 };
}
