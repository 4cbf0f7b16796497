import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { CarPhoto } from "../../components/CarPhoto";
import { PhotoPager } from "../../components/PhotoPager";
import { PhotoViewer } from "../../components/PhotoViewer";
import { Touchable } from "../../components/Touchable";
import { colors } from "../../constants/theme";

export const CAROUSEL_HEIGHT = 280;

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

export function Carousel({ photoKeys }: { photoKeys: readonly string[] }): ReactElement {
  const [swipedTo, setSwipedTo] = useState(0);
  const [viewedAt, setViewedAt] = useState<number>();
  if (photoKeys.length === 0) {
    return <CarPhoto photoKey={undefined} size="full" iconSize={96} style={styles.frame} />;
  }
  return (
    <View style={styles.frame}>
      <PhotoPager
        photos={photoKeys}
        index={Math.min(swipedTo, photoKeys.length - 1)}
        onIndexChange={setSwipedTo}
        renderPhoto={(photoKey, place) => (
          <Touchable
            aria-label={`View photo ${place + 1}`}
            onPress={() => setViewedAt(place)}
            style={styles.fill}
          >
            {/* Whole, not cropped: a carded car is photographed upright. */}
            <CarPhoto photoKey={photoKey} size="full" contentFit="contain" style={styles.fill} />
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
  frame: { height: CAROUSEL_HEIGHT, backgroundColor: colors.hairline },
  fill: { flex: 1 },
  dark: { flex: 1, backgroundColor: colors.heading },
});
