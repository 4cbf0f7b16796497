import { useScrollToTop } from "@react-navigation/native";
import { FlashList, type FlashListProps } from "@shopify/flash-list";
import { memo, useMemo, type ReactElement } from "react";
import { useWindowDimensions } from "react-native";
import { useCatalog } from "../../../api/catalog";
import type { CarTaps } from "../../../components/cars/carButton";
import { useListAtHand, type ListProps } from "../../../components/cars/useListAtHand";
import type { ShelfCar } from "../../../services/collection/types";
import { useLastGiven } from "../../../utils/useLastGiven";
import { useProvided } from "../../../utils/useProvided";
import { SearchContext } from "./CarSearch";
import { FirstHits, type FirstHitsProps } from "./FirstHits";
import { TypingContext } from "./HitPhoto";
import { HitRow, ROW_PITCH } from "./HitRow";

/** What a header, the search box, the count and a bar at the foot take of the window. */
const BARS_HEIGHT = 220;

export interface HitListProps
  extends
    CarTaps<ShelfCar>,
    Pick<FirstHitsProps, "summary">,
    Pick<FlashListProps<ShelfCar>, "refreshControl"> {}

interface AllHitsProps extends HitListProps {
  cars: ShelfCar[] | undefined;
  list: ListProps<ShelfCar>;
}

const AllHits = memo(function AllHits({
  cars,
  summary,
  refreshControl,
  list,
  ...taps
}: AllHitsProps): ReactElement {
  useScrollToTop(list.ref);
  const row = { ...taps, catalog: useCatalog() };
  const { height } = useWindowDimensions();
  const screenful = Math.max(1, Math.ceil((height - BARS_HEIGHT) / ROW_PITCH));
  const rest = useMemo(() => cars?.slice(screenful), [cars, screenful]);
  return (
    <FlashList
      {...list}
      data={rest}
      renderItem={({ item }) => <HitRow {...row} car={item} />}
      ListHeaderComponent={
        <FirstHits {...row} count={screenful} windowHeight={height} summary={summary} />
      }
      refreshControl={refreshControl}
    />
  );
});

/** The first screenful follows every key. The other hits, and photos, wait for a pause. */
export function HitList(props: HitListProps): ReactElement {
  const { question, hasWords, cars } = useProvided(SearchContext);
  const { isSettled, list } = useListAtHand<ShelfCar>(question);
  const isTyping = !isSettled || !hasWords;
  const settled = useLastGiven(isTyping ? undefined : cars);
  return (
    <TypingContext value={isTyping}>
      <AllHits {...props} list={list} cars={settled} />
    </TypingContext>
  );
}
