import { createContext, memo, use, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { CarPhoto } from "../../../components/CarPhoto";
import { colors, radii, spacing } from "../../../constants/theme";

export const HIT_PHOTO = { width: 88, height: 80 };
const RIM = 2;

/** While true, a photo that is showing stays, but no other is loaded. */
export const TypingContext = createContext(false);

const Photo = memo(CarPhoto);

/** Sits at the left of its row. */
export function HitPhoto({ photoKey }: { photoKey: string | undefined }): ReactElement {
  const isTyping = use(TypingContext);
  const [shownKey, setShownKey] = useState(isTyping ? undefined : photoKey);
  if (!isTyping && shownKey !== photoKey) setShownKey(photoKey);
  // Covering the last car's photo is quicker than taking it down.
  return (
    <>
      <Photo photoKey={shownKey} size="thumb" iconSize={32} style={styles.photo} />
      {shownKey !== photoKey && BLANK}
    </>
  );
}

const styles = StyleSheet.create({
  photo: {
    ...HIT_PHOTO,
    position: "absolute",
    top: spacing.sm,
    left: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.hairline,
  },
  // A cover of the same size would let the photo through at its smoothed corners.
  rim: {
    boxSizing: "content-box",
    margin: -RIM,
    borderWidth: RIM,
    borderRadius: radii.control + RIM,
    borderColor: colors.card,
  },
});

const BLANK = <View style={[styles.photo, styles.rim]} />;
