import { foldText } from "../core/text";

/** Only this many characters of a word are compared, which bounds the index. */
const MAX_WORD_LENGTH = 24;

const APOSTROPHES = /['’‘ʼ`´]/g;
// Chinese and Japanese put no spaces between words, so each character may begin one.
const UNSPACED = String.raw`\u3041-\u3096\u30a1-\u30fa\u30fc\u3400-\u9fff`;
const PART = new RegExp(
  String.raw`[${UNSPACED}\p{Extended_Pictographic}]|(?:(?![${UNSPACED}])[\p{L}\p{M}\p{N}])+`,
  "gu",
);

/** The parts of each spaced word: "GT-R (R34)" gives [["gt", "r"], ["r34"]]. */
function wordParts(text: string): string[][] {
  return foldText(text.replace(APOSTROPHES, ""))
    .split(/\s+/)
    .map((word): string[] => word.match(PART) ?? [])
    .filter((parts) => parts.length > 0);
}

function clip(word: string): string {
  return word.length > MAX_WORD_LENGTH ? [...word].slice(0, MAX_WORD_LENGTH).join("") : word;
}

/** The words that texts can be found by: "GT-R" gives "gtr" and "r". */
export function searchableWords(texts: readonly (string | null)[]): string[] {
  const words = wordParts(texts.join(" ")).flatMap((parts) =>
    parts.map((_, start) => clip(parts.slice(start).join(""))),
  );
  return [...new Set(words)];
}

/** What a search asks for. A text matches when each term begins one of its searchable words. */
export function searchTerms(query: string): string[] {
  return [...new Set(wordParts(query).map((parts) => clip(parts.join(""))))];
}

/** A color's whole words: "Red/Grey" gives "red" and "gray". */
export function colorWords(color: string): string[] {
  return wordParts(color)
    .flat()
    .map((word) => (word === "grey" ? "gray" : clip(word)));
}

export function matchesSearch(words: readonly string[], terms: readonly string[]): boolean {
  return terms.every((term) => words.some((word) => word.startsWith(term)));
}
