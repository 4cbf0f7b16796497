import type { QueryClient, QueryKey } from "@tanstack/react-query";

/** Invalidating alone would let a first read that is under way finish, with its older answer. */
export async function readAfresh(queryClient: QueryClient, queryKey: QueryKey): Promise<void> {
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}
