import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "../../components/Button";
import { Icon } from "../../components/Icon";
import { Text } from "../../components/Text";
import { spacing } from "../../constants/theme";

interface FileRowProps {
  name: string;
  detail: string;
  action: string;
  onPress(): void;
}

export function FileRow({ name, detail, action, onPress }: FileRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <Icon name="document-text-outline" size={28} color="secondary" />
      <View style={styles.words}>
        <Text color="heading" numberOfLines={1} ellipsizeMode="middle">
          {name}
        </Text>
        <Text variant="small" color="secondary">
          {detail}
        </Text>
      </View>
      <Button variant="link" label={action} spokenLabel={`${action} ${name}`} onPress={onPress} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  words: { flex: 1 },
});
