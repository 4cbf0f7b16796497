import type { FlashListProps, FlashListRef } from "@shopify/flash-list";
import { useLayoutEffect, useMemo, useRef, useState, type RefObject } from "react";
import { Keyboard } from "react-native";

const PAUSE_MS = 350;

export type ListProps<Item> = Partial<FlashListProps<Item>> & {
  ref: RefObject<FlashListRef<Item> | null>;
};

/**
 * For a list whose cars are all on the device, and change with a key or a tap. A new `topic` sends
 * it to its top. It has settled after a pause or a scroll: the cars off the screen can wait for that.
 */
export function useListAtHand<Item extends { id: string }>(
  topic: unknown,
): { isSettled: boolean; list: ListProps<Item> } {
  const ref = useRef<FlashListRef<Item>>(null);
  const isScrolled = useRef(false);
  const settle = useRef<() => void>(undefined);
  const [settledTopic, setSettledTopic] = useState(topic);

  useLayoutEffect(() => {
    // A glide would pass by the last topic's cars, and count as the user's scroll.
    if (isScrolled.current) ref.current?.scrollToTop({ animated: false });
    settle.current = () => setSettledTopic(topic);
    const timer = setTimeout(settle.current, PAUSE_MS);
    return () => clearTimeout(timer);
  }, [topic]);

  const list = useMemo(
    (): ListProps<Item> => ({
      ref,
      keyExtractor: (car) => car.id,
      // As on a phone. A browser's default is twice that.
      drawDistance: 250,
      // Or else a new order would scroll to wherever the top car went.
      maintainVisibleContentPosition: { disabled: true },
      keyboardShouldPersistTaps: "handled",
      tabIndex: 0,
      onScrollBeginDrag: Keyboard.dismiss,
      onScroll({ nativeEvent }) {
        isScrolled.current = nativeEvent.contentOffset.y > 0;
        if (isScrolled.current) settle.current?.();
      },
    }),
    [],
  );
  return { isSettled: settledTopic === topic, list };
}
