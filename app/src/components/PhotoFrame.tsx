import { Image, type ImageContentFit } from "expo-image";
import { useState, type ReactElement } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { centered, colors } from "../constants/theme";
import { useIsOnline } from "../services/connectivity";
import { Icon } from "./Icon";

export interface FramedPhoto {
  /** With none, a grey outline of a car shows. */
  photoKey: string | undefined;
  /** With none, the photo is decoration. */
  label?: string;
  contentFit?: ImageContentFit;
  iconSize?: number;
  style?: StyleProp<ViewStyle>;
}

interface PhotoFrameProps extends FramedPhoto {
  uri: string | undefined;
  /** Lies under a large photo, which is slow on a weak signal and may never come. */
  standIn: string | undefined;
}

export function PhotoFrame({
  photoKey,
  uri,
  standIn,
  label = "",
  contentFit = "cover",
  iconSize = 40,
  style,
}: PhotoFrameProps): ReactElement {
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
  frame: { ...centered, overflow: "hidden", backgroundColor: colors.hairline },
});
