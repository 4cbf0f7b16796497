import { FlashList } from "@shopify/flash-list";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "../../components/Button";
import { PageModal } from "../../components/PageModal";
import { spacing } from "../../constants/theme";
import type { Tally } from "../../services/stats/breakdowns";
import { formatCount } from "../../utils/format";
import { Bar, type BarProps } from "./Bar";
import { StatsCard } from "./StatsCard";

const FIRST_BARS = 6;

export function BarChart({ title, tallies }: { title: string; tallies: Tally[] }): ReactElement {
  const [showsAll, setShowsAll] = useState(false);
  const most = tallies[0]?.count ?? 1;
  const barOf = ({ label, count }: Tally): BarProps => ({
    label,
    figure: formatCount(count),
    share: count / most,
  });

  return (
    <StatsCard title={title}>
      {tallies.slice(0, FIRST_BARS).map((tally) => (
        <Bar key={tally.label} {...barOf(tally)} />
      ))}
      {tallies.length > FIRST_BARS && (
        <Button
          variant="link"
          label={`Show all ${tallies.length}`}
          onPress={() => setShowsAll(true)}
          style={styles.more}
        />
      )}
      {showsAll && (
        <PageModal title={title} onClose={() => setShowsAll(false)}>
          <FlashList
            data={tallies}
            tabIndex={0}
            renderItem={({ item }) => (
              <View style={styles.row}>
                <Bar {...barOf(item)} />
              </View>
            )}
            contentContainerStyle={styles.list}
          />
        </PageModal>
      )}
    </StatsCard>
  );
}

const styles = StyleSheet.create({
  more: { marginBottom: -spacing.sm },
  list: { padding: spacing.lg },
  row: { paddingBottom: spacing.md },
});
