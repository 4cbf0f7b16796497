import { useScrollToTop } from "@react-navigation/native";
import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { useCallback, useEffect, useMemo, useRef, type ReactElement } from "react";
import { Keyboard } from "react-native";
import { useCatalog } from "../../api/catalog";
import type { PagedQuery } from "../../api/pages";
import { useDebounced } from "../../utils/useDebounced";
import { QueryList } from "../QueryList";
import { PhotosPaused } from "./CardPhoto";
import { CarGridSkeleton } from "./CarGridSkeleton";
import { GridCard, type GridCardProps } from "./GridCard";
import { gridStyles, useCardsPerScreen, useColumnCount } from "./gridLayout";
import type { ShownCar } from "./ribbonsOf";

const PAUSE_MS = 350;
/** As on a phone. A browser's default is twice that, which a key or a sort would pay for. */
const DRAW_DISTANCE = 250;

/** Keep the handlers stable: a new one redraws every card. */
interface GridProps<Item> extends Pick<
  GridCardProps<Item>,
  "onPress" | "onLongPress" | "showsState"
> {
  /** Scrolls with the cars, and reaches from edge to edge. */
  header?: ReactElement;
  empty: ReactElement;
  /** Given, the cards are checkboxes. */
  selectedIds?: ReadonlySet<string>;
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
  showsState,
}: GridProps<Item>): { look: GridLook; renderCard(car: Item): ReactElement } {
  const catalog = useCatalog();
  const renderCard = useCallback(
    (car: Item) => (
      <GridCard
        car={car}
        catalog={catalog}
        selected={selectedIds?.has(car.id)}
        showsState={showsState}
        onPress={onPress}
        onLongPress={onLongPress}
      />
    ),
    [catalog, selectedIds, showsState, onPress, onLongPress],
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
  /** The search that found them. A new one also returns to the top. */
  typed?: string;
}

/** A virtualised grid of cars that are all at hand. */
export function CarGrid<Item extends ShownCar>({
  cars,
  refreshControl,
  topic,
  typed,
  ...grid
}: CarGridProps<Item>): ReactElement {
  const { look, renderCard } = useGrid(grid);
  const renderItem = useCallback(({ item }: { item: Item }) => renderCard(item), [renderCard]);
  const list = useRef<FlashListRef<Item>>(null);
  useScrollToTop(list);
  useEffect(() => list.current?.scrollToTop(), [topic, typed]);
  // A letter or a new order may replace every card, so those off the screen wait for a pause.
  const keystroke = useMemo(() => ({ typed }), [typed]);
  const isTyping = useDebounced(keystroke, PAUSE_MS) !== keystroke;
  const isSettled = useDebounced(topic, PAUSE_MS) === topic && !isTyping;
  const screenful = useCardsPerScreen();
  const shown = useMemo(
    () => (isSettled ? cars : cars.slice(0, screenful)),
    [isSettled, cars, screenful],
  );
  return (
    <PhotosPaused value={isTyping}>
      <FlashList
        {...look}
        ref={list}
        data={shown}
        drawDistance={DRAW_DISTANCE}
        keyExtractor={(car) => car.id}
        renderItem={renderItem}
        ListEmptyComponent={grid.empty}
        refreshControl={refreshControl}
        // Or else a new order would scroll to wherever the top card went.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={Keyboard.dismiss}
      />
    </PhotosPaused>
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
