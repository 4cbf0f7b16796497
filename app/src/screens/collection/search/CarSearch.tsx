import type { CarFilters } from "@shelfpark/contract";
import { createContext, useMemo, useState, type ReactElement, type ReactNode } from "react";
import { SearchBar } from "../../../components/SearchBar";
import type { ShelfCar } from "../../../services/collection/types";
import { useProvided } from "../../../utils/useProvided";
import { withinFilters } from "../shelves";
import type { Hits } from "./CarIndex";
import { useCarIndex } from "./useCarIndex";

/** While no word is typed, every car is a hit. */
export interface Search extends Hits<ShelfCar> {
  question: { query: string; filters: CarFilters; sort: CarSearchProps["sort"] };
  setQuery(query: string): void;
  setFocused(isFocused: boolean): void;
  hasWords: boolean;
  /** How many more cars match the words, but not the filters. */
  filteredOut: number;
}

/** "entered": the box has the focus, but no word. */
type Stage = "idle" | "entered" | "found" | "notFound";

export const SearchContext = createContext<Search | undefined>(undefined);
/** For what needn't be redrawn with every key. */
export const SearchStageContext = createContext<Stage | undefined>(undefined);

function stageOf({ hasWords, cars }: Search, isFocused: boolean): Stage {
  if (hasWords) return cars.length > 0 ? "found" : "notFound";
  return isFocused ? "entered" : "idle";
}

const NO_FILTERS: CarFilters = {};

interface CarSearchProps {
  cars: ShelfCar[];
  filters?: CarFilters;
  sort?(hits: ShelfCar[]): ShelfCar[];
  children: ReactNode;
}

/** Holds a search of the cars, so that a key redraws the box and the hits, and not their screen. */
export function CarSearch({
  cars,
  filters = NO_FILTERS,
  sort,
  children,
}: CarSearchProps): ReactElement {
  const [query, setQuery] = useState("");
  const [isFocused, setFocused] = useState(false);
  const index = useCarIndex(cars);
  const question = useMemo(() => ({ query, filters, sort }), [query, filters, sort]);
  const search = useMemo((): Search => {
    const box = { question, setQuery, setFocused };
    const hits = index.search(cars, question.query);
    if (!hits) return { ...box, hasWords: false, cars, areNear: false, filteredOut: 0 };
    const kept = withinFilters(hits.cars, question.filters);
    const filteredOut = hits.cars.length - kept.length;
    return {
      ...box,
      hasWords: true,
      cars: question.sort?.(kept) ?? kept,
      areNear: hits.areNear,
      filteredOut,
    };
  }, [index, cars, question]);
  return (
    <SearchContext value={search}>
      <SearchStageContext value={stageOf(search, isFocused)}>{children}</SearchStageContext>
    </SearchContext>
  );
}

export function CarSearchBar({ label }: { label: string }): ReactElement {
  const { question, setQuery, setFocused } = useProvided(SearchContext);
  return (
    <SearchBar
      label={label}
      value={question.query}
      onChange={setQuery}
      onFocusChange={setFocused}
    />
  );
}
