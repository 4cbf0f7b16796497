import { createContext, memo, use, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { colors } from "../../constants/theme";
import { CarPhoto } from "../CarPhoto";
import { PHOTO_ASPECT } from "./gridLayout";

/** While true, a photo that is showing stays, but no other is loaded. */
export const PhotosPaused = createContext(false);

const Blank = memo(function Blank(): ReactElement {
  return <View style={styles.photo} />;
});

export function CardPhoto({ photoKey }: { photoKey: string | undefined }): ReactElement {
  const paused = use(PhotosPaused);
  const [shownKey, setShownKey] = useState(paused ? undefined : photoKey);
  if (!paused && shownKey !== photoKey) setShownKey(photoKey);
  if (photoKey && shownKey !== photoKey) return <Blank />;
  return <CarPhoto photoKey={photoKey} size="thumb" style={styles.photo} />;
}

const styles = StyleSheet.create({
  photo: { aspectRatio: PHOTO_ASPECT, backgroundColor: colors.hairline },
});
