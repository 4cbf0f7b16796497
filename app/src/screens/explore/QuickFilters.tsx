import { CHASE_KINDS } from "@shelfpark/contract";
import type { ReactElement } from "react";
import { useCatalog } from "../../api/catalog";
import { Chip } from "../../components/Chip";
import type { SearchControls } from "./useSearchControls";

const MOST_COLLECTED_SCALES = [64, 43, 18];

/** The filters that are asked for most, one tap away. */
export function QuickFilters({ controls }: { controls: SearchControls }): ReactElement {
  const { filters, setFilters } = controls;
  const { scales } = useCatalog();
  return (
    <>
      <Chip
        label="Chase"
        selected={filters.chaseKind !== undefined}
        onPress={() =>
          setFilters({ ...filters, chaseKind: filters.chaseKind ? undefined : [...CHASE_KINDS] })
        }
      />
      {MOST_COLLECTED_SCALES.flatMap((ratio) =>
        scales.filter((scale) => scale.ratio === ratio),
      ).map(({ id, label }) => (
        <Chip
          key={id}
          label={label}
          selected={filters.scale === id}
          onPress={() => setFilters({ ...filters, scale: filters.scale === id ? undefined : id })}
        />
      ))}
    </>
  );
}
