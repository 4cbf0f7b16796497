import type { ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Button } from "../../components/Button";
import { Logo } from "../../components/Logo";
import { Notice } from "../../components/Notice";
import { Text } from "../../components/Text";
import { colors, column, spacing, TOUCH_TARGET, typography } from "../../constants/theme";
import type { Departure } from "../../services/account";
import { MinimumAge } from "../settings/MinimumAge";
import { PolicyLinks } from "../settings/PolicyLinks";

const FAREWELLS: Partial<Record<Departure, string>> = {
  refused: "You were signed out. Sign in again, and any cars still waiting will upload.",
  deleted: "Your account has been deleted.",
};

interface WelcomeScreenProps {
  departure: Departure | undefined;
  onSignIn(): void;
}

export function WelcomeScreen({ departure, onSignIn }: WelcomeScreenProps): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const farewell = departure && FAREWELLS[departure];
  return (
    <ScrollView
      style={styles.page}
      contentContainerStyle={[styles.content, { paddingBottom: bottom }]}
    >
      <View style={[styles.panel, { paddingTop: top + spacing.xxl }]}>
        <Logo size={132} />
        <Text variant="display" color="accent">
          Shelfpark
        </Text>
      </View>
      <View style={styles.words}>
        {farewell ? <Notice message={farewell} /> : null}
        <Text role="heading" variant="display" color="heading">
          A place for every car you collect
        </Text>
        <Text color="secondary">
          Catalog and value your diecast, see what others have found, and trade with them.
        </Text>
        <Button label="Sign in" onPress={onSignIn} style={styles.button} />
        <View style={styles.smallPrint}>
          <MinimumAge />
          <PolicyLinks />
        </View>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: colors.card },
  content: { flexGrow: 1 },
  panel: {
    flexGrow: 1,
    padding: spacing.xxl,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.lg,
    backgroundColor: colors.field,
  },
  words: { ...column, padding: spacing.xxl, paddingBottom: 0, gap: spacing.md },
  button: { marginTop: spacing.md },
  // Its room is kept from the start, so that the button above doesn't move under a thumb.
  smallPrint: { minHeight: typography.caption.lineHeight + TOUCH_TARGET },
});
