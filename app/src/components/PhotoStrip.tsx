import { Image } from "expo-image";
import { useEffect, useState, type ReactElement } from "react";
import { ActivityIndicator, ScrollView, StyleSheet, View } from "react-native";
import { centered, colors, radii, spacing } from "../constants/theme";
import { rotatePhoto } from "../services/photoPicker";
import { ActionSheet, type SheetAction } from "./ActionSheet";
import { Icon } from "./Icon";
import { Ribbons } from "./Ribbons";
import { Text } from "./Text";
import { Touchable } from "./Touchable";
import { usePhotoChooser } from "./usePhotoChooser";

interface PhotoStripProps {
  /** URIs, or the keys that `keep` gives. */
  photos: readonly string[];
  /** Where each photo is loaded from, if `photos` holds keys. */
  uris?: readonly (string | undefined)[];
  limit: number;
  /** Takes an updater, as the list may change while a photo is being prepared. */
  onChange(update: (photos: string[]) => string[]): void;
  keep?(uri: string): Promise<string>;
  /** Tells when a photo is being prepared, which a save would leave out. */
  onBusyChange?(isBusy: boolean): void;
}

function moveTo(photos: string[], photo: string, place: number): string[] {
  const others = photos.filter((other) => other !== photo);
  return [...others.slice(0, place), photo, ...others.slice(place)];
}

/** Photos being chosen. A tap on one offers to move, rotate or remove it. */
export function PhotoStrip({
  photos,
  uris = photos,
  limit,
  onChange,
  keep = (uri) => Promise.resolve(uri),
  onBusyChange,
}: PhotoStripProps): ReactElement {
  const [menu, setMenu] = useState({ place: 0, visible: false });
  const chooser = usePhotoChooser({
    limit: limit - photos.length,
    async onPicked(picked) {
      for (const uri of picked) {
        const photo = await keep(uri);
        onChange((all) => [...all, photo]);
      }
    },
  });

  const [isRotating, setRotating] = useState(false);
  const isBusy = chooser.busy || isRotating;
  useEffect(() => onBusyChange?.(isBusy), [isBusy, onBusyChange]);

  async function rotate(photo: string, uri: string): Promise<void> {
    setRotating(true);
    try {
      const turned = await keep(await rotatePhoto(uri));
      onChange((all) => all.map((other) => (other === photo ? turned : other)));
    } finally {
      setRotating(false);
    }
  }

  function actionsAt(place: number): (SheetAction | false)[] {
    const photo = photos[place];
    const uri = uris[place];
    if (photo === undefined) return [];
    const move = (to: number) => () => onChange((all) => moveTo(all, photo, to));
    const remove = (): void => onChange((all) => all.filter((other) => other !== photo));
    const isLast = place === photos.length - 1;
    return [
      place > 1 && { label: "Move to front", icon: "star-outline", onPress: move(0) },
      place > 0 && { label: "Move left", icon: "arrow-back", onPress: move(place - 1) },
      !isLast && { label: "Move right", icon: "arrow-forward", onPress: move(place + 1) },
      uri !== undefined && {
        label: "Rotate",
        icon: "refresh-outline",
        onPress: () => rotate(photo, uri),
      },
      { label: "Remove", icon: "trash-outline", destructive: true, onPress: remove },
    ];
  }

  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scroller}
        contentContainerStyle={styles.strip}
      >
        {photos.length < limit && (
          <Touchable
            aria-label="Add photo"
            aria-busy={chooser.busy}
            disabled={chooser.busy}
            onPress={chooser.open}
            style={[styles.tile, styles.addTile]}
          >
            {chooser.busy ? (
              <ActivityIndicator color={colors.accent} aria-hidden />
            ) : (
              <Icon name="camera-outline" size={28} color="accent" />
            )}
            <Text variant="caption" color="accent" maxFontSizeMultiplier={1.4}>
              Add photo
            </Text>
          </Touchable>
        )}
        {photos.map((photo, place) => (
          <Touchable
            key={photo}
            aria-label={`Photo ${place + 1} of ${photos.length}`}
            disabled={isRotating}
            onPress={() => setMenu({ place, visible: true })}
            style={styles.tile}
          >
            <Image source={uris[place]} accessibilityLabel="" style={StyleSheet.absoluteFill} />
            {place === 0 && photos.length > 1 && (
              <Ribbons ribbons={[{ label: "Cover", tone: "grey" }]} />
            )}
            <View style={styles.menuMark}>
              <Icon name="ellipsis-horizontal" size={16} />
            </View>
          </Touchable>
        ))}
      </ScrollView>
      <ActionSheet
        title={`Photo ${menu.place + 1}`}
        visible={menu.visible}
        actions={actionsAt(menu.place)}
        onClose={() => setMenu({ ...menu, visible: false })}
      />
      {chooser.sheets}
    </View>
  );
}

const styles = StyleSheet.create({
  // It runs into the margins, where a cut-off tile shows that there are more.
  scroller: { marginHorizontal: -spacing.lg },
  strip: { paddingHorizontal: spacing.lg, gap: spacing.sm },
  tile: {
    width: 100,
    height: 100,
    overflow: "hidden",
    borderRadius: radii.control,
    backgroundColor: colors.field,
  },
  addTile: {
    ...centered,
    gap: spacing.xs,
    borderWidth: 2,
    borderStyle: "dashed",
    borderColor: colors.accent,
    backgroundColor: colors.accentTint,
  },
  menuMark: {
    ...centered,
    position: "absolute",
    right: spacing.xs,
    bottom: spacing.xs,
    width: 24,
    height: 24,
    borderRadius: 12,
    backgroundColor: colors.card,
  },
});
