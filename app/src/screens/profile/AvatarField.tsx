import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { Avatar } from "../../components/Avatar";
import { Button } from "../../components/Button";
import { Icon } from "../../components/Icon";
import { Text } from "../../components/Text";
import { Touchable } from "../../components/Touchable";
import { usePhotoChooser } from "../../components/usePhotoChooser";
import { centered, colors, shadow, spacing } from "../../constants/theme";

interface AvatarFieldProps {
  uri: string | null;
  /** Its initial stands in for a photo. */
  handle: string;
  onChange(uri: string | null): void;
}

export function AvatarField({ uri, handle, onChange }: AvatarFieldProps): ReactElement {
  const chooser = usePhotoChooser({ limit: 1, onPicked: ([picked = null]) => onChange(picked) });
  const label = uri ? "Change photo" : "Add a photo";
  return (
    <View style={styles.field}>
      <Touchable
        aria-label={label}
        aria-busy={chooser.busy}
        disabled={chooser.busy}
        onPress={chooser.open}
        style={styles.chooser}
      >
        <View>
          <Avatar solid user={{ handle, avatarUrl: uri }} size={96} />
          <View style={styles.camera}>
            {chooser.busy ? (
              <ActivityIndicator color={colors.accent} aria-hidden />
            ) : (
              <Icon name="camera-outline" size={18} />
            )}
          </View>
        </View>
        <Text variant="smallStrong" color="accent">
          {label}
        </Text>
      </Touchable>
      {uri !== null && <Button variant="link" label="Remove" onPress={() => onChange(null)} />}
      {chooser.sheets}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { alignItems: "center" },
  chooser: { alignItems: "center", gap: spacing.sm },
  camera: {
    ...centered,
    ...shadow,
    position: "absolute",
    right: -2,
    bottom: -2,
    width: 32,
    height: 32,
    borderRadius: 16,
    backgroundColor: colors.card,
  },
});
