import {
  CHASE_KINDS,
  CHASE_LABELS,
  CONDITION_LABELS,
  PACKAGING_LABELS,
  type CarFilters,
} from "@shelfpark/contract";
import { memo, type ReactElement } from "react";
import { useCatalog, type Catalog } from "../../api/catalog";
import { countryName } from "../../utils/format";
import { Chip, ChipRow } from "../Chip";
import { toggled } from "./filterValues";

interface AppliedFilter {
  label: string;
  /** The change that takes it off. */
  removal: CarFilters;
}

function yearsLabel({ yearFrom, yearTo }: CarFilters): string | undefined {
  if (!yearFrom) return yearTo ? `Up to ${yearTo}` : undefined;
  if (!yearTo) return `From ${yearFrom}`;
  return yearFrom === yearTo ? String(yearFrom) : `${yearFrom}–${yearTo}`;
}

function describe(filters: CarFilters, catalog: Catalog): AppliedFilter[] {
  const { manufacturer, scale, color, packaging, condition, chaseKind, forSale, country } = filters;
  const applied: AppliedFilter[] = [];
  const add = (label: string | undefined, removal: CarFilters): void => {
    if (label) applied.push({ label, removal });
  };
  if (forSale) add("For sale only", { forSale: undefined });
  for (const id of manufacturer ?? []) {
    add(catalog.manufacturersById.get(id)?.name, { manufacturer: toggled(manufacturer, id) });
  }
  add(scale && catalog.scalesById.get(scale)?.label, { scale: undefined });
  add(yearsLabel(filters), { yearFrom: undefined, yearTo: undefined });
  add(color, { color: undefined });
  add(packaging && PACKAGING_LABELS[packaging], { packaging: undefined });
  add(condition && CONDITION_LABELS[condition], { condition: undefined });
  if (chaseKind?.length === CHASE_KINDS.length) {
    add("Any chase", { chaseKind: undefined });
  } else {
    chaseKind?.forEach((kind) => add(CHASE_LABELS[kind], { chaseKind: toggled(chaseKind, kind) }));
  }
  add(country && countryName(country), { country: undefined });
  return applied;
}

interface AppliedFiltersProps {
  filters: CarFilters;
  onChange(filters: CarFilters): void;
}

/** A row of the filters in force, each with a cross. With none, it takes no room. */
export const AppliedFilters = memo(function AppliedFilters({
  filters,
  onChange,
}: AppliedFiltersProps): ReactElement | null {
  const applied = describe(filters, useCatalog());
  if (applied.length === 0) return null;
  return (
    <ChipRow>
      {applied.map(({ label, removal }, index) => (
        <Chip
          key={index}
          removable
          label={label}
          onPress={() => onChange({ ...filters, ...removal })}
        />
      ))}
      {applied.length > 1 && <Chip label="Clear all" onPress={() => onChange({})} />}
    </ChipRow>
  );
});
