import { useOutbox } from "../../services/chat/useOutbox";
import { useUnsentCount } from "../../services/collection/hooks";
import { plural } from "../../utils/format";

/** What to tell someone who is about to sign out while the server still lacks something. */
export function useUnsentWarning(): string | undefined {
  const changes = useUnsentCount();
  const messages = useOutbox().unsent.length;
  if (changes + messages === 0) return undefined;
  const unsent = [changes && plural(changes, "change"), messages && plural(messages, "message")];
  return `You have ${unsent.filter(Boolean).join(" and ")} still to send. Whatever is unsent waits on this device until you sign in here again.`;
}
