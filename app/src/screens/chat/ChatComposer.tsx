import { messageTextSchema } from "@shelfpark/contract";
import type { ReactElement } from "react";
import { ActivityIndicator, ScrollView, StyleSheet, View } from "react-native";
import type { ChatTarget } from "../../api/chat";
import { CarPhoto } from "../../components/CarPhoto";
import { Composer } from "../../components/Composer";
import { Icon } from "../../components/Icon";
import { Notice } from "../../components/Notice";
import { Touchable } from "../../components/Touchable";
import { usePhotoChooser } from "../../components/usePhotoChooser";
import { colors, radii, spacing } from "../../constants/theme";
import { useMessageDraft } from "./useMessageDraft";

const PHOTOS_AT_ONCE = 6;
const READ_ONLY = "You can read this conversation, but no longer reply to it.";

interface ChatComposerProps {
  target: ChatTarget;
  carId?: string;
  readOnly?: boolean;
}

export function ChatComposer({ target, carId, readOnly }: ChatComposerProps): ReactElement {
  const draft = useMessageDraft(target, carId);
  const chooser = usePhotoChooser({ limit: PHOTOS_AT_ONCE, onPicked: draft.addPhotos });
  const hasPhotos = draft.photoKeys.length > 0;
  if (readOnly) return <Notice icon="lock-closed-outline" message={READ_ONLY} />;

  return (
    <>
      {(hasPhotos || chooser.busy) && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.photos}
        >
          {draft.photoKeys.map((key, index) => (
            <Touchable
              key={key}
              aria-label={`Remove photo ${index + 1}`}
              onPress={() => draft.removePhoto(key)}
            >
              <CarPhoto photoKey={key} size="thumb" style={styles.photo} />
              <View style={styles.cross}>
                <Icon name="close" size={16} color="onAccent" />
              </View>
            </Touchable>
          ))}
          {chooser.busy && (
            <ActivityIndicator aria-label="Adding" color={colors.accent} style={styles.photo} />
          )}
        </ScrollView>
      )}
      <Composer
        label="Message"
        value={draft.text}
        onChangeText={draft.setText}
        schema={messageTextSchema}
        hasAttachment={hasPhotos}
        onAddPhoto={chooser.open}
        onSend={draft.send}
      />
      {chooser.sheets}
    </>
  );
}

const styles = StyleSheet.create({
  photos: { gap: spacing.sm },
  photo: { width: 72, height: 72, borderRadius: radii.control },
  cross: {
    position: "absolute",
    top: spacing.xs,
    right: spacing.xs,
    width: 22,
    height: 22,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    backgroundColor: colors.scrim,
  },
});
