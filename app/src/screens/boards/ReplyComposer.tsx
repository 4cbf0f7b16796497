import {
  isThreadClosed,
  MAX_BOARD_PHOTOS,
  newReplySchema,
  type NewReply,
  type Thread,
} from "@shelfpark/contract";
import { useState, type ReactElement } from "react";
import { ActivityIndicator } from "react-native";
import { ExplainedError } from "../../api/errors";
import { Composer } from "../../components/Composer";
import { Notice } from "../../components/Notice";
import { usePhotoChooser } from "../../components/usePhotoChooser";
import { colors } from "../../constants/theme";
import { useCollection } from "../../services/collection/hooks";
import { DraftPhotos } from "./DraftPhotos";
import { usePostDraft } from "./usePostDraft";

interface ReplyComposerProps {
  thread: Thread;
  onSend(reply: NewReply): Promise<void>;
}

export function ReplyComposer({ thread, onSend }: ReplyComposerProps): ReactElement {
  const { keepPhoto } = useCollection();
  const draft = usePostDraft(`replyDraft/${thread.id}`);
  const [isPreparingPhoto, setPreparingPhoto] = useState(false);
  // This picks the first photos. From then on the strip shows, which adds its own.
  const chooser = usePhotoChooser({
    limit: MAX_BOARD_PHOTOS,
    async onPicked(uris) {
      const keys = await Promise.all(uris.map((uri) => keepPhoto(uri)));
      await draft.changePhotos(() => keys);
    },
  });
  const hasPhotos = draft.post.photoKeys.length > 0;

  async function send(): Promise<void> {
    if (chooser.busy || (hasPhotos && isPreparingPhoto)) {
      throw new ExplainedError("A photo is still being added.");
    }
    if (!draft.post.body.trim())
      throw new ExplainedError("Add a few words to go with your photos.");
    await draft.send(({ title, ...reply }) => onSend(reply));
  }

  if (isThreadClosed(thread)) {
    return <Notice icon="lock-closed-outline" message="This thread takes no more replies." />;
  }
  return (
    <>
      {chooser.busy && <ActivityIndicator aria-label="Adding photos" color={colors.accent} />}
      {hasPhotos && <DraftPhotos draft={draft} onBusyChange={setPreparingPhoto} />}
      <Composer
        label="Write a reply"
        schema={newReplySchema.shape.body}
        value={draft.post.body}
        onChangeText={(body) => draft.write({ body })}
        hasAttachment={hasPhotos}
        onAddPhoto={hasPhotos || chooser.busy ? undefined : chooser.open}
        onSend={send}
      />
      {chooser.sheets}
    </>
  );
}
