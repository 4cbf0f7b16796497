import {
  carState,
  fromCents,
  PREVIEW_ROWS,
  type ImportOptions,
  type ImportPreview,
} from "@shelfpark/contract";
import type { Context } from "../../context";
import { selectAlbums } from "../../models/cars/albums";
import { addToTotal, type TotalsByCurrency } from "../cars/currencyTotals";
import { requireAccount } from "../accounts/profile";
import type { Column } from "./columns/matchColumns";
import { readSheetFile } from "./files/readSheetFile";
import type { Sheet } from "./files/sheet";
import { excerpt } from "./lineNotes";
import { inTurn, planImport, type Plan } from "./plan";
import type { PlannedRow } from "./rows/readRow";

const EXAMPLES = 3;
const MAX_UNLISTED_SHOWN = 30;

function totalsOf(rows: PlannedRow[]): ImportPreview["totals"] {
  const totals: TotalsByCurrency = new Map();
  for (const { car } of rows) if (carState(car) === "owned") addToTotal(totals, car);
  const priced = [...totals].filter(([, { cars, unvalued }]) => cars > unvalued);
  return priced.map(([currency, { paid, worth }]) => ({
    currency,
    paid: fromCents(paid),
    worth: fromCents(worth),
  }));
}

function countLacking(rows: PlannedRow[]): ImportPreview["lacking"] {
  const counts = {
    manufacturerId: 0,
    scaleId: 0,
    currency: 0,
    condition: 0,
    packaging: 0,
    owned: 0,
  };
  for (const { lacks } of rows) for (const field of lacks) counts[field]++;
  return counts;
}

function describeColumn({ index, title, sample, use }: Column): ImportPreview["columns"][number] {
  const examples = [...new Set(sample)].slice(0, EXAMPLES).map((cell) => excerpt(cell));
  return { index, title: excerpt(title), examples, use };
}

function toPreview(plan: Plan, sheets: Sheet[]): ImportPreview {
  const { rows, newRows, counts, problems, ignored, questions, hasHeader, defaults } = plan;
  const unlisted = new Set(newRows.flatMap((row) => row.unlistedManufacturer ?? []));
  return {
    rows: rows.slice(0, PREVIEW_ROWS).map(({ line, car, outcome, problems, remarks }) => ({
      line,
      car,
      outcome,
      problems,
      remarks,
    })),
    rowCount: rows.length,
    counts,
    problems,
    ignored,
    questions,
    sheets: sheets.flatMap(({ name }) => name ?? []),
    sheet: plan.name,
    hasHeader,
    columns: plan.columns.map(describeColumn),
    defaults,
    lacking: countLacking(rows.filter(({ outcome }) => outcome !== "problem")),
    unlistedManufacturers: [...unlisted].slice(0, MAX_UNLISTED_SHOWN),
    unreadableRows: rows.filter((row) => row.isUnreadable).length,
    forSaleRows: newRows.filter((row) => row.wasForSale).length,
    newAlbums: plan.newAlbums,
    totals: totalsOf(newRows),
  };
}

export function previewImport(
  { db }: Context,
  ownerId: string,
  bytes: Buffer,
  options: ImportOptions,
): Promise<ImportPreview> {
  return inTurn(async () => {
    const sheets = await readSheetFile(bytes);
    const [owner, albums] = await Promise.all([
      requireAccount(db, ownerId),
      selectAlbums(db, ownerId),
    ]);
    const plan = await planImport(db, { owner, albums }, sheets, options);
    return toPreview(plan, sheets);
  });
}
