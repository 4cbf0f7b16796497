import { carTitle, type RankingEntry } from "@shelfpark/contract";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useOpenCar } from "../../api/cars";
import { Avatar } from "../../components/Avatar";
import { cardLook } from "../../components/Card";
import { PublicPhoto } from "../../components/social/PublicPhoto";
import { Text } from "../../components/Text";
import { Touchable } from "../../components/Touchable";
import { colors, radii, spacing } from "../../constants/theme";
import { useAppNavigation } from "../../navigation/types";
import { useAccount } from "../../services/account";
import { countryName, formatCount, plural } from "../../utils/format";

const MEDALS = [colors.ribbon, colors.silver, colors.bronze];

export function RankingRow({ entry, unit }: { entry: RankingEntry; unit: string }): ReactElement {
  const { place, score, user, car } = entry;
  const navigation = useAppNavigation();
  const openCar = useOpenCar();
  const isOwn = useAccount().userId === user.id;
  const title = car ? carTitle(car) : user.handle;
  const detail = car ? user.handle : countryName(user.country);
  const spoken = [`Place ${place}`, title, detail, plural(score, unit)];
  return (
    <Touchable
      aria-label={spoken.filter(Boolean).join(", ")}
      onPress={() => (car ? openCar(car) : navigation.push("Collector", { id: user.id }))}
      style={[styles.card, isOwn && styles.own]}
    >
      <View style={[styles.place, { backgroundColor: MEDALS[place - 1] }]}>
        <Text variant="smallStrong" maxFontSizeMultiplier={1.3}>
          {place}
        </Text>
      </View>
      {car ? (
        <PublicPhoto photoKey={car.photoKeys[0]} iconSize={24} style={styles.photo} />
      ) : (
        <Avatar user={user} size={44} />
      )}
      <View style={styles.words}>
        <Text variant="smallStrong" color="heading" numberOfLines={car ? 2 : 1}>
          {title}
        </Text>
        {detail ? (
          <Text variant="caption" color="secondary" numberOfLines={1}>
            {detail}
          </Text>
        ) : null}
      </View>
      <View style={styles.score}>
        <Text variant="strong" color="accent" maxFontSizeMultiplier={1.3}>
          {formatCount(score)}
        </Text>
        <Text variant="caption" color="secondary" maxFontSizeMultiplier={1.3}>
          {score === 1 ? unit : `${unit}s`}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    ...cardLook,
    marginBottom: spacing.sm,
    padding: spacing.sm,
    paddingRight: spacing.md,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    borderWidth: 1,
    borderColor: colors.card,
  },
  own: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  place: {
    width: 30,
    height: 30,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 15,
  },
  photo: { width: 68, height: 56, borderRadius: radii.control },
  words: { flex: 1, marginLeft: spacing.xs, gap: 2 },
  score: { alignItems: "flex-end" },
});
