import type { Conversation } from "@shelfpark/contract";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Avatar } from "../../components/Avatar";
import { Text } from "../../components/Text";
import { Touchable } from "../../components/Touchable";
import { spacing, TOUCH_TARGET } from "../../constants/theme";
import { useAppNavigation } from "../../navigation/types";

/** The other member, in the red header. A tap opens their profile, while that can be seen. */
export function ChatTitle({ conversation }: { conversation: Conversation }): ReactElement {
  const { title, other, readOnly } = conversation;
  const navigation = useAppNavigation();
  const member = (
    <>
      <Avatar user={other} size={36} />
      <Text
        role="heading"
        variant="strong"
        color="onAccent"
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
        style={styles.handle}
      >
        {title}
      </Text>
    </>
  );
  return other && !readOnly ? (
    <Touchable onPress={() => navigation.push("Collector", { id: other.id })} style={styles.member}>
      {member}
    </Touchable>
  ) : (
    <View style={styles.member}>{member}</View>
  );
}

const styles = StyleSheet.create({
  member: { minHeight: TOUCH_TARGET, flexDirection: "row", alignItems: "center", gap: spacing.sm },
  handle: { flexShrink: 1 },
});
