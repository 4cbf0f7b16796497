import { routes, type NewReply, type NewThread } from "@shelfpark/contract";
import type { Database } from "@shelfpark/server/db/database";
import { sql } from "kysely";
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

/** "Reply 1", "Reply 2" and so on, written straight to the database by authors who take turns. */
export async function addReplies(
  db: Database,
  { id }: { id: string },
  authorIds: string[],
  count: number,
) {
  await sql`
    with added as (
      insert into replies ("threadId", "authorId", body)
      select ${id}, (${authorIds}::uuid[])[1 + n % ${authorIds.length}], 'Reply ' || n
      from generate_series(1, ${count}) as n
    )
    update threads set "replyCount" = "replyCount" + ${count} where id = ${id}
  `.execute(db);
}
