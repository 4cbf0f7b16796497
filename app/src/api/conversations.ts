import { routes, type Conversation, type Page } from "@shelfpark/contract";
import { useQuery, type InfiniteData } from "@tanstack/react-query";
import { useRef } from "react";
import { useAccount, useApi } from "../services/account";
import { wait } from "../utils/wait";
import { usePages, type PagedQuery } from "./pages";
import { useSocketEvent } from "./socketEvents";

const BURST_MS = 200;
const queryKey = ["conversations"];
const listKey = [...queryKey, "list"];

export function useConversations(): PagedQuery<Conversation> {
  const api = useApi();
  return usePages(
    listKey,
    (cursor, signal) => api.call(routes.listConversations, { query: { cursor }, signal }),
    { staleTime: 0 },
  );
}

/** What the list knows of a conversation, to show while that loads. */
export function useListedConversation(id: string | undefined): Conversation | undefined {
  const list = useAccount().queryClient.getQueryData<InfiniteData<Page<Conversation>>>(listKey);
  return list?.pages.flatMap(({ items }) => items).find((listed) => listed.id === id);
}

export function useUnreadMessageCount(): number {
  const api = useApi();
  const { data } = useQuery({
    queryKey: [...queryKey, "unread"],
    queryFn: ({ signal }) => api.call(routes.countUnreadMessages, { signal }),
  });
  return data?.count ?? 0;
}

/** The server does the counting, so that all of a user's devices agree. */
export function useLiveConversations(): void {
  const { queryClient, userId } = useAccount();
  const changes = useRef(0);

  /** One refetch at a time, and one more for whatever happened during it. */
  async function refresh(): Promise<void> {
    if (++changes.current > 1) return;
    while (changes.current > 0) {
      const covered = changes.current;
      // A first load that is on its way may be from before the change.
      await queryClient.cancelQueries({ queryKey });
      await Promise.all([queryClient.invalidateQueries({ queryKey }), wait(BURST_MS)]);
      changes.current -= covered;
    }
  }

  useSocketEvent("connected", refresh);
  useSocketEvent("message.new", refresh);
  useSocketEvent("conversation.changed", refresh);
  useSocketEvent("read", (receipt) => receipt.userId === userId && refresh());
}
