import { routes, type Comment, type NewComment } from "@shelfpark/contract";
import type { QueryClient } from "@tanstack/react-query";
import { useAccount, useApi } from "../services/account";
import { updateCachedCar } from "./cars";
import { updatePages, usePages, type PagedQuery } from "./pages";
import { readAfresh } from "./readAfresh";

export function commentsKey(carId: string): readonly ["comments", string] {
  return ["comments", carId];
}

export function useComments(carId: string, enabled: boolean): PagedQuery<Comment> {
  const api = useApi();
  return usePages(
    commentsKey(carId),
    (cursor, signal) =>
      api.call(routes.listComments, { params: { id: carId }, query: { cursor }, signal }),
    { enabled, staleTime: 0 },
  );
}

/** Shows a comment as added or deleted, without reading every loaded page again. */
function showChange(queryClient: QueryClient, comment: Comment, change: 1 | -1): void {
  const queryKey = commentsKey(comment.carId);
  updatePages<Comment>(queryClient, queryKey, (items, pageIndex) => {
    const others = items.filter(({ id }) => id !== comment.id);
    return change === 1 && pageIndex === 0 ? [comment, ...others] : others;
  });
  // A reply that is already on its way doesn't know of the change.
  if (!queryClient.getQueryData(queryKey) || queryClient.isFetching({ queryKey })) {
    void readAfresh(queryClient, queryKey);
  }
  updateCachedCar(queryClient, comment.carId, (car) => ({
    ...car,
    commentCount: Math.max(0, car.commentCount + change),
  }));
}

export function useAddComment(carId: string): (body: NewComment) => Promise<void> {
  const { api, queryClient } = useAccount();
  return async (body) => {
    const comment = await api.call(routes.createComment, { params: { id: carId }, body });
    showChange(queryClient, comment, 1);
  };
}

export function useDeleteComment(): (comment: Comment) => Promise<void> {
  const { api, queryClient } = useAccount();
  return async (comment) => {
    await api.call(routes.deleteComment, { params: { id: comment.carId, commentId: comment.id } });
    showChange(queryClient, comment, -1);
  };
}
