import type { LineNote } from "@shelfpark/contract";
import type { SheetRow } from "./files/sheet";

const EXCERPT_LENGTH = 60;

/** Text on one line, cut to a length in code points, and safe to store. */
export function excerpt(text: string, length = EXCERPT_LENGTH): string {
  const start = text.slice(0, 4 * length).replace(/[\s\p{Cc}\p{Cs}]+/gu, " ");
  const letters = [...start.trim()];
  return letters.length > length ? `${letters.slice(0, length - 1).join("")}…` : letters.join("");
}

export function lineNote({ line, cells }: SheetRow, reason: string): LineNote {
  return { line, text: excerpt(cells.filter(Boolean).slice(0, 5).join(", ")), reason };
}
