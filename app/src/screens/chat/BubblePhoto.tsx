import { Image } from "expo-image";
import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Icon } from "../../components/Icon";
import { PhotoViewer } from "../../components/PhotoViewer";
import { Touchable } from "../../components/Touchable";
import { colors, radii, spacing } from "../../constants/theme";
import type { Line } from "../../services/chat/timeline";
import { usePhotoUri } from "../../services/collection/usePhotoUri";

/** Its frame has a fixed size, so that the list doesn't jump as photos load. A tap shows all of it. */
export function BubblePhoto({ image, photoKey }: Pick<Line, "image" | "photoKey">): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const keptUri = usePhotoUri(photoKey, "full");
  const fullUri = image?.url ?? keptUri;
  return (
    <>
      <Touchable aria-label="View photo" onPress={() => setOpen(true)} style={styles.frame}>
        <Icon name="image-outline" size={32} color="secondary" />
        <Image
          // A signed address changes every hour, and the picture doesn't.
          source={image ? { uri: image.thumbUrl, cacheKey: image.key } : keptUri}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      </Touchable>
      {isOpen && fullUri ? <PhotoViewer photos={[fullUri]} onClose={() => setOpen(false)} /> : null}
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    minWidth: 200,
    height: 170,
    marginVertical: spacing.xs,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radii.control,
    backgroundColor: colors.hairline,
  },
});
