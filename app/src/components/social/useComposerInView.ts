import type { FlashListRef } from "@shopify/flash-list";
import { useRef, type RefObject } from "react";
import type { LayoutChangeEvent } from "react-native";

/** Leaves room under the composer for it to grow, and for the newest comment to show. */
const ROOM_BELOW = 96;

interface ComposerInView<Item> {
  listRef: RefObject<FlashListRef<Item> | null>;
  /** For the view around the list. */
  onLayout(event: LayoutChangeEvent): void;
  onFocusChange(isFocused: boolean): void;
}

/** Keeps a composer at the foot of a list's header in sight when the keyboard shrinks the list. */
export function useComposerInView<Item>(): ComposerInView<Item> {
  const listRef = useRef<FlashListRef<Item>>(null);
  const isWriting = useRef(false);
  return {
    listRef,
    onLayout({ nativeEvent: { layout } }) {
      const list = listRef.current;
      if (!list || !isWriting.current) return;
      const offset = Math.max(0, list.getFirstItemOffset() + ROOM_BELOW - layout.height);
      list.scrollToOffset({ offset, animated: true });
    },
    onFocusChange(isFocused) {
      isWriting.current = isFocused;
    },
  };
}
