import type { Photo } from "@shelfpark/contract";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { PhotoViewer } from "../../components/PhotoViewer";
import { PublicPhoto } from "../../components/social/PublicPhoto";
import { Touchable } from "../../components/Touchable";
import { radii, spacing } from "../../constants/theme";

/** Two to a line. Of an odd number, the first has a line to itself. */
export function PostPhotos({ photos }: { photos: Photo[] }): ReactElement | null {
  const [opened, setOpened] = useState<number>();
  if (photos.length === 0) return null;
  const wideCount = photos.length % 2;
  const lines = [
    photos.slice(0, wideCount),
    photos.slice(wideCount, wideCount + 2),
    photos.slice(wideCount + 2),
  ];

  function renderLine(line: Photo[], index: number): ReactElement {
    return (
      <View key={index} style={styles.line}>
        {line.map((photo) => (
          <Touchable
            key={photo.key}
            aria-label={`View photo ${photos.indexOf(photo) + 1} of ${photos.length}`}
            onPress={() => setOpened(photos.indexOf(photo))}
            style={styles.tile}
          >
            <PublicPhoto photoKey={photo.key} wide={line.length === 1} style={styles.photo} />
          </Touchable>
        ))}
      </View>
    );
  }

  return (
    <>
      <View style={styles.grid}>{lines.filter((line) => line.length > 0).map(renderLine)}</View>
      {opened !== undefined && (
        <PhotoViewer
          photos={photos.map(({ url }) => url)}
          startAt={opened}
          onClose={() => setOpened(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  grid: {
    marginVertical: spacing.xs,
    gap: spacing.xs,
    overflow: "hidden",
    borderRadius: radii.control,
  },
  line: { flexDirection: "row", gap: spacing.xs },
  tile: { flex: 1 },
  photo: { aspectRatio: 4 / 3 },
});
