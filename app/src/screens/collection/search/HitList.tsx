import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { memo, useEffect, useMemo, useRef, type ReactElement, type Ref } from "react";
import { useWindowDimensions } from "react-native";
import { useCatalog } from "../../../api/catalog";
import type { CarTaps } from "../../../components/cars/carButton";
import { LIST_AT_HAND, PAUSE_MS } from "../../../components/cars/listAtHand";
import type { ShelfCar } from "../../../services/collection/types";
import { useDebounced } from "../../../utils/useDebounced";
import { useLastGiven } from "../../../utils/useLastGiven";
import { useProvided } from "../../../utils/useProvided";
import { SearchContext } from "./CarSearch";
import { FirstHits, type FirstHitsProps } from "./FirstHits";
import { TypingContext } from "./HitPhoto";
import { HitRow, ROW_PITCH } from "./HitRow";

/** The least that a header, the search box and a bar at the foot take of the window. */
const BARS_HEIGHT = 170;

export interface HitListProps
  extends
    CarTaps<ShelfCar>,
    Pick<FirstHitsProps, "summary">,
    Pick<FlashListProps<ShelfCar>, "refreshControl"> {}

interface AllHitsProps extends HitListProps {
  cars: ShelfCar[] | undefined;
  ref: Ref<FlashListRef<ShelfCar>>;
}

const AllHits = memo(function AllHits({
  cars,
  summary,
  refreshControl,
  ref,
  ...taps
}: AllHitsProps): ReactElement {
  const row = { ...taps, catalog: useCatalog() };
  const screenful = Math.max(
    1,
    Math.ceil((useWindowDimensions().height - BARS_HEIGHT) / ROW_PITCH),
  );
  const rest = useMemo(() => cars?.slice(screenful), [cars, screenful]);
  return (
    <FlashList
      {...LIST_AT_HAND}
      ref={ref}
      data={rest}
      renderItem={({ item }) => <HitRow {...row} car={item} />}
      ListHeaderComponent={<FirstHits {...row} count={screenful} summary={summary} />}
      refreshControl={refreshControl}
    />
  );
});

/** The first screenful follows every key. The other hits, and photos, wait for a pause. */
export function HitList(props: HitListProps): ReactElement {
  const { query, hasWords, cars } = useProvided(SearchContext);
  // An object, so that a letter that is typed and rubbed out still counts as typing.
  const keystroke = useMemo(() => ({ query }), [query]);
  const isTyping = useDebounced(keystroke, PAUSE_MS) !== keystroke || !hasWords;
  const settled = useLastGiven(isTyping ? undefined : cars);
  const list = useRef<FlashListRef<ShelfCar>>(null);
  useEffect(() => list.current?.scrollToTop(), [query]);
  return (
    <TypingContext value={isTyping}>
      <AllHits {...props} ref={list} cars={settled} />
    </TypingContext>
  );
}
