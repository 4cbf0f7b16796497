import type { ReportGroup } from "@shelfpark/contract";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Avatar } from "../../components/Avatar";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { Notice } from "../../components/Notice";
import { Text } from "../../components/Text";
import { Touchable } from "../../components/Touchable";
import { TARGET_NOUNS } from "../../constants/reportTargets";
import { spacing, TOUCH_TARGET } from "../../constants/theme";
import { useAppNavigation } from "../../navigation/types";
import { formatAge, plural } from "../../utils/format";
import { ReportedCopy } from "./ReportedCopy";
import { Verdict } from "./Verdict";

interface ReportCardProps {
  group: ReportGroup;
  onRemove(): void;
  onDismiss(): Promise<void>;
}

/** What some collectors said, under a label. */
function Remarks({
  label,
  lines,
}: {
  label: string;
  lines: { handle: string; text: string }[];
}): ReactElement | null {
  if (lines.length === 0) return null;
  return (
    <View style={styles.remarks}>
      <Text variant="small" color="secondary">
        {label}
      </Text>
      {lines.map(({ handle, text }, index) => (
        <Text key={index} variant="small">
          <Text variant="smallStrong" color="heading">
            {handle}:
          </Text>{" "}
          {text}
        </Text>
      ))}
    </View>
  );
}

export function ReportCard({ group, onRemove, onDismiss }: ReportCardProps): ReactElement {
  const navigation = useAppNavigation();
  const { author, targetType, parentTitle } = group;
  const kind = `Reported ${TARGET_NOUNS[targetType]}`;
  return (
    <Card role="group" aria-label={`${kind}, ${author.handle}`}>
      <Touchable
        onPress={() => navigation.push("Collector", { id: author.id })}
        style={styles.author}
      >
        <Avatar user={author} size={TOUCH_TARGET} />
        <View style={styles.names}>
          <Text variant="strong" color="heading" numberOfLines={1}>
            {author.handle}
          </Text>
          <Text
            variant="caption"
            color="secondary"
          >{`${kind} · ${formatAge(group.createdAt)}`}</Text>
        </View>
      </Touchable>
      {parentTitle !== null && (
        <Text variant="small" color="secondary">
          {targetType === "reply" ? `In the thread “${parentTitle}”` : `On ${parentTitle}`}
        </Text>
      )}
      <Remarks label="Earlier in the conversation" lines={group.earlierMessages} />
      {group.copies.map((copy, index) => (
        <ReportedCopy key={`${group.id} ${index}`} {...copy} isEdit={index > 0} />
      ))}
      {group.targetDeleted && <Notice message="This has been deleted since it was reported." />}
      <Remarks
        label={plural(group.reportCount, "report")}
        lines={group.reports.map(({ reporterHandle, reason }) => ({
          handle: reporterHandle,
          text: reason,
        }))}
      />
      {/* The list recycles its cards, and a button must not stay busy for the next report. */}
      {group.targetDeleted ? (
        <Button key={group.id} variant="outlined" label="Close report" onPress={onDismiss} />
      ) : (
        <Verdict
          key={group.id}
          decline={{ label: "Dismiss", onPress: onDismiss }}
          act={{ label: targetType === "user" ? "Suspend" : "Remove", onPress: onRemove }}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  author: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  names: { flex: 1 },
  remarks: { gap: spacing.xs },
});
