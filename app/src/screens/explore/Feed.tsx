import type { Car } from "@shelfpark/contract";
import { useScrollToTop } from "@react-navigation/native";
import type { FlashListRef } from "@shopify/flash-list";
import { hashKey } from "@tanstack/react-query";
import { useEffect, useRef, type ReactElement } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { useMe } from "../../api/me";
import { QueryList } from "../../components/QueryList";
import { usePullToRefresh } from "../../components/usePullToRefresh";
import { spacing } from "../../constants/theme";
import { useServices } from "../../services/appServices";
import { FeedCard } from "./FeedCard";
import { FeedSkeleton } from "./FeedSkeleton";
import { NoCarsFound } from "./NoCarsFound";
import { useFreshFeed } from "./useFreshFeed";
import type { SearchControls } from "./useSearchControls";

const CARS_PER_AD = 12;

interface FeedProps {
  controls: SearchControls;
  header?: ReactElement;
}

function precedesAd(index: number): boolean {
  return (index + 1) % CARS_PER_AD === 0;
}

export function Feed({ controls, header }: FeedProps): ReactElement {
  const { search } = controls;
  const list = useRef<FlashListRef<Car>>(null);
  const { query, restart } = useFreshFeed(search, list);
  const refreshControl = usePullToRefresh(restart);
  const { AdSlot } = useServices();
  const isSubscriber = useMe().subscriptionStatus === "active";

  const searchHash = hashKey([search]);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [searchHash]);
  useScrollToTop(list);

  return (
    <QueryList
      ref={list}
      testID="feed"
      query={query}
      refreshControl={refreshControl}
      onScrollBeginDrag={Keyboard.dismiss}
      ListHeaderComponent={header}
      skeleton={<FeedSkeleton />}
      empty={query.isPlaceholderData ? <FeedSkeleton /> : <NoCarsFound controls={controls} />}
      getItemType={(_, index) => (precedesAd(index) ? "carAndAd" : "car")}
      renderItem={(car, index) => (
        <>
          <FeedCard car={car} offersContact={search.forSale} />
          {AdSlot && !isSubscriber && precedesAd(index) && (
            <View style={styles.ad}>
              <AdSlot position={Math.floor(index / CARS_PER_AD)} />
            </View>
          )}
        </>
      )}
    />
  );
}

const styles = StyleSheet.create({ ad: { marginTop: spacing.md } });
