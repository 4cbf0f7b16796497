import {
  CAR_DEFAULTS,
  carFieldsSchema,
  OTHER_MANUFACTURER_ID,
  type ImportDefaults,
  type ImportOptions,
  type PreviewRow,
  type SheetCar,
} from "@shelfpark/contract";
import type { RowIdentity } from "../../../db/tables/imports";
import { currenciesSigned } from "../cells/amounts";
import type { Conventions } from "../conventions";
import type { SheetRow } from "../files/sheet";
import { identify } from "./identity";
import { offerFromName } from "./naming";
import { cellsReader, type Gathered, type SheetContext } from "./readCells";

export interface PlannedRow extends PreviewRow {
  source: SheetRow;
  identity: RowIdentity;
  exportedId: string | undefined;
  unlistedManufacturer: string | undefined;
  /** The defaults that it takes. */
  lacks: (keyof ImportDefaults)[];
  /** Nothing is wrong with it but cells that can't be read. */
  isUnreadable: boolean;
  /** The sheet has it for sale, which a car with no photo can't be. */
  wasForSale: boolean;
}

export interface RowContext extends SheetContext {
  ownerId: string;
  defaults: ImportDefaults;
  options: ImportOptions;
  /** The most cells that a line can have, and fill, unless some have shifted. */
  bounds: { width: number; filled: number };
}

const { photoKeys, albumIds, ...BLANK } = CAR_DEFAULTS;
const rules = carFieldsSchema.shape;
const DEFAULTED = [
  "manufacturerId",
  "scaleId",
  "currency",
  "condition",
  "packaging",
  "owned",
] as const;

/** The currencies of a row's amounts. A code such as CAD settles the `$` beside it. */
function currenciesOf(signs: string[], conventions: Conventions): string[] {
  const stated = signs.map(currenciesSigned).find((codes) => codes.length === 1)?.[0];
  const settle = (sign: string): string | undefined =>
    stated && currenciesSigned(sign).includes(stated) ? stated : conventions.currencyOf(sign);
  return [...new Set(signs.flatMap((sign) => settle(sign) ?? []))];
}

/** Works out what follows from several cells together, or from the collector's choices. */
function settle(row: Gathered, { options, catalog, isOwn }: RowContext): void {
  const { facts, remarks } = row;
  if (!isOwn) offerFromName(row, catalog);
  if (facts.state) facts.owned = facts.state !== "planned";
  if (facts.state === "sold") facts.quantity = 0;
  if (facts.forSale) {
    facts.forSale = false;
    remarks.push("It can go up for sale once it has a photo.");
    if (!isOwn) row.noteLines.push("For sale");
  }
  const typed = facts.unlistedManufacturer;
  if (typed) {
    const chosen = catalog.manufacturerWithId(options.manufacturers?.[typed] ?? null);
    facts.manufacturerId = chosen?.id ?? OTHER_MANUFACTURER_ID;
    if (facts.manufacturerId !== OTHER_MANUFACTURER_ID) return;
    facts.requestedManufacturer = typed;
    remarks.push(`${typed} isn't a listed manufacturer, so it is kept under Other.`);
  }
}

function toCar({ facts, noteLines }: Gathered, blank: SheetCar): SheetCar {
  const { name, state, exportedId, unlistedManufacturer, ...fields } = facts;
  const privateNote = noteLines.join("\n").normalize("NFC") || null;
  return Object.assign({ ...blank }, fields, { privateNote });
}

function problemsOf(car: SheetCar, currencies: string[]): string[] {
  const problems = [
    car.model
      ? rules.model.safeParse(car.model).error?.issues[0]?.message
      : "It has no model or name.",
    rules.privateNote.safeParse(car.privateNote).error?.issues[0]?.message,
    car.quantity === 0 && !car.sales[0] && "It is sold, and no longer part of your collection.",
    currencies.length > 1 && `It mixes ${currencies.join(" and ")}, but a car has one currency.`,
  ];
  return problems.filter((problem) => typeof problem === "string");
}

function unreadableParts({ cells, width }: SheetRow, row: Gathered, context: RowContext): string[] {
  const parts = [...row.unreadable];
  if (width && (width > context.bounds.width || cells.length > context.bounds.filled)) {
    parts.unshift(
      "It has more cells than the table. Put quotes around a cell that holds a separator.",
    );
  }
  if (row.facts.quantity === 0 && row.facts.state !== "sold") {
    row.facts.quantity = 1;
    if (row.facts.state !== "planned") {
      parts.push("Its quantity is 0, but it isn't marked as sold.");
      row.noteLines.push("Quantity: 0");
    }
  }
  return parts;
}

export function rowReader(context: RowContext): (source: SheetRow) => PlannedRow {
  const readCells = cellsReader(context);
  const { keepUnreadable } = context.options;
  const blank: SheetCar = { albums: [], sales: [], ...BLANK, ...context.defaults };
  return (source) => {
    const row = readCells(source.cells);
    const { facts } = row;
    const typedName = [facts.make, facts.model ?? facts.name ?? facts.castingName].join(" ");
    const currencies = currenciesOf(row.signs, context.conventions);
    if (currencies[0]) facts.currency = currencies[0];
    const wasForSale = facts.forSale === true;
    settle(row, context);

    const unreadable = unreadableParts(source, row, context);
    const car = toCar(row, blank);
    const faults = problemsOf(car, currencies);
    const isKept = keepUnreadable && faults.length === 0;
    const problems = isKept ? [] : [...unreadable, ...faults];
    return {
      source,
      line: source.line,
      car,
      outcome: problems.length > 0 ? "problem" : "new",
      problems,
      remarks: isKept ? [...unreadable, ...row.remarks] : row.remarks,
      identity: identify({ source, car, facts, typedName }, context),
      exportedId: facts.exportedId,
      unlistedManufacturer: facts.unlistedManufacturer,
      lacks: DEFAULTED.filter((field) => facts[field] === undefined),
      isUnreadable: unreadable.length > 0 && faults.length === 0,
      wasForSale,
    };
  };
}
