import { Card } from "@shelfpark/app/src/components/Card";
import { Logo } from "@shelfpark/app/src/components/Logo";
import { Text } from "@shelfpark/app/src/components/Text";
import { colors } from "@shelfpark/app/src/constants/theme";
import type { AdSlot } from "@shelfpark/app/src/services/appServices";
import { StyleSheet, View } from "react-native";

const PITCHES = [
  "Subscribers post without limit, and see no ads.",
  "Got a spreadsheet? Import your whole collection.",
  "Wish for a car, and hear when it goes on sale.",
];

/** Stands in for an ad network's native ad. */
export const HouseAd: AdSlot = ({ position }) => (
  <Card role="group" aria-label="Ad" style={styles.card}>
    <Logo size={48} />
    <View style={styles.words}>
      <Text variant="badge" color="secondary">
        Ad · Shelfpark
      </Text>
      <Text variant="strong" color="heading">
        {PITCHES[position % PITCHES.length]}
      </Text>
    </View>
  </Card>
);

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    borderLeftWidth: 4,
    borderLeftColor: colors.accent,
  },
  words: { flex: 1, gap: 2 },
});
