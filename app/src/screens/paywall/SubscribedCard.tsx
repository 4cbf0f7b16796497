import type { Me } from "@shelfpark/contract";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Card } from "../../components/Card";
import { Icon } from "../../components/Icon";
import { Text } from "../../components/Text";
import { spacing } from "../../constants/theme";
import { formatDate, plural } from "../../utils/format";

export function SubscribedCard({ me }: { me: Me }): ReactElement {
  return (
    <Card style={styles.card}>
      <Icon name="checkmark-circle" size={60} color="success" />
      <Text role="heading" variant="title" color="heading" centered>
        You're subscribed
      </Text>
      <Text centered>{plural(me.postCount, "post")} so far, and no limit.</Text>
      {me.subscriptionRenewsAt ? (
        <Text variant="small" color="secondary" centered>
          This period runs until {formatDate(me.subscriptionRenewsAt)}. If you bought it in a store,
          you can change or cancel it there.
        </Text>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center", gap: spacing.sm, paddingVertical: spacing.xxl },
});
