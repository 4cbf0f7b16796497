import { Image } from "expo-image";
import { useState, type ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { CarPhoto } from "../../components/CarPhoto";
import { PhotoPager } from "../../components/PhotoPager";
import { PhotoViewer } from "../../components/PhotoViewer";
import { Touchable } from "../../components/Touchable";
import { colors } from "../../constants/theme";
import { usePhotoUri } from "../../services/collection/usePhotoUri";

const CAMERA_ASPECT = 4 / 3;
const MAX_HEIGHT = 360;
const NO_PHOTO_HEIGHT = 160;
const BLUR = 32;

/** On a phone, a camera's landscape photo fills it from edge to edge. */
export function useCarouselHeight(hasPhotos: boolean): number {
  const { width } = useWindowDimensions();
  return hasPhotos ? Math.min(width / CAMERA_ASPECT, MAX_HEIGHT) : NO_PHOTO_HEIGHT;
}

function renderFullScreen(photoKey: string): ReactElement {
  return (
    <CarPhoto
      photoKey={photoKey}
      size="full"
      label="Photo"
      contentFit="contain"
      style={styles.dark}
    />
  );
}

/** The whole photo, as a carded car is photographed upright, over a blur of itself. */
function Slide({ photoKey, isNear }: { photoKey: string; isNear: boolean }): ReactElement {
  const backdrop = usePhotoUri(photoKey, "thumb");
  return (
    <>
      <Image source={backdrop} blurRadius={BLUR} accessibilityLabel="" style={styles.backdrop} />
      <CarPhoto
        photoKey={photoKey}
        size={isNear ? "full" : "thumb"}
        contentFit="contain"
        style={styles.clear}
      />
    </>
  );
}

export function Carousel({ photoKeys }: { photoKeys: readonly string[] }): ReactElement {
  const [swipedTo, setSwipedTo] = useState(0);
  const [viewedAt, setViewedAt] = useState<number>();
  const frame = [styles.frame, { height: useCarouselHeight(photoKeys.length > 0) }];
  const index = Math.min(swipedTo, photoKeys.length - 1);
  if (photoKeys.length === 0) {
    return <CarPhoto photoKey={undefined} size="full" iconSize={72} style={frame} />;
  }
  return (
    <View style={frame}>
      <PhotoPager
        photos={photoKeys}
        index={index}
        onIndexChange={setSwipedTo}
        renderPhoto={(photoKey, place) => (
          <Touchable
            aria-label={`View photo ${place + 1}`}
            onPress={() => setViewedAt(place)}
            style={styles.slide}
          >
            <Slide photoKey={photoKey} isNear={Math.abs(place - index) <= 1} />
          </Touchable>
        )}
      />
      {viewedAt !== undefined && (
        <PhotoViewer
          photos={photoKeys}
          startAt={viewedAt}
          renderPhoto={renderFullScreen}
          onClose={() => setViewedAt(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { backgroundColor: colors.hairline },
  slide: { flex: 1, overflow: "hidden" },
  // Larger than the slide, as a blur fades at its edges.
  backdrop: { position: "absolute", inset: -2 * BLUR, opacity: 0.7 },
  clear: { flex: 1, backgroundColor: "transparent" },
  dark: { flex: 1, backgroundColor: colors.heading },
});
