import {
  CAR_MAKES,
  matchesSearch,
  nameKey,
  searchableWords,
  searchTerms,
  type CarFields,
} from "@shelfpark/contract";

const SHOWN = 6;

interface KnownMake {
  name: string;
  words: string[];
}

/** The collector's own makes, the most collected first, and then the well-known ones. */
export function knownMakes(cars: readonly Pick<CarFields, "make">[]): KnownMake[] {
  const counts = new Map<string, number>();
  for (const { make } of cars) if (make) counts.set(make, (counts.get(make) ?? 0) + 1);
  const own = [...counts].sort((a, b) => b[1] - a[1]).map(([name]) => name);

  const makes = new Map<string, KnownMake>();
  for (const name of [...own, ...CAR_MAKES]) {
    const key = nameKey(name);
    if (!makes.has(key)) makes.set(key, { name, words: searchableWords([name]) });
  }
  return [...makes.values()];
}

export function suggestMakes(makes: readonly KnownMake[], typed: string): string[] {
  const terms = searchTerms(typed);
  if (terms.length === 0) return [];
  const names = makes.filter(({ words }) => matchesSearch(words, terms)).map(({ name }) => name);
  return names.includes(typed.trim()) ? [] : names.slice(0, SHOWN);
}
