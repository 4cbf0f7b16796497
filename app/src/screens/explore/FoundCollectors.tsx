import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useCollectorSearch } from "../../api/explore";
import { Button } from "../../components/Button";
import { CollectorRow } from "../../components/social/CollectorRow";
import { Text } from "../../components/Text";
import { spacing } from "../../constants/theme";
import { plural } from "../../utils/format";

/** The collectors whose handle a search begins, above its cars. */
export function FoundCollectors({ q }: { q: string }): ReactElement | null {
  const { data: users, hasNextPage, fetchNextPage } = useCollectorSearch(q);
  if (!users?.length) return null;
  return (
    <View style={styles.section}>
      <Text role="heading" variant="smallStrong" color="secondary">
        Collectors
      </Text>
      {users.map((user) => (
        <CollectorRow key={user.id} user={user} detail={plural(user.carCount, "car")} />
      ))}
      {hasNextPage && (
        <Button
          variant="text"
          label="More collectors"
          onPress={() => fetchNextPage({ throwOnError: true })}
        />
      )}
      <Text role="heading" variant="smallStrong" color="secondary" style={styles.cars}>
        Cars
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  cars: { marginVertical: spacing.sm },
});
