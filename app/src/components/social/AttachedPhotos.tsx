import type { ReactElement } from "react";
import { ActivityIndicator, ScrollView, StyleSheet, View } from "react-native";
import { centered, colors, radii, spacing } from "../../constants/theme";
import { CarPhoto } from "../CarPhoto";
import { Icon } from "../Icon";
import { Touchable } from "../Touchable";

interface AttachedPhotosProps {
  photoKeys: string[];
  isAdding: boolean;
  onRemove(key: string): void;
}

/** The photos that go with what is being written, above a Composer. */
export function AttachedPhotos({
  photoKeys,
  isAdding,
  onRemove,
}: AttachedPhotosProps): ReactElement | null {
  if (photoKeys.length === 0 && !isAdding) return null;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.photos}
    >
      {photoKeys.map((key, index) => (
        <Touchable key={key} aria-label={`Remove photo ${index + 1}`} onPress={() => onRemove(key)}>
          <CarPhoto photoKey={key} size="thumb" style={styles.photo} />
          <View style={styles.cross}>
            <Icon name="close" size={16} color="onAccent" />
          </View>
        </Touchable>
      ))}
      {isAdding && (
        <ActivityIndicator aria-label="Adding photos" color={colors.accent} style={styles.photo} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  photos: { gap: spacing.sm },
  photo: { width: 72, height: 72, borderRadius: radii.control },
  cross: {
    ...centered,
    position: "absolute",
    top: spacing.xs,
    right: spacing.xs,
    width: 22,
    height: 22,
    borderRadius: radii.pill,
    backgroundColor: colors.scrim,
  },
});
