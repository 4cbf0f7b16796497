import { ranksCars, type Ranking, type RankingQuery, type RankingType } from "@shelfpark/contract";
import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useRanking } from "../../api/rankings";
import { useRefetchOnFocus } from "../../api/useRefetchOnFocus";
import { EmptyState } from "../../components/EmptyState";
import { QueryView } from "../../components/QueryView";
import { Text } from "../../components/Text";
import { usePullToRefresh } from "../../components/usePullToRefresh";
import { spacing } from "../../constants/theme";
import { formatAge, formatCount, plural } from "../../utils/format";
import { RankingRow } from "./RankingRow";

const WORDS: Record<RankingType, { unit: string; wayIn: string }> = {
  accounts: { unit: "follower", wayIn: "It takes one follower to get on this list." },
  liked_30_days: { unit: "like", wayIn: "It takes one recent like to get a car on this list." },
  liked_all_time: { unit: "like", wayIn: "It takes one like to get a car on this list." },
  manufacturer: { unit: "car", wayIn: "Post a car by this manufacturer to get on this list." },
};

function freshness({ computedAt }: Ranking): string {
  return `Updated every hour${computedAt ? ` · ${formatAge(computedAt)}` : ""}`;
}

function OwnPlace({ ranking, type }: { ranking: Ranking; type: RankingType }): ReactElement {
  const { own } = ranking;
  const subject = ranksCars(type) ? "Your best car is" : "You're";
  return (
    <View style={styles.ownPlace}>
      <Text role="heading" variant="strong" color="heading">
        {own
          ? `${subject} #${formatCount(own.place)} with ${plural(own.score, WORDS[type].unit)}`
          : "You're not ranked yet"}
      </Text>
      {!own && <Text variant="small">{WORDS[type].wayIn}</Text>}
      <Text variant="caption" color="secondary">
        {freshness(ranking)}
      </Text>
    </View>
  );
}

export function RankingList({ query }: { query: RankingQuery }): ReactElement {
  const ranking = useRanking(query);
  const refreshControl = usePullToRefresh(ranking.refetch);
  const { unit, wayIn } = WORDS[query.type];
  useRefetchOnFocus(ranking);
  return (
    <QueryView query={ranking}>
      {(shown) => (
        <FlashList
          data={shown.items}
          tabIndex={0}
          keyExtractor={({ place }) => String(place)}
          renderItem={({ item }) => <RankingRow entry={item} unit={unit} />}
          ListHeaderComponent={
            shown.items.length > 0 ? <OwnPlace ranking={shown} type={query.type} /> : null
          }
          ListEmptyComponent={
            <EmptyState
              icon="trophy-outline"
              title="First place is open"
              hint={`${wayIn}\n${freshness(shown)}`}
            />
          }
          refreshControl={refreshControl}
          contentContainerStyle={styles.content}
        />
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg, paddingTop: spacing.sm },
  ownPlace: { marginBottom: spacing.md, gap: 2 },
});
