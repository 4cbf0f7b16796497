import type { LineNote } from "@shelfpark/contract";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Text } from "../../components/Text";
import { FirstLines } from "./FirstLines";

/** Lines that make no car, each with its reason. */
export function LineNotes({ title, notes }: { title: string; notes: LineNote[] }): ReactElement {
  return (
    <FirstLines
      title={title}
      items={notes}
      shown={3}
      renderItem={({ line, text, reason }) => (
        <View>
          <Text variant="smallStrong" numberOfLines={1}>
            Line {line}: {text}
          </Text>
          <Text variant="small">{reason}</Text>
        </View>
      )}
    />
  );
}
