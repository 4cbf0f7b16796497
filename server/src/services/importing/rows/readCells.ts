import { SHEET_FIELD_LABELS, type ColumnUse, type SheetField } from "@shelfpark/contract";
import type { Catalog } from "../catalog";
import { makeNamed } from "../cells/names";
import { READERS } from "../cells/readers";
import type { Facts, Reading } from "../cells/reading";
import { isPlaceholder } from "../cells/words";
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
  signs: string[];
  noteLines: string[];
  remarks: string[];
  /** Why some cells can't be read. Their text is among the note's lines. */
  unreadable: string[];
}

type Field = Exclude<SheetField, "privateNote">;
type Gather = (text: string, row: Gathered) => void;

const REMEMBERED_CELLS = 2000;
/** Past this, a cell fits no field of a stranger's sheet, and isn't worth a closer look. */
const MAX_CELL_LENGTH = 4000;

/** A sheet with one column for brands has manufacturers and makes in it side by side. */
function fieldOfBrand(text: string, field: Field, { columns, catalog }: SheetContext): Field {
  const lacks = (use: ColumnUse): boolean => columns.every((column) => column.use !== use);
  if (field === "make" && lacks("manufacturer")) {
    return !makeNamed(text) && catalog.manufacturerNamed(text) ? "manufacturer" : field;
  }
  if (field === "manufacturer" && lacks("make")) {
    return makeNamed(text) && !catalog.manufacturerNamed(text) ? "make" : field;
  }
  return field;
}

function readCell(text: string, field: Field, title: string, sheet: SheetContext): Reading {
  const context = { title, catalog: sheet.catalog, conventions: sheet.conventions };
  if (sheet.isOwn || field === "notes") return READERS[field](text, context);
  if (text.length > MAX_CELL_LENGTH) return { problem: "It is too long." };
  const tidy = text.replace(/\s+/g, " ");
  return isPlaceholder(tidy) ? {} : READERS[fieldOfBrand(tidy, field, sheet)](tidy, context);
}

function fieldGatherer(field: Field, title: string, sheet: SheetContext): Gather {
  const label = excerpt(title) || SHEET_FIELD_LABELS[field];
  // Most columns hold the same few values over and over.
  const readings = new Map<string, Reading>();
  return (text, row) => {
    const reading = readings.get(text) ?? readCell(text, field, label, sheet);
    if (readings.size < REMEMBERED_CELLS) readings.set(text, reading);
    const { facts, implied, sign, remark, problem } = reading;
    if (implied) row.facts = { ...implied, ...row.facts };
    Object.assign(row.facts, facts);
    if (sign) row.signs.push(sign);
    if (problem || remark) {
      row.noteLines.push(`${label}: ${text}`);
      const sentence = `${label} “${excerpt(text, 30)}”: ${problem ?? remark}`;
      (problem ? row.unreadable : row.remarks).push(sentence);
    }
  };
}

function gathererOf({ use, title }: Column, sheet: SheetContext): Gather {
  if (use === "skip") return () => undefined;
  if (use !== "extra" && use !== "privateNote") return fieldGatherer(use, title, sheet);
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
    return row;
  };
}
