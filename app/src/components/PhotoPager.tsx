import { useEffect, useRef, useState, type ReactElement } from "react";
import { ScrollView, StyleSheet, View, type NativeScrollEvent } from "react-native";
import { colors, radii, spacing } from "../constants/theme";
import { Text } from "./Text";

interface PhotoPagerProps {
  photos: readonly string[];
  index: number;
  onIndexChange(index: number): void;
  renderPhoto(photo: string, index: number): ReactElement;
}

/** Fills its parent with one photo at a time, swiped sideways, under a counter. */
export function PhotoPager({
  photos,
  index,
  onIndexChange,
  renderPhoto,
}: PhotoPagerProps): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const swipedTo = useRef(index);

  // Only an index that came from outside is scrolled to: a swipe is already on its way there.
  useEffect(() => {
    if (index === swipedTo.current) return;
    swipedTo.current = index;
    scroller.current?.scrollTo({ x: index * width, animated: false });
  }, [index, width]);

  function followSwipe({ contentOffset }: NativeScrollEvent): void {
    const nearest = Math.round(contentOffset.x / width);
    if (nearest === swipedTo.current || photos[nearest] === undefined) return;
    swipedTo.current = nearest;
    onIndexChange(nearest);
  }

  return (
    <View style={styles.fill} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      {width > 0 && (
        <ScrollView
          ref={scroller}
          horizontal
          pagingEnabled
          tabIndex={0}
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={32}
          onScroll={({ nativeEvent }) => followSwipe(nativeEvent)}
          onContentSizeChange={() =>
            scroller.current?.scrollTo({ x: index * width, animated: false })
          }
        >
          {photos.map((photo, place) => (
            <View key={photo} style={{ width, height }}>
              {renderPhoto(photo, place)}
            </View>
          ))}
        </ScrollView>
      )}
      {photos.length > 1 && (
        <View style={styles.counter}>
          <Text variant="caption" color="onAccent">
            {index + 1} / {photos.length}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  counter: {
    position: "absolute",
    right: spacing.lg,
    bottom: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.text,
    pointerEvents: "none",
  },
});
