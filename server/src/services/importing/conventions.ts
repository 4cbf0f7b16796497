import type { ColumnUse, ImportOptions } from "@shelfpark/contract";
import { forEachPaced } from "./pacing";
import { currenciesSigned, decimalMarkOf, signInTitle, splitAmount } from "./cells/amounts";
import { readDate, type DateOrder, type DateReading } from "./cells/dates";
import type { Column } from "./columns/matchColumns";
import type { SheetRow } from "./files/sheet";
import { excerpt } from "./lineNotes";
import type { Ask } from "./questions";

/** How a sheet's clear cells are written, which settles its ambiguous ones. */
interface Habits {
  decimalMarks: Set<string | undefined>;
  /** By style, the orders that fit every date written in it. */
  dateOrders: Map<string, DateOrder[]>;
  signs: Set<string | undefined>;
}

/** Settles what a cell leaves open: by the sheet's habits if they agree, or else by asking. */
export interface Conventions {
  markMeaning(number: string, mark: string): "thousands" | "decimals" | undefined;
  dayOf(date: string, readings: DateReading[]): string | undefined;
  currencyOf(sign: string): string | undefined;
  /** The one currency sign in the sheet, if it has only one. */
  soleSign: string | undefined;
}

const MONEY_USES: ColumnUse[] = ["purchasePrice", "currentValue", "askingPrice"];

const days = new Intl.DateTimeFormat("en-US", { dateStyle: "medium", timeZone: "UTC" });

/** Its separator, unless the month is named, which says nothing of dates in figures alone. */
function styleOf(date: string): string {
  return /^\d+[-/.] ?\p{L}/u.test(date) ? "named" : (/[-/.]/.exec(date)?.[0] ?? "");
}

function narrowOrders({ dateOrders }: Habits, date: string): void {
  const possible = readDate(date).flatMap(({ order }) => order ?? []);
  if (possible.length === 0) return;
  const soFar = dateOrders.get(styleOf(date)) ?? possible;
  dateOrders.set(
    styleOf(date),
    soFar.filter((order) => possible.includes(order)),
  );
}

export async function studyHabits(rows: SheetRow[], columns: Column[]): Promise<Habits> {
  const amounts = columns.filter(({ use }) => MONEY_USES.includes(use));
  const dates = columns.filter(({ use }) => use === "purchaseDate");
  const signs = new Set(amounts.map(({ title }) => signInTitle(title)));
  const habits: Habits = { decimalMarks: new Set(), dateOrders: new Map(), signs };
  await forEachPaced(rows, ({ cells }) => {
    for (const { index } of dates) narrowOrders(habits, cells[index] ?? "");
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

/** Those that fit the rest of the column, or all where the column has no one order. */
function likelyReadings({ dateOrders }: Habits, date: string, all: DateReading[]): DateReading[] {
  const orders = dateOrders.get(styleOf(date)) ?? [];
  // Where dates are written with points, the month comes first only if the day can't.
  const unlikely = styleOf(date) === "." && orders.includes("dayFirst") && "monthFirst";
  const fitting = all.filter(({ order }) => order && order !== unlikely && orders.includes(order));
  return fitting.length > 0 ? fitting : all;
}

export function conventionsOf(
  habits: Habits,
  ask: Ask,
  answers: ImportOptions["answers"] = {},
  usualCurrency: string,
): Conventions {
  return {
    markMeaning(number, mark) {
      const decimalMark = sole(habits.decimalMarks);
      if (decimalMark && decimalMark !== mark) return "thousands";
      return ask(mark === "." ? "point" : "comma", `How much is ${number}?`, [
        ["thousands", number.replace(mark, "")],
        ["decimals", Number(number.replace(mark, ".")).toFixed(2)],
      ]);
    },
    dayOf(date, readings) {
      const likely = likelyReadings(habits, date, readings);
      const agreed = sole(new Set(likely.map(({ day }) => day)));
      if (agreed) return agreed;
      const distinct = likely.filter((one) => likely.find(({ day }) => day === one.day) === one);
      // An answer holds only for the dates that leave the same orders open.
      const answer = ask(
        distinct.map(({ order }) => order).join("/"),
        `Which day is ${excerpt(date)}?`,
        distinct.map(({ order = "", day }) => [order, days.format(new Date(day))]),
      );
      return likely.find(({ order }) => order === answer)?.day;
    },
    currencyOf(sign) {
      const codes = currenciesSigned(sign);
      if (codes.length === 1) return codes[0];
      if (codes.includes(usualCurrency) && !answers[sign]) return usualCurrency;
      const choices = codes.map((code): [string, string] => [code, code]);
      return ask(sign, `Which currency is ${sign.toLowerCase()}?`, choices, codes[0]);
    },
    soleSign: sole(habits.signs),
  };
}
