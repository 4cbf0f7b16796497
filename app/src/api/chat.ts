import { routes, type Conversation, type Message, type Page } from "@shelfpark/contract";
import {
  noop,
  queryOptions,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useAccount } from "../services/account";
import { mergeMessages } from "../services/chat/timeline";
import type { ApiClient } from "./client";
import { useSocketEvent } from "./socketEvents";

const RECHECK_MS = 5 * 60_000;

/** One of the two is enough. */
export interface ChatTarget {
  conversationId?: string;
  /** The other member. */
  userId?: string;
}

export interface Chat extends Conversation {
  /** Oldest first. */
  messages: Message[];
  olderCursor: string | null;
}

export type OlderMessages = UseMutationResult<Page<Message>, Error, Chat>;

async function messagesAfter(api: ApiClient, id: string, after: number): Promise<Message[]> {
  const query = { after, limit: 100 };
  const { items, nextCursor } = await api.call(routes.listMessages, { params: { id }, query });
  return nextCursor ? [...items, ...(await messagesAfter(api, id, after + items.length))] : items;
}

/**
 * Catches up from the oldest message held, not the newest: one of them may have been removed, have
 * lost its car, or need a new address for its image.
 */
async function fetchChat(api: ApiClient, target: ChatTarget, held?: Chat): Promise<Chat> {
  const id = held?.id ?? target.conversationId;
  const [{ messages: newest, ...conversation }, caughtUp] = await Promise.all([
    id
      ? api.call(routes.getConversation, { params: { id } })
      : api.call(routes.startConversation, { body: { userId: target.userId ?? "" } }),
    held ? messagesAfter(api, held.id, (held.messages[0]?.seq ?? 1) - 1) : [],
  ]);
  const messages = mergeMessages(newest.items, caughtUp);
  return { ...conversation, messages, olderCursor: newest.nextCursor };
}

/** Keeps what arrived while the request was on its way. */
function mergeChats(held: Chat | undefined, fetched: Chat): Chat {
  if (!held) return fetched;
  return {
    ...fetched,
    messages: mergeMessages(held.messages, fetched.messages),
    otherReadSeq: Math.max(held.otherReadSeq, fetched.otherReadSeq),
    olderCursor: held.olderCursor,
  };
}

/** A conversation and its messages, kept up to date while mounted. */
export function useChat(target: ChatTarget): { query: UseQueryResult<Chat>; older: OlderMessages } {
  const { api, queryClient, userId } = useAccount();
  const queryKey = ["chat", target.userId ?? target.conversationId];
  const held = (): Chat | undefined => queryClient.getQueryData(queryKey);
  const options = queryOptions({
    queryKey,
    queryFn: () => fetchChat(api, target, held()).then((fetched) => mergeChats(held(), fetched)),
    staleTime: 0,
    refetchInterval: RECHECK_MS,
    // A closed chat hears no frames, so its copy is of no further use.
    gcTime: 0,
  });
  const query = useQuery(options);

  /** What happens during the first load may or may not be in it, so it waits for that. */
  function onceLoaded(act: () => unknown): void {
    if (held()) act();
    else queryClient.ensureQueryData(options).then(act, noop);
  }

  function update(conversationId: string, change: (chat: Chat) => Partial<Chat>): void {
    onceLoaded(() =>
      queryClient.setQueryData<Chat>(queryKey, (chat) =>
        chat?.id === conversationId ? { ...chat, ...change(chat) } : undefined,
      ),
    );
  }

  useSocketEvent("connected", () => onceLoaded(() => query.refetch()));
  useSocketEvent("conversation.changed", ({ conversationId }) =>
    onceLoaded(() => held()?.id === conversationId && query.refetch()),
  );
  useSocketEvent("error", ({ error }) => error.code === "read_only" && query.refetch());
  useSocketEvent("message.new", ({ message }) =>
    update(message.conversationId, (chat) => ({
      messages: mergeMessages(chat.messages, [message]),
    })),
  );
  useSocketEvent("read", ({ conversationId, userId: readerId, seq }) => {
    if (readerId === userId) return;
    update(conversationId, (chat) => ({ otherReadSeq: Math.max(chat.otherReadSeq, seq) }));
  });

  const older = useMutation({
    mutationFn: ({ id, olderCursor }: Chat) =>
      api.call(routes.listMessages, {
        params: { id },
        query: { cursor: olderCursor ?? undefined, limit: 50 },
      }),
    onSuccess: (page, { id }) =>
      update(id, (chat) => ({
        messages: mergeMessages(chat.messages, page.items),
        olderCursor: page.nextCursor,
      })),
  });

  return { query, older };
}
