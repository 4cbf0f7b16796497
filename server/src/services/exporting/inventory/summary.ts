import { fromCents } from "@shelfpark/contract";
import { countOf, type Total, type TotalsByCurrency } from "../../cars/currencyTotals";
import type { ExportSource } from "../source";
import { COLORS, figures, HEIGHTS, PAGE, PAGE_RIGHT, TEXT } from "./layout";
import type { Pages } from "./pages";
import { printLine } from "./printLine";
import { formatAmount, formatCount, formatDay, joinFacts } from "./wording";

export const TITLE = "Diecast collection inventory";

const COLUMNS = {
  "Totals by currency": { left: 46, width: 120 },
  Cars: figures(170, 230),
  Pieces: figures(240, 310),
  "Total paid": figures(320, 425),
  "Total value": figures(435, 549),
};

export function printTitle({ pdf }: Pages, { owner, madeAt }: ExportSource): void {
  printLine(pdf, "Shelfpark", PAGE, 52, TEXT.brand);
  printLine(pdf, formatDay(madeAt), PAGE_RIGHT, 52, TEXT.lead);
  pdf.rect(PAGE.left, 61, PAGE.width, 1.5).fill(COLORS.accent);
  printLine(pdf, TITLE, PAGE, 96, TEXT.title);
  printLine(pdf, joinFacts(owner.handle, owner.email), PAGE, 115, TEXT.lead);
}

function printTotal({ pdf, addRow }: Pages, currency: string, total: Total): void {
  const baseline = addRow(HEIGHTS.total) + 14.5;
  const amount = (cents: bigint): string => formatAmount(fromCents(cents), currency);
  printLine(pdf, currency, COLUMNS["Totals by currency"], baseline, TEXT.strong);
  printLine(pdf, formatCount(total.cars), COLUMNS.Cars, baseline, TEXT.body);
  printLine(pdf, formatCount(total.pieces), COLUMNS.Pieces, baseline, TEXT.body);
  printLine(pdf, amount(total.paid), COLUMNS["Total paid"], baseline, TEXT.body);
  printLine(pdf, amount(total.worth), COLUMNS["Total value"], baseline, TEXT.strong);
}

function describeUnvalued(count: number): string {
  if (count === 0) return "";
  return `${formatCount(count)} ${count === 1 ? "car has" : "cars have"} neither a price nor a value.`;
}

function printNotes({ pdf, addNotes }: Pages, unvalued: number): void {
  const lines = [
    "Values are the owner’s own estimates. Where a car has none, its price paid counts. Currencies are not converted.",
    `Wishlist and sold cars are left out. ${describeUnvalued(unvalued)}`,
  ];
  const top = addNotes();
  lines.forEach((line, index) => printLine(pdf, line, PAGE, top + 16 + index * 11, TEXT.note));
}

export function printTotals(pages: Pages, totals: TotalsByCurrency): void {
  pages.startTable(COLUMNS);
  const largestFirst = [...totals].sort(([, a], [, b]) => b.cars - a.cars);
  for (const [currency, total] of largestFirst) printTotal(pages, currency, total);
  printNotes(pages, countOf(totals, "unvalued"));
}

export function printNoCars({ pdf, addNotes }: Pages): void {
  printLine(pdf, "This collection has no owned cars yet.", PAGE, addNotes() + 16, TEXT.lead);
}
