import type { CarFilters, CarSearch } from "@shelfpark/contract";
import { useState } from "react";
import { useDebounced } from "../../utils/useDebounced";

const TYPING_PAUSE_MS = 200;

type Scope = "following" | "wishlist";

export interface SearchControls {
  typed: string;
  setTyped(typed: string): void;
  filters: CarFilters;
  setFilters(filters: CarFilters): void;
  toggle(scope: Scope): void;
  /** Takes off the words and the filters. */
  clear(): void;
  /** What all of that asks of the server. */
  search: CarSearch;
}

export function useSearchControls(preset?: CarFilters): SearchControls {
  const [typed, setTyped] = useState("");
  const [filters, setFilters] = useState<CarFilters>({});
  const [scopes, setScopes] = useState<Pick<CarSearch, Scope>>({});
  const q = useDebounced(typed.trim(), TYPING_PAUSE_MS) || undefined;
  return {
    typed,
    setTyped,
    filters,
    setFilters,
    toggle: (scope) => setScopes({ ...scopes, [scope]: !scopes[scope] || undefined }),
    clear() {
      setTyped("");
      setFilters({});
    },
    search: { ...filters, ...scopes, ...preset, q },
  };
}
