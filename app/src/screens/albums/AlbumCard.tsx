import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { cardLook } from "../../components/Card";
import { CarPhoto } from "../../components/CarPhoto";
import { ALBUM_ICONS } from "../../components/cars/albumIcons";
import { PHOTO_ASPECT } from "../../components/cars/gridLayout";
import { Icon } from "../../components/Icon";
import { IconDisc } from "../../components/IconDisc";
import { Text } from "../../components/Text";
import { Touchable } from "../../components/Touchable";
import { centered, colors, spacing } from "../../constants/theme";
import { plural } from "../../utils/format";
import { COVER_PHOTOS, type AlbumSummary } from "./albumSummaries";

/** Its newest cars side by side, as on a shelf. */
function Cover({ photoKeys }: { photoKeys: string[] }): ReactElement {
  return (
    <View style={styles.cover}>
      {Array.from({ length: COVER_PHOTOS }, (_, place) =>
        photoKeys[place] ? (
          <CarPhoto key={place} photoKey={photoKeys[place]} size="thumb" style={styles.slot} />
        ) : (
          <View key={place} style={[styles.slot, styles.free]}>
            <Icon name="car-sport-outline" size={28} color="border" />
          </View>
        ),
      )}
    </View>
  );
}

export function AlbumCard({
  album,
  onPress,
}: {
  album: AlbumSummary;
  onPress(): void;
}): ReactElement {
  const count = plural(album.carCount, "car");
  return (
    <Touchable aria-label={`${album.name}, ${count}`} onPress={onPress} style={styles.card}>
      {album.coverKeys.length > 0 && <Cover photoKeys={album.coverKeys} />}
      <View style={styles.line}>
        <IconDisc icon={ALBUM_ICONS[album.kind]} />
        <View style={styles.words}>
          <Text variant="strong" color="heading" numberOfLines={2}>
            {album.name}
          </Text>
          <Text variant="small" color="secondary">
            {count}
          </Text>
        </View>
        <Icon name="chevron-forward" size={18} color="secondary" />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { ...cardLook, overflow: "hidden" },
  cover: { flexDirection: "row", gap: 2 },
  slot: { flex: 1, aspectRatio: PHOTO_ASPECT },
  free: { ...centered, backgroundColor: colors.field },
  line: { padding: spacing.md, flexDirection: "row", alignItems: "center", gap: spacing.md },
  words: { flex: 1 },
});
