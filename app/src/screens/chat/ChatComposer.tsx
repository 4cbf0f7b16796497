import { messageTextSchema } from "@shelfpark/contract";
import type { ReactElement } from "react";
import type { ChatTarget } from "../../api/chat";
import { Composer } from "../../components/Composer";
import { Notice } from "../../components/Notice";
import { AttachedPhotos } from "../../components/social/AttachedPhotos";
import { usePhotoChooser } from "../../components/usePhotoChooser";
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
  if (readOnly) return <Notice icon="lock-closed-outline" message={READ_ONLY} />;

  return (
    <>
      <AttachedPhotos
        photoKeys={draft.photoKeys}
        isAdding={chooser.busy}
        onRemove={draft.removePhoto}
      />
      <Composer
        label="Message"
        value={draft.text}
        onChangeText={draft.setText}
        schema={messageTextSchema}
        hasAttachment={draft.photoKeys.length > 0}
        onAddPhoto={chooser.open}
        onSend={draft.send}
      />
      {chooser.sheets}
    </>
  );
}
