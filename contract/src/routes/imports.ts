import { z } from "zod";
import { carFieldsSchema, CONDITIONS, PACKAGINGS } from "../cars/fields";
import { saleSchema } from "../cars/sales";
import { SHEET_FIELDS } from "../cars/sheetFields";
import { moneySchema } from "../core/money";
import { pageOf } from "../core/paging";
import { currencySchema } from "../core/regions";
import { idParams, idSchema, timestampSchema, type RouteTable } from "../core/route";

const MB = 1024 * 1024;
export const MAX_IMPORT_MB = 20;
export const MAX_IMPORT_UNPACKED_MB = 200;
export const MAX_IMPORT_ROWS = 50_000;
export const MAX_IMPORT_COLUMNS = 200;
export const PREVIEW_ROWS = 100;

const columnUseSchema = z
  .enum([...SHEET_FIELDS, "extra", "skip"])
  .describe("A field; `extra` goes into the private note under its title; `skip` is left out.");
export type ColumnUse = z.output<typeof columnUseSchema>;

const SHARED_USES: ColumnUse[] = [
  "privateNote",
  "extra",
  "skip",
  "state",
  "chaseKind",
  "packaging",
];

/** Several columns can have these uses, such as one each for TH and STH. Any other has one. */
export function isSharedUse(use: ColumnUse): boolean {
  return SHARED_USES.includes(use);
}

const defaultsSchema = z.strictObject({
  manufacturerId: idSchema.nullable(),
  scaleId: idSchema.nullable(),
  currency: currencySchema,
  condition: z.enum(CONDITIONS),
  packaging: z.enum(PACKAGINGS),
  owned: z.boolean(),
});
export type ImportDefaults = z.output<typeof defaultsSchema>;

const importOptionsSchema = z
  .strictObject({
    sheet: z.string(),
    hasHeader: z.boolean(),
    columns: z.record(z.string().regex(/^\d+$/), columnUseSchema),
    defaults: defaultsSchema.partial(),
    answers: z.record(z.string(), z.string()),
    manufacturers: z.record(z.string(), idSchema),
    keepUnreadable: z.boolean(),
    restoreDeleted: z.boolean(),
  })
  .partial();
export type ImportOptions = z.output<typeof importOptionsSchema>;

function parseOptions(text: string | undefined, context: z.RefinementCtx): ImportOptions {
  try {
    return JSON.parse(text || "{}");
  } catch {
    context.addIssue({ code: "custom", message: "The options aren't valid JSON." });
    return z.NEVER;
  }
}

const importBody = z.strictObject({
  options: z
    .string()
    .describe("JSON, as docs/import.md describes it.")
    .optional()
    .transform(parseOptions)
    .pipe(importOptionsSchema),
});

const sheetCarSchema = carFieldsSchema.omit({ photoKeys: true, albumIds: true }).extend({
  model: z.string(),
  quantity: z.int(),
  privateNote: z.string().nullable(),
  albums: z.array(z.string()).describe("By name. Those that are missing get created."),
  sales: z.array(saleSchema.omit({ id: true })),
});
/** A car as a row of a sheet gives it. */
export type SheetCar = z.output<typeof sheetCarSchema>;

const previewRowSchema = z.object({
  line: z.int(),
  car: sheetCarSchema,
  outcome: z.enum(["new", "known", "deleted", "problem"]),
  problems: z.array(z.string()).describe("Why the row is skipped."),
  remarks: z.array(z.string()).describe("What doesn't come in exactly as it was written."),
});
export type PreviewRow = z.output<typeof previewRowSchema>;

const lineNoteSchema = z.object({ line: z.int(), text: z.string(), reason: z.string() });
/** A line that makes no car: how it begins, and why. */
export type LineNote = z.output<typeof lineNoteSchema>;

const questionSchema = z.object({
  id: z.string(),
  prompt: z.string(),
  choices: z.record(z.string(), z.string()),
  answer: z.string().nullable().describe("While null, the rows that depend on it are problems."),
});
export type ImportQuestion = z.output<typeof questionSchema>;

const countsSchema = z.object({
  new: z.int(),
  known: z.int().describe("Imported before."),
  deleted: z.int().describe("Imported before, and deleted since."),
  problem: z.int(),
});
export type ImportCounts = z.output<typeof countsSchema>;

const importPreviewSchema = z.object({
  rows: z.array(previewRowSchema).describe(`The first ${PREVIEW_ROWS}.`),
  rowCount: z.int(),
  counts: countsSchema,
  problems: z.array(lineNoteSchema),
  ignored: z.array(lineNoteSchema).describe("Titles, headings, totals and repeated headers."),
  questions: z.array(questionSchema),
  sheets: z.array(z.string()),
  sheet: z.string().nullable(),
  hasHeader: z.boolean(),
  columns: z.array(
    z.object({
      index: z.int(),
      title: z.string(),
      examples: z.array(z.string()),
      use: columnUseSchema,
    }),
  ),
  defaults: defaultsSchema,
  lacking: z.record(defaultsSchema.keyof(), z.int()).describe("How many rows take each default."),
  unlistedManufacturers: z.array(z.string()),
  unreadableRows: z.int().describe("How many rows `keepUnreadable` decides on."),
  forSaleRows: z.int().describe("How many new cars are marked for sale, and come in unlisted."),
  newAlbums: z.array(z.string()),
  totals: z.array(z.object({ currency: z.string(), paid: moneySchema, worth: moneySchema })),
});
export type ImportPreview = z.output<typeof importPreviewSchema>;

const importResultSchema = z.object({
  id: idSchema,
  created: z.int(),
  skipped: z.int().describe("Rows that were imported before, or have a problem."),
  problems: z.array(lineNoteSchema),
});
export type ImportResult = z.output<typeof importResultSchema>;

const pastImportSchema = z.object({
  id: idSchema,
  fileName: z.string(),
  created: z.int(),
  createdAt: timestampSchema,
});
export type PastImport = z.output<typeof pastImportSchema>;

const undoResultSchema = z.object({ removed: z.int(), kept: z.int() });
export type UndoResult = z.output<typeof undoResultSchema>;

const upload = { maxBytes: MAX_IMPORT_MB * MB };

export const importRoutes = {
  previewImport: {
    method: "POST",
    path: "/imports/preview",
    access: "collector",
    summary: "See what importing a CSV, TSV, XLSX or text file would do",
    upload,
    body: importBody,
    response: importPreviewSchema,
  },
  createImport: {
    method: "POST",
    path: "/imports",
    access: "collector",
    summary: "Add a file's rows as unposted cars; rows imported before are skipped",
    upload,
    body: importBody,
    response: importResultSchema,
    status: 201,
  },
  listImports: {
    method: "GET",
    path: "/imports",
    access: "collector",
    summary: "List one's latest imports that can be undone",
    response: pageOf(pastImportSchema),
  },
  undoImport: {
    method: "DELETE",
    path: "/imports/:id",
    access: "collector",
    summary: "Delete an import's cars, except those edited or posted since; a repeat succeeds",
    params: idParams,
    response: undoResultSchema,
  },
} as const satisfies RouteTable;
