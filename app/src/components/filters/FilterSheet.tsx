import {
  carFiltersSchema,
  CHASE_LABELS,
  CONDITION_LABELS,
  fieldErrorsOf,
  PACKAGING_LABELS,
  type CarFilters,
  type FieldErrors,
} from "@shelfpark/contract";
import { useState, type ReactElement } from "react";
import { Button } from "../Button";
import { FieldNote } from "../fields/FieldFrame";
import { CountryField } from "../fields/RegionFields";
import { SwitchField } from "../fields/SwitchField";
import { Sheet } from "../Sheet";
import { ManufacturersFilter, ScaleFilter } from "./CatalogFilters";
import { AnyOfFilter, OneOfFilter } from "./ChipFilters";
import { ColorFilter, YearsFilter, type TypedYears } from "./TypedFilters";

export interface FilterSheetProps {
  filters: CarFilters;
  /** The filters that make no sense on this screen. */
  without?: ("country" | "forSale")[];
  onApply(filters: CarFilters): void;
  onClose(): void;
}

type Draft = Omit<CarFilters, keyof TypedYears> & TypedYears;

/** The filters that can be wrong. The foot names one, as it may be scrolled out of sight. */
const FALLIBLE = {
  manufacturer: "Manufacturer",
  yearFrom: "Year from",
  yearTo: "Year to",
  color: "Color",
};

/** Shown while it is mounted. Nothing takes effect before Apply, which also closes it. */
export function FilterSheet({
  filters,
  without = [],
  onApply,
  onClose,
}: FilterSheetProps): ReactElement {
  const [draft, setDraft] = useState<Draft>(filters);
  const [wasRefused, setWasRefused] = useState(false);
  const checked = carFiltersSchema.safeParse(draft);
  const errors: FieldErrors = wasRefused && checked.error ? fieldErrorsOf(checked.error) : {};
  const refused = (Object.keys(FALLIBLE) as (keyof typeof FALLIBLE)[]).find((name) => errors[name]);
  const change = (part: Draft): void => setDraft((current) => ({ ...current, ...part }));

  function apply(): void {
    if (!checked.success) return setWasRefused(true);
    onApply(checked.data);
    onClose();
  }

  return (
    <Sheet
      title="Filters"
      onClose={onClose}
      onReset={() => setDraft({})}
      footer={
        <>
          {refused && <FieldNote error={`Check “${FALLIBLE[refused]}” above.`} />}
          <Button label="Apply" onPress={apply} />
        </>
      }
    >
      {!without.includes("forSale") && (
        <SwitchField
          label="For sale only"
          value={draft.forSale ?? false}
          onChange={(forSale) => change({ forSale: forSale || undefined })}
        />
      )}
      <ManufacturersFilter
        value={draft.manufacturer}
        error={errors.manufacturer}
        onChange={(manufacturer) => change({ manufacturer })}
      />
      <ScaleFilter value={draft.scale} onChange={(scale) => change({ scale })} />
      <YearsFilter years={draft} errors={errors} onChange={change} />
      <ColorFilter
        value={draft.color}
        error={errors.color}
        onChange={(color) => change({ color })}
      />
      <OneOfFilter
        label="Packaging"
        choices={PACKAGING_LABELS}
        value={draft.packaging}
        onChange={(packaging) => change({ packaging })}
      />
      <OneOfFilter
        label="Condition"
        choices={CONDITION_LABELS}
        value={draft.condition}
        onChange={(condition) => change({ condition })}
      />
      <AnyOfFilter
        label="Chase"
        choices={CHASE_LABELS}
        value={draft.chaseKind}
        onChange={(chaseKind) => change({ chaseKind })}
      />
      {!without.includes("country") && (
        <CountryField
          label="Country"
          noneLabel="Any country"
          value={draft.country ?? null}
          onChange={(country) => change({ country: country ?? undefined })}
        />
      )}
    </Sheet>
  );
}
