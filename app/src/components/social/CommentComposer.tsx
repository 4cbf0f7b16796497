import { newCommentSchema } from "@shelfpark/contract";
import { randomUUID } from "expo-crypto";
import { useState, type ReactElement } from "react";
import { useAddComment } from "../../api/comments";
import { Composer } from "../Composer";

interface Draft {
  text: string;
  /** Kept from a send that may have arrived, so that sending the same text again doubles nothing. */
  id?: string;
}

const BLANK: Draft = { text: "" };

export function CommentComposer({ carId }: { carId: string }): ReactElement {
  const addComment = useAddComment(carId);
  const [draft, setDraft] = useState(BLANK);

  async function send(): Promise<void> {
    const comment = { id: draft.id ?? randomUUID(), text: draft.text };
    setDraft(comment);
    await addComment(comment);
    // What was typed while it was on its way stays.
    setDraft(({ text }) => ({ text: text.replace(comment.text, "") }));
  }

  return (
    <Composer
      label="Add a comment"
      schema={newCommentSchema.shape.text}
      value={draft.text}
      onChangeText={(text) => setDraft({ text })}
      onSend={send}
    />
  );
}
