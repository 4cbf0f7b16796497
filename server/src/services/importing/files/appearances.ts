import { strFromU8, unzipSync } from "fflate";
import { cellTagsIn } from "./cellTags";

/** What a cell shows but doesn't hold, which read-excel-file leaves out. */
export interface Appearance {
  sign?: string;
  /** How many it is padded to with zeros. */
  digits?: number;
  error?: string;
}

/** `[$€-407]` is a euro sign for Germany, and `[$-407]` only the country. */
const LOCALE_MARK = /\[\$([^\]-]{0,9})[^\]]{0,30}\]/g;
/** Colors, gaps as wide as a character, and the quoting of text. */
const UNSEEN = /\[\w{0,20}\]|[_*].|\\|&quot;/g;
const SIGN = /[A-Z]{0,2}\p{Sc}|\b(?:[A-Z]{3}|kr|Fr|Ft|RM|Rp)\b|zł|Kč|円/u;

function tagsIn(xml: string, name: string): string[] {
  return xml.match(new RegExp(`<(?:\\w{1,9}:)?${name}\\b[^<>]*>`, "g")) ?? [];
}

function attribute(name: string): (tag: string) => string {
  const pattern = new RegExp(`[\\s:]${name}="([^"]*)"`);
  return (tag) => pattern.exec(tag)?.[1] ?? "";
}

function tableOf(tags: string[], key: string, value: string): Record<string, string> {
  return Object.fromEntries(tags.map((tag) => [attribute(key)(tag), attribute(value)(tag)]));
}

function appearanceOf(format = ""): Appearance | undefined {
  const shown = format.replace(LOCALE_MARK, " $1 ").replace(UNSEEN, "");
  if (/^00{1,19}$/.test(shown)) return { digits: shown.length };
  const sign = SIGN.exec(shown)?.[0];
  return sign ? { sign } : undefined;
}

function readStyles(xml: string): (Appearance | undefined)[] {
  const formats = tableOf(
    tagsIn(xml.split("numFmts")[1] ?? "", "numFmt"),
    "numFmtId",
    "formatCode",
  );
  const formatIds = tagsIn(xml.split("cellXfs")[1] ?? "", "xf").map(attribute("numFmtId"));
  return formatIds.map((id) => appearanceOf(formats[id]));
}

function readCells(xml: string, styles: (Appearance | undefined)[]): Appearance[][] {
  const styleOf = attribute("s");
  const rows: Appearance[][] = [];
  for (const { tag, line, column } of cellTagsIn(xml)) {
    const appearance = tag.includes(' t="e"') ? { error: "#ERROR!" } : styles[Number(styleOf(tag))];
    if (appearance) (rows[line - 1] ??= [])[column - 1] = appearance;
  }
  return rows;
}

/** By sheet, row and column, each counted from 0. */
export function readAppearances(bytes: Buffer): Appearance[][][] {
  const parts = unzipSync(bytes, { filter: ({ name }) => /\.(?:xml|rels)$/.test(name) });
  const xmlAt = (path = ""): string =>
    strFromU8(parts[path.startsWith("/") ? path.slice(1) : `xl/${path}`] ?? new Uint8Array());
  const styles = readStyles(xmlAt("styles.xml"));
  const paths = tableOf(tagsIn(xmlAt("_rels/workbook.xml.rels"), "Relationship"), "Id", "Target");
  const sheetIds = tagsIn(xmlAt("workbook.xml"), "sheet").map(attribute("id"));
  return sheetIds.map((id) => readCells(xmlAt(paths[id]), styles));
}
