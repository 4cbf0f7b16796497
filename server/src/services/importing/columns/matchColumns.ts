import {
  isSharedUse,
  type ColumnUse,
  type ImportOptions,
  type SheetField,
} from "@shelfpark/contract";
import { InputError } from "../../../errors";
import { OWN_COLUMNS } from "../../ownSheet";
import { forEachPaced } from "../batches";
import { makeNamed, splitName } from "../cells/names";
import { readYear } from "../cells/numbers";
import type { SheetRow } from "../files/sheet";
import { shareOf, type Recognize } from "./contents";
import type { Table } from "./layout";
import { scoreColumn } from "./scores";
import { countKnownTitles, fieldsTitled, NAME_FIELDS } from "./titles";

export interface Column {
  index: number;
  /** Empty where the sheet has no header. */
  title: string;
  /** Filled cells from all over the sheet. */
  sample: string[];
  use: ColumnUse;
}

const SAMPLE_ROWS = 200;

function spread<Item>(items: Item[]): Item[] {
  const step = Math.ceil(items.length / SAMPLE_ROWS);
  return items.filter((_, index) => index % step === 0);
}

/** Our own export, whose titles are certain and whose text is taken exactly as it stands. */
export function isOwnSheet({ header }: Table): boolean {
  return header?.cells.some((title) => fieldsTitled(title).includes("id")) ?? false;
}

async function listColumns({ header, rows }: Table): Promise<Column[]> {
  const width = rows.reduce((most, { cells }) => Math.max(most, cells.length), 0);
  const columns: Column[] = [];
  await forEachPaced(Array(width).keys(), (index) => {
    const cells = spread(rows.filter(({ cells }) => cells[index]));
    const sample = cells.map(({ cells }) => cells[index] ?? "");
    const title = header?.cells[index] ?? "";
    if (sample.length > 0) columns.push({ index, title, sample, use: "extra" });
  });
  return columns;
}

function assign(columns: Column[], column: Column, use: ColumnUse): void {
  const isFree = isSharedUse(use) || columns.every((other) => other.use !== use);
  if (column.use === "extra" && isFree) column.use = use;
}

async function assignByScore(table: Table, columns: Column[], recognize: Recognize): Promise<void> {
  const hasKnownTitles = countKnownTitles(table.header?.cells ?? []) > 1;
  const claims: { column: Column; field: SheetField; score: number }[] = [];
  await forEachPaced(columns, (column) => {
    for (const [field, score] of scoreColumn(column, recognize, hasKnownTitles)) {
      claims.push({ column, field, score });
    }
  });
  claims.sort((a, b) => b.score - a.score);
  for (const { column, field } of claims) assign(columns, column, field);
}

/** Every car needs a name. With no title to go by, it follows the make or holds the most makes. */
function ensureName(columns: Column[]): void {
  if (columns.some(({ use }) => NAME_FIELDS.includes(use))) return;
  const free = columns.filter(({ use }) => use === "extra");
  const make = columns.find(({ use }) => use === "make");
  const afterMake = make && free.find(({ index }) => index === make.index + 1);
  const likeness = ({ sample }: Column): number =>
    shareOf(sample, (cell) => splitName(cell).make) +
    Math.round(shareOf(sample, (cell) => /\p{L}{2}/u.test(cell)));
  const likeliest = afterMake ?? free.toSorted((a, b) => likeness(b) - likeness(a))[0];
  if (likeliest) likeliest.use = make ? "model" : "name";
  else if (columns.length === 1 && columns[0]) columns[0].use = "name";
}

function using(columns: Column[], use: ColumnUse): Column | undefined {
  return columns.find((column) => column.use === use);
}

/** Beside "Model", a "Car" of Ford is the make. */
function checkName(columns: Column[]): void {
  const name = using(columns, "name");
  if (!name || !using(columns, "model") || using(columns, "make")) return;
  if (shareOf(name.sample, makeNamed) > 0.5) name.use = "make";
}

/** Beside "'67 Camaro", a "Year" of 2019 is when the toy came out. */
function checkYear(columns: Column[], rows: SheetRow[]): void {
  const year = using(columns, "year");
  const name = using(columns, "name") ?? using(columns, "castingName") ?? using(columns, "model");
  if (!year || !name || using(columns, "releaseYear")) return;
  const dated = spread(rows)
    .map(({ cells }) => [
      splitName(cells[name.index] ?? "").year,
      readYear(cells[year.index] ?? ""),
    ])
    .filter((years) => years.every(Boolean));
  if (shareOf(dated, ([named, given]) => named !== given) > 0.5) year.use = "releaseYear";
}

/** A field that the collector gives to one column is taken from the column that had it. */
function applyChoices(columns: Column[], choices: ImportOptions["columns"] = {}): void {
  const taken = Object.values(choices).filter((use) => !isSharedUse(use));
  if (new Set(taken).size < taken.length) {
    throw new InputError({ options: "Two columns can't fill the same field." });
  }
  for (const column of columns) {
    column.use = choices[column.index] ?? (taken.includes(column.use) ? "extra" : column.use);
  }
}

/** Decides what each column that has something in it is used for. */
export async function matchColumns(
  table: Table,
  recognize: Recognize,
  choices: ImportOptions["columns"],
): Promise<Column[]> {
  const columns = await listColumns(table);
  if (isOwnSheet(table)) {
    for (const column of columns) {
      const own = OWN_COLUMNS.find(({ title }) => title === column.title);
      assign(columns, column, own?.use ?? fieldsTitled(column.title)[0] ?? "extra");
    }
  } else {
    await assignByScore(table, columns, recognize);
    ensureName(columns);
    checkName(columns);
    checkYear(columns, table.rows);
  }
  applyChoices(columns, choices);
  return columns;
}
