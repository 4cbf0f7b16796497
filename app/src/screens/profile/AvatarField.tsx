import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Avatar } from "../../components/Avatar";
import { Button } from "../../components/Button";
import { usePhotoChooser } from "../../components/usePhotoChooser";

interface AvatarFieldProps {
  uri: string | null;
  /** Its initial stands in for a photo. */
  handle: string;
  onChange(uri: string | null): void;
}

export function AvatarField({ uri, handle, onChange }: AvatarFieldProps): ReactElement {
  const chooser = usePhotoChooser({ limit: 1, onPicked: ([picked = null]) => onChange(picked) });
  return (
    <View style={styles.field}>
      <Avatar user={{ handle, avatarUrl: uri }} size={96} />
      <View style={styles.buttons}>
        <Button
          variant="text"
          label={uri ? "Change photo" : "Add a photo"}
          busy={chooser.busy}
          onPress={chooser.open}
        />
        {uri !== null && <Button variant="text" label="Remove" onPress={() => onChange(null)} />}
      </View>
      {chooser.sheets}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { alignItems: "center" },
  buttons: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center" },
});
