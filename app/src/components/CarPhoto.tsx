import { Image, type ImageContentFit } from "expo-image";
import { useState, type ReactElement } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { colors } from "../constants/theme";
import { usePhotoUri, type PhotoSize } from "../services/collection/usePhotoUri";
import { useIsOnline } from "../services/connectivity";
import { Icon } from "./Icon";

interface CarPhotoProps {
  /** A local key or the server's. With none, a grey outline of a car shows. */
  photoKey: string | undefined;
  size: PhotoSize;
  /** With none, the photo is decoration. */
  label?: string;
  contentFit?: ImageContentFit;
  iconSize?: number;
  style?: StyleProp<ViewStyle>;
}

export function CarPhoto({
  photoKey,
  size,
  label = "",
  contentFit = "cover",
  iconSize = 40,
  style,
}: CarPhotoProps): ReactElement {
  const uri = usePhotoUri(photoKey, size);
  // Under a larger photo, which is slow on a weak signal and may never come.
  const standIn = usePhotoUri(size === "thumb" ? undefined : photoKey, "thumb");
  // A photo that failed is asked for again when the connection changes.
  const attempt = `${uri} ${useIsOnline()}`;
  const [failedAttempt, setFailedAttempt] = useState<string>();
  const hasFailed = failedAttempt === attempt;
  const shared = { contentFit, recyclingKey: photoKey, style: StyleSheet.absoluteFill };

  return (
    <View style={[styles.frame, style]}>
      {(!photoKey || hasFailed) && (
        <Icon name="car-sport-outline" size={iconSize} color="secondary" />
      )}
      {standIn ? (
        <Image {...shared} source={standIn} accessibilityLabel={hasFailed ? label : ""} />
      ) : null}
      {uri && !hasFailed ? (
        <Image
          {...shared}
          source={uri}
          accessibilityLabel={label}
          onError={() => setFailedAttempt(attempt)}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    backgroundColor: colors.hairline,
  },
});
