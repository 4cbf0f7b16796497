import type { Board, Page } from "@shelfpark/contract";
import type { Context } from "../../context";
import type { Database } from "../../db/database";
import { NotFoundError } from "../../errors";
import { boardExists, selectBoards } from "../../models/community/boards";

export async function listBoards({ db }: Context, viewerId: string): Promise<Page<Board>> {
  const items = (await selectBoards(db, viewerId)).map((board) => ({
    ...board,
    lastActivityAt: board.lastActivityAt?.toISOString() ?? null,
  }));
  return { items, nextCursor: null };
}

export async function requireBoard(db: Database, id: string): Promise<void> {
  if (!(await boardExists(db, id))) throw new NotFoundError("board");
}
