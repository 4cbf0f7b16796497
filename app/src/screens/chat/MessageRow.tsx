import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { IconButton } from "../../components/IconButton";
import { Text } from "../../components/Text";
import { Touchable } from "../../components/Touchable";
import { colors, radii, spacing, TOUCH_TARGET } from "../../constants/theme";
import type { Line } from "../../services/chat/timeline";
import { useOutbox } from "../../services/chat/useOutbox";
import { Bubble } from "./Bubble";
import { dayLabel } from "./dayLabel";

function Failure({ id, failure }: Pick<Line, "id" | "failure">): ReactElement {
  const { retry, discard } = useOutbox();
  return (
    <View style={[styles.line, styles.own]}>
      <Touchable onPress={() => retry(id)} style={styles.retry}>
        <Text variant="smallStrong" color="danger" style={styles.reason}>
          Not sent — tap to retry
        </Text>
        <Text variant="caption" color="secondary" style={styles.reason}>
          {failure}
        </Text>
      </Touchable>
      <IconButton
        icon="trash-outline"
        label="Delete unsent message"
        color="secondary"
        onPress={() => discard(id)}
      />
    </View>
  );
}

/** Takes a line's fields one by one, so that a new message redraws no other. */
export const MessageRow = memo(function MessageRow({
  onReport,
  ...line
}: Line & { onReport?(id: string): void }): ReactElement {
  const isOwn = line.delivery !== undefined;
  return (
    <View style={styles.row}>
      {line.startsDay && (
        <View style={styles.day}>
          <Text variant="caption" color="secondary">
            {dayLabel(line.createdAt)}
          </Text>
        </View>
      )}
      <View style={[styles.line, isOwn && styles.own]}>
        <Bubble line={line} />
        {onReport && !isOwn && !line.removed && (
          <IconButton
            icon="flag-outline"
            label={`Report: ${line.text ?? "photo"}`}
            color="accent"
            onPress={() => onReport(line.id)}
          />
        )}
      </View>
      {line.delivery === "failed" && <Failure id={line.id} failure={line.failure} />}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.xs },
  day: {
    alignSelf: "center",
    marginTop: spacing.sm,
    marginBottom: spacing.lg,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.hairline,
  },
  line: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  own: { justifyContent: "flex-end" },
  retry: { flexShrink: 1, minHeight: TOUCH_TARGET, justifyContent: "center" },
  reason: { textAlign: "right" },
});
