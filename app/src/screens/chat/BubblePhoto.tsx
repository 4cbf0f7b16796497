import { photoUrl, type Photo } from "@shelfpark/contract";
import { Image, type ImageLoadEventData } from "expo-image";
import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Icon } from "../../components/Icon";
import { PhotoViewer } from "../../components/PhotoViewer";
import { Touchable } from "../../components/Touchable";
import { colors, radii } from "../../constants/theme";
import { useServices } from "../../services/appServices";
import type { Line } from "../../services/chat/timeline";
import { usePhotoUri } from "../../services/collection/usePhotoUri";

// Kept past a row's life, so that one which scrolls back into view has its height at once.
const knownRatios = new Map<string | undefined, number>();

/** A bubble is too wide for the thumbnail. One signature opens every size of a photo. */
function mediumUrl(serverUrl: string, { key, url }: Photo): string {
  return photoUrl(serverUrl, key, "medium.webp") + new URL(url).search;
}

export function BubblePhoto({ image, photoKey }: Pick<Line, "image" | "photoKey">): ReactElement {
  const { serverUrl } = useServices();
  const [isOpen, setOpen] = useState(false);
  const keptUri = usePhotoUri(photoKey, "full");
  const fullUri = image?.url ?? keptUri;
  const key = image?.key ?? photoKey;
  const [aspectRatio, setAspectRatio] = useState(knownRatios.get(key) ?? 4 / 3);

  function fit({ source }: ImageLoadEventData): void {
    // A panorama or a long screenshot is cropped. A tap shows all of it.
    const ratio = Math.min(Math.max(source.width / source.height, 2 / 3), 2);
    knownRatios.set(key, ratio);
    setAspectRatio(ratio);
  }

  return (
    <>
      <Touchable
        aria-label="View photo"
        onPress={() => setOpen(true)}
        style={[styles.frame, { aspectRatio }]}
      >
        <Icon name="image-outline" size={32} color="secondary" />
        <Image
          // A signed address changes every hour, and the picture doesn't.
          source={image ? { uri: mediumUrl(serverUrl, image), cacheKey: image.key } : keptUri}
          accessibilityLabel=""
          onLoad={fit}
          style={StyleSheet.absoluteFill}
        />
      </Touchable>
      {isOpen && fullUri ? <PhotoViewer photos={[fullUri]} onClose={() => setOpen(false)} /> : null}
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: "100%",
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radii.card,
    backgroundColor: colors.hairline,
  },
});
