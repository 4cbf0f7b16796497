import type { CarSearch } from "@shelfpark/contract";
import { useScrollToTop } from "@react-navigation/native";
import type { FlashListRef } from "@shopify/flash-list";
import { hashKey } from "@tanstack/react-query";
import { useEffect, useRef, type RefObject } from "react";
import { useWindowDimensions } from "react-native";
import { useIsOnline } from "../../services/connectivity";
import { useFeedColumns } from "./FeedRow";

/**
 * A new search starts at the feed's top. A new width, or the end of a spell offline, brings back
 * the car that the reader had got to. Gives the list's `onScroll`.
 */
export function useFeedPlace<Row>(
  search: CarSearch,
  list: RefObject<FlashListRef<Row> | null>,
): () => void {
  const { width } = useWindowDimensions();
  const columns = useFeedColumns();
  const isOnline = useIsOnline();
  const carsAbove = useRef(0);
  const returnsUnderWay = useRef(0);
  useScrollToTop(list);

  const searchHash = hashKey([search]);
  useEffect(() => {
    carsAbove.current = 0;
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [list, searchHash]);

  useEffect(() => {
    if (!list.current || !isOnline || carsAbove.current <= 0) return;
    returnsUnderWay.current++;
    void list.current
      .scrollToIndex({ index: Math.floor(carsAbove.current / columns), animated: false })
      .then(() => returnsUnderWay.current--);
  }, [list, width, columns, isOnline]);

  return () => {
    // The list also moves as it is emptied or laid out anew, which isn't the reader's doing.
    if (!list.current || !isOnline || returnsUnderWay.current > 0) return;
    carsAbove.current = list.current.getFirstVisibleIndex() * columns;
  };
}
