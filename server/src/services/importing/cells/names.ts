import { CAR_MAKES, nameKey, yearSchema } from "@shelfpark/contract";
import { readYear } from "./numbers";

const NICKNAMES = {
  Alfa: "Alfa Romeo",
  Aston: "Aston Martin",
  Chevy: "Chevrolet",
  Harley: "Harley-Davidson",
  Lambo: "Lamborghini",
  Mercedes: "Mercedes-Benz",
  VW: "Volkswagen",
};

const makesByKey = new Map(
  [...CAR_MAKES.map((make) => [make, make] as const), ...Object.entries(NICKNAMES)].map(
    ([name, make]) => [nameKey(name), make],
  ),
);

export function makeNamed(text: string): string | undefined {
  return makesByKey.get(nameKey(text));
}

const LONGEST_NAME_WORDS = 3;

/** What the longest known run of a text's first words names, and the words that are left. */
export function takeLeading<Found>(
  text: string,
  find: (words: string) => Found | undefined,
): [found: Found | undefined, rest: string] {
  const words = text.split(" ");
  for (let count = Math.min(LONGEST_NAME_WORDS, words.length - 1); count > 0; count--) {
    const found = find(words.slice(0, count).join(" "));
    if (found) return [found, words.slice(count).join(" ")];
  }
  return [undefined, text];
}

/** Years that are also the names of well-known models: Alfa Romeo 1900, BMW 2002, Peugeot 2008. */
export function isModelNumber(text: string): boolean {
  return /^(?:1900|200[028])\b/.test(text);
}

/** What follows a model's number, and names no car by itself: the "Turbo" of "2002 Turbo". */
const TRIM =
  /^(?:turbo|tii?|gtv?|cs|ss?|tc|touring|sprint|spider|coup[eé]|roadster|cabrio(?:let)?)$/i;

const YEAR_BEFORE = /^(?<year>\d{4}|['’‘`´]\d\d) (?<rest>.+)$/;
// A bare number at the end is as likely a model: BMW 2002, Peugeot 2008.
const YEAR_AFTER = /^(?<rest>.+) (?<year>\(\d{4}\)|['’‘`´]\d\d)$/;

function takeYear(name: string): [year: number | undefined, rest: string] {
  const parts = (YEAR_BEFORE.exec(name) ?? YEAR_AFTER.exec(name))?.groups;
  const year = parts?.year && yearSchema.safeParse(readYear(parts.year.replace(/[()]/g, ""))).data;
  return year && parts?.rest ? [year, parts.rest] : [undefined, name];
}

export interface NameParts {
  make?: string;
  model: string;
  year?: number;
}

/** "’71 Datsun 510 Wagon" is a Datsun, a 510 Wagon and from 1971. */
export function splitName(name: string): NameParts {
  // A spreadsheet swallows the apostrophe of a cell typed as '67 Ford Mustang.
  const lostApostrophe = /^\d\d /.test(name) && takeLeading(name.slice(3), makeNamed)[0];
  const [year, undated] = takeYear(lostApostrophe ? `'${name}` : name);
  const [make, model] = takeLeading(undated, makeNamed);
  return isModelNumber(name) && TRIM.test(undated) ? { model: name } : { make, model, year };
}
