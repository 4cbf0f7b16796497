import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "../../components/Text";
import { Touchable } from "../../components/Touchable";
import { spacing, TOUCH_TARGET, typography } from "../../constants/theme";
import { MinimumAge } from "../settings/MinimumAge";
import { usePolicyLinks } from "../settings/usePolicyLinks";

export function SmallPrint(): ReactElement {
  const links = usePolicyLinks();
  return (
    <View style={styles.print}>
      <MinimumAge />
      <View style={styles.links}>
        {links.map(({ title, open }) => (
          <Touchable key={title} role="link" onPress={open} style={styles.link}>
            <Text variant="label" color="accent">
              {title}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Its room is kept from the start, so that the button above doesn't move under a thumb.
  print: { minHeight: typography.caption.lineHeight + TOUCH_TARGET },
  links: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center" },
  link: { minHeight: TOUCH_TARGET, paddingHorizontal: spacing.md, justifyContent: "center" },
});
