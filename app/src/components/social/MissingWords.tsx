import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Text } from "../Text";

export const DELETED_USER = "Deleted user";

/** Stands where the words of a removed or deleted post were. */
export function MissingWords({ removed }: { removed: boolean }): ReactElement {
  return (
    <Text color="secondary" style={styles.words}>
      {removed ? "Removed by moderator" : "This post was deleted"}
    </Text>
  );
}

const styles = StyleSheet.create({ words: { fontStyle: "italic" } });
