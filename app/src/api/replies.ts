import { routes, type NewReply, type Page, type Reply, type ReplyOrder } from "@shelfpark/contract";
import type { InfiniteData, QueryClient, QueryKey } from "@tanstack/react-query";
import { useAccount, useApi } from "../services/account";
import { boardsKey, threadKey } from "./boards";
import { updatePages, usePages, type PagedQuery } from "./pages";
import { readAfresh } from "./readAfresh";

type ReplyPages = InfiniteData<Page<Reply>>;

function repliesKey(threadId: string, order: ReplyOrder): QueryKey {
  return [...threadKey(threadId), order];
}

export function useReplies(threadId: string, order: ReplyOrder): PagedQuery<Reply> {
  const api = useApi();
  return usePages(
    repliesKey(threadId, order),
    (cursor, signal) =>
      api.call(routes.listReplies, { params: { id: threadId }, query: { cursor, order }, signal }),
    // A list that was kept would be read again on the next visit, page by page.
    { staleTime: 0, gcTime: 0 },
  );
}

function refreshAround(queryClient: QueryClient, threadId: string): void {
  const queryKey = threadKey(threadId);
  // A read that is already on its way doesn't know of the change.
  if (queryClient.isFetching({ queryKey })) void readAfresh(queryClient, queryKey);
  else void queryClient.invalidateQueries({ queryKey, exact: true });
  void readAfresh(queryClient, boardsKey);
}

/** False if the end of the thread hasn't been loaded. */
function showLast(queryClient: QueryClient, reply: Reply): boolean {
  const queryKey = repliesKey(reply.threadId, "asc");
  const pages = queryClient.getQueryData<ReplyPages>(queryKey)?.pages ?? [];
  const end = pages.findIndex(({ nextCursor }) => nextCursor === null);
  updatePages<Reply>(queryClient, queryKey, (items, pageIndex) => {
    const others = items.filter(({ id }) => id !== reply.id);
    return pageIndex === end ? [...others, reply] : others;
  });
  return end >= 0;
}

function showFirst(queryClient: QueryClient, reply: Reply): void {
  const queryKey = repliesKey(reply.threadId, "desc");
  queryClient.setQueryData<ReplyPages>(queryKey, (list) => {
    const others = list?.pages[0]?.items.filter(({ id }) => id !== reply.id) ?? [];
    return { pages: [{ items: [reply, ...others], nextCursor: null }], pageParams: [undefined] };
  });
  void readAfresh(queryClient, queryKey);
}

/** Also gives the order in which the reply shows: newest first, if the end is still far off. */
export function useAddReply(
  threadId: string,
  order: ReplyOrder,
): (body: NewReply) => Promise<{ reply: Reply; order: ReplyOrder }> {
  const { api, queryClient } = useAccount();
  return async (body) => {
    const reply = await api.call(routes.createReply, { params: { id: threadId }, body });
    const isLast = order === "asc" && showLast(queryClient, reply);
    if (!isLast) showFirst(queryClient, reply);
    refreshAround(queryClient, threadId);
    return { reply, order: isLast ? "asc" : "desc" };
  };
}

export function useDeleteReply(order: ReplyOrder): (reply: Reply) => Promise<void> {
  const { api, queryClient } = useAccount();
  return async ({ id, threadId }) => {
    await api.call(routes.deleteReply, { params: { id: threadId, replyId: id } });
    updatePages<Reply>(queryClient, repliesKey(threadId, order), (items) =>
      items.filter((reply) => reply.id !== id),
    );
    refreshAround(queryClient, threadId);
  };
}
