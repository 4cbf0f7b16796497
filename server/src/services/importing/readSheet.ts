import {
  CAR_DEFAULTS,
  MAX_IMPORT_ROWS,
  type ImportDefaults,
  type ImportOptions,
  type ImportQuestion,
  type LineNote,
} from "@shelfpark/contract";
import { InputError } from "../../errors";
import { forEachPaced } from "./pacing";
import type { Catalog } from "./catalog";
import { readYesNo, stateNamed } from "./cells/words";
import { recognizer } from "./columns/contents";
import { findTable, type Table } from "./columns/layout";
import { isOwnSheet, matchColumns, type Column } from "./columns/matchColumns";
import { countKnownTitles, fieldsTitled, NAME_FIELDS } from "./columns/titles";
import { conventionsOf, studyHabits } from "./conventions";
import { FileError, type Sheet } from "./files/sheet";
import { startQuestions } from "./questions";
import { rowReader, type PlannedRow, type RowContext } from "./rows/readRow";

export interface SheetReading {
  name: string | null;
  hasHeader: boolean;
  isOwn: boolean;
  columns: Column[];
  defaults: ImportDefaults;
  rows: PlannedRow[];
  ignored: LineNote[];
  questions: ImportQuestion[];
}

/** A cover sheet has no column titles, and a summary has none for the cars' names. */
function promiseOf({ rows }: Sheet): number {
  const top = rows.slice(0, 10).map(({ cells }) => cells);
  const namesCars = (title: string): boolean =>
    fieldsTitled(title).some((field) => NAME_FIELDS.includes(field));
  const headers = top.filter((cells) => countKnownTitles(cells) > 1);
  return Number(headers.length > 0) + Number(headers.flat().some(namesCars));
}

function chooseSheet(sheets: Sheet[], name: string | undefined): Sheet {
  if (sheets.length === 0) throw new FileError("no_rows");
  if (name === undefined) {
    return sheets.reduce((best, next) => (promiseOf(next) > promiseOf(best) ? next : best));
  }

  const named = sheets.find((sheet) => sheet.name === name);
  if (!named) throw new InputError({ options: "The file has no filled sheet of that name." });
  return named;
}

function checkChoices({ defaults, manufacturers = {} }: ImportOptions, catalog: Catalog): void {
  const ids = [defaults?.manufacturerId, ...Object.values(manufacturers)];
  if (ids.some((id) => id && !catalog.manufacturerWithId(id))) {
    throw new InputError({ options: "That manufacturer isn't listed. Choose another." });
  }
  if (defaults?.scaleId && !catalog.hasScale(defaults.scaleId)) {
    throw new InputError({ options: "That scale isn't listed. Choose another." });
  }
}

function boundsOf({ header, rows }: Table): RowContext["bounds"] {
  const widths = Uint32Array.from(rows, ({ width = 0 }) => width).sort();
  const usual = widths[Math.floor((widths.length - 1) / 2)] ?? 0;
  if (header?.width) return { width: Math.max(usual, header.width), filled: header.width };
  // Lines typed by hand have as many cells as each needs, and a longer one proves nothing.
  const isRegular = widths[Math.floor(widths.length * 0.9)] === widths[0];
  return { width: isRegular ? usual : Infinity, filled: Infinity };
}

/** A sheet that is called so, or a checklist in which only the owned cars are ticked. */
function isWishlist({ name }: Sheet, columns: Column[]): boolean {
  const ticksOwned = ({ use, title, sample }: Column): boolean =>
    use === "state" && stateNamed(title) === "owned" && sample.every(readYesNo);
  return stateNamed(name ?? "") === "planned" || columns.some(ticksOwned);
}

/** Turns one sheet of a file into cars, without looking at the collection. */
export async function readSheet(
  sheets: Sheet[],
  options: ImportOptions,
  owner: { id: string; defaultCurrency: string },
  catalog: Catalog,
): Promise<SheetReading> {
  checkChoices(options, catalog);
  const sheet = chooseSheet(sheets, options.sheet);
  const recognize = recognizer(catalog);
  const table = await findTable(sheet.rows, recognize, options.hasHeader);
  if (table.rows.length > MAX_IMPORT_ROWS) throw new FileError("too_many_rows");

  const { ask, asked } = startQuestions(options.answers);
  const columns = await matchColumns(table, recognize, options, ask);
  const usualCurrency = options.defaults?.currency ?? owner.defaultCurrency;
  const habits = await studyHabits(table.rows, columns);
  const conventions = conventionsOf(habits, ask, options.answers, usualCurrency);
  const { manufacturerId, scaleId, condition, packaging } = CAR_DEFAULTS;
  const sign = columns.some(({ use }) => use === "currency") ? undefined : conventions.soleSign;
  const currency = (sign && conventions.currencyOf(sign)) ?? usualCurrency;
  const defaults = {
    manufacturerId,
    scaleId,
    condition,
    packaging,
    owned: !isWishlist(sheet, columns),
    currency,
    ...options.defaults,
  };

  const isOwn = isOwnSheet(table);
  const bounds = boundsOf(table);
  const readRow = rowReader({
    ownerId: owner.id,
    columns,
    catalog,
    conventions,
    isOwn,
    defaults,
    options,
    bounds,
  });
  const rows: PlannedRow[] = [];
  await forEachPaced(table.rows, (row) => rows.push(readRow(row)));

  return {
    name: sheet.name,
    hasHeader: table.header !== undefined,
    isOwn,
    columns,
    defaults,
    rows,
    ignored: table.ignored,
    questions: asked,
  };
}
