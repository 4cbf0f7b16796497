import type { ImportOptions } from "@shelfpark/contract";
import { indexCatalog } from "@shelfpark/server/services/importing/catalog";
import { readSheetFile } from "@shelfpark/server/services/importing/files/readSheetFile";
import { readSheet } from "@shelfpark/server/services/importing/readSheet";

const catalog = indexCatalog(
  ["Hot Wheels", "Matchbox", "Norev", "Jada Toys", "Mercury", "Mattel", "Mini GT"].map((name) => ({
    id: name,
    name,
    country: null,
    active: true,
  })),
  [10, 18, 43, 64].map((ratio) => ({ id: `1:${ratio}`, ratio, common: true })),
);

/** Reads text as an import would, with no database. */
export async function read(text: string, options: ImportOptions = {}, defaultCurrency = "USD") {
  const sheets = await readSheetFile(Buffer.from(text));
  const sheet = await readSheet(sheets, options, { id: "ann", defaultCurrency }, catalog);
  return {
    ...sheet,
    cars: sheet.rows.map(({ car }) => car),
    uses: sheet.columns.map(({ use }) => use),
    problems: sheet.rows.flatMap(({ line, problems }) => problems.map((why) => `${line} ${why}`)),
  };
}
