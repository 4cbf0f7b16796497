import { countries } from "countries-list";
import currencyCodes from "currency-codes";
import { z } from "zod";

interface NamedCode {
  code: string;
  name: string;
}

export const DEFAULT_CURRENCY = "USD";

export const COUNTRIES: NamedCode[] = Object.entries(countries).map(([code, { name }]) => ({
  code,
  name,
}));

// ISO 4217 also lists metals and accounting units, which nobody pays for a car in.
const inUse = new Set<string>(Object.values(countries).flatMap((country) => country.currency));

export const CURRENCIES: NamedCode[] = currencyCodes.data
  .filter(({ code }) => inUse.has(code))
  .map(({ code, currency }) => ({ code, name: currency }));

function codeSchema(choices: NamedCode[], message: string): z.ZodString {
  const codes = new Set(choices.map(({ code }) => code));
  return z
    .string(message)
    .toUpperCase()
    .refine((code) => codes.has(code), message);
}

export const countrySchema = codeSchema(COUNTRIES, "Choose a country from the list.");
export const currencySchema = codeSchema(CURRENCIES, "Choose a currency from the list.");

export function currencyOfCountry(code: string | null): string | undefined {
  return Object.entries(countries).find(([country]) => country === code)?.[1].currency[0];
}
