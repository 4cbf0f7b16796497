import { createHash } from "node:crypto";
import {
  demandsOf,
  FACETS,
  nameKey,
  searchableWords,
  searchTerms,
  type CarFields,
  type CarSearch,
} from "@shelfpark/contract";
import type { ListingFilter } from "../../models/search/carSearch";

// Cars for sale have a table of their own, and so need no token.
const INDEXED_FACETS = Object.entries(FACETS).filter(([facet]) => facet !== "forSale");

// No word holds an equals sign, so nothing that is typed can pass for one of these.
function token(name: string, value: string): string {
  return `${name}=${value}`;
}

function beginningsOf(word: string): string[] {
  let beginning = "";
  return [...word].map((letter) => (beginning += letter));
}

function wishToken(...parts: (string | null)[]): string[] {
  if (!parts.every(Boolean)) return [];
  return [token("wish", createHash("sha256").update(parts.join(" ")).digest("hex").slice(0, 16))];
}

/** The ways to wish for a car, the most exact first. */
export function wishTokens(car: CarFields): string[] {
  const { manufacturerId, itemNumber, scaleId, make, model } = car;
  return [
    ...wishToken(manufacturerId, itemNumber && nameKey(itemNumber)),
    // Joined, as a list that was imported may hold both in its model.
    ...wishToken(manufacturerId, scaleId, nameKey(`${make ?? ""}${model}`)),
  ];
}

/** Everything that a car itself is found by. */
export function carTokens(car: CarFields): string[] {
  return [
    ...searchableWords([car.make, car.model, car.castingName, car.itemNumber]).flatMap(
      beginningsOf,
    ),
    ...INDEXED_FACETS.flatMap(([facet, valuesOf]) =>
      valuesOf(car).map((value) => token(facet, value)),
    ),
  ];
}

export function ownerTokens({ country }: { country?: string | null }): string[] {
  return country ? [token("country", country)] : [];
}

/** A car is found when it has a token of each group, so an empty group finds nothing. */
function tokenGroups(search: CarSearch): string[][] {
  const terms = searchTerms(search.q ?? "");
  // Nothing but punctuation, which is no wildcard.
  if (search.q && terms.length === 0) return [[]];
  return [
    ...[...terms, ...ownerTokens(search)].map((term) => [term]),
    ...demandsOf(search).map(({ facet, anyOf }) => anyOf.map((value) => token(facet, value))),
  ];
}

export function listingFilter({
  forSale,
  wishlist,
  following,
  ...search
}: CarSearch): ListingFilter {
  const feed = forSale || wishlist ? "offers" : "listings";
  return { feed, groups: tokenGroups(search), following, wishlist };
}
