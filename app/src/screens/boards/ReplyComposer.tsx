import {
  isThreadClosed,
  MAX_BOARD_PHOTOS,
  newReplySchema,
  type NewReply,
  type Thread,
} from "@shelfpark/contract";
import type { ReactElement } from "react";
import { ExplainedError } from "../../api/errors";
import { Composer } from "../../components/Composer";
import { Notice } from "../../components/Notice";
import { AttachedPhotos } from "../../components/social/AttachedPhotos";
import { usePhotoChooser } from "../../components/usePhotoChooser";
import { useCollection } from "../../services/collection/hooks";
import { usePostDraft } from "./usePostDraft";

interface ReplyComposerProps {
  thread: Thread;
  onSend(reply: NewReply): Promise<void>;
}

export function ReplyComposer({ thread, onSend }: ReplyComposerProps): ReactElement {
  const { keepPhoto } = useCollection();
  const draft = usePostDraft(`replyDraft/${thread.id}`);
  const { body, photoKeys } = draft.post;
  const room = MAX_BOARD_PHOTOS - photoKeys.length;
  const chooser = usePhotoChooser({
    limit: room,
    async onPicked(uris) {
      const added = await Promise.all(uris.map((uri) => keepPhoto(uri)));
      await draft.changePhotos((keys) => [...keys, ...added]);
    },
  });

  async function send(): Promise<void> {
    if (chooser.busy) throw new ExplainedError("Send it again once your photos show.");
    if (!body.trim()) throw new ExplainedError("Add a few words to go with your photos.");
    await draft.send(({ title, ...reply }) => onSend(reply));
  }

  if (isThreadClosed(thread)) {
    return <Notice icon="lock-closed-outline" message="This thread takes no more replies." />;
  }
  return (
    <>
      <AttachedPhotos
        photoKeys={photoKeys}
        isAdding={chooser.busy}
        onRemove={(key) => draft.changePhotos((keys) => keys.filter((other) => other !== key))}
      />
      <Composer
        label="Write a reply"
        schema={newReplySchema.shape.body}
        value={body}
        onChangeText={(typed) => draft.write({ body: typed })}
        hasAttachment={photoKeys.length > 0}
        onAddPhoto={room > 0 && !chooser.busy ? chooser.open : undefined}
        onSend={send}
      />
      {chooser.sheets}
    </>
  );
}
