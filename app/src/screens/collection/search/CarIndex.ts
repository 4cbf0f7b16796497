import { searchableWords, searchTerms, type CarFields } from "@shelfpark/contract";
import { beginsNearly, typosAllowed } from "./nearMatch";

export const SEARCHED_FIELDS = [
  "make",
  "model",
  "castingName",
  "series",
  "color",
  "itemNumber",
] as const;

type Searchable = Pick<CarFields, (typeof SEARCHED_FIELDS)[number]>;

export interface Hits<Car> {
  cars: Car[];
  /** No car has a word as it was typed, so these have one that is spelled nearly the same. */
  areNear: boolean;
}

interface Entry<Car> {
  car: Car;
  wordIds: number[];
}

function hasAny({ wordIds }: Entry<unknown>, isWanted: Uint8Array): boolean {
  for (const id of wordIds) if (isWanted[id]) return true;
  return false;
}

/**
 * Numbers the distinct words of a collection, so that a search reads each word once, however many
 * cars share it. Cars are known by identity: after an edit, only the edited car is read again.
 */
export class CarIndex<Car extends Searchable> {
  private readonly words: string[] = [];
  private readonly idOfWord = new Map<string, number>();
  private readonly idsOfText = new Map<string | null, number[]>();
  private readonly entryOfCar = new WeakMap<Car, Entry<Car>>();

  /** Reads cars ahead of a search, which would else do so at the first letter. */
  learn(cars: readonly Car[]): Entry<Car>[] {
    return cars.map((car) => this.entryOfCar.get(car) ?? this.addCar(car));
  }

  /** The cars that match, in the order given. Undefined for a query without a word. */
  search(cars: readonly Car[], query: string): Hits<Car> | undefined {
    const terms = searchTerms(query);
    if (terms.length === 0) return undefined;
    const entries = this.learn(cars);
    let hits = entries;
    let areNear = false;
    for (const term of terms) {
      let isWanted = this.wordsWhere((word) => word.startsWith(term));
      const typos = typosAllowed(term);
      if (typos > 0 && !entries.some((entry) => hasAny(entry, isWanted))) {
        isWanted = this.wordsWhere((word) => beginsNearly(word, term, typos));
        areNear = true;
      }
      hits = hits.filter((entry) => hasAny(entry, isWanted));
    }
    return { cars: hits.map(({ car }) => car), areNear };
  }

  private wordsWhere(isWanted: (word: string) => boolean): Uint8Array {
    const marks = new Uint8Array(this.words.length);
    this.words.forEach((word, id) => {
      if (isWanted(word)) marks[id] = 1;
    });
    return marks;
  }

  private addCar(car: Car): Entry<Car> {
    const wordIds = SEARCHED_FIELDS.flatMap(
      (field) => this.idsOfText.get(car[field]) ?? this.addText(car[field]),
    );
    const entry = { car, wordIds };
    this.entryOfCar.set(car, entry);
    return entry;
  }

  private addText(text: string | null): number[] {
    const ids = searchableWords([text]).map(
      (word) => this.idOfWord.get(word) ?? this.addWord(word),
    );
    this.idsOfText.set(text, ids);
    return ids;
  }

  private addWord(word: string): number {
    const id = this.words.push(word) - 1;
    this.idOfWord.set(word, id);
    return id;
  }
}
