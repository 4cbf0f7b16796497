import type { ReplyOrder } from "@shelfpark/contract";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Chip } from "../../components/Chip";
import { Text } from "../../components/Text";
import { spacing, TOUCH_TARGET } from "../../constants/theme";
import { plural } from "../../utils/format";

interface RepliesBarProps {
  count: number;
  order: ReplyOrder;
  onOrderChange(order: ReplyOrder): void;
}

export function RepliesBar({ count, order, onOrderChange }: RepliesBarProps): ReactElement {
  return (
    <View style={styles.bar}>
      <Text role="heading" variant="strong" color="heading">
        {count > 0 ? plural(count, "reply", "replies") : "No replies yet"}
      </Text>
      {count > 1 && (
        <Chip
          icon="swap-vertical"
          label={order === "asc" ? "Oldest first" : "Newest first"}
          onPress={() => onOrderChange(order === "asc" ? "desc" : "asc")}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: TOUCH_TARGET,
    marginHorizontal: spacing.lg,
    marginVertical: spacing.sm,
    flexDirection: "row",
    flexWrap: "wrap",
    alignContent: "center",
    alignItems: "center",
    justifyContent: "space-between",
  },
});
