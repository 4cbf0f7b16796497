import { guardText, OWN_COLUMNS, type OwnColumn } from "../ownSheet";
import type { ExportSource } from "./source";
import { NAMESPACE, STYLES } from "./workbookParts";

const DAY_MS = 86_400_000;
const DAY_ZERO = Date.UTC(1899, 11, 30);
/** Spreadsheets disagree about earlier days, since Excel takes 1900 for a leap year. */
const FIRST_SURE_DAY = "1900-03-01";

/** In characters. Any other column is as wide as its title and filter button. */
const WIDTHS: Partial<Record<OwnColumn["use"], number>> = {
  make: 16,
  model: 30,
  series: 24,
  castingName: 24,
  color: 16,
  chaseKind: 20,
  variation: 20,
  albums: 24,
  notes: 40,
  privateNote: 40,
  sales: 24,
  id: 38,
};

function columnLetters(index: number): string {
  const letter = String.fromCharCode(65 + (index % 26));
  return index < 26 ? letter : columnLetters(Math.floor(index / 26) - 1) + letter;
}

const LETTERS = OWN_COLUMNS.map((_, index) => columnLetters(index));

function textCell(address: string, text: string, style: number): string {
  const escaped = text
    .replace(/[&<>\r]/g, (character) => `&#${character.charCodeAt(0)};`)
    // A spreadsheet reads _x0041_ as the letter A.
    .replace(/_(?=x[\da-f]{4}_)/gi, "_x005F_");
  return `<c r="${address}" s="${style}" t="inlineStr"><is><t xml:space="preserve">${escaped}</t></is></c>`;
}

function numberCell(address: string, number: string | number, style: number): string {
  return `<c r="${address}" s="${style}"><v>${number}</v></c>`;
}

function cell(address: string, kind: OwnColumn["kind"], value: string): string {
  if (value === "") return "";
  if (kind === "integer") return numberCell(address, value, STYLES.plain);
  if (kind === "money") return numberCell(address, value, STYLES.money);
  if (kind === "day" && value >= FIRST_SURE_DAY) {
    return numberCell(address, (Date.parse(value) - DAY_ZERO) / DAY_MS, STYLES.day);
  }
  if (value.includes("\n")) return textCell(address, value, STYLES.lines);
  return textCell(address, value, guardText(value) === value ? STYLES.plain : STYLES.literal);
}

function row(line: number, toCell: (address: string, column: OwnColumn) => string): string {
  const cells = OWN_COLUMNS.map((column, index) => toCell(`${LETTERS[index]}${line}`, column));
  return `<row r="${line}">${cells.join("")}</row>`;
}

function columnWidth({ use, title }: OwnColumn, index: number): string {
  const width = WIDTHS[use] ?? title.length + 5;
  return `<col min="${index + 1}" max="${index + 1}" width="${width}" customWidth="1"/>`;
}

/** The XML of the cars, under a row of titles that stays in view and filters them. */
export async function* writeWorksheet({ cars, names }: ExportSource): AsyncIterable<string> {
  yield `<worksheet xmlns="${NAMESPACE}">
    <sheetViews><sheetView workbookViewId="0">
      <pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/>
    </sheetView></sheetViews>
    <cols>${OWN_COLUMNS.map(columnWidth).join("")}</cols>
    <sheetData>${row(1, (address, { title }) => textCell(address, title, STYLES.title))}`;
  let line = 1;
  for await (const batch of cars()) {
    const rows = batch.map((car) =>
      row(++line, (address, { kind, write }) =>
        cell(address, kind, String(write(car, names) ?? "")),
      ),
    );
    yield rows.join("");
  }
  yield `</sheetData><autoFilter ref="A1:${LETTERS.at(-1)}${line}"/></worksheet>`;
}
