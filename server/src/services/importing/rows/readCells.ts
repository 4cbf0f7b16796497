import { isSharedUse, SHEET_FIELD_LABELS, type SheetField } from "@shelfpark/contract";
import type { Catalog } from "../catalog";
import { makeNamed } from "../cells/names";
import { READERS } from "../cells/readers";
import type { Facts, Reader, Reading } from "../cells/reading";
import { isFormulaError, isPlaceholder } from "../cells/words";
import type { Column } from "../columns/matchColumns";
import type { Conventions } from "../conventions";
import { excerpt } from "../lineNotes";

export interface SheetContext {
  columns: Column[];
  catalog: Catalog;
  conventions: Conventions;
  isOwn: boolean;
}

/** What the cells of one row say, taken one by one. */
export interface Gathered {
  facts: Facts;
  implied?: Facts;
  signs: string[];
  noteLines: string[];
  remarks: string[];
  /** Why some cells can't be read. Their text is among the note's lines. */
  unreadable: string[];
}

type Field = Exclude<SheetField, "privateNote">;
type Gather = (text: string, row: Gathered) => void;

const REMEMBERED_CELLS = 2000;
const OVERRULED: Reading = { remark: "An earlier column says otherwise." };

/** A sheet with only one column for brands has manufacturers and makes in it side by side. */
function brandReader(column: Column, catalog: Catalog): Reader {
  const isOnlyMake = (text: string): boolean =>
    Boolean(makeNamed(text)) && !catalog.manufacturerNamed(text);
  // Mercury is both, and goes with its neighbours.
  const hasMakes = column.use === "make" || column.sample.some(isOnlyMake);
  return (text, context) => {
    const isMake = makeNamed(text)
      ? hasMakes || isOnlyMake(text)
      : column.use === "make" && !catalog.manufacturerNamed(text);
    return READERS[isMake ? "make" : "manufacturer"](text, context);
  };
}

function readerOf(field: Field, column: Column, sheet: SheetContext): Reader {
  if (sheet.isOwn || field === "notes") return READERS[field];
  const brands = sheet.columns.filter(({ use }) => use === "make" || use === "manufacturer");
  const isOnlyBrand = brands.length === 1 && brands[0] === column;
  const read = isOnlyBrand ? brandReader(column, sheet.catalog) : READERS[field];
  return (text, context) => {
    const tidy = text.replace(/\s+/g, " ");
    if (isFormulaError(tidy)) return { problem: "Its formula gives an error." };
    return isPlaceholder(tidy) ? {} : read(tidy, context);
  };
}

function contradicts({ facts = {} }: Reading, known: Facts): boolean {
  const fields = Object.keys(facts) as (keyof Facts)[];
  return fields.some((field) => field in known && known[field] !== facts[field]);
}

function fieldGatherer(field: Field, column: Column, sheet: SheetContext): Gather {
  const label = excerpt(column.title) || SHEET_FIELD_LABELS[field];
  const read = readerOf(field, column, sheet);
  const context = { title: label, catalog: sheet.catalog, conventions: sheet.conventions };
  const isShared = isSharedUse(field);
  // Most columns hold the same few values over and over.
  const readings = new Map<string, Reading>();
  return (text, row) => {
    const reading = readings.get(text) ?? read(text, context);
    if (readings.size < REMEMBERED_CELLS) readings.set(text, reading);
    const isOverruled = isShared && contradicts(reading, row.facts);
    const { facts, implied, sign, remark, problem } = isOverruled ? OVERRULED : reading;
    if (implied) row.implied = { ...implied, ...row.implied };
    Object.assign(row.facts, facts);
    if (sign) row.signs.push(sign);
    if (problem || remark) {
      row.noteLines.push(`${label}: ${text}`);
      const sentence = `${label} “${excerpt(text, 30)}”: ${problem ?? remark}`;
      (problem ? row.unreadable : row.remarks).push(sentence);
    }
  };
}

function gathererOf(column: Column, sheet: SheetContext): Gather {
  const { use, title } = column;
  if (use === "skip") return () => undefined;
  if (use !== "extra" && use !== "privateNote") return fieldGatherer(use, column, sheet);
  const label = use === "extra" && title ? `${excerpt(title)}: ` : "";
  return (text, row) => row.noteLines.push(label + text);
}

export function cellsReader(sheet: SheetContext): (cells: string[]) => Gathered {
  // The sheet's own notes open the private note.
  const gatherers = sheet.columns
    .toSorted((a, b) => Number(b.use === "privateNote") - Number(a.use === "privateNote"))
    .map((column) => ({ index: column.index, gather: gathererOf(column, sheet) }));
  return (cells) => {
    const row: Gathered = { facts: {}, signs: [], noteLines: [], remarks: [], unreadable: [] };
    for (const { index, gather } of gatherers) {
      const text = cells[index];
      if (text) gather(text, row);
    }
    if (row.implied) row.facts = { ...row.implied, ...row.facts };
    return row;
  };
}
