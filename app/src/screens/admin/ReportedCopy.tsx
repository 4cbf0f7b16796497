import type { ReportCopy } from "@shelfpark/contract";
import { Image } from "expo-image";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { PhotoViewer } from "../../components/PhotoViewer";
import { Text } from "../../components/Text";
import { Touchable } from "../../components/Touchable";
import { colors, radii, spacing } from "../../constants/theme";

/** What was reported, as it stood at the time. */
export function ReportedCopy({
  title,
  text,
  photos,
  isEdit,
}: ReportCopy & { isEdit: boolean }): ReactElement {
  const [viewing, setViewing] = useState<number>();
  return (
    <View style={styles.quote}>
      {isEdit && (
        <Text variant="caption" color="secondary">
          Reported again after an edit
        </Text>
      )}
      {title !== null && (
        <Text variant="strong" color="heading">
          {title}
        </Text>
      )}
      {text !== null && <Text selectable>{text}</Text>}
      {photos.length > 0 && (
        <View style={styles.photos}>
          {photos.map(({ key, thumbUrl }, index) => (
            <Touchable
              key={key}
              aria-label={`Open photo ${index + 1}`}
              onPress={() => setViewing(index)}
            >
              <Image source={thumbUrl} accessibilityLabel="" style={styles.photo} />
            </Touchable>
          ))}
        </View>
      )}
      {viewing !== undefined && (
        <PhotoViewer
          photos={photos.map(({ url }) => url)}
          startAt={viewing}
          onClose={() => setViewing(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  quote: {
    padding: spacing.md,
    gap: spacing.xs,
    borderRadius: radii.control,
    borderLeftWidth: 4,
    borderLeftColor: colors.accent,
    backgroundColor: colors.accentTint,
  },
  photos: { marginTop: spacing.xs, flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  photo: { width: 68, height: 68, borderRadius: radii.control, backgroundColor: colors.skeleton },
});
