import { useImperativeHandle, useRef, type ReactElement, type Ref } from "react";
import { ScrollView, StyleSheet, type ScrollViewProps } from "react-native";
import { spacing } from "../constants/theme";
import { FieldFocusContext, useFieldInView } from "./useFieldInView";

interface ScrollBodyProps extends Omit<ScrollViewProps, "onLayout" | "onScroll"> {
  ref?: Ref<ScrollView>;
}

/** Scrolling content inside the page margin, with a gap between its blocks. */
export function ScrollBody({ contentContainerStyle, ref, ...rest }: ScrollBodyProps): ReactElement {
  const scroller = useRef<ScrollView>(null);
  useImperativeHandle(ref, () => scroller.current as ScrollView, []);
  const { noteFocus, ...keepingInView } = useFieldInView(scroller);
  return (
    <FieldFocusContext value={noteFocus}>
      <ScrollView
        ref={scroller}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, contentContainerStyle]}
        {...keepingInView}
        {...rest}
      />
    </FieldFocusContext>
  );
}

const styles = StyleSheet.create({ content: { padding: spacing.lg, gap: spacing.lg } });
