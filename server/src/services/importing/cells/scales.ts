import { plainDigits } from "./numbers";

type Spelling = [pattern: RegExp, ratio: (first: number, second: number) => number];

function fromFraction(fraction: number): number {
  const ratio = 1 / fraction;
  const isDivision = Math.abs(ratio - Math.round(ratio)) < 0.01;
  // If it isn't the result of 1/64, it is the part of a day that 1:64 is.
  return Math.round(isDivision ? ratio : fraction * 24 * 60 - 60);
}

/** The first that fits counts. All but two are what spreadsheets make of a typed scale. */
const SPELLINGS: Spelling[] = [
  [/^(?:\p{L}+\.? ?)?0?1 ?[:/-] ?(\d+(?:\.\d+)?)(?:th|rd|nd)?(?: \p{L}+)?$/iu, (ratio) => ratio],
  // 1:64 as a time of day is 02:04.
  [/^0?([1-4]):(\d\d)(?::00)?(?: ?am)?$/i, (hours, minutes) => (hours - 1) * 60 + minutes],
  // 1/43 as a date is January 1943, and 1/18 the 18th of January.
  [/^(?:\d\d(\d\d)-01-01|0?1[./]0?1[./]\d\d(\d\d))$/, (year) => year],
  [/^\d{4}-01-(\d\d)$/, (day) => day],
  [/^(?:jan\.?[- ]?(\d\d)|(\d\d?)\.?[- ]?jan)$/i, (number) => number],
  [/^(0\.\d+)$/, fromFraction],
  [/^(\d+)(?:\.0+|th|rd|nd)?$/, (ratio) => ratio],
];

/** 64 for `1:64`, `1/64`, `64`, and for a `1:64` that a spreadsheet took for a time or a date. */
export function readScaleRatio(text: string): number | undefined {
  const plain = plainDigits(text).replace(",", ".");
  if (/^h[o0]$/i.test(plain)) return 87;
  for (const [pattern, ratio] of SPELLINGS) {
    const [first, second = 0] = pattern.exec(plain)?.slice(1).filter(Boolean).map(Number) ?? [];
    if (first !== undefined) return ratio(first, second);
  }
  return undefined;
}
