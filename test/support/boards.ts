import { routes, type NewReply, type NewThread } from "@shelfpark/contract";
import type { ApiClient } from "./client";

export async function boardNamed(reader: ApiClient, name: string) {
  return (await reader.call(routes.listBoards)).items.find((board) => board.name === name)!;
}

export async function startThread(
  author: ApiClient,
  { board = "General", ...fields }: Partial<NewThread> & { board?: string } = {},
) {
  return author.call(routes.createThread, {
    params: await boardNamed(author, board),
    body: { title: "Cheap chases", body: "Ask me how", ...fields },
  });
}

export function replyTo(author: ApiClient, { id }: { id: string }, fields?: Partial<NewReply>) {
  return author.call(routes.createReply, {
    params: { id },
    body: { body: "Count me in", ...fields },
  });
}
