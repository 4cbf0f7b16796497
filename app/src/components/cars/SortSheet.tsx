import type { CarOrdering, CarSort, SortOrder } from "@shelfpark/contract";
import { memo, useCallback, useState, type ReactElement } from "react";
import { Button } from "../Button";
import { ChoiceField } from "../fields/ChoiceField";
import { Sheet } from "../Sheet";

export const SORT_LABELS: Record<CarSort, string> = {
  createdAt: "Date added",
  manufacturer: "Manufacturer",
  scale: "Scale",
  make: "Make",
  model: "Model",
  year: "Year",
  value: "Value",
};

export const ORDER_LABELS: Record<SortOrder, string> = { asc: "Ascending", desc: "Descending" };

const BY_AGE = { asc: "Oldest first", desc: "Newest first" };
const BY_NAME = { asc: "A to Z", desc: "Z to A" };
const ORDER_HINTS: Record<CarSort, Record<SortOrder, string>> = {
  createdAt: BY_AGE,
  manufacturer: BY_NAME,
  scale: { asc: "1:18 before 1:64", desc: "1:64 before 1:18" },
  make: BY_NAME,
  model: BY_NAME,
  year: BY_AGE,
  value: { asc: "Least valuable first", desc: "Most valuable first" },
};

function usualOrder(sort: CarSort): SortOrder {
  return sort === "createdAt" || sort === "value" ? "desc" : "asc";
}

interface ChoicesProps {
  initial: CarOrdering;
  onChange(ordering: CarOrdering): void;
}

function Choices({ initial, onChange }: ChoicesProps): ReactElement {
  const [{ sort, order }, setOrdering] = useState(initial);
  const choose = useCallback(
    (sort: CarSort, order = usualOrder(sort)) => {
      setOrdering({ sort, order });
      onChange({ sort, order });
    },
    [onChange],
  );
  return (
    <>
      <ChoiceField label="Sort by" choices={SORT_LABELS} value={sort} onChange={choose} />
      <ChoiceField
        label="Order"
        hint={ORDER_HINTS[sort][order]}
        choices={ORDER_LABELS}
        value={order}
        onChange={(chosen) => choose(sort, chosen)}
      />
    </>
  );
}

/** Each choice reorders the grid behind the sheet at once, and redraws only its own chips here. */
export const SortSheet = memo(function SortSheet({
  onClose,
  ...choices
}: ChoicesProps & { onClose(): void }): ReactElement {
  return (
    <Sheet title="Sort" onClose={onClose} footer={<Button label="Done" onPress={onClose} />}>
      <Choices {...choices} />
    </Sheet>
  );
});
