import type { RankingType } from "@shelfpark/contract";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Chip, ChipWrap } from "../../components/Chip";
import { EmptyState } from "../../components/EmptyState";
import { ManufacturerField } from "../../components/fields/ManufacturerField";
import { spacing } from "../../constants/theme";
import { RankingList } from "./RankingList";
import { Segments } from "./Segments";
import { useRankedManufacturer } from "./useRankedManufacturer";

const SEGMENTS = {
  accounts: "Top accounts",
  liked: "Most liked",
  manufacturer: "Largest collections",
};
const PERIODS = [
  { type: "liked_30_days", label: "Last 30 days" },
  { type: "liked_all_time", label: "All time" },
] as const;

function MostLiked(): ReactElement {
  const [period, setPeriod] = useState<RankingType>("liked_30_days");
  return (
    <>
      <View role="radiogroup" aria-label="Period" style={styles.narrowing}>
        <ChipWrap>
          {PERIODS.map(({ type, label }) => (
            <Chip
              key={type}
              exclusive
              label={label}
              selected={type === period}
              onPress={() => setPeriod(type)}
            />
          ))}
        </ChipWrap>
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
        <EmptyState
          icon="trophy-outline"
          title="Who has the most?"
          hint="Choose a manufacturer to see its largest collections."
        />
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
