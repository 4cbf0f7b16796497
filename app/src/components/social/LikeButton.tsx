import type { Car } from "@shelfpark/contract";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useFlipLike } from "../../api/likes";
import { spacing, TOUCH_TARGET } from "../../constants/theme";
import { useAccount } from "../../services/account";
import { formatCount, plural } from "../../utils/format";
import { Icon } from "../Icon";
import { Text } from "../Text";
import { useToast } from "../Toast";
import { Touchable } from "../Touchable";

interface LikeButtonProps {
  car: Pick<Car, "id" | "ownerId" | "likeCount"> & { liked?: boolean };
}

/** A heart with its count. On one's own car it only shows the count. */
export function LikeButton({
  car: { id, ownerId, likeCount, liked = false },
}: LikeButtonProps): ReactElement {
  const { userId } = useAccount();
  const flipLike = useFlipLike();
  const toast = useToast();
  const likes = plural(likeCount, "like");
  const color = liked ? "accent" : "secondary";
  const heart = (
    <>
      <Icon name={liked ? "heart" : "heart-outline"} size={24} color={color} />
      <Text variant="smallStrong" color={color} maxFontSizeMultiplier={1.3}>
        {formatCount(likeCount)}
      </Text>
    </>
  );

  return ownerId === userId ? (
    <View accessible role="img" aria-label={likes} style={styles.heart}>
      {heart}
    </View>
  ) : (
    <Touchable
      aria-label={`${liked ? "Unlike" : "Like"}, ${likes}`}
      onPress={() => flipLike({ id, liked }).catch(toast.showError)}
      style={styles.heart}
    >
      {heart}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  heart: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: spacing.xs,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
  },
});
