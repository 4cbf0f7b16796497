import type { Car } from "@shelfpark/contract";
import type { FlashListRef } from "@shopify/flash-list";
import { useMemo, useRef, type ReactElement } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { useMe } from "../../api/me";
import { QueryRows } from "../../components/QueryList";
import { usePullToRefresh } from "../../components/usePullToRefresh";
import { spacing } from "../../constants/theme";
import { useServices } from "../../services/appServices";
import { FeedCard } from "./FeedCard";
import { FeedRow, useFeedColumns } from "./FeedRow";
import { FeedSkeleton } from "./FeedSkeleton";
import { NoCarsFound } from "./NoCarsFound";
import { useFeedPlace } from "./useFeedPlace";
import { useFreshFeed } from "./useFreshFeed";
import type { SearchControls } from "./useSearchControls";

const CARS_PER_AD = 12;

interface FeedProps {
  controls: SearchControls;
  header?: ReactElement;
}

interface CarRow {
  id: string;
  cars: Car[];
  /** Which of the feed's ads follows the row, if one does. */
  adPosition?: number;
}

function rowsOf(feed: Car[], columns: number): CarRow[] {
  return feed.flatMap(({ id }, start) => {
    if (start % columns !== 0) return [];
    const cars = feed.slice(start, start + columns);
    const adsSoFar = (start + cars.length) / CARS_PER_AD;
    return { id, cars, adPosition: Number.isInteger(adsSoFar) ? adsSoFar - 1 : undefined };
  });
}

export function Feed({ controls, header }: FeedProps): ReactElement {
  const { search } = controls;
  const list = useRef<FlashListRef<CarRow>>(null);
  const { query, restart } = useFreshFeed(search, list);
  const notePlace = useFeedPlace(search, list);
  const columns = useFeedColumns();
  const rows = useMemo(() => rowsOf(query.data ?? [], columns), [query.data, columns]);
  const refreshControl = usePullToRefresh(restart);
  const { AdSlot } = useServices();
  const isSubscriber = useMe().subscriptionStatus === "active";

  return (
    <QueryRows
      ref={list}
      testID="feed"
      query={query}
      rows={rows}
      refreshControl={refreshControl}
      onScroll={notePlace}
      onScrollBeginDrag={Keyboard.dismiss}
      ListHeaderComponent={header}
      skeleton={<FeedSkeleton />}
      empty={query.isPlaceholderData ? <FeedSkeleton /> : <NoCarsFound controls={controls} />}
      getItemType={({ adPosition }) => (adPosition === undefined ? "cars" : "carsAndAd")}
      renderItem={({ cars, adPosition }) => (
        <>
          <FeedRow columns={columns}>
            {cars.map((car, place) => (
              // Keyed by place, so that the list can recycle a row with its cards.
              <FeedCard
                key={place}
                car={car}
                isSearchHit={Boolean(search.q)}
                offersContact={search.forSale}
              />
            ))}
          </FeedRow>
          {AdSlot && !isSubscriber && adPosition !== undefined && (
            <View style={styles.ad}>
              <AdSlot position={adPosition} />
            </View>
          )}
        </>
      )}
    />
  );
}

const styles = StyleSheet.create({ ad: { marginTop: spacing.md } });
