import type { Scale } from "@shelfpark/contract";

/** "16", "1/16" and "1:16" all give 1:16 first, and then 1:160 and the others that begin so. */
export function findScales(scales: readonly Scale[], typed: string): Scale[] {
  const ratio = typed
    .replace(/^1\s*[:/\s-]\s*/, "")
    .replace(/(\d)\D+$/, "$1")
    .replace(",", ".");
  return scales
    .filter((scale) => String(scale.ratio).startsWith(ratio))
    .sort((a, b) => a.ratio - b.ratio);
}
