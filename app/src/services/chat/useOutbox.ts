import { useToast } from "../../components/Toast";
import { useAccount } from "../account";
import { useStoredState } from "../storage/useStoredState";
import { addUnsent, OUTBOX, replaceUnsent, type UnsentMessage } from "./outbox";

interface Outbox {
  /** Of every conversation, oldest first. */
  unsent: UnsentMessage[];
  add(messages: UnsentMessage[]): Promise<void>;
  retry(id: string): Promise<void>;
  discard(id: string): Promise<void>;
}

export function useOutbox(): Outbox {
  const { values } = useAccount();
  const { showError } = useToast();
  const [unsent] = useStoredState<UnsentMessage[]>(OUTBOX, []);
  return {
    unsent,
    add: (messages) => addUnsent(values, messages).catch(showError),
    retry: (id) =>
      replaceUnsent(values, id, (it) => ({ ...it, failure: undefined })).catch(showError),
    discard: (id) => replaceUnsent(values, id, () => []).catch(showError),
  };
}
