import type { ColumnUse, ImportOptions, ImportQuestion } from "@shelfpark/contract";
import { forEachPaced } from "./batches";
import { currenciesSigned, decimalMarkOf, signInTitle, splitAmount } from "./cells/amounts";
import { orderShownBy, type DateOrder } from "./cells/dates";
import type { Column } from "./columns/matchColumns";
import type { SheetRow } from "./files/sheet";

/** How a sheet's clear cells are written, which settles its ambiguous ones. */
interface Habits {
  decimalMarks: Set<string | undefined>;
  dateOrders: Set<DateOrder | undefined>;
  signs: Set<string | undefined>;
}

/** Settles what a cell leaves open: by the sheet's habits if they agree, or else by asking. */
export interface Conventions {
  markMeaning(number: string, mark: string): "thousands" | "decimals" | undefined;
  dateOrder(date: string): DateOrder | undefined;
  currencyOf(sign: string): string | undefined;
  /** The one currency sign in the sheet, if it has only one. */
  soleSign: string | undefined;
  /** What had to be asked so far. */
  questions(): ImportQuestion[];
}

const MONEY_USES: ColumnUse[] = ["purchasePrice", "currentValue", "askingPrice"];

export async function studyHabits(rows: SheetRow[], columns: Column[]): Promise<Habits> {
  const amounts = columns.filter(({ use }) => MONEY_USES.includes(use));
  const dates = columns.filter(({ use }) => use === "purchaseDate");
  const signs = new Set(amounts.map(({ title }) => signInTitle(title)));
  const habits: Habits = { decimalMarks: new Set(), dateOrders: new Set(), signs };
  await forEachPaced(rows, ({ cells }) => {
    for (const { index } of dates) habits.dateOrders.add(orderShownBy(cells[index] ?? ""));
    for (const { index } of amounts) {
      const amount = splitAmount(cells[index] ?? "");
      habits.decimalMarks.add(amount && decimalMarkOf(amount.number));
      signs.add(amount?.sign);
    }
  });
  return habits;
}

function sole<Value>(seen: Set<Value | undefined>): Value | undefined {
  const values = [...seen].filter((value) => value !== undefined);
  return values.length === 1 ? values[0] : undefined;
}

export function conventionsOf(
  habits: Habits,
  answers: ImportOptions["answers"] = {},
  usualCurrency: string,
): Conventions {
  const asked = new Map<string, ImportQuestion>();

  function ask<Choice extends string>(
    id: string,
    prompt: string,
    choices: Record<Choice, string>,
    suggested?: Choice,
  ): Choice | undefined {
    const answer =
      (Object.keys(choices) as Choice[]).find((one) => one === answers[id]) ?? suggested;
    if (!asked.has(id)) asked.set(id, { id, prompt, choices, answer: answer ?? null });
    return answer;
  }

  return {
    markMeaning(number, mark) {
      const decimalMark = sole(habits.decimalMarks);
      if (decimalMark && decimalMark !== mark) return "thousands";
      return ask(mark === "." ? "point" : "comma", `How much is ${number}?`, {
        thousands: number.replace(mark, ""),
        decimals: Number(number.replace(mark, ".")).toFixed(2),
      });
    },
    dateOrder: (date) =>
      sole(habits.dateOrders) ??
      // Where dates are written with points, the day comes first.
      (/^\d+\./.test(date) && !habits.dateOrders.has("monthFirst") ? "dayFirst" : undefined) ??
      ask("dateOrder", `What comes first in ${date}?`, {
        dayFirst: "The day",
        monthFirst: "The month",
      }),
    currencyOf(sign) {
      const codes = currenciesSigned(sign);
      if (codes.length === 1) return codes[0];
      if (codes.includes(usualCurrency) && !answers[sign]) return usualCurrency;
      const choices = Object.fromEntries(codes.map((code) => [code, code]));
      return ask(sign, `Which currency is ${sign.toLowerCase()}?`, choices, codes[0]);
    },
    soleSign: sole(habits.signs),
    questions: () => [...asked.values()],
  };
}
