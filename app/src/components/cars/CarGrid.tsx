import { useScrollToTop } from "@react-navigation/native";
import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { useCallback, useMemo, useState, type ReactElement } from "react";
import { useCatalog } from "../../api/catalog";
import type { PagedQuery } from "../../api/pages";
import { QueryList } from "../QueryList";
import type { CarTaps } from "./carButton";
import { CarGridSkeleton } from "./CarGridSkeleton";
import { GridCard } from "./GridCard";
import { gridStyles, useColumnCount } from "./gridLayout";
import type { ShownCar } from "./ribbonsOf";
import { useListAtHand } from "./useListAtHand";

interface GridProps<Item> extends CarTaps<Item> {
  /** Scrolls with the cars, and reaches from edge to edge. */
  header?: ReactElement;
  empty: ReactElement;
}

type GridLook = Pick<
  FlashListProps<unknown>,
  "numColumns" | "contentContainerStyle" | "ListHeaderComponent" | "ListHeaderComponentStyle"
>;

function useGrid<Item extends ShownCar>({
  header,
  selectedIds,
  onPress,
  onLongPress,
}: GridProps<Item>): { look: GridLook; renderCard(car: Item): ReactElement } {
  const catalog = useCatalog();
  const renderCard = useCallback(
    (car: Item) => (
      <GridCard
        car={car}
        catalog={catalog}
        selectedIds={selectedIds}
        onPress={onPress}
        onLongPress={onLongPress}
      />
    ),
    [catalog, selectedIds, onPress, onLongPress],
  );
  const look = {
    numColumns: useColumnCount(),
    contentContainerStyle: gridStyles.content,
    ListHeaderComponent: header,
    ListHeaderComponentStyle: gridStyles.header,
  };
  return { look, renderCard };
}

export interface CarGridProps<Item>
  extends GridProps<Item>, Pick<FlashListProps<Item>, "refreshControl"> {
  cars: readonly Item[];
  /** What the cars were asked for by. When it changes, the grid returns to its top. */
  topic?: unknown;
}

/** How many rows show while the list is at its top. Undefined while it has none. */
function rowsUnderHeader<Item>(list: FlashListRef<Item> | null): number | undefined {
  const rowHeight = list?.getLayout(0)?.height;
  if (!rowHeight) return undefined;
  const room = list.getWindowSize().height - list.getFirstItemOffset();
  return Math.max(1, Math.ceil(room / rowHeight));
}

/** A virtualised grid of cars that are all at hand. */
export function CarGrid<Item extends ShownCar>({
  cars,
  refreshControl,
  topic,
  ...grid
}: CarGridProps<Item>): ReactElement {
  const { look, renderCard } = useGrid(grid);
  const renderItem = useCallback(({ item }: { item: Item }) => renderCard(item), [renderCard]);
  const { isSettled, list } = useListAtHand<Item>(topic);
  useScrollToTop(list.ref);
  const [topRows, setTopRows] = useState(Infinity);
  const screenful = topRows * useColumnCount();
  const shown = useMemo(
    () => (isSettled ? cars : cars.slice(0, screenful)),
    [isSettled, cars, screenful],
  );
  return (
    <FlashList
      {...list}
      {...look}
      data={shown}
      renderItem={renderItem}
      ListEmptyComponent={grid.empty}
      refreshControl={refreshControl}
      onCommitLayoutEffect={() => setTopRows(rowsUnderHeader(list.ref.current) ?? topRows)}
    />
  );
}

/** The same grid for cars that come from the server a page at a time, with every state. */
export function PagedCarGrid<Item extends ShownCar>({
  query,
  ...grid
}: GridProps<Item> & { query: PagedQuery<Item> }): ReactElement {
  const { look, renderCard } = useGrid(grid);
  return (
    <QueryList
      {...look}
      query={query}
      renderItem={renderCard}
      empty={grid.empty}
      skeleton={<CarGridSkeleton />}
      ItemSeparatorComponent={null}
    />
  );
}
