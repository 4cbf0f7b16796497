import { yearSchema, type SheetField } from "@shelfpark/contract";
import type { Catalog } from "../catalog";
import { decimalMarkOf, readSign, splitAmount } from "../cells/amounts";
import { readDate } from "../cells/dates";
import { makeNamed } from "../cells/names";
import { readWholeNumber } from "../cells/numbers";
import { readScaleRatio } from "../cells/scales";
import { chaseNamed, conditionNamed, isColor, packagingNamed, stateNamed } from "../cells/words";

const MAX_RECOGNIZED_LENGTH = 60;
const LONGEST_SERIES = 15;

function isAmount(text: string): boolean {
  const amount = splitAmount(text);
  return Boolean(amount && (amount.sign ?? decimalMarkOf(amount.number)));
}

export function isYear(text: string): boolean {
  const number = /^.{4,9}$/.test(text) && readWholeNumber(text);
  return Boolean(number) && yearSchema.safeParse(number).success;
}

/** A bare number or a date can be read as a scale, but is no sign of one. */
function isScale(text: string): boolean {
  // 1/10 is more often the first car of a series of ten.
  return (
    text.includes(":") || (text.includes("/") && Number(readScaleRatio(text)) > LONGEST_SERIES)
  );
}

/** The fields that a cell gives away with no title to help. */
const TESTS = {
  make: makeNamed,
  manufacturer: (text, catalog) => catalog.manufacturerNamed(text),
  scale: (text, catalog) => isScale(text) && catalog.scaleIdOf(text),
  year: isYear,
  color: isColor,
  condition: conditionNamed,
  packaging: packagingNamed,
  chaseKind: chaseNamed,
  state: stateNamed,
  currency: readSign,
  purchaseDate: (text) => /\D/.test(text) && readDate(text)[0],
  purchasePrice: isAmount,
  currentValue: isAmount,
} satisfies Partial<Record<SheetField, (text: string, catalog: Catalog) => unknown>>;

const RECOGNIZED_FIELDS = Object.keys(TESTS) as (keyof typeof TESTS)[];

export type Recognize = (cell: string) => SheetField[];

/** Gives the fields that a cell looks like. Cells repeat, so it remembers. */
export function recognizer(catalog: Catalog): Recognize {
  const seen = new Map<string, SheetField[]>();
  return (cell) => {
    if (!cell || cell.length > MAX_RECOGNIZED_LENGTH) return [];
    const fields = seen.get(cell) ?? RECOGNIZED_FIELDS.filter((one) => TESTS[one](cell, catalog));
    seen.set(cell, fields);
    return fields;
  };
}

/** From 0 to 1. */
export function shareOf<Item>(items: Item[], test: (item: Item) => unknown): number {
  return items.filter(test).length / (items.length || 1);
}
