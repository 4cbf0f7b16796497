import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { cardLook } from "../../components/Card";
import { CarPhoto } from "../../components/CarPhoto";
import { ALBUM_ICONS } from "../../components/cars/albumIcons";
import { Icon } from "../../components/Icon";
import { Text } from "../../components/Text";
import { Touchable } from "../../components/Touchable";
import { colors, radii, spacing } from "../../constants/theme";
import { plural } from "../../utils/format";
import type { AlbumSummary } from "./albumSummaries";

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
      {album.coverKey ? (
        <CarPhoto photoKey={album.coverKey} size="thumb" style={styles.cover} />
      ) : (
        <View style={[styles.cover, styles.blank]}>
          <Icon name={ALBUM_ICONS[album.kind]} size={28} color="accent" />
        </View>
      )}
      <View style={styles.words}>
        <Text variant="strong" color="heading" numberOfLines={2}>
          {album.name}
        </Text>
        <Text variant="small" color="secondary">
          {count}
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} color="secondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    ...cardLook,
    padding: spacing.md,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
  },
  cover: { width: 96, height: 72, borderRadius: radii.control },
  blank: { alignItems: "center", justifyContent: "center", backgroundColor: colors.accentTint },
  words: { flex: 1, gap: 2 },
});
