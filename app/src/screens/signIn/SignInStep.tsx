import type { ReactElement, ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Logo } from "../../components/Logo";
import { Screen } from "../../components/Screen";
import { ScrollBody } from "../../components/ScrollBody";
import { Text } from "../../components/Text";
import { spacing } from "../../constants/theme";

/** Below this height, the logo would push the button under the keyboard. */
const ROOM_FOR_LOGO = 780;

interface SignInStepProps {
  headline: string;
  lead: ReactNode;
  children: ReactNode;
}

export function SignInStep({ headline, lead, children }: SignInStepProps): ReactElement {
  const { height } = useWindowDimensions();
  return (
    <Screen title="Sign in" background="card">
      <ScrollBody contentContainerStyle={styles.content}>
        {height >= ROOM_FOR_LOGO && <Logo size={56} />}
        <View style={styles.words}>
          <Text role="heading" variant="display" color="heading">
            {headline}
          </Text>
          <Text color="secondary">{lead}</Text>
        </View>
        {children}
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.xxl },
  words: { gap: spacing.sm },
});
