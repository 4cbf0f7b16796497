import { readFile } from "node:fs/promises";
import { createRequire } from "node:module";
import { create, type Font, type GlyphRun } from "fontkit";

const { resolve } = createRequire(import.meta.url);

/** Scripts whose letters simply stand side by side. */
const UNSHAPED =
  /^[\p{sc=Latn}\p{sc=Grek}\p{sc=Cyrl}\p{sc=Hani}\p{sc=Hira}\p{sc=Kana}\p{sc=Hang}\p{sc=Zyyy}]*$/u;

export function needsShaping(text: string): boolean {
  return !UNSHAPED.test(text);
}

interface Glyph {
  id: number;
  advanceWidth: number;
  codePoints: number[];
}

interface Typeface {
  font: Font;
  unitsPerEm: number;
  glyphOf(character: string): Glyph | undefined;
}

function glyphFinder(font: Font): Typeface["glyphOf"] {
  const found = new Map<string, Glyph>();
  return (character) => {
    const codePoint = character.codePointAt(0) as number;
    if (!found.has(character) && font.hasGlyphForCodePoint(codePoint)) {
      const { id, advanceWidth } = font.glyphForCodePoint(codePoint);
      found.set(character, { id, advanceWidth, codePoints: [codePoint] });
    }
    return found.get(character);
  };
}

class Position {
  readonly advanceWidth: number;

  constructor(readonly xAdvance: number) {
    this.advanceWidth = xAdvance;
  }
}

/** As much of fontkit's GlyphRun as pdfkit needs. */
class UnshapedRun {
  readonly positions: Position[];

  constructor(readonly glyphs: Glyph[]) {
    this.positions = glyphs.map(({ advanceWidth }) => new Position(advanceWidth));
  }

  /** pdfkit scales the positions before it asks. */
  get advanceWidth(): number {
    return this.positions.reduce((sum, { xAdvance }) => sum + xAdvance, 0);
  }
}

/**
 * Shaping a word is slow, and pdfkit's cache of shaped words grows with every item number. So the
 * cache is off, and only the scripts that need it are shaped.
 */
async function openFont(file: string): Promise<Typeface> {
  const font = create(await readFile(resolve(file))) as Font;
  const glyphOf = glyphFinder(font);
  const layout = (text: string): GlyphRun | UnshapedRun =>
    needsShaping(text) ? font.layout(text) : new UnshapedRun([...text].map(glyphOf) as Glyph[]);
  const { unitsPerEm } = font;
  return { font: Object.create(font, { layout: { value: layout } }) as Font, unitsPerEm, glyphOf };
}

const [regular, bold, emoji, everyScript] = await Promise.all([
  openFont("@expo-google-fonts/noto-sans/400Regular/NotoSans_400Regular.ttf"),
  openFont("@expo-google-fonts/noto-sans/600SemiBold/NotoSans_600SemiBold.ttf"),
  openFont("@expo-google-fonts/noto-emoji/400Regular/NotoEmoji_400Regular.ttf"),
  // Whatever its name says, this file holds all of Unicode's basic plane.
  openFont("@fontsource/unifont/files/unifont-latin-400-normal.woff"),
]);

export interface Letter {
  text: string;
  font: Font;
  /** At a size of one point. */
  width: number;
}

/** In the first font that has it, or else as the replacement mark. */
function findLetter(character: string, isBold: boolean): Letter {
  for (const { font, unitsPerEm, glyphOf } of [isBold ? bold : regular, emoji, everyScript]) {
    const glyph = glyphOf(character);
    if (glyph) return { text: character, font, width: glyph.advanceWidth / unitsPerEm };
  }
  return findLetter("\ufffd", isBold);
}

const letters = { bold: new Map<string, Letter>(), regular: new Map<string, Letter>() };

export function toLetter(character: string, isBold: boolean): Letter {
  const known = isBold ? letters.bold : letters.regular;
  const letter = known.get(character) ?? findLetter(character, isBold);
  known.set(letter.text, letter);
  return letter;
}
