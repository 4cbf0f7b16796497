import { foldText } from "@shelfpark/contract";
import { splitName } from "../cells/names";
import type { SheetRow } from "../files/sheet";
import type { Recognize } from "./contents";

const TOTAL =
  /\b(?:(?:sub|eind)?tota(?:a?le?s?|ux|is|li)|(?:zwischen|gesamt)?summe|(?:ins)?gesamt(?:wert|preis|betrag|ergebnis)?|suma?|somm?[ae]?|count|anzahl|aantal|average|avg|durchschnitt|mittelwert|moyenne|promedio|media|gemiddelde)\b/;
const BESIDE_TOTAL =
  /\b(?:grand?|sub|sous|value|worth|paid|spent|cost|price|cars|items|models|collection|wert|modelle|valeur|valore?|waarde|general[e]?|geral|complessivo|gast(?:ad)?o|pag(?:ad)?o)\b|\P{L}/gu;
const FIGURE = /^\P{L}*$|^\p{L}{0,3}[\s$]*\d[\d.,\s]*\p{L}{0,9}\p{Sc}?$/u;
const MAX_LABEL_LENGTH = 50;
const RULE = /^[-–—=_:*\s\p{Sc}]*$/u;

/** "Total spent" and "Matchbox Total" are, but not "Total Recall Taxi" or "Peugeot 206 Total". */
function isTotalsLabel(label: string, recognize: Recognize): boolean {
  const [before, ...after] = foldText(label).split(TOTAL);
  if (after.length === 0) return false;
  const words = `${before} ${after.join(" ").replace(/[\d\p{Sc}].*/u, "")}`;
  const rest = words.replace(BESIDE_TOTAL, "");
  if (!rest) return true;
  return (
    !/\d/.test(words) && recognize(rest).some((one) => one === "manufacturer" || one === "make")
  );
}

function isHeading(text: string, recognize: Recognize): boolean {
  return text.endsWith(":") || recognize(text).join() === "manufacturer";
}

/** Tells the rows that people put between their cars. */
export function whyNoCar({ cells }: SheetRow, recognize: Recognize): string | undefined {
  if (cells.every((cell) => RULE.test(cell))) return "A dividing line.";
  const isWords = (cell: string): boolean => !FIGURE.test(cell);
  const at = cells.findIndex(isWords);
  const label = cells[at];
  if (!label || label.length > MAX_LABEL_LENGTH) return undefined;
  const next = cells.findIndex((cell, index) => index > at && isWords(cell));
  if (next >= 0) {
    // Totals may end in a remark: "Total, 46.40, without postage".
    const isRemark = next === cells.length - 1 && cells.slice(at + 1, next).some(Boolean);
    const isTotals =
      isRemark && isTotalsLabel(label, recognize) && !splitName(cells[next] ?? "").make;
    return isTotals ? "A row of totals." : undefined;
  }
  if (isTotalsLabel(label, recognize)) return "A row of totals.";
  if (cells.filter(Boolean).length > 1) return label.endsWith(":") ? "A row of totals." : undefined;
  return isHeading(label, recognize) ? "A heading." : undefined;
}
