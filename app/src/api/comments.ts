import { routes, type Comment, type NewComment, type Page } from "@shelfpark/contract";
import type { InfiniteData, QueryClient } from "@tanstack/react-query";
import { useAccount, useApi } from "../services/account";
import { updateCachedCar } from "./cars";
import { usePages, type PagedQuery } from "./pages";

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
  const changePage = (page: Page<Comment>, index: number): Page<Comment> => {
    const others = page.items.filter(({ id }) => id !== comment.id);
    return { ...page, items: change === 1 && index === 0 ? [comment, ...others] : others };
  };
  const list = queryClient.setQueryData<InfiniteData<Page<Comment>>>(
    queryKey,
    (cached) => cached && { ...cached, pages: cached.pages.map(changePage) },
  );
  // A reply that is already on its way doesn't know of the change.
  if (!list || queryClient.isFetching({ queryKey })) {
    void queryClient
      .cancelQueries({ queryKey })
      .then(() => queryClient.refetchQueries({ queryKey }));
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
