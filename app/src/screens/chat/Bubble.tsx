import type { CarCard } from "@shelfpark/contract";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useOpenCar } from "../../api/cars";
import { Icon, type IconName } from "../../components/Icon";
import { PublicPhoto } from "../../components/social/PublicPhoto";
import { Text } from "../../components/Text";
import { Touchable } from "../../components/Touchable";
import { colors, radii, spacing, TOUCH_TARGET } from "../../constants/theme";
import { absenceOf, type Delivery, type Line } from "../../services/chat/timeline";
import { formatTime } from "../../utils/format";
import { BubblePhoto } from "./BubblePhoto";

const DELIVERIES: Record<Delivery, { label: string; icon: IconName }> = {
  sending: { label: "Sending", icon: "time-outline" },
  failed: { label: "Failed", icon: "alert-circle-outline" },
  sent: { label: "Sent", icon: "checkmark" },
  read: { label: "Read", icon: "checkmark-done" },
};

function QuotedCar({ car }: { car: CarCard }): ReactElement {
  const openCar = useOpenCar();
  return (
    <Touchable aria-label={`About ${car.title}`} onPress={() => openCar(car)} style={styles.car}>
      <PublicPhoto photoKey={car.photoKey ?? undefined} iconSize={20} style={styles.carPhoto} />
      <Text variant="label" numberOfLines={1} style={styles.carTitle}>
        {car.title}
      </Text>
    </Touchable>
  );
}

export function Bubble({ line }: { line: Line }): ReactElement {
  const absence = absenceOf(line);
  if (absence) {
    return (
      <View style={[styles.bubble, styles.absent]}>
        <Text variant="small" color="secondary" style={styles.absence}>
          {absence}
        </Text>
      </View>
    );
  }

  const delivery = line.delivery && DELIVERIES[line.delivery];
  const hasPhoto = Boolean(line.image ?? line.photoKey);
  const time = formatTime(line.createdAt);
  return (
    <View
      style={[styles.bubble, delivery ? styles.own : styles.theirs, hasPhoto && styles.withPhoto]}
    >
      {line.car && <QuotedCar car={line.car} />}
      {hasPhoto && <BubblePhoto image={line.image} photoKey={line.photoKey} />}
      <View style={styles.words}>
        {line.text ? (
          <Text selectable color={delivery ? "onAccent" : "heading"} style={styles.text}>
            {line.text}
          </Text>
        ) : null}
        <View style={styles.foot}>
          <Text variant="caption" color={delivery ? "onAccent" : "secondary"}>
            {delivery ? `${time} · ${delivery.label}` : time}
          </Text>
          {delivery && <Icon name={delivery.icon} size={14} color="onAccent" />}
        </View>
      </View>
    </View>
  );
}

const inset = { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs };

const styles = StyleSheet.create({
  bubble: {
    maxWidth: "80%",
    padding: spacing.xs,
    borderWidth: 1,
    borderColor: colors.skeleton,
    borderRadius: radii.dialog,
  },
  own: {
    borderBottomRightRadius: radii.tag,
    borderColor: colors.accent,
    backgroundColor: colors.accent,
  },
  theirs: { borderBottomLeftRadius: radii.tag, backgroundColor: colors.card },
  withPhoto: { width: 250 },
  absent: { borderStyle: "dashed", borderColor: colors.border },
  absence: { ...inset, fontStyle: "italic" },
  // The time shares a short text's line, and goes under a longer one.
  words: {
    ...inset,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "flex-end",
    columnGap: spacing.sm,
  },
  text: { maxWidth: "100%" },
  foot: { marginLeft: "auto", flexDirection: "row", alignItems: "center", gap: spacing.xs },
  car: {
    flexDirection: "row",
    alignItems: "center",
    overflow: "hidden",
    borderRadius: radii.card,
    backgroundColor: colors.field,
  },
  carPhoto: { width: TOUCH_TARGET, height: TOUCH_TARGET },
  carTitle: { flexShrink: 1, paddingHorizontal: spacing.sm },
});
