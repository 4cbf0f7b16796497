import { useStoredState } from "../storage/useStoredState";
import { OUTBOX, type UnsentMessage } from "./outbox";

interface Outbox {
  /** Of every conversation, oldest first. */
  unsent: UnsentMessage[];
  add(messages: UnsentMessage[]): Promise<void>;
  retry(id: string): Promise<void>;
  discard(id: string): Promise<void>;
}

export function useOutbox(): Outbox {
  const [unsent, change] = useStoredState<UnsentMessage[]>(OUTBOX, []);
  return {
    unsent,
    add: (messages) => change((all) => [...all, ...messages]),
    retry: (id) =>
      change((all) => all.map((it) => (it.id === id ? { ...it, failure: undefined } : it))),
    discard: (id) => change((all) => all.filter((it) => it.id !== id)),
  };
}
