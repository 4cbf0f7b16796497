import {
  isSharedUse,
  nameKey,
  type ColumnUse,
  type ImportOptions,
  type SheetField,
} from "@shelfpark/contract";
import { InputError } from "../../../errors";
import { OWN_COLUMNS } from "../../ownSheet";
import { forEachPaced } from "../pacing";
import { startQuestions, type Ask } from "../questions";
import type { Recognize } from "./contents";
import type { Table } from "./layout";
import { settleNames } from "./nameColumn";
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

/** A field that the collector gives to one column is taken from the column that had it. */
function applyChoices(columns: Column[], choices: Record<string, ColumnUse>): void {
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
  { columns: choices = {}, answers }: ImportOptions,
  ask: Ask,
): Promise<Column[]> {
  const columns = await listColumns(table);
  if (isOwnSheet(table)) {
    for (const column of columns) {
      const own = OWN_COLUMNS.find(({ title }) => nameKey(title) === nameKey(column.title));
      assign(columns, column, own?.use ?? fieldsTitled(column.title)[0] ?? "extra");
    }
  } else {
    await assignByScore(table, columns, recognize);
    // A collector who has chosen the column of names needn't be asked which it is.
    const isChosen = Object.values(choices).some((use) => NAME_FIELDS.includes(use));
    settleNames(columns, spread(table.rows), isChosen ? startQuestions(answers).ask : ask);
  }
  applyChoices(columns, choices);
  return columns;
}
