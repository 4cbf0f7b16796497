import { Image } from "expo-image";
import { StatusBar } from "expo-status-bar";
import { useRef, useState, type ReactElement, type ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, spacing } from "../constants/theme";
import { AppModal } from "./AppModal";
import { IconButton } from "./IconButton";
import { PhotoPager } from "./PhotoPager";

interface PhotoViewerProps {
  /** URIs, or whatever `renderPhoto` takes. */
  photos: readonly string[];
  startAt?: number;
  onClose(): void;
  renderPhoto?(photo: string): ReactElement;
}

const ZOOM = 2.5;

function renderUri(uri: string): ReactElement {
  return <Image source={uri} contentFit="contain" accessibilityLabel="Photo" style={styles.fill} />;
}

/** Its content enlarged, starting at the middle, and panned both ways. */
function Zoomed({ children }: { children: ReactNode }): ReactElement {
  const [{ width, height }, setFrame] = useState({ width: 0, height: 0 });
  const down = useRef<ScrollView>(null);
  const across = useRef<ScrollView>(null);

  function center(): void {
    down.current?.scrollTo({ y: (height * (ZOOM - 1)) / 2, animated: false });
    across.current?.scrollTo({ x: (width * (ZOOM - 1)) / 2, animated: false });
  }

  return (
    <ScrollView
      ref={down}
      tabIndex={0}
      onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
      style={styles.fill}
      onContentSizeChange={center}
    >
      <ScrollView ref={across} tabIndex={0} horizontal onContentSizeChange={center}>
        <View style={{ width: width * ZOOM, height: height * ZOOM }}>{children}</View>
      </ScrollView>
    </ScrollView>
  );
}

/** Photos over the whole display, for as long as it is mounted. */
export function PhotoViewer({
  photos,
  startAt = 0,
  onClose,
  renderPhoto = renderUri,
}: PhotoViewerProps): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const [index, setIndex] = useState(startAt);
  const [isZoomed, setZoomed] = useState(false);
  const shown = photos[index];
  return (
    <AppModal animationType="fade" aria-label="Photos" onRequestClose={onClose}>
      <StatusBar style="light" />
      <View style={[styles.viewer, { paddingTop: top, paddingBottom: bottom }]}>
        <View style={styles.bar}>
          <IconButton icon="close" label="Close" color="onAccent" onPress={onClose} />
          <IconButton
            icon={isZoomed ? "contract-outline" : "expand-outline"}
            label={isZoomed ? "Zoom out" : "Zoom in"}
            color="onAccent"
            onPress={() => setZoomed(!isZoomed)}
          />
        </View>
        {isZoomed && shown ? (
          <Zoomed key={shown}>{renderPhoto(shown)}</Zoomed>
        ) : (
          <PhotoPager
            photos={photos}
            index={index}
            onIndexChange={setIndex}
            renderPhoto={(photo) => (
              // Only iOS pinches a scroll view. The zoom button works everywhere.
              <ScrollView
                maximumZoomScale={2 * ZOOM}
                alwaysBounceVertical={false}
                contentContainerStyle={styles.fill}
              >
                {renderPhoto(photo)}
              </ScrollView>
            )}
          />
        )}
        {photos.length > 1 && (
          <View style={styles.bar}>
            <IconButton
              icon="chevron-back"
              label="Previous photo"
              color="onAccent"
              disabled={index === 0}
              onPress={() => setIndex(index - 1)}
            />
            <IconButton
              icon="chevron-forward"
              label="Next photo"
              color="onAccent"
              disabled={index === photos.length - 1}
              onPress={() => setIndex(index + 1)}
            />
          </View>
        )}
      </View>
    </AppModal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  viewer: { flex: 1, backgroundColor: colors.heading },
  bar: { padding: spacing.xs, flexDirection: "row", justifyContent: "space-between" },
});
