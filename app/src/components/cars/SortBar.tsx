import type { CarOrdering } from "@shelfpark/contract";
import { memo, useCallback, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { spacing, TOUCH_TARGET } from "../../constants/theme";
import { plural } from "../../utils/format";
import { Icon } from "../Icon";
import { Text } from "../Text";
import { Touchable } from "../Touchable";
import { ORDER_LABELS, SORT_LABELS, SortSheet } from "./SortSheet";

export const NEWEST_FIRST: CarOrdering = { sort: "createdAt", order: "desc" };

interface SortBarProps {
  count: number;
  ordering: CarOrdering;
  onChange(ordering: CarOrdering): void;
}

const SortButton = memo(function SortButton({
  ordering,
  onChange,
}: Omit<SortBarProps, "count">): ReactElement {
  const [openedWith, setOpenedWith] = useState<CarOrdering>();
  const { sort, order } = ordering;
  const close = useCallback(() => setOpenedWith(undefined), []);
  return (
    <>
      <Touchable
        aria-label={`Sort: ${SORT_LABELS[sort]}, ${ORDER_LABELS[order].toLowerCase()}`}
        onPress={() => setOpenedWith(ordering)}
        style={styles.sort}
      >
        <Text variant="smallStrong">{SORT_LABELS[sort]}</Text>
        <Icon name={order === "asc" ? "arrow-up" : "arrow-down"} size={16} color="accent" />
      </Touchable>
      {openedWith && <SortSheet initial={openedWith} onChange={onChange} onClose={close} />}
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
