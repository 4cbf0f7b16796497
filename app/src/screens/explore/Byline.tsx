import type { Car } from "@shelfpark/contract";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useOpenCar } from "../../api/cars";
import { Avatar } from "../../components/Avatar";
import { Icon } from "../../components/Icon";
import { LikeButton } from "../../components/social/LikeButton";
import { Text } from "../../components/Text";
import { Touchable } from "../../components/Touchable";
import { spacing, TOUCH_TARGET } from "../../constants/theme";
import { useAppNavigation } from "../../navigation/types";
import { countryName, formatAge, formatCount, plural } from "../../utils/format";

/** Who posted a car, where and when, and what others made of it. */
export function Byline({ car }: { car: Car }): ReactElement {
  const navigation = useAppNavigation();
  const openCar = useOpenCar();
  const { owner, commentCount } = car;
  return (
    <View style={styles.byline}>
      <Touchable
        onPress={() => navigation.navigate("Collector", { id: owner.id })}
        style={styles.owner}
      >
        <Avatar user={owner} size={32} />
        <View style={styles.words}>
          <Text variant="label" numberOfLines={1}>
            {owner.handle}
          </Text>
          <Text variant="caption" color="secondary" numberOfLines={1}>
            {[formatAge(car.createdAt), countryName(owner.country)].filter(Boolean).join(" · ")}
          </Text>
        </View>
      </Touchable>
      <View style={styles.counts}>
        {commentCount > 0 && (
          <Touchable
            aria-label={plural(commentCount, "comment")}
            onPress={() => openCar(car)}
            style={styles.comments}
          >
            <Icon name="chatbubble-outline" size={21} color="secondary" />
            <Text variant="smallStrong" color="secondary" maxFontSizeMultiplier={1.3}>
              {formatCount(commentCount)}
            </Text>
          </Touchable>
        )}
        <LikeButton car={car} />
      </View>
    </View>
  );
}

const line = { flexDirection: "row", alignItems: "center", gap: spacing.sm } as const;

const styles = StyleSheet.create({
  byline: {
    ...line,
    flexWrap: "wrap",
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.sm,
  },
  // Counts that would leave the handle less room than this go on a line of their own.
  owner: { ...line, flex: 1, minWidth: 128, minHeight: TOUCH_TARGET },
  words: { flex: 1 },
  counts: { ...line, gap: spacing.xs },
  comments: {
    ...line,
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    justifyContent: "center",
    gap: spacing.xs,
  },
});
