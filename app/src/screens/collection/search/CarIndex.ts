import { searchTerms, type CarFields } from "@shelfpark/contract";
import { Vocabulary } from "./Vocabulary";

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

/** For each word, by its id, the places in a list of the cars that have it. */
type Places = (number[] | undefined)[];

/**
 * Finds cars by their words, without reading the cars that don't match. Cars and lists are known by
 * identity: after an edit, only the edited car's text is read again.
 */
export class CarIndex<Car extends Searchable> {
  private readonly vocabulary = new Vocabulary();
  private readonly wordsOfCar = new WeakMap<Car, number[]>();
  private cars: readonly Car[] = [];
  private places: Places = [];
  private learned = 0;

  /** Reads up to `limit` more of the cars ahead of a search, and says whether that was all. */
  learn(cars: readonly Car[], limit = Infinity): boolean {
    if (cars !== this.cars) {
      this.cars = cars;
      this.places = [];
      this.learned = 0;
    }
    for (const car of cars.slice(this.learned, this.learned + limit)) {
      for (const id of this.wordsOf(car)) (this.places[id] ??= []).push(this.learned);
      this.learned += 1;
    }
    return this.learned === cars.length;
  }

  /** The cars that match, in the order given. Undefined for a query without a word. */
  search(cars: readonly Car[], query: string): Hits<Car> | undefined {
    const terms = searchTerms(query);
    if (terms.length === 0) return undefined;
    this.learn(cars);

    const termsMet = new Uint16Array(cars.length);
    let areNear = false;
    terms.forEach((term, earlierTerms) => {
      const exact = this.vocabulary.beginningWith(term).filter((id) => this.places[id]);
      areNear ||= exact.length === 0;
      for (const id of exact.length > 0 ? exact : this.vocabulary.near(term)) {
        for (const place of this.places[id] ?? []) {
          if (termsMet[place] === earlierTerms) termsMet[place] = earlierTerms + 1;
        }
      }
    });
    const found: Car[] = [];
    let place = -1;
    while ((place = termsMet.indexOf(terms.length, place + 1)) >= 0) found.push(cars[place] as Car);
    return { cars: found, areNear };
  }

  private wordsOf(car: Car): number[] {
    const ids =
      this.wordsOfCar.get(car) ??
      SEARCHED_FIELDS.flatMap((field) => this.vocabulary.idsOf(car[field]));
    this.wordsOfCar.set(car, ids);
    return ids;
  }
}
