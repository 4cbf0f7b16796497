import type { User } from "@shelfpark/contract";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { spacing, TOUCH_TARGET } from "../../constants/theme";
import { useAppNavigation } from "../../navigation/types";
import { formatCount } from "../../utils/format";
import { Text } from "../Text";
import { Touchable } from "../Touchable";

interface CountProps {
  count: number;
  one: string;
  many: string;
  onPress?(): void;
}

function Count({ count, one, many, onPress }: CountProps): ReactElement {
  const noun = count === 1 ? one : many;
  const figure = (
    <>
      <Text variant="figure" color="accent" maxFontSizeMultiplier={1.3}>
        {formatCount(count)}
      </Text>
      <Text variant="caption" color="secondary" maxFontSizeMultiplier={1.3}>
        {noun}
      </Text>
    </>
  );
  return onPress ? (
    <Touchable aria-label={`${formatCount(count)} ${noun}`} onPress={onPress} style={styles.count}>
      {figure}
    </Touchable>
  ) : (
    <View accessible style={styles.count}>
      {figure}
    </View>
  );
}

interface CollectorCountsProps {
  user: Pick<User, "id" | "carCount" | "followerCount" | "followingCount">;
}

/** Cars, followers and following. The last two open their lists. */
export function CollectorCounts({ user }: CollectorCountsProps): ReactElement {
  const navigation = useAppNavigation();
  const { id } = user;
  return (
    <View style={styles.counts}>
      <Count count={user.carCount} one="Car" many="Cars" />
      <Count
        count={user.followerCount}
        one="Follower"
        many="Followers"
        onPress={() => navigation.push("Followers", { id })}
      />
      <Count
        count={user.followingCount}
        one="Following"
        many="Following"
        onPress={() => navigation.push("Following", { id })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  counts: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-around",
    columnGap: spacing.sm,
  },
  // Of one width, until a long figure needs more.
  count: {
    minWidth: "27%",
    minHeight: TOUCH_TARGET,
    alignItems: "center",
    justifyContent: "center",
  },
});
