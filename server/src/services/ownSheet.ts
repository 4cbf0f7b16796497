import {
  carState,
  CHASE_LABELS,
  CONDITION_LABELS,
  PACKAGING_LABELS,
  SHEET_FIELD_LABELS,
  STATE_LABELS,
  type ColumnUse,
  type SheetField,
} from "@shelfpark/contract";
import Papa from "papaparse";
import type { CarRecord } from "../db/tables/collections";

/** The names of the manufacturers and albums, and the labels of the scales, by id. */
export type NamesById = ReadonlyMap<string | null, string>;

/** A workbook stores the last three as numbers and dates. */
type CellKind = "text" | "integer" | "money" | "day";
type Write = (car: CarRecord, names: NamesById) => string | number | null;

export interface OwnColumn {
  title: string;
  /** How an import reads the column: see importing/cells/readers.ts. */
  use: ColumnUse;
  kind: CellKind;
  write: Write;
}

const FORMULA = /^'*[=+\-@]/;

/** For CSV: keeps a spreadsheet from running text as a formula. A workbook's text needs none. */
export function guardText(text: string): string {
  return FORMULA.test(text) ? `'${text}` : text;
}

export function unguardText(text: string): string {
  return text.startsWith("'") && FORMULA.test(text) ? text.slice(1) : text;
}

/** Several values in one cell. One that holds a comma is quoted. */
function writeList(values: string[]): string | null {
  return values.length > 0 ? Papa.unparse([values], { delimiter: ", " }) : null;
}

export function readList(cell: string): string[] {
  return Papa.parse<string[]>(cell, { delimiter: ", ", newline: "\n" }).data.flat();
}

function column(use: SheetField, kind: CellKind, write: Write): OwnColumn {
  return { title: SHEET_FIELD_LABELS[use], use, kind, write };
}

type FieldOf<Value> = {
  [Field in SheetField & keyof CarRecord]: CarRecord[Field] extends Value ? Field : never;
}[SheetField & keyof CarRecord];

function plain(field: FieldOf<string | number | null>, kind: CellKind = "text"): OwnColumn {
  return column(field, kind, (car) => car[field]);
}

function yesNo(field: FieldOf<boolean>): OwnColumn {
  return column(field, "text", (car) => (car[field] ? "Yes" : "No"));
}

/** The sheet that an export writes, and that an import reads back unchanged. */
export const OWN_COLUMNS: readonly OwnColumn[] = [
  column("manufacturer", "text", (car, names) => names.get(car.manufacturerId) ?? null),
  column("scale", "text", (car, names) => names.get(car.scaleId) ?? null),
  plain("make"),
  plain("model"),
  plain("year", "integer"),
  plain("series"),
  plain("castingName"),
  plain("color"),
  column("condition", "text", (car) => CONDITION_LABELS[car.condition]),
  column("packaging", "text", (car) => PACKAGING_LABELS[car.packaging]),
  column("state", "text", (car) => STATE_LABELS[carState(car)]),
  plain("quantity", "integer"),
  plain("purchasePrice", "money"),
  plain("currentValue", "money"),
  plain("currency"),
  plain("purchaseDate", "day"),
  plain("itemNumber"),
  plain("releaseYear", "integer"),
  column("chaseKind", "text", (car) => car.chaseKind && CHASE_LABELS[car.chaseKind]),
  plain("variation"),
  plain("storagePlace"),
  column("albums", "text", (car, names) =>
    writeList(car.albumIds.flatMap((id) => names.get(id) ?? [])),
  ),
  yesNo("forSale"),
  plain("askingPrice", "money"),
  yesNo("openToTrades"),
  yesNo("private"),
  plain("notes"),
  plain("privateNote"),
  column("sales", "text", (car) =>
    writeList(car.sales.map(({ soldOn, price, currency }) => `${soldOn} ${price} ${currency}`)),
  ),
  plain("requestedManufacturer"),
  {
    title: "Date added",
    use: "skip",
    kind: "day",
    write: (car) => car.createdAt.toISOString().slice(0, 10),
  },
  plain("id"),
];
