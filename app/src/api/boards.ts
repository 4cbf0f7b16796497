import { routes, type Board, type NewThread, type Thread } from "@shelfpark/contract";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useAccount, useApi } from "../services/account";
import { usePages, type PagedQuery } from "./pages";
import { readAfresh } from "./readAfresh";

/** Covers the list of boards and the threads of each. */
export const boardsKey = ["boards"] as const;

/** Covers a thread's opening post and its replies. */
export function threadKey(id: string): readonly ["thread", string] {
  return ["thread", id];
}

export function useBoards(): PagedQuery<Board> {
  const api = useApi();
  return usePages(boardsKey, (_, signal) => api.call(routes.listBoards, { signal }));
}

export function useBoard(id: string | undefined): Board | undefined {
  return useBoards().data?.find((board) => board.id === id);
}

export function useThreads(boardId: string): PagedQuery<Thread> {
  const api = useApi();
  return usePages(
    [...boardsKey, boardId],
    (cursor, signal) =>
      api.call(routes.listThreads, { params: { id: boardId }, query: { cursor }, signal }),
    { staleTime: 0 },
  );
}

export function useThread(id: string): UseQueryResult<Thread> {
  const api = useApi();
  return useQuery({
    queryKey: threadKey(id),
    queryFn: ({ signal }) => api.call(routes.getThread, { params: { id }, signal }),
    // What a list handed over may be old, or gone by now.
    staleTime: 0,
  });
}

export function useStartThread(boardId: string): (body: NewThread) => Promise<Thread> {
  const { api, queryClient } = useAccount();
  return async (body) => {
    const thread = await api.call(routes.createThread, { params: { id: boardId }, body });
    queryClient.setQueryData(threadKey(thread.id), thread);
    void readAfresh(queryClient, boardsKey);
    return thread;
  };
}

export function useDeleteThread(): (id: string) => Promise<void> {
  const { api, queryClient } = useAccount();
  return async (id) => {
    await api.call(routes.deleteThread, { params: { id } });
    void readAfresh(queryClient, boardsKey);
  };
}
