import type { CarOrdering, CarSort, SortOrder } from "@shelfpark/contract";
import { memo, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { spacing, TOUCH_TARGET } from "../../constants/theme";
import { plural } from "../../utils/format";
import { Button } from "../Button";
import { ChoiceField } from "../fields/ChoiceField";
import { Icon } from "../Icon";
import { Sheet } from "../Sheet";
import { Text } from "../Text";
import { Touchable } from "../Touchable";

export const NEWEST_FIRST: CarOrdering = { sort: "createdAt", order: "desc" };

const SORT_LABELS: Record<CarSort, string> = {
  createdAt: "Date added",
  manufacturer: "Manufacturer",
  scale: "Scale",
  make: "Make",
  model: "Model",
  year: "Year",
  value: "Value",
};

const ORDER_LABELS: Record<SortOrder, string> = { asc: "Ascending", desc: "Descending" };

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

interface SortBarProps {
  count: number;
  ordering: CarOrdering;
  onChange(ordering: CarOrdering): void;
}

const SortButton = memo(function SortButton({
  ordering,
  onChange,
}: Omit<SortBarProps, "count">): ReactElement {
  const [open, setOpen] = useState(false);
  const { sort, order } = ordering;
  const close = (): void => setOpen(false);
  return (
    <>
      <Touchable
        aria-label={`Sort: ${SORT_LABELS[sort]}, ${ORDER_LABELS[order].toLowerCase()}`}
        onPress={() => setOpen(true)}
        style={styles.sort}
      >
        <Text variant="smallStrong">{SORT_LABELS[sort]}</Text>
        <Icon name={order === "asc" ? "arrow-up" : "arrow-down"} size={16} color="accent" />
      </Touchable>
      {open && (
        <Sheet title="Sort" onClose={close} footer={<Button label="Done" onPress={close} />}>
          <ChoiceField
            label="Sort by"
            choices={SORT_LABELS}
            value={sort}
            onChange={(chosen) => onChange({ sort: chosen, order: usualOrder(chosen) })}
          />
          <ChoiceField
            label="Order"
            hint={ORDER_HINTS[sort][order]}
            choices={ORDER_LABELS}
            value={order}
            onChange={(chosen) => onChange({ sort, order: chosen })}
          />
        </Sheet>
      )}
    </>
  );
});

/** The line above a grid: how many cars it holds, and their order. Inset by the page margin. */
export function SortBar({ count, ...sorting }: SortBarProps): ReactElement {
  return (
    <View style={styles.bar}>
      <Text aria-live="polite" variant="label" color="secondary">
        {plural(count, "car")}
      </Text>
      <SortButton {...sorting} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: spacing.lg,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
  },
  sort: { minHeight: TOUCH_TARGET, flexDirection: "row", alignItems: "center", gap: spacing.xs },
});
