import { foldText } from "@shelfpark/contract";
import { plainDigits } from "./numbers";

type Spelling = [pattern: RegExp, ratio: (first: number, second: number) => number];

const JANUARY = /(?:janv?|ene|gen)\.?/;

function fromFraction(fraction: number): number {
  const ratio = 1 / fraction;
  const isDivision = Math.abs(ratio - Math.round(ratio)) < 0.01;
  // If it isn't the result of 1/64, it is the part of a day that 1:64 is.
  return Math.round(isDivision ? ratio : fraction * 24 * 60 - 60);
}

function fromTime(hours: number, minutes: number): number {
  return (hours - 1) * 60 + minutes;
}

/** The first that fits counts. All but two are what spreadsheets make of a typed scale. */
const SPELLINGS: Spelling[] = [
  [
    /^(?:\p{L}+\.? ?)?0?1 ?(?:[:/-]|op|zu) ?(\d+(?:\.\d+)?)(?:th|rd|nd|e|eme|°)?(?: \p{L}+)?$/u,
    (ratio) => ratio,
  ],
  // 1:64 as a time of day is 02:04, and in Italy 02.04.
  [/^0?([1-4])[:.](\d\d)(?:[:.]00)?(?: ?am)?$/, fromTime],
  // Numbers makes it a duration: 2h 4m.
  [/^([1-4])[hm] (\d\d?)[ms](?: 0s)?$/, fromTime],
  // 1/43 as a date is January 1943, and 1/18 the 18th of January.
  [/^(?:\d\d(\d\d)-01-01|0?1[./]0?1[./]\d\d(\d\d))$/, (year) => year],
  [/^(?:\d{4}-01-(\d\d)|(\d\d)[./-]0?1[./-]\d{2,4}|0?1\/(\d\d)\/\d{2,4})$/, (day) => day],
  [/^(?:jan[-/ ]?(\d\d)|(\d\d?)\.?[-/ ]?jan)$/, (number) => number],
  [/^(0\.\d+)$/, fromFraction],
  [/^(\d+)(?:\.0+|th|rd|nd)?$/, (ratio) => ratio],
];

/** 64 for `1:64`, `1/64`, `64`, and for a `1:64` that a spreadsheet took for a time or a date. */
export function readScaleRatio(text: string): number | undefined {
  const plain = foldText(plainDigits(text)).replace(",", ".").replace(JANUARY, "jan");
  if (/^h[o0]$/.test(plain)) return 87;
  for (const [pattern, ratio] of SPELLINGS) {
    const [first, second = 0] = pattern.exec(plain)?.slice(1).filter(Boolean).map(Number) ?? [];
    if (first !== undefined) return ratio(first, second);
  }
  return undefined;
}
