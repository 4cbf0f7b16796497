import { isListed, type Car, type CarSearch } from "@shelfpark/contract";
import { useIsFocused } from "@react-navigation/native";
import type { FlashListRef } from "@shopify/flash-list";
import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useEffectEvent, useMemo, useRef, type RefObject } from "react";
import { restartCarSearch, useCarSearch } from "../../api/explore";
import type { PagedQuery } from "../../api/pages";
import { useShelf } from "../../services/collection/hooks";

const NEAR_TOP = 40;

/** Changes once the server has taken a post, an edit or a deletion of a car that others see. */
function useOwnListingsStamp(): string {
  const { cars } = useShelf();
  return useMemo(() => {
    const listed = cars.filter((car) => !car.pending && isListed(car));
    const lastChange = listed.reduce(
      (last, { updatedAt }) => (updatedAt > last ? updatedAt : last),
      "",
    );
    return `${listed.length} ${lastChange}`;
  }, [cars]);
}

/**
 * A feed that catches up whenever it comes back into view at its top. Further down, new cars would
 * push the reader's place away, so only a change to the user's own cars refreshes it.
 */
export function useFreshFeed<Row>(
  search: CarSearch,
  list: RefObject<FlashListRef<Row> | null>,
): { query: PagedQuery<Car>; restart(): Promise<void> } {
  const queryClient = useQueryClient();
  const query = useCarSearch(search);
  const isFocused = useIsFocused();
  const stamp = useOwnListingsStamp();
  const shownStamp = useRef(stamp);
  const restart = (): Promise<void> => restartCarSearch(queryClient, search);

  const catchUp = useEffectEvent(() => {
    if ((list.current?.getAbsoluteLastScrollOffset() ?? 0) < NEAR_TOP) void restart();
    else if (stamp !== shownStamp.current) void query.refetch();
    shownStamp.current = stamp;
  });
  useEffect(() => {
    if (isFocused) catchUp();
  }, [isFocused, stamp]);

  return { query, restart };
}
