import { needsShaping, toLetter, type Letter } from "./fonts";

export interface TextStyle {
  size: number;
  color: string;
  bold?: boolean;
}

export interface Column {
  left: number;
  width: number;
  /** Aligned right, and never cut short. */
  isFigure?: boolean;
}

const SMALLEST_WORDS = 6.5;
/** With skin tones and key caps, as the parts of an emoji are printed one by one. */
const INVISIBLE = /\p{Default_Ignorable_Code_Point}|\p{Emoji_Modifier}|\u20e3/gu;

function widthOf(letters: Letter[]): number {
  return letters.reduce((sum, { width }) => sum + width, 0);
}

function cutTo(room: number, letters: Letter[], ellipsis: Letter): Letter[] {
  if (widthOf(letters) <= room) return letters;
  let used = ellipsis.width;
  return [...letters.filter(({ width }) => (used += width) <= room), ellipsis];
}

/** Joins neighbours that share a font. */
function toRuns(letters: Letter[]): Letter[] {
  const runs: Letter[] = [];
  for (const letter of letters) {
    const run = runs.at(-1);
    if (run?.font !== letter.font) runs.push({ ...letter });
    else {
      run.text += letter.text;
      run.width += letter.width;
    }
  }
  return runs;
}

/** Prints text as one line. What is too long for its column shrinks, and at last is cut short. */
export function printLine(
  pdf: PDFKit.PDFDocument,
  text: string,
  { left, width, isFigure }: Column,
  baseline: number,
  { size, color, bold = false }: TextStyle,
): void {
  const visible = text.replace(INVISIBLE, "").replace(/\s+/g, " ");
  const all = [...visible].map((character) => toLetter(character, bold));
  const letters = isFigure ? all : cutTo(width / SMALLEST_WORDS, all, toLetter("…", bold));
  const fitted = Math.min(size, width / widthOf(letters));

  let x = isFigure ? left + width - widthOf(letters) * fitted : left;
  pdf.fillColor(color);
  for (const run of toRuns(letters)) {
    // pdfkit takes an opened font, though its types don't say so yet.
    pdf.font(run.font as unknown as Buffer, fitted);
    // Given features, pdfkit lays out a run at once. Shaping needs each word's own script.
    const features = needsShaping(run.text) ? undefined : [];
    pdf.text(run.text, x, baseline, { lineBreak: false, baseline: "alphabetic", features });
    x += run.width * fitted;
  }
}
