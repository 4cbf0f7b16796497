import type { ChatTarget } from "../../api/chat";
import { useAccount } from "../../services/account";
import { useOutbox } from "../../services/chat/useOutbox";
import { useStoredState } from "../../services/storage/useStoredState";

interface Draft {
  text: string;
  photoKeys: string[];
}

interface MessageDraft extends Draft {
  setText(text: string): void;
  addPhotos(uris: string[]): Promise<void>;
  removePhoto(key: string): void;
  send(): void;
}

const BLANK: Draft = { text: "", photoKeys: [] };

/** A draft begun before its conversation was known stays under the other member until it is sent. */
function useDraftName({ conversationId, userId }: ChatTarget): string {
  const byMember = `chatDraft/${userId}`;
  const [begun] = useStoredState<Draft | undefined>(byMember, undefined);
  return begun || !conversationId ? byMember : `chatDraft/${conversationId}`;
}

/** What is being written, kept on the device. `carId` goes out with the first message only. */
export function useMessageDraft(target: ChatTarget, carId: string | undefined): MessageDraft {
  const { photos, newId } = useAccount().collection;
  const outbox = useOutbox();
  const name = useDraftName(target);
  const [draft = BLANK, store] = useStoredState<Draft | undefined>(name, undefined);
  const change = (by: (draft: Draft) => Partial<Draft>): Promise<void> =>
    store((current = BLANK) => ({ ...current, ...by(current) }));

  /** Each photo is a message of its own, and the text goes with the last. */
  function send(): void {
    const { text, photoKeys } = draft;
    const isCarQueued = outbox.unsent.some((message) => message.carId === carId);
    const parts = photoKeys.length > 0 ? photoKeys : [undefined];
    void outbox.add(
      parts.map((photoKey, index) => ({
        ...target,
        id: newId(),
        createdAt: new Date().toISOString(),
        photoKey,
        text: (index === parts.length - 1 && text.trim()) || undefined,
        carId: index === 0 && !isCarQueued ? carId : undefined,
      })),
    );
    void store(undefined);
  }

  return {
    ...draft,
    setText: (text) => change(() => ({ text })),
    async addPhotos(uris) {
      const keys = await Promise.all(uris.map((uri) => photos.keep(uri)));
      await change(({ photoKeys }) => ({ photoKeys: [...photoKeys, ...keys] }));
    },
    removePhoto: (key) =>
      change(({ photoKeys }) => ({ photoKeys: photoKeys.filter((other) => other !== key) })),
    send,
  };
}
