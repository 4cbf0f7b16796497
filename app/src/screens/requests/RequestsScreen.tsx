import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useSentRequests } from "../../api/manufacturerRequests";
import { Button } from "../../components/Button";
import { EmptyState } from "../../components/EmptyState";
import { QueryList } from "../../components/QueryList";
import { RefusedChange } from "../../components/RefusedChange";
import { Screen } from "../../components/Screen";
import { spacing } from "../../constants/theme";
import { useQueuedRequests } from "../../services/collection/hooks";
import { RequestManufacturerSheet } from "./RequestManufacturerSheet";
import { RequestRow } from "./RequestRow";

const noRequests = (
  <EmptyState
    icon="business-outline"
    title="No requests yet"
    hint="Missing a manufacturer? Ask for it, and follow your request here."
  />
);

export function RequestsScreen(): ReactElement {
  const queuedNames = [...new Set(useQueuedRequests())];
  const requests = useSentRequests(queuedNames);
  const [asking, setAsking] = useState(false);
  return (
    <Screen
      title="Your requests"
      footer={<Button label="Request a manufacturer" onPress={() => setAsking(true)} />}
    >
      <RefusedChange about="requests" />
      <QueryList
        query={requests}
        ListHeaderComponent={
          <>
            {queuedNames.map((name) => (
              <View key={name} style={styles.queued}>
                <RequestRow name={name} status="queued" />
              </View>
            ))}
          </>
        }
        renderItem={(request) => <RequestRow {...request} />}
        empty={queuedNames.length > 0 ? <></> : noRequests}
      />
      {asking && <RequestManufacturerSheet typed="" onClose={() => setAsking(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ queued: { marginBottom: spacing.md } });
