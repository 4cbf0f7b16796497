import { newCommentSchema } from "@shelfpark/contract";
import { randomUUID } from "expo-crypto";
import type { ReactElement } from "react";
import { useAddComment } from "../../api/comments";
import { useStoredState } from "../../services/storage/useStoredState";
import { Composer } from "../Composer";

interface Draft {
  text: string;
  /** Kept from a send that may have arrived, so that sending the same text again doubles nothing. */
  id?: string;
}

function draftOf(text: string | undefined): Draft | undefined {
  return text ? { text } : undefined;
}

interface CommentComposerProps {
  carId: string;
  onFocusChange(isFocused: boolean): void;
}

export function CommentComposer({ carId, onFocusChange }: CommentComposerProps): ReactElement {
  const addComment = useAddComment(carId);
  const [draft, setDraft] = useStoredState<Draft | undefined>(`commentDraft:${carId}`, undefined);
  const text = draft?.text ?? "";

  async function send(): Promise<void> {
    const comment = { id: draft?.id ?? randomUUID(), text };
    await setDraft(comment);
    await addComment(comment);
    // What was typed while it was on its way stays.
    await setDraft((latest) => draftOf(latest?.text.replace(text, "")));
  }

  return (
    <Composer
      label="Add a comment"
      schema={newCommentSchema.shape.text}
      value={text}
      onChangeText={(typed) => setDraft(draftOf(typed))}
      onSend={send}
      onFocusChange={onFocusChange}
    />
  );
}
