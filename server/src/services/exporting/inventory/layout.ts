// Measures are in points, on an A4 page. Those that repeat with each car are whole numbers: V8 keeps
// the text of a fraction until a full garbage collection, which a long export never causes.
import type { Column, TextStyle } from "./printLine";

export const COLORS = { accent: "#CD0100", rule: "#DDDDDD", fill: "#F5F5F5" } as const;

export const TEXT = {
  brand: { size: 12, color: COLORS.accent, bold: true },
  title: { size: 24, color: "#000000", bold: true },
  lead: { size: 10, color: "#000000" },
  strong: { size: 10, color: "#000000", bold: true },
  body: { size: 9, color: "#000000" },
  sum: { size: 9, color: "#000000", bold: true },
  label: { size: 8, color: "#000000", bold: true },
  note: { size: 8, color: "#666666" },
} as const satisfies Record<string, TextStyle>;

export const PAGE_SIZE = [595, 842];
export const PAGE: Column = { left: 40, width: 515 };
export const PAGE_RIGHT: Column = { ...PAGE, isFigure: true };

export const HEIGHTS = { headings: 20, total: 22, notes: 46, car: 50 } as const;

/** The first page starts under the title, and the others under their table's headings. */
const FIRST_TOP = 134;
export const TOP = 40 + HEIGHTS.headings;
const BOTTOM = 786;
export const FOOTER_BASELINE = 808;

export function figures(left: number, right: number): Column {
  return { left, width: right - left, isFigure: true };
}

export interface Flow {
  page: number;
  /** Gives the top of the next block, which goes on a new page unless `needed` is left on this. */
  place(height: number, needed?: number): number;
}

export function createFlow(onNewPage?: () => void): Flow {
  let y = FIRST_TOP;
  return {
    page: 1,
    place(height, needed = height) {
      if (y + needed > BOTTOM) {
        this.page++;
        y = TOP;
        onNewPage?.();
      }
      y += height;
      return y - height;
    },
  };
}
