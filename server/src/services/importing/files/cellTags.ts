const FILLED_CELL = /<(?:\w{1,9}:)?c [^<>]{0,99}?\br="([A-Z]+)(\d+)"[^<>/]{0,99}>/g;

function columnNumber(letters: string): number {
  return [...letters].reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0);
}

/** The opening tag of each filled cell in a worksheet's XML. Lines and columns count from 1. */
export function* cellTagsIn(xml: string): Generator<{ tag: string; line: number; column: number }> {
  for (const [tag, letters = "", line] of xml.matchAll(FILLED_CELL)) {
    yield { tag, line: Number(line), column: columnNumber(letters) };
  }
}
