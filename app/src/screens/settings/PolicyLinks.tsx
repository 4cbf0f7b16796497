import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "../../components/Text";
import { Touchable } from "../../components/Touchable";
import { spacing, TOUCH_TARGET } from "../../constants/theme";
import { usePolicyLinks } from "./usePolicyLinks";

/** Terms, Privacy and Support, as a line of small print. */
export function PolicyLinks(): ReactElement {
  return (
    <View style={styles.links}>
      {usePolicyLinks().map(({ title, open }) => (
        <Touchable key={title} role="link" onPress={open} style={styles.link}>
          <Text variant="label" color="accent">
            {title}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center" },
  link: { minHeight: TOUCH_TARGET, paddingHorizontal: spacing.md, justifyContent: "center" },
});
