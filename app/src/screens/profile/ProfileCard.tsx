import type { Me } from "@shelfpark/contract";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Avatar } from "../../components/Avatar";
import { Card } from "../../components/Card";
import { Icon } from "../../components/Icon";
import { CollectorCounts } from "../../components/social/CollectorCounts";
import { Text } from "../../components/Text";
import { Touchable } from "../../components/Touchable";
import { colors, spacing } from "../../constants/theme";
import { useAppNavigation } from "../../navigation/types";
import { countryName } from "../../utils/format";

export function ProfileCard({ me }: { me: Me }): ReactElement {
  const navigation = useAppNavigation();
  const country = countryName(me.country);
  return (
    <Card>
      <Touchable
        aria-label={`${me.handle}, view public profile`}
        onPress={() => navigation.navigate("Collector", { id: me.id })}
        style={styles.identity}
      >
        <Avatar solid user={me} size={70} />
        <View style={styles.words}>
          <Text variant="title" color="heading" numberOfLines={1} adjustsFontSizeToFit>
            {me.handle}
          </Text>
          {country !== undefined && (
            <Text variant="small" color="secondary">
              {country}
            </Text>
          )}
          <Text variant="label" color="accent">
            View public profile
          </Text>
        </View>
        <Icon name="chevron-forward" size={18} color="secondary" />
      </Touchable>
      <CollectorCounts user={me} />
    </Card>
  );
}

const styles = StyleSheet.create({
  identity: {
    paddingBottom: spacing.lg,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
  words: { flex: 1 },
});
