import fc from "fast-check";
import { expect, test } from "vitest";
import { fromCents, readMoney, toCents } from "./money";

test.each([
  ["12,50", "12.50"],
  ["12.5", "12.50"],
  ["$12.50", "12.50"],
  ["1.234,56", "1234.56"],
  ["1,234.56", "1234.56"],
  ["1 234,56 €", "1234.56"],
  ["CHF 1'234.50", "1234.50"],
  ["R$ 19,9", "19.90"],
  ["1,00,000", "100000.00"],
  ["1,000,000", "1000000.00"],
  [" 40 ", "40.00"],
  [".5", "0.50"],
  ["0", "0.00"],
])("%s is read as %s", (typed, amount) => {
  expect(readMoney(typed)).toEqual({ amount });
});

test.each([
  ["1.234", /two ways/],
  ["12,505", /two ways/],
  ["0.125", /2 decimals/],
  ["1234.567", /2 decimals/],
  ["-1", /negative/],
  ["1000000.01", /up to/],
  ["1e3", /such as/],
  ["1.2.3", /such as/],
  ["12 50", /such as/],
  ["$", /such as/],
  ["3 pcs", /such as/],
  ["Jan 25", /such as/],
])("%s is refused", (typed, problem) => {
  expect(readMoney(typed)).toEqual({ problem: expect.stringMatching(problem) });
});

test("any price is read back as each region writes it", () => {
  const locales = fc.constantFrom("en-US", "de-DE", "fr-FR", "de-CH", "pt-BR", "en-IN", "sv-SE");
  fc.assert(
    fc.property(fc.bigInt(0n, 100_000_000n), locales, (cents, locale) => {
      const typed = (Number(cents) / 100).toLocaleString(locale, {
        style: "currency",
        currency: "EUR",
      });
      expect(readMoney(typed)).toEqual({ amount: fromCents(cents) });
      expect(toCents(fromCents(-cents))).toBe(-cents);
    }),
  );
});
