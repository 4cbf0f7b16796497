import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { IconButton } from "../../components/IconButton";
import { Text } from "../../components/Text";
import { colors, column, shadow, spacing } from "../../constants/theme";
import { useAppNavigation } from "../../navigation/types";

interface TopBarProps {
  title: string;
  /** Over the photos it is only its buttons, on discs. */
  isOverPhotos: boolean;
  onShare?(): void;
  onMore(): void;
}

export function TopBar({ title, isOverPhotos, onShare, onMore }: TopBarProps): ReactElement {
  const navigation = useAppNavigation();
  const { width } = useWindowDimensions();
  const disc = isOverPhotos ? "card" : undefined;
  return (
    // On a tablet it reaches past the page's column, and its buttons stay within that.
    <View style={[styles.topBar, { width }, !isOverPhotos && styles.solid]}>
      <View style={styles.line}>
        <IconButton icon="arrow-back" label="Back" disc={disc} onPress={navigation.goBack} />
        <Text
          variant="title"
          color="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          {!isOverPhotos && title}
        </Text>
        {onShare && <IconButton icon="share-outline" label="Share" disc={disc} onPress={onShare} />}
        <IconButton icon="ellipsis-horizontal" label="More actions" disc={disc} onPress={onMore} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  topBar: {
    position: "absolute",
    top: 0,
    alignSelf: "center",
    zIndex: 1,
    pointerEvents: "box-none",
  },
  line: {
    ...column,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.sm,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    pointerEvents: "box-none",
  },
  solid: { ...shadow, backgroundColor: colors.card, pointerEvents: "auto" },
  title: { flex: 1, pointerEvents: "none" },
});
