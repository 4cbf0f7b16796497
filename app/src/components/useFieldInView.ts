import { createContext, useCallback, useRef, type RefObject } from "react";
import type { NativeMethods, ScrollView, ScrollViewProps, View } from "react-native";

/** For a field's label above it, and its error or hint below. */
const MARGIN = 32;

// Both React Native and its web version have this method, which the typings leave out.
type Scroller = ScrollView & { getInnerViewRef(): View | null };
type Field = Pick<NativeMethods, "measureLayout">;
type NoteFocus = (field: Field | undefined) => void;

/** Tells the nearest scroller which of its fields is being typed in. */
export const FieldFocusContext = createContext<NoteFocus | undefined>(undefined);

type ScrollerProps = Pick<ScrollViewProps, "onLayout" | "onScroll" | "scrollEventThrottle">;

/** iOS doesn't bring a field of several lines back into sight when the keyboard shrinks its page. */
export function useFieldInView(
  scroller: RefObject<ScrollView | null>,
): ScrollerProps & { noteFocus: NoteFocus } {
  const focused = useRef<Field>(undefined);
  const offset = useRef(0);

  return {
    noteFocus: useCallback((field) => void (focused.current = field), []),
    scrollEventThrottle: 100,
    onScroll({ nativeEvent }) {
      offset.current = nativeEvent.contentOffset.y;
    },
    onLayout({ nativeEvent: { layout } }) {
      const content = (scroller.current as Scroller | null)?.getInnerViewRef();
      if (!content) return;
      focused.current?.measureLayout(content, (_left, top, _width, height) => {
        const y = top + height + MARGIN - layout.height;
        if (y > offset.current) scroller.current?.scrollTo({ y: Math.min(y, top - MARGIN) });
      });
    },
  };
}
