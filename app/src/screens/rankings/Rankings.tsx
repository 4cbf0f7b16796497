import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { ChoiceChips } from "../../components/ChoiceChips";
import { EmptyState } from "../../components/EmptyState";
import { ManufacturerField } from "../../components/fields/ManufacturerField";
import { ScrollBody } from "../../components/ScrollBody";
import { spacing } from "../../constants/theme";
import { RankingList } from "./RankingList";
import { Segments } from "./Segments";
import { useRankedManufacturer } from "./useRankedManufacturer";

const SEGMENTS = {
  accounts: "Top accounts",
  liked: "Most liked",
  manufacturer: "Largest collections",
};
const PERIODS = { liked_30_days: "Last 30 days", liked_all_time: "All time" };

function MostLiked(): ReactElement {
  const [period, setPeriod] = useState<keyof typeof PERIODS>("liked_30_days");
  return (
    <>
      <View style={styles.narrowing}>
        <ChoiceChips label="Period" choices={PERIODS} value={period} onChange={setPeriod} />
      </View>
      <RankingList key={period} query={{ type: period }} />
    </>
  );
}

function LargestCollections(): ReactElement {
  const [manufacturer, choose] = useRankedManufacturer();
  return (
    <>
      <View style={styles.narrowing}>
        <ManufacturerField value={manufacturer} onChange={choose} />
      </View>
      {manufacturer ? (
        <RankingList key={manufacturer} query={{ type: "manufacturer", manufacturer }} />
      ) : (
        <ScrollBody>
          <EmptyState
            icon="trophy-outline"
            title="Who has the most?"
            hint="Choose a manufacturer to see its largest collections."
          />
        </ScrollBody>
      )}
    </>
  );
}

export function Rankings(): ReactElement {
  const [segment, setSegment] = useState<keyof typeof SEGMENTS>("accounts");
  return (
    <>
      <View style={styles.top}>
        <Segments label="Ranking" choices={SEGMENTS} value={segment} onChange={setSegment} />
      </View>
      {segment === "accounts" && <RankingList query={{ type: "accounts" }} />}
      {segment === "liked" && <MostLiked />}
      {segment === "manufacturer" && <LargestCollections />}
    </>
  );
}

const styles = StyleSheet.create({
  top: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.sm },
  narrowing: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
});
